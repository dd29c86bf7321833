import { addDays, monthOf } from '../../domain/dates.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button, fill, goTo, printed } from '../support/controls.js';
import { chooseFile, photoOf } from '../support/photos.js';
import { radio } from './financeControls.js';

const choose = (page, group, name) =>
  radio(page.getByRole('radiogroup', { name: group, exact: true }), name).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

async function save(page, label) {
  await button(page, label).click();
  await expect(button(page, label)).toBeHidden();
}

async function pick(page, opener, name) {
  await opener.click();
  await radio(page.getByRole('radiogroup', { name: 'Choices' }), new RegExp(`^${name}`)).click();
}

async function addAccount(page, name, kind, opening, more) {
  await button(page, 'Add account').click();
  await fill(page, { Name: name, 'Opening balance': opening });
  await radio(page, kind).click();
  await more?.();
  await save(page, 'Save account');
}

async function move(page, kind, from, to, amounts) {
  await pick(page, button(page, 'Move money'), kind);
  await choose(page, 'From', from);
  await choose(page, 'To', to);
  await fill(page, amounts);
  await save(page, `Save ${kind.toLowerCase()}`);
}

const categorise = (page, name) =>
  pick(page, button(page.getByRole('radiogroup', { name: 'Category' }), 'More'), name);

async function startEntry(page, amount, category) {
  await goTo(page, '/home');
  await button(page, 'Log expense').click();
  await fill(page, { Amount: amount });
  await categorise(page, category);
}

async function expectResults(page) {
  const main = page.getByRole('main');
  await goTo(page, '/finance?tab=recap');
  await expect(main).toContainText('Total in EUR€1,579.47');
  await expect(main).toContainText('Exchange difference€3.10 lost');
  await expect(main).not.toContainText('rate missing');
  await goTo(page, '/finance?tab=to-pay');
  await expect(main).toContainText(/€748\.80.*£600\.00 · EC\$120\.00/);
  await goTo(page, '/finance?tab=cash');
  await expect(main).toContainText(
    /Bank€69,524\.90.*Card€1,868\.73.*Chef’s float€187\.60.*Dollar safeUS\$741\.67.*Safe€13,185\.00/,
  );
  await goTo(page, '/finance?tab=charters');
  await button(page, /^Mr Smith/).click();
  await expect(main).toContainText('Spent€706.66Left€9,293.34');
}

test('a month that captain, chef and deckhand enter offline gives the same figures in the office and on a new device', async ({
  fleet,
  openAs,
}) => {
  const month = monthOf(fleet.today);
  await fleet.putAll(
    'fxRates',
    Object.entries({ USD: 0.92, GBP: 1.18, XCD: 0.34 }).map(([currency, toBase]) => ({
      month,
      currency,
      baseCurrency: 'EUR',
      toBase,
    })),
  );
  await fleet.change('users', fleet.otherCrew.id, { crewCanLogExpenses: true });
  const [captain, chef, deckhand, office] = await Promise.all([
    openAs(fleet.captain, { path: '/finance?tab=cash', keepsApp: true }),
    openAs(fleet.crew, { path: '/finance' }),
    openAs(fleet.otherCrew, { path: '/home' }),
    openAs(fleet.manager, { width: 'office' }),
  ]);
  await addAccount(captain, 'Bank', 'Bank account', '50,000');
  await addAccount(captain, 'Card', 'Card', '2000');
  await addAccount(captain, 'Safe', 'Cash box', '5000');
  await addAccount(captain, 'Dollar safe', 'Cash box', '', () => radio(captain, 'USD').click());
  await addAccount(captain, 'Chef’s float', 'Cash box', '', () =>
    pick(captain, button(captain, /^Holder/), 'Anna Bow'),
  );
  await goTo(captain, '/finance?tab=charters');
  await button(captain, 'Add charter').click();
  await fill(captain, { 'Guest’s name': 'Mr Smith', 'Last day': addDays(fleet.today, 7) });
  await save(captain, 'Save charter');
  await startEntry(chef, '612.40', 'Guest provisions');
  await expect(chef.getByRole('checkbox', { name: 'Charge to the charter' })).toBeVisible();
  const atSea = [captain, chef, deckhand];
  await Promise.all(atSea.map((page) => page.context().setOffline(true)));

  await choose(chef, 'Paid from', 'Chef’s float');
  await tick(chef, 'Charge to the charter');
  await button(chef, 'More details').click();
  await button(chef, 'Split between categories').click();
  await fill(chef, { 'Share 1': '400' });
  await pick(chef, button(chef, /^Category 2/), 'Crew provisions');
  await tick(chef, 'Share 2 is the charter’s');
  await save(chef, 'Save expense');

  await startEntry(deckhand, 'EC$120', 'Deck');
  await tick(deckhand, 'Paid from my own pocket');
  await save(deckhand, 'Save expense');

  await goTo(captain, '/finance?tab=cash');
  await move(captain, 'Money in', 'The owner', 'Bank', { 'Amount in EUR': '20000' });
  await move(captain, 'Money in', 'Mr Smith', 'Safe', { 'Amount in EUR': '10000' });
  await move(captain, 'Exchange', 'Safe', 'Dollar safe', {
    'Amount in EUR': '1000',
    'Received in USD': '1075',
  });
  await move(captain, 'Advance', 'Safe', 'Chef’s float', { 'Amount in EUR': '800' });
  await startEntry(captain, '4850 TRY', 'Berthing');
  await choose(captain, 'Paid from', 'Card');
  await fill(captain, { Charged: '131.27' });
  await save(captain, 'Save expense');
  await startEntry(captain, '$333.33', 'Fuel');
  await choose(captain, 'Paid from', 'Dollar safe');
  await tick(captain, 'Charge to the charter');
  await chooseFile(button(captain, 'Add receipt photo'), await photoOf(captain, ['Fuel dock']));
  await expect(button(captain, 'View Receipt')).toBeVisible();
  await save(captain, 'Save expense');
  await startEntry(captain, '£1000', 'Engineering');
  await choose(captain, 'Type', 'Invoice');
  await fill(captain, { 'Already paid': '400' });
  await choose(captain, 'Paid from', 'Bank');
  await fill(captain, { Charged: '475.10' });
  await save(captain, 'Save invoice');

  await goTo(captain, '/finance?tab=cash');
  await button(captain, /^Safe/).click();
  await button(captain, 'Count').click();
  await fill(captain, { 'Counted in EUR': '13185' });
  await expect(captain.getByRole('dialog')).toContainText('Should be there€13,200.00Difference€15.00 short');
  await save(captain, 'Save count');
  await button(captain, 'Write off').click();
  await categorise(captain, 'Other');
  await save(captain, 'Save expense');
  await expect(captain.getByRole('dialog')).toContainText('DifferenceNoneWritten off€15.00');
  await expectAccessible(captain);
  await save(captain, 'Close');

  await goTo(captain, '/home');
  await button(captain, /^Mr Smith/).click();
  await button(captain, 'Print statement').click();
  const warning = button(captain, 'Print anyway');
  await expect(warning.or(printed(captain))).toBeAttached();
  if (await warning.isVisible()) await warning.click();
  await expect(printed(captain)).toContainText(/\$333\.33\s*€306\.66/);
  await expect(printed(captain).locator('img[src^="data:image/jpeg"]')).toHaveCount(1);

  await Promise.all(
    atSea.map((page) =>
      page
        .context()
        .setOffline(false)
        .then(() => expectUpToDate(page)),
    ),
  );
  await expect(button(chef, /^You hold €187\.60/)).toBeVisible();
  await expect(office.getByRole('main')).toContainText('Cash aboard€13,372.60 · US$741.67');
  await expectResults(office);
  await expectResults(await openAs(fleet.manager, { width: 'office' }));
});

import { addMonths, monthOf } from '../../domain/dates.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button, chooseFile, goTo } from '../support/controls.js';
import { workbookOf } from '../support/workbook.js';
import { radio } from './financeControls.js';

test('a workbook is previewed, imported once, and undone', async ({ fleet, openAs }) => {
  const date = `${addMonths(monthOf(fleet.today), -15)}-14`;
  const rope = [date, 'M/Y Halcyon', 'Deck', 120.5, 'EUR', 'Rope'];
  const workbook = workbookOf({
    Costs: [
      ['Date', 'Yacht', 'Category', 'Amount', 'Currency', 'Description'],
      rope,
      rope,
      [date, 'Lark', 'Pilots', 900, 'USD', 'Pilot'],
      [date, 'Halcyon', 'Fuel', 'tbc', 'EUR'],
    ],
  });
  const live = async () => (await fleet.list('expenses')).filter(({ deletedAt }) => !deletedAt);
  const page = await openAs(fleet.manager, { width: 'office', path: '/finance?tab=import' });
  async function preview() {
    await chooseFile(page, 'costs.xlsx', workbook);
    await button(page, 'Choose a vessel').click();
    await radio(page, 'Sea Lark').click();
  }

  await preview();
  await button(page, 'Choose a category').click();
  await radio(page, 'A new category').click();
  await expect(page.getByText('“tbc” is not an amount')).toBeVisible();
  await expect(page.getByText('€241.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 3 entries').click();
  await expect(page.getByText('On the server')).toBeVisible();
  expect(await live()).toHaveLength(3);

  await preview();
  await expect(page.getByText('The fleet has 3 entries of this file already.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Undo: costs.xlsx').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  expect(await live()).toEqual([]);
});

test('a statement is asked about, matched, and finished by the card’s holder at sea', async ({
  fleet,
  openAs,
}) => {
  const month = addMonths(monthOf(fleet.today), -1);
  const [vesselId, accountId] = [fleet.halcyon.id, 'card'];
  await fleet.put('moneyAccounts', {
    id: accountId,
    vesselId,
    name: 'Card',
    kind: 'card',
    currency: 'EUR',
    openingCents: 0,
    openedOn: `${month}-01`,
    holderId: fleet.crew.id,
  });
  await fleet.change('users', fleet.crew.id, {
    heldAccounts: { card: vesselId },
    heldUntil: { card: '2099-12-31' },
  });
  const paid = (supplier, cents, currency) =>
    fleet.expense({ id: supplier, date: `${month}-02`, accountId, supplier, cents, currency });
  await fleet.putAll('expenses', [
    paid('Carrefour', 8640, 'EUR'),
    paid('Marmaris', 485_000, 'TRY'),
    paid('Bistrot', 10_000, 'EUR'),
  ]);
  const statement = (...rows) =>
    [
      'Date;Description;Amount',
      ...rows.map((row, index) => `0${index + 2}/${month.slice(5)}/${month.slice(0, 4)};${row}`),
    ].join('\r\n');
  const rows = [
    'CARREFOUR ANTIBES;86,40',
    'NETSEL MARMARIS;131,27',
    'LE BISTROT;110,00',
    'POISSONNERIE DU MARCHÉ;42,10',
  ];
  const [office, chef] = await Promise.all([
    openAs(fleet.manager, { width: 'office', path: '/cash?account=card' }),
    openAs(fleet.crew, { path: '/home' }),
  ]);

  await button(office, 'Reconcile').click();
  await button(office, 'Import a statement').click();
  await chooseFile(office, 'card.csv', Buffer.from(statement(...rows), 'latin1'));
  await button(office, new RegExp(`^[23] \\w+ ${month.slice(0, 4)}$`))
    .first()
    .click();
  await button(office, 'Money out').click();
  await office.getByLabel('Closing balance').fill('-369.77');
  await button(office, 'Columns').click();
  await button(office, 'Import 4 lines').click();
  await expect(office.getByText('1 line matched')).toBeVisible();
  await expect(office.getByText(/The other €10\.00 is logged as a tip/)).toBeVisible();
  await expectAccessible(office);
  await button(office, 'Match LE BISTROT').click();
  await button(office, 'Match NETSEL MARMARIS').click();
  await button(office, /^POISSONNERIE DU MARCHÉ/).click();
  await button(office, 'Receipt needed').click();
  await expect(office.getByRole('dialog')).toBeHidden();
  await goTo(office, '/finance?tab=close');
  await button(office, /^Card not reconciled.*1 line not matched/).click();

  await expect(button(chef, /^POISSONNERIE/)).toBeVisible();
  await chef.context().setOffline(true);
  await button(chef, /^POISSONNERIE/).click();
  await radio(chef, 'Fuel').click();
  await button(chef, 'Save expense').click();
  await expect(button(chef, /^POISSONNERIE/)).toBeHidden();
  await chef.context().setOffline(false);
  await expectUpToDate(chef);
  await expect(office.getByText('Every line is matched.')).toBeVisible();
  await expect(office.getByText('€0.00', { exact: true })).toBeVisible();
  expect((await fleet.get('expenses', 'Marmaris')).charged).toEqual({ cents: 13_127, currency: 'EUR' });

  await button(office, 'Import a statement').click();
  await chooseFile(office, 'later.csv', statement(...rows, 'TAXI;20,00'));
  await expect(office.getByText('Lines left out: 4 imported before.')).toBeVisible();
  await expect(button(office, 'Import 1 line')).toBeEnabled();
});

import { expect, expectAccessible, test } from '../support/browser.js';
import { button, fill } from '../support/controls.js';
import { chooseFile, photoOf } from '../support/photos.js';
import { spillsOn } from '../support/spills.js';
import { radio, tab, textbox } from './financeControls.js';

test('a claim is given its receipt, corrected and moved, and the other vessel’s captain opens that receipt', async ({
  fleet,
  openAs,
}) => {
  const { id } = await fleet.put(
    'expenses',
    fleet.expense({ note: 'Taxi', ownPocket: true, createdBy: fleet.crew.id }),
  );
  const elsewhere = {
    IDR: 175_000_000_000,
    JPY: 1_200_000,
    XCD: 31_200,
    CHF: 900,
    NOK: 900,
    USD: 900,
    GBP: 900,
  };
  await fleet.putAll(
    'expenses',
    Object.entries(elsewhere).map(([currency, cents]) =>
      fleet.expense({ vesselId: fleet.seaLark.id, currency, cents }),
    ),
  );
  const [office, phone] = await Promise.all([
    openAs(fleet.manager, { width: 'office', path: `/finance?entry=${id}` }),
    openAs(fleet.otherCaptain, { path: '/finance' }),
  ]);
  await chooseFile(button(office, 'Add receipt'), await photoOf(office, ['Taksi', '4850 TL']));
  await expect(office.getByAltText('Receipt')).toBeVisible();
  await button(office, 'Correct or move').click();
  await radio(office, 'Sea Lark').click();
  await fill(office, { Amount: '4850' });
  await button(office, 'Other…').click();
  await expect(office.getByRole('dialog').getByRole('searchbox')).toBeFocused();
  await office.keyboard.type('turkey\n');
  await button(office, 'More details').click();
  await fill(office, { Charged: '131.27' });
  await button(office, 'Save correction').dblclick();
  await expect(office.getByText('Vessel: Halcyon → Sea Lark')).toBeVisible();

  await button(phone, /Taxi.*4,850\.00/).click();
  await expect(phone.getByRole('dialog')).toContainText('Charged €131.27 at 1 EUR = 36.9468 TRY');
  await expect(phone.getByRole('dialog')).toContainText('Logged byAnna Bow');
  await expect
    .poll(() => phone.getByAltText('Receipt').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(1000);
  await phone.keyboard.press('Escape');
  await tab(phone, 'Dashboard').click();
  await expect(button(phone, /^Indonesian Rupiah IDR 1,750,000,000\.00/)).toBeVisible();
  await expectAccessible(phone);
  expect(await spillsOn(phone)).toEqual([]);
});

test('rows pasted from a spreadsheet fill the year’s plan, and Enter goes down a column', async ({
  fleet,
  openAs,
}) => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openAs(fleet.manager, { width: 'office', path: '/finance?tab=plan', permissions });
  await button(page, 'Halcyon').click();
  await page.evaluate(() => navigator.clipboard.writeText('1,000.00\t2,000.00\r\n€30\t-\r\n'));
  await textbox(page, 'Berthing, November').press('Control+V');
  await textbox(page, 'Berthing, March').click();
  await page.keyboard.type('400\n');
  await expect(textbox(page, 'Communications, March')).toBeFocused();
  await page.keyboard.type('50');
  await textbox(page, 'Berthing, December').click();
  await page.keyboard.type('2500');
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('3,980');
  await button(page, 'Save budgets').click();
  await expect
    .poll(async () =>
      (await fleet.list('budgets'))
        .map(({ categoryId, month, cents }) => `${categoryId} ${month.slice(5)} ${cents}`)
        .sort(),
    )
    .toEqual([
      'berthing 03 40000',
      'berthing 11 100000',
      'berthing 12 250000',
      'communications 03 5000',
      'communications 11 3000',
    ]);
});

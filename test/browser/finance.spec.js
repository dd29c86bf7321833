import { readFile } from 'node:fs/promises';
import { textPdf } from '../../dev/sample/pdf.js';
import { addMonths, formatDate, monthOf } from '../../domain/dates.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button, enterByKeyboard } from '../support/controls.js';
import { pagesOf } from '../support/pdfText.js';
import { chooseFile, photoOf, keepRecogniser } from '../support/photos.js';
import { radio, row, tab, textbox } from './financeControls.js';

async function download(page, name, press = (target) => target.click()) {
  const [file] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    press(button(page, name)),
  ]);
  return readFile(await file.path());
}

test('acceptance 2: an expense logged offline survives a reload, and reaches the manager with its photo', async ({
  fleet,
  openAs,
}) => {
  const [phone, office] = await Promise.all([
    openAs(fleet.captain, { path: '/finance', keepsApp: true }),
    openAs(fleet.manager, { width: 'office', path: '/finance' }),
  ]);
  await phone.context().setOffline(true);

  await button(phone, 'Add expense').click();
  await expect(textbox(phone, 'Amount')).toBeFocused();
  await expect(phone.getByRole('dialog').getByText('Today')).toBeVisible();
  await phone.keyboard.type('250.00');
  await radio(phone, 'Fuel').click();
  await chooseFile(button(phone, 'Add receipt photo'), await photoOf(phone, ['Fuel dock', 'Total 250.00']));
  await expect(button(phone, 'View Receipt')).toBeVisible();
  await expectAccessible(phone);

  await phone.reload();
  await expect(textbox(phone, 'Amount')).toHaveValue('250.00');
  await button(phone, 'Save expense').dblclick();
  const saved = button(phone, /Fuel · receipt €250\.00 Pending/);
  await expect(saved).toHaveCount(1);

  await phone.reload();
  await expect(phone.getByText('Offline · 1 pending')).toBeVisible();
  await saved.click();
  const widthOfReceipt = (page) => page.getByAltText('Receipt').evaluate((image) => image.naturalWidth);
  await expect.poll(() => widthOfReceipt(phone)).toBeGreaterThan(1000);
  await phone.keyboard.press('Escape');

  await phone.context().setOffline(false);
  await expectUpToDate(phone);
  await row(office, '€250.00').click();
  await expect.poll(() => widthOfReceipt(office)).toBeGreaterThan(1000);
  await expectAccessible(office);
  expect(await fleet.list('expenses')).toMatchObject([
    { cents: 25_000, currency: 'EUR', categoryId: 'fuel' },
  ]);
});

test('acceptance 3: a total with no rate says so and stays out of the converted sum until one is set', async ({
  fleet,
  openAs,
}) => {
  await fleet.putAll('expenses', [
    fleet.expense(),
    fleet.expense({ cents: 10_000, currency: 'USD', note: 'Ice' }),
  ]);
  await fleet.put('fxRates', {
    month: addMonths(monthOf(fleet.today), -1),
    currency: 'USD',
    baseCurrency: 'EUR',
    toBase: 0.92,
  });
  const page = await openAs(fleet.manager, { width: 'office' });
  await expect(button(page, /Halcyon.*€250\.00 rate missing/)).toBeVisible();

  await button(page, 'Finance').click();
  await tab(page, 'Dashboard').click();
  await expect(button(page, 'Total in EUR €250.00 rate missing')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'USD US$100.00 rate missing').click();
  await expect(row(page, 'Ice')).toContainText('rate missing');
  await expect(row(page, '€250.00')).toHaveCount(0);
  await tab(page, 'Dashboard').click();

  await button(page, 'Set USD rate').click();
  await button(page, /^Use .*1 USD = 0\.92 EUR/).click();
  await button(page, 'Save rate').click();
  await expect(button(page, /Total in EUR €342\.00/)).toBeVisible();
  await expect(page.getByText('rate missing')).toHaveCount(0);

  await fleet.change('organisations', fleet.orgId, { baseCurrency: 'USD' });
  await expect(button(page, 'Total in USD US$100.00 rate missing')).toBeVisible();
});

test('acceptance 4: an invoice of 1,000 GBP is part paid with 400, and paid with 600 more', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.captain, { width: 'office', path: '/finance' });
  await button(page, 'Add expense').click();
  await radio(page, 'Invoice').click();
  await textbox(page, 'Amount').fill('£1,000');
  await textbox(page, 'Supplier').fill('Łukasz <b>Marine');
  await radio(page, 'Berthing').click();
  await chooseFile(button(page, 'Attach a photo or PDF'), {
    name: 'bill.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(textPdf('Invoice', ['Berth'])),
  });
  await expect(button(page, 'View Document')).toBeVisible();
  await textbox(page, 'Already paid').fill('400');
  await page.keyboard.press('Enter');

  await row(page, 'Part paid').click();
  await button(page, 'Full screen').click();
  await expect(page.getByRole('dialog').locator('canvas')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Add payment').click();
  await textbox(page, 'Amount in GBP').fill('600');
  await page.keyboard.press('Enter');
  await expect(page.getByText('£1,000.00 paid · nothing to pay')).toBeVisible();
  await expect(row(page, 'Łukasz').getByText('Paid', { exact: true })).toBeVisible();

  await tab(page, 'Recap').click();
  await expect(
    page.getByRole('table', { name: 'Invoices' }).getByRole('row', { name: 'GBP 1,000.00 0.00 1,000.00' }),
  ).toBeVisible();
  await expectAccessible(page);
  const [printed] = await pagesOf(await download(page, 'Export PDF'));
  expect(printed).toContain('Invoices (1) GBP 1,000.00 0.00 1,000.00');
  expect(printed).toContain('Łukasz <b>Marine');
  await page.context().setOffline(true);
  await expect(button(page, 'Connect to export')).toBeDisabled();
});

test('two offline devices pay 400 and 600 on an invoice of 1,000, and it ends paid', async ({
  fleet,
  openAs,
}) => {
  const { id } = await fleet.put('expenses', fleet.expense({ kind: 'invoice', cents: 100_000 }));
  async function payOffline(person, width, amount) {
    const page = await openAs(person, { width, path: `/finance?entry=${id}` });
    await page.context().setOffline(true);
    await button(page, 'Add payment').click();
    await expect(textbox(page, 'Amount in EUR')).toBeFocused();
    await page.keyboard.type(amount);
    await button(page, 'Save payment').click();
    await expect(page.getByText(`€${amount}.00 paid`)).toBeVisible();
    return page;
  }
  const pages = await Promise.all([
    payOffline(fleet.captain, 'phone', '400'),
    payOffline(fleet.manager, 'office', '600'),
  ]);
  for (const page of pages) await page.context().setOffline(false);
  for (const page of pages) await expect(page.getByText('€1,000.00 paid · nothing to pay')).toBeVisible();
});

test('a manager finds, recategorises, deletes, restores and exports entries', async ({ fleet, openAs }) => {
  await fleet.putAll('expenses', [
    fleet.expense({ note: '=Rope', cents: 165_984 }),
    fleet.expense({ note: 'Rope and wax', cents: 8640 }),
    fleet.expense({ note: 'Diesel' }),
  ]);
  const page = await openAs(fleet.manager, { width: 'office', path: '/finance' });
  await button(page, 'Sort by Amount').click();
  await expect(page.getByRole('row')).toContainText(['Amount', '€86.40', '€250.00', '€1,659.84']);

  await page.getByRole('searchbox').fill('rope');
  await expect(row(page, 'Diesel')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Select all' }).press('Space');
  await button(page, 'Recategorise').press('Enter');
  await radio(page, 'Deck').press('Enter');
  await expect(row(page, 'Deck')).toHaveCount(2);
  expect(String(await download(page, 'Export CSV'))).toContain(`Deck,,"'=Rope",EUR,1659.84,1.00,1659.84`);

  await row(page, 'Rope and wax').press('Enter');
  await expect(page.getByText('Category: Fuel → Deck')).toBeVisible();
  await expect(page.getByText(/^Maria Keel · /)).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Delete entry')).toHaveCount(0);
  await expect(row(page, 'Rope and wax')).toHaveCount(0);

  await tab(page, 'Recently deleted').click();
  await button(row(page, '30 days left'), 'Restore').click();
  await tab(page, 'Transactions').click();
  await expect(row(page, 'Rope and wax')).toBeVisible();
  await expectUpToDate(page);
});

test('an invoice is scanned by the real recogniser, and confirmed beside its picture', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.captain, { width: 'office', path: '/finance', keepsApp: true });
  await keepRecogniser(page);
  const lines = [
    'Voilerie du Quai SARL',
    `Facture du ${formatDate(fleet.today, 'DD/MM/YYYY')}`,
    'Total HT 1.383,20 EUR',
    'TVA 276,64 EUR',
    'Total TTC 1.659,84 EUR',
  ];
  await chooseFile(button(page, 'Scan invoice'), await photoOf(page, lines));
  await expect(page.getByRole('progressbar', { name: 'Reading' })).toBeVisible();

  await expect(textbox(page, 'Supplier')).toHaveValue('Voilerie du Quai SARL', { timeout: 60_000 });
  await expect(page.getByAltText('Scanned invoice')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save invoice').click();
  await expect(page.getByText('A field above needs correcting.')).toBeInViewport();
  await radio(page, 'Berthing').click();
  await button(page, 'Save invoice').click();
  await expect
    .poll(() => fleet.list('expenses'))
    .toMatchObject([
      {
        kind: 'invoice',
        cents: 165_984,
        currency: 'EUR',
        date: fleet.today,
        receiptPath: expect.stringMatching(/\.jpg$/),
      },
    ]);
});

test('a manager closes a month without the mouse', async ({ fleet, openAs }) => {
  await fleet.put('expenses', fleet.expense({ kind: 'invoice', supplier: 'Port Vauban' }));
  const page = await openAs(fleet.manager, { width: 'office' });
  await enterByKeyboard(button(page, 'Finance'));
  await enterByKeyboard(button(page, 'Add expense'));
  await expect(textbox(page, 'Amount')).toBeFocused();
  await page.keyboard.type('$100');
  for (const choice of ['Sea Lark', 'Fuel', 'Fuel']) await enterByKeyboard(radio(page, choice));
  await expect(page.getByRole('dialog')).toBeHidden();

  await enterByKeyboard(row(page, 'Port Vauban'));
  await enterByKeyboard(button(page, 'Pay the rest'));
  await expect(page.getByText('€250.00 paid · nothing to pay')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('region')).toBeHidden();

  await enterByKeyboard(tab(page, 'Recap'));
  await enterByKeyboard(button(page, 'Set USD rate'));
  await expect(textbox(page, 'EUR for 1 USD')).toBeFocused();
  await page.keyboard.type('0.92\n');
  await expect(page.getByRole('dialog')).toBeHidden();
  const [printed] = await pagesOf(await download(page, 'Export PDF', enterByKeyboard));
  expect(printed).toContain('342.00 0.00 342.00');
});

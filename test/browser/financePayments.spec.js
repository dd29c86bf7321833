import { addMonths, monthOf } from '../../domain/dates.js';
import { expect, expectAccessible, test } from '../support/browser.js';
import { button, fill } from '../support/controls.js';
import { radio, row, tab, textbox } from './financeControls.js';

test('a payment fixes an entry’s amount, type and payer, and stops its deletion, until it is voided', async ({
  fleet,
  openAs,
}) => {
  const claim = fleet.expense({ cents: 40_000, currency: 'GBP', ownPocket: true, createdBy: fleet.crew.id });
  const { id } = await fleet.put('expenses', claim);
  const path = `/finance?entry=${id}`;
  const [phone, office] = await Promise.all([
    openAs(fleet.crew, { path }),
    openAs(fleet.captain, { width: 'office', path }),
  ]);

  await phone.context().setOffline(true);
  await button(phone, 'Edit').click();
  await fill(phone, { Amount: '$900', Note: 'Flight home' });
  await button(phone, 'Save expense').click();
  await button(office, 'Reimburse').click();
  await button(office, 'Delete entry').click();
  await expect(office.getByRole('dialog')).toContainText('To delete it, first void what was paid');
  await expect(office.getByRole('dialog').getByRole('button')).toHaveText(['Close']);
  await office.keyboard.press('Escape');
  await expect.poll(() => fleet.get('expenses', id)).toHaveProperty('payments');

  await phone.context().setOffline(false);
  await expect(phone.getByText(/^This entry has a payment/)).toBeVisible();
  await button(phone, 'Edit').click();
  const form = phone.getByRole('dialog', { name: 'Edit expense' });
  await expect(form).toContainText(/Fixed by a payment.*£400\.00.*ask a captain or manager to void/);
  await expect(textbox(form, 'Amount').or(radio(form, 'Refund')).or(form.getByRole('checkbox'))).toHaveCount(
    0,
  );
  await expectAccessible(phone);
  await button(phone, 'Save expense').click();
  await expect.poll(() => fleet.get('expenses', id)).toMatchObject({ ...claim, note: 'Flight home' });

  await button(phone, 'Edit').click();
  await button(office, 'Void £400.00').click();
  await button(office, 'Void payment').click();
  await expect(textbox(form, 'Amount')).toHaveValue('400.00');
});

test('a new device has a debt 30 months old, and pays it with another under one reference', async ({
  fleet,
  openAs,
}) => {
  const [longAgo, lastMonth] = [-30, -1].map((months) => addMonths(monthOf(fleet.today), months));
  const invoice = (month, fields) =>
    fleet.expense({ kind: 'invoice', date: `${month}-01`, dueDate: `${month}-15`, ...fields });
  const [old] = await fleet.putAll('expenses', [
    invoice(longAgo, { supplier: 'Solent Hydraulics', cents: 5_700_000 }),
    invoice(lastMonth, { supplier: 'Port Belmar', cents: 90_000 }),
    fleet.expense({ date: `${lastMonth}-20`, cents: 8640, ownPocket: true, createdBy: fleet.crew.id }),
  ]);
  const page = await openAs(fleet.manager, { width: 'office', path: '/finance' });
  await button(page, 'Unpaid €57,986.40 2 overdue · all months').click();
  await expect(page.getByRole('row')).toContainText([
    'Owed to',
    'Solent Hydraulics',
    'Port Belmar',
    'Anna Bow',
  ]);
  await button(page, 'Overdue €57,900.00 2 entries').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Pay').click();
  await fill(page, { 'Paid on': `${lastMonth}-28`, 'Payment reference': 'SEPA 4471' });
  await button(page, 'Save payments').dblclick();
  await expect(button(page, 'Unpaid €86.40 1 entry')).toBeVisible();
  await expect
    .poll(async () => Object.values((await fleet.get('expenses', old.id)).payments ?? {}))
    .toMatchObject([{ cents: 5_700_000, date: `${lastMonth}-28`, reference: 'SEPA 4471' }]);

  await tab(page, 'Transactions').click();
  await button(page, 'Previous month').click();
  await page.getByRole('searchbox').fill('sepa 4471');
  await row(page, 'Port Belmar').click();
  await expect(page.getByText('Maria Keel · Ref. SEPA 4471')).toBeVisible();
  await expect(page.getByText('Paid €900.00, reference SEPA 4471')).toBeVisible();
});

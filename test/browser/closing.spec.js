import { readFile } from 'node:fs/promises';
import { addMonths, formatMonth, monthOf } from '../../domain/dates.js';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { button, fill, goTo, heading } from '../support/controls.js';
import { pagesOf } from '../support/pdfText.js';
import { radio } from './financeControls.js';

test('a month is reviewed, queried and closed while the captain is offline, and his two entries count in the next', async ({
  fleet,
  openAs,
}) => {
  const [month, next] = [-1, 0].map((ahead) => addMonths(monthOf(fleet.today), ahead));
  const inMonth = (day, fields) => fleet.expense({ date: `${month}-${day}`, ...fields });
  const reimbursed = { cents: 950_000, date: `${month}-20`, by: fleet.captain.id, byName: 'Carl Helm' };
  await fleet.putAll('expenses', [
    inMonth(10, { note: 'Tender fuel' }),
    inMonth(11, { note: 'Fenders', currency: 'USD', cents: 10_000 }),
    inMonth(20, { note: 'Watch', cents: 950_000, ownPocket: true, payments: { reimbursed } }),
  ]);
  const [office, captain] = await Promise.all([
    openAs(fleet.manager, { width: 'office' }),
    openAs(fleet.captain, { path: '/finance' }),
  ]);

  await button(office, /^3 entries to review/).click();
  await expect(heading(office, 'Watch')).toBeVisible();
  await expect(office.getByText('Paid by the person it is owed to', { exact: true })).toBeVisible();
  await expectAccessible(office);
  await office.keyboard.press('q');
  await fill(office, { Question: 'Whose watch?' });
  await office.keyboard.press('Enter');
  await expect(office.getByRole('dialog')).toBeHidden();
  await office.keyboard.press('j');
  await expect(heading(office, 'Tender fuel')).toBeVisible();
  await office.keyboard.press('a');
  await expect(heading(office, 'Fenders')).toBeVisible();
  await expect(office.getByText('2 of 3 to review')).toBeVisible();

  await goTo(captain, '/home');
  await expect(button(captain, /^Whose watch\?/)).toBeVisible();
  await captain.context().setOffline(true);
  for (const amount of ['40', '60']) {
    await button(captain, 'Log expense').click();
    await fill(captain, { Amount: amount, Date: `${month}-28` });
    await radio(captain, 'Fuel').click();
    await button(captain, 'Save expense').click();
    await expect(captain.getByRole('dialog')).toBeHidden();
  }
  await button(captain, /^Whose watch\?/).click();
  await button(captain, 'Answer').click();
  await fill(captain, { 'Your answer': 'The owner’s' });
  await button(captain, 'Send answer').click();

  await goTo(office, '/finance?tab=close');
  await expect(button(office, '1 query open')).toBeVisible();
  await expect(button(office, /^1 person has not synced since the month ended Anna Bow/)).toBeVisible();
  const closeButton = button(office, `Close ${formatMonth(month, 'MMMM')} for Halcyon`);
  await expect(closeButton).toBeDisabled();
  await button(office, 'Set USD rate').click();
  await fill(office, { 'EUR for 1 USD': '0.92' });
  await button(office, 'Save rate').click();
  await closeButton.click();
  await button(office, 'Close month').click();
  await expect(office.getByRole('main')).toContainText(/Closed\s*Spent€9,842\.00/);
  async function onPaper() {
    await goTo(office, `/finance?tab=close&month=${month}`);
    await button(office, 'Owner’s report for Halcyon').click();
    const [file] = await Promise.all([
      office.waitForEvent('download', { timeout: 60_000 }),
      button(office, 'Make PDF').click(),
    ]);
    return [file.suggestedFilename(), ...(await pagesOf(await readFile(await file.path())))];
  }
  const atTheClose = await onPaper();
  expect(atTheClose[1]).toMatch(/These figures are final.*€9,842\.00/);

  await captain.context().setOffline(false);
  await goTo(office, '/feed');
  await expect(office.getByRole('main')).toContainText(
    '2 entries from Carl Helm arrived after the month was closed',
  );
  await expect(office.getByRole('main')).toContainText('Carl Helm answered a query');
  await expectUpToDate(office);
  for (const [shown, total] of [
    [month, '€9,842.00'],
    [next, '€100.00'],
  ]) {
    await goTo(office, `/finance?tab=recap&month=${shown}`);
    await expect(office.getByRole('main')).toContainText(`Total in EUR${total}`);
  }
  expect(await onPaper()).toEqual(atTheClose);
});

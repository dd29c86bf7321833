import { expect, test } from '../support/browser.js';
import { button, fill, heading } from '../support/controls.js';

// Playwright's own goBack would wait for a navigation that the app has taken over.
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('the browser’s Back undoes one step, and asks before it drops what was typed', async ({
  fleet,
  openAs,
}) => {
  await fleet.put('expenses', fleet.expense());
  const page = await openAs(fleet.captain);
  await button(page, 'Finance').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: /^Fuel/ }).click();
  await expect(button(page, 'Category: Fuel')).toBeVisible();
  await pressBack(page);
  await expect(page).toHaveURL('/finance?tab=dashboard');

  await button(page, 'Compliance').click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await button(page, 'Raise alert').click();
  await fill(page, { 'What is wrong': 'Smoke in the galley' });
  await pressBack(page);
  await button(page, 'Keep editing').click();

  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await question).dismiss();
  await expect(page.getByLabel('What is wrong')).toHaveValue('Smoke in the galley');

  await button(page, 'Send alert').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressBack(page);
  await expect(heading(page, 'Finance')).toBeVisible();

  await button(page, 'Crew').click();
  await button(page, /Anna Bow/).click();
  await button(page, /^Hours of rest/).click();
  await expect(button(page, 'Monthly PDF')).toBeVisible();
  await pressBack(page);
  await expect(button(page, 'Edit person')).toBeVisible();
  await expect(page).toHaveURL(`/crew?person=${fleet.crew.id}`);
});

import { expect, submitSignIn, test, WIDTHS } from '../support/browser.js';
import { button, fill, heading } from '../support/controls.js';
import { chooseFile, photoOf } from '../support/photos.js';
import { FLEETS } from './fleets.js';
import { picture } from './picture.js';

// What no address leads to: these appear only once something has happened.
for (const width of Object.keys(WIDTHS)) {
  async function showing(page, title) {
    await expect(heading(page, title)).toBeVisible({ timeout: 60_000 });
    await picture(page, `${width}-occasions`, title.replace('?', ''));
  }

  test(`${width} scan`, async ({ openAs }) => {
    const page = await openAs((await FLEETS.long()).captain, {
      width,
      path: '/finance',
    });
    await page.route('**/vendor/ocr/worker.min.js', async (route) => {
      await showing(page, 'Reading the invoice');
      await route.continue();
    });
    const invoice = await photoOf(page, [
      'Solent Hydraulics Ltd',
      'Invoice date: 6 January 2027',
      'Total £1,000.00',
    ]);
    await chooseFile(button(page, 'Scan invoice'), invoice);
    await showing(page, 'New invoice');
    await button(page, 'Close').click();
    await showing(page, 'Discard your changes?');
  });

  test(`${width} setbacks`, async ({ fleet, openAs }) => {
    const page = await openAs(fleet.crew, { width });
    await page.context().setOffline(true);
    await button(page, 'Log expense').click();
    await fill(page, { Amount: '86.40' });
    await page.getByRole('radio', { name: 'Fuel' }).click();
    await button(page, 'Save expense').click();
    await fleet.change('users', fleet.crew.id, { crewCanLogExpenses: false });
    await page.context().setOffline(false);
    await button(page, 'Sync: 1 failed').click();
    await showing(page, 'Pending changes');
    await button(page, 'Discard').click();
    await showing(page, 'Discard this change?');

    await page.goto('/account');
    await button(page, 'Sign out').click();
    await showing(page, 'Sign out with 1 unsent change?');

    await page.goto('/icon.svg');
    await page.evaluate(
      () => new Promise((done) => (indexedDB.deleteDatabase('firebaseLocalStorageDb').onsuccess = done)),
    );
    await page.goto('/home');
    await showing(page, 'Sign in again');
  });

  test(`${width} first sign-in`, async ({ fleet, open }) => {
    await fleet.change('users', fleet.crew.id, { mustChangePassword: true });
    const page = await open({ width });
    await submitSignIn(page, fleet.crew);
    await showing(page, 'Choose your own password');
  });
}

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createFleet } from './fleet.js';

export { expect };

export const WIDTHS = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true },
  office: { viewport: { width: 1440, height: 900 } },
};

// What Chromium and Firestore log when a test cuts the link or the server refuses something.
const NETWORK_FAILURE =
  /Failed to load resource|does not have HTTP ok status|net::ERR_|Could not reach Cloud Firestore backend/;

// The page's own policy stops the Firestore SDK's probe before it is sent, and Chromium logs that.
const STOPPED_PROBE = /cleardot\.gif.*Content Security Policy/;

function watch(context, faults) {
  context.on('weberror', (event) => faults.push(`Uncaught: ${event.error().stack}`));
  context.on('console', (message) => {
    const expected = [NETWORK_FAILURE, STOPPED_PROBE].some((words) => words.test(message.text()));
    if (message.type() === 'error' && !expected) faults.push(message.text());
  });
  function noteOutsider(request) {
    const { protocol, hostname } = new URL(request.url());
    const outside = protocol.startsWith('http') && !['127.0.0.1', 'localhost'].includes(hostname);
    if (outside && request.failure()?.errorText !== 'csp')
      faults.push(`Request to an outside host: ${request.url()}`);
  }
  context.on('requestfinished', noteOutsider);
  context.on('requestfailed', noteOutsider);
}

// As for an installed app. A test's window would be refused.
const grantLastingStorage = () =>
  window.StorageManager && (StorageManager.prototype.persist = async () => true);

export async function submitSignIn(page, { fleetCode, username, password }) {
  await page.getByLabel('Username').fill(username);
  const change = page.getByRole('button', { name: 'Change fleet' });
  if (await change.isVisible()) await change.click();
  await page.getByLabel('Fleet code').fill(fleetCode);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

// After an outage the app may take 20 s to try the link again.
export const expectUpToDate = (page) =>
  expect(page.getByText('Up to date').filter({ visible: true }).first()).toBeVisible({ timeout: 40_000 });

/** Whatever axe rates serious or critical. */
export async function axeFaults(page) {
  // Sending axe to the page again, and opening a second page for its report, would take most of the time.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  return grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export const expectAccessible = async (page) => expect(await axeFaults(page)).toEqual([]);

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  fleet: async ({}, provide) => provide(await createFleet()),

  /**
   * `open({ width, path, before, keepsApp, ...contextOptions })` gives a page on a new device, signed out.
   * `before` runs in each of its pages before the app does. Only a device that `keepsApp` gets the service worker,
   * which takes seconds to install.
   */
  async open({ browser }, provide) {
    const [contexts, faults] = [[], []];
    await provide(async ({ width = 'phone', path = '/', before, keepsApp, ...options } = {}) => {
      const serviceWorkers = keepsApp ? 'allow' : 'block';
      const context = await browser.newContext({ ...WIDTHS[width], serviceWorkers, ...options });
      contexts.push(context);
      watch(context, faults);
      await context.addInitScript(grantLastingStorage);
      if (before) await context.addInitScript(before);
      const page = await context.newPage();
      await page.goto(path);
      if (keepsApp)
        await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  /** `openAs(person, options)` also signs in, and waits until the device is up to date. */
  openAs: ({ open }, provide) =>
    provide(async (person, options) => {
      const page = await open(options);
      await submitSignIn(page, person);
      await expectUpToDate(page);
      return page;
    }),
});

import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, expectUpToDate, test } from '../support/browser.js';
import { call } from '../support/calls.js';
import { button, fill } from '../support/controls.js';
import {
  SAFARI,
  withAndroidsNotifications,
  withSafarisPopUps,
  withSafarisStorage,
} from '../support/otherBrowsers.js';
import { chooseFile, photoOf } from '../support/photos.js';
import { mailTo, newAddress, workToken } from '../support/standins.js';
import { addToQueue, queuedExpense } from '../support/storedQueue.js';

test('Safari saves after dropping its storage’s connections, and leads crew to install once all is sent', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.crew, { before: withSafarisStorage, keepsApp: true });
  await page.context().setOffline(true);
  await button(page, 'Log expense').click();
  await fill(page, { Amount: '86.40' });
  await page.getByRole('radio', { name: 'Fuel' }).click();
  const photo = await photoOf(page, ['Total 86.40']);
  await page.evaluate(() => window.dropConnections());
  await chooseFile(page.getByRole('button', { name: 'Add receipt photo' }), photo);
  await button(page, 'View Receipt').waitFor();
  await page.evaluate(() => window.dropConnections());
  await button(page, 'Save expense').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await button(page, 'Keep it safe').click();
  const sheet = page.getByRole('dialog', { name: 'Add to Home Screen' });
  await expect(sheet).toContainText('First send 1 change');
  await expect(sheet).not.toContainText('Tap Share');
  await page.evaluate(() => window.dropConnections());
  await page.context().setOffline(false);
  await expect(sheet).toContainText(new RegExp(`Tap Share.*${fleet.fleetCode}`), { timeout: 60_000 });
  expect(await fleet.list('expenses')).toMatchObject([{ cents: 8_640, receiptPath: expect.any(String) }]);
  await expectAccessible(page);
  await button(sheet, 'Remind me in a week').click();
  await expect(button(page, 'Keep it safe')).toBeHidden();
});

test('the web’s own work-account pop-up opens in time for Safari, and costs a signed-in device nothing', async ({
  fleet,
  open,
}) => {
  const email = newAddress();
  await call(fleet.manager, 'inviteUser', { userId: fleet.captain.id, email });
  const [{ text }] = await mailTo(email);
  const path = `/${new URL(text.match(/http\S+/)[0]).search}`;
  const page = await open({ path, userAgent: SAFARI, before: withSafarisPopUps });
  // The emulator's page would load its styles from outside hosts.
  await page.context().route('**/emulator/auth/handler?*', (route) => route.fulfill({ body: 'Microsoft' }));

  const [popUp] = await Promise.all([
    page.waitForEvent('popup'),
    button(page, 'Continue with work account').click(),
  ]);
  const { providerId, scopes, eventId } = Object.fromEntries(new URL(popUp.url()).searchParams);
  expect([providerId, scopes]).toEqual(['microsoft.com', 'openid,profile']);
  const result = new URLSearchParams({
    providerId,
    id_token: await workToken({ sub: randomUUID(), oid: randomUUID() }),
  });
  await page.evaluate((event) => window.relayAuthEvent(event), {
    type: 'signInViaPopup',
    eventId,
    sessionId: 'any',
    urlResponse: new URL(`?${result}`, popUp.url()).href,
  });
  await expect(button(page, 'Switch vessel: Halcyon')).toBeVisible({ timeout: 60_000 });

  await page.reload();
  await expectUpToDate(page);
  expect(await page.evaluate(() => window.loadsGapi)).toBeUndefined();
});

test('the web’s own notifier raises a critical alert once for two tabs, and a tap opens it', async ({
  fleet,
  openAs,
}) => {
  const page = await openAs(fleet.manager, {
    keepsApp: true,
    permissions: ['notifications'],
    before: withAndroidsNotifications,
  });
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expectUpToDate(otherTab);
  const raised = { vesselId: fleet.halcyon.id, raisedBy: fleet.captain.id, raisedAt: Date.now() };
  await fleet.put('alerts', { ...raised, level: 'critical', text: 'Fire in the galley' });

  const [worker] = page.context().serviceWorkers();
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map((each) => [
        each.title,
        each.body,
        each.requireInteraction,
      ]),
    );
  await expect
    .poll(shown, { timeout: 60_000 })
    .toEqual([['Critical alert on Halcyon', 'Fire in the galley', true]]);
  await expect(otherTab.getByRole('button', { name: '1 unread' })).toBeVisible();
  expect(await shown()).toHaveLength(1);
  await otherTab.close();
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = new self.NotificationEvent('notificationclick', { notification });
    // Only a real tap may bring a tab to the front.
    self.dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
  });
  await expect(page.getByRole('dialog', { name: 'Alert' })).toContainText('Fire in the galley');
  await expect.poll(shown).toEqual([]);
});

test('on a small installed phone a tall sheet clears the status bar, and a long badge leaves the vessel’s name', async ({
  fleet,
  openAs,
}) => {
  const { otherCaptain: captain, seaLark } = fleet;
  const page = await openAs(captain, { viewport: { width: 360, height: 640 } });
  const screen = await page.context().newCDPSession(page);
  await screen.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } });
  await button(page, 'Log expense').click();
  await expect.poll(async () => (await button(page, 'Close').boundingBox()).y).toBeGreaterThan(59 + 16);
  await button(page, 'Close').click();

  const queued = (vesselId) => queuedExpense(fleet.expense({ vesselId, createdBy: captain.id }));
  await addToQueue(page, captain.id, [queued(fleet.halcyon.id)]);
  await expect(button(page, 'Sync: 1 failed')).toBeVisible();
  await page.context().setOffline(true);
  await addToQueue(page, captain.id, Array(120).fill(seaLark.id).map(queued));
  const isCutShort = (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight;
  for (const words of ['Offline · 120 pending · 1 failed', 'Sea Lark'])
    expect(await page.getByRole('banner').getByText(words).evaluate(isCutShort)).toBe(false);
});

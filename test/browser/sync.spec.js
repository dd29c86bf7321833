import { readFile } from 'node:fs/promises';
import { fileTypeOf } from '../../domain/files.js';
import { SATELLITE, startLink } from '../link/proxy.js';
import { test as base, expect, expectAccessible, expectUpToDate } from '../support/browser.js';
import { call, command } from '../support/calls.js';
import { button } from '../support/controls.js';
import { chooseFile, photoOf } from '../support/photos.js';
import { addToQueue, queuedExpense } from '../support/storedQueue.js';

const test = base.extend({
  async link({ baseURL }, provide) {
    const link = await startLink(new URL(baseURL).port);
    await provide(link);
    link.stop();
  },
  /** The captain's Finance screen, behind the link. */
  bridge: async ({ openAs, fleet, link }, provide) =>
    provide(await openAs(fleet.captain, { path: '/finance', proxy: link.proxy })),
});

const badge = (page, label) => page.getByRole('button', { name: `Sync: ${label}`, exact: true });
const isCommit = (request, url) => request.method === 'POST' && url.pathname.endsWith(':commit');
const storedCents = async (fleet) =>
  (await fleet.list('expenses')).map((entry) => entry.cents).sort((a, b) => a - b);

async function logExpense(page, amount, photo) {
  await page.getByRole('button', { name: 'Add expense' }).last().click();
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('radio', { name: 'Fuel' }).click();
  if (photo) {
    await chooseFile(page.getByRole('button', { name: 'Add receipt photo' }), photo);
    await button(page, 'View Receipt').waitFor();
  }
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Timers that were set before the clock was taken over would not obey it. */
async function takeOverClock(page) {
  await page.clock.install();
  await page.reload();
  await expectUpToDate(page);
}

test('a batch whose reply is lost is stored once, and a later change to it stays', async ({
  bridge,
  link,
  fleet,
}) => {
  link.cut();
  await logExpense(bridge, '1');
  await logExpense(bridge, '2');
  await expect(badge(bridge, 'Offline · 2 pending')).toBeVisible();
  link.restore();
  link.meddle = (...request) => isCommit(...request) && 'lose the reply';
  await expect.poll(() => storedCents(fleet), { timeout: 40_000 }).toEqual([100, 200]);
  await expect(badge(bridge, 'Offline · 2 pending')).toBeVisible();

  const [{ id }] = await fleet.list('expenses');
  await command(fleet.manager, 'recategorise', { expenseId: id, categoryId: 'deck' });
  link.restore();
  await expectUpToDate(bridge);
  expect(await storedCents(fleet)).toEqual([100, 200]);
  expect((await fleet.get('expenses', id)).categoryId).toBe('deck');
  await expect(bridge.getByText('Deck').first()).toBeVisible();
});

test('no uplink, a login page and a silent link fail nothing in twelve days', async ({
  bridge,
  link,
  fleet,
}) => {
  await takeOverClock(bridge);
  const loginPage = (status) => () =>
    (link.meddle = () => ({ status, body: '<h1>Marina Wi-Fi: log in</h1>' }));
  for (const [index, trouble] of [loginPage(403), loginPage(200), link.stall, link.cut].entries()) {
    link.cut();
    link.restore();
    trouble();
    await logExpense(bridge, String(index + 1));
    for (let quarter = 0; quarter < 12; quarter += 1) await bridge.clock.fastForward('06:00:00');
    await expect(badge(bridge, `Offline · ${index + 1} pending`)).toBeVisible();
  }
  link.restore();
  await expectUpToDate(bridge);
  expect(await storedCents(fleet)).toEqual([100, 200, 300, 400]);
});

test('server errors fail a change on the tenth try, and Retry sends it', async ({ bridge, link, fleet }) => {
  await takeOverClock(bridge);
  let tries = 0;
  link.meddle = (...request) =>
    isCommit(...request) && ++tries && { status: 503, body: '{"error":{"message":"Unavailable"}}' };
  await logExpense(bridge, '5');
  await expect(async () => {
    await bridge.clock.fastForward(120_000);
    await expect(bridge.getByText('1 failed')).toBeVisible({ timeout: 700 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  expect(tries).toBeGreaterThanOrEqual(10);

  link.restore();
  await bridge.getByText('1 failed').click();
  await expect(bridge.getByText('The server could not take this change after 10 tries.')).toBeVisible();
  await bridge.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(() => storedCents(fleet)).toEqual([500]);
});

test('one refused change among 500 and a file that keeps breaking off hold up nothing else', async ({
  bridge,
  link,
  fleet,
}) => {
  link.cut();
  // With nothing to send, and its stream still being set up, the app may take 25 s to notice.
  await expect(badge(bridge, 'Offline')).toBeVisible({ timeout: 40_000 });
  const entry = (index, fields) =>
    queuedExpense(fleet.expense({ cents: index + 1, note: `No. ${index}`, ...fields }));
  await addToQueue(bridge, fleet.captain.id, [
    entry(9000, { photo: Buffer.alloc(2_000_000) }),
    ...Array.from({ length: 500 }, (_, index) =>
      entry(index, index === 311 && { vesselId: fleet.seaLark.id }),
    ),
  ]);
  await expect(badge(bridge, 'Offline · 501 pending')).toBeVisible();
  link.restore();
  link.meddle = ({ method }, url) =>
    (method === 'PUT' || url.pathname.endsWith('uploadPiece')) && 'break off';
  await badge(bridge, 'Offline · 501 pending').click();
  await bridge.getByRole('button', { name: 'Sync now' }).click();
  await expect(bridge.getByText('Waiting · 1 change')).toBeVisible({ timeout: 90_000 });
  await expect(bridge.getByRole('dialog')).toContainText('Left to send2.0 MB');

  const stored = (await fleet.list('expenses'))
    .sort((a, b) => a.cents - b.cents)
    .map(({ syncedAt }) => syncedAt);
  expect(stored).toHaveLength(499);
  expect(stored).toEqual([...stored].sort((a, b) => a - b));
  await expect(bridge.getByText('You are not assigned to this vessel.')).toBeVisible();
  await expectAccessible(bridge);

  await bridge.getByRole('button', { name: 'Discard' }).click();
  await bridge
    .getByRole('dialog', { name: 'Discard this change?' })
    .getByRole('button', { name: 'Discard' })
    .click();
  link.restore();
  await bridge.getByRole('button', { name: 'Sync now' }).click();
  // After so many breaks the file starts in the smallest pieces.
  await expect(bridge.getByText('Nothing is waiting')).toBeVisible({ timeout: 90_000 });
  expect(await storedCents(fleet)).toContain(9001);
});

test('two tabs send each entry once, stay current, and carry on when one is frozen or closes', async ({
  bridge,
  link,
  fleet,
}) => {
  const second = await bridge.context().newPage();
  let commitsFromSecond = 0;
  second.on('request', (request) => request.url().includes(':commit') && (commitsFromSecond += 1));
  await second.goto('/finance');
  await expectUpToDate(second);

  link.cut();
  await Promise.all([logExpense(bridge, '11'), logExpense(second, '22')]);
  for (const tab of [bridge, second]) await expect(badge(tab, 'Offline · 2 pending')).toBeVisible();
  await fleet.put('expenses', fleet.expense({ cents: 4400, createdBy: fleet.manager.id }));
  link.restore();
  for (const tab of [bridge, second]) {
    await expectUpToDate(tab);
    await expect(tab.getByText('€77.00').first()).toBeVisible();
  }
  expect(commitsFromSecond).toBe(0);

  const debugging = await bridge.context().newCDPSession(bridge);
  await debugging.send('Debugger.enable');
  await debugging.send('Debugger.pause');
  await logExpense(second, '33');
  await expect.poll(() => storedCents(fleet)).toContain(3300);
  await debugging.detach();
  await expect(bridge.getByText('€110.00').first()).toBeVisible();

  await second.close();
  await logExpense(bridge, '55');
  await expect.poll(() => storedCents(fleet)).toEqual([1100, 2200, 3300, 4400, 5500]);
});

test('a photo is shrunk to WebP with no link even in Safari, goes in pieces through a drop, and is saved as a JPEG', async ({
  link,
  fleet,
  openAs,
}) => {
  const bridge = await openAs(fleet.captain, { path: '/finance', proxy: link.proxy, keepsApp: true });
  await bridge.context().setOffline(true);
  // Asked for WebP, Safari's canvas gives a PNG.
  await bridge.evaluate(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    OffscreenCanvas.prototype.convertToBlob = function asPng() {
      return convertToBlob.call(this);
    };
  });
  const lines = Array.from({ length: 16 }, (_, index) => `Harbour stores, item ${index * 137}   ${index}.95`);
  await logExpense(bridge, '7', await photoOf(bridge, lines));
  let pieces = 0;
  link.slow({ ...SATELLITE, up: 128 });
  link.meddle = ({ method }, url) =>
    method === 'POST' && url.pathname.endsWith('uploadPiece') && ++pieces === 2 && 'break off';
  await bridge.context().setOffline(false);
  await expectUpToDate(bridge);
  expect(pieces).toBeGreaterThan(2);

  const [{ id, receiptPath: path }] = await fleet.list('expenses');
  const stored = await fetch((await call(fleet.manager, 'signDownload', { path })).url);
  expect(fileTypeOf(path, new Uint8Array(await stored.arrayBuffer()))).toBe('webp');
  const office = await openAs(fleet.manager, { path: `/finance?entry=${id}`, width: 'office' });
  const [copy] = await Promise.all([office.waitForEvent('download'), button(office, 'Save a copy').click()]);
  expect([copy.suggestedFilename(), (await readFile(await copy.path())).toString('hex', 0, 3)]).toEqual([
    `${fleet.today} 7.00 EUR.jpg`,
    'ffd8ff',
  ]);
});

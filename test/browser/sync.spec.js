import { startLink } from '../link/proxy.js';
import { test as base, expect, expectAccessible, expectUpToDate } from '../support/browser.js';
import { command } from '../support/calls.js';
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

async function logExpense(page, amount) {
  await page.getByRole('button', { name: 'Add expense' }).last().click();
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('radio', { name: 'Fuel' }).click();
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
  link.meddle = (request) => request.method === 'PUT' && 'break off';
  await badge(bridge, 'Offline · 501 pending').click();
  await bridge.getByRole('button', { name: 'Sync now' }).click();
  await expect(bridge.getByText('Waiting · 1 change · 2.0 MB')).toBeVisible({ timeout: 90_000 });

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
  await expect(bridge.getByText('Nothing is waiting')).toBeVisible();
  expect(await storedCents(fleet)).toContain(9001);
});

test('two tabs send each entry once, stay current, and carry on when one closes', async ({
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

  await bridge.close();
  await logExpense(second, '33');
  await expect.poll(() => storedCents(fleet)).toEqual([1100, 2200, 3300, 4400]);
});

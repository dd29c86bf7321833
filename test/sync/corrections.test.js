import { beforeEach, expect, test, vi } from 'vitest';
import { creditorId } from '../../domain/finance/debts.js';
import { pagesOf } from '../../domain/finance/entries.js';
import { financeActions } from '../../src/services/finance.js';
import { pickedPhoto } from '../fakes/memoryDevice.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, expense, pass, runInFakeTime, whileOffline } from './harness.js';

vi.mock('../../src/device/ids.js', () => ({ newId: () => crypto.randomUUID() }));
runInFakeTime();

const paid = { cents: 100, date: '2027-01-15' };
let server, manager, captain, chef;

beforeEach(async () => {
  server = createMemoryFleet();
  manager = await boardAs(server, 'manager');
  captain = await boardAs(server, 'captain');
  chef = await boardAs(server, 'chef');
  const receiptPath = await chef.runtime.attach('expenses', 'taxi', pickedPhoto());
  await chef.runtime.save('expenses', expense({ id: 'taxi', ownPocket: true, receiptPath }));
  await pass();
});

const does = ({ runtime }) => financeActions(runtime);
const taxiOn = ({ runtime }) => runtime.get('expenses', 'taxi');
const correct = (app, fields, seen = taxiOn(app)) => does(app).correctEntry({ ...seen, ...fields }, seen);
const counted = () => server.all('expenses').filter(({ deletedAt }) => !deletedAt);
const reasonsOn = (app) => app.failures().map(({ failure }) => failure.message);

test('a claim that is corrected and moved keeps who paid, its receipt and its payments, and its author is told', async () => {
  await whileOffline(manager, async () => {
    await does(manager).pay([{ ...paid, entry: taxiOn(manager) }]);
    await expect(correct(manager, { cents: 5 })).rejects.toThrow('has a payment');
    const id = await correct(manager, { vesselId: 'tern', date: '2027-01-14' });
    await manager.runtime.save('expenses', { id, note: 'Airport' });
  });

  expect(counted()).toMatchObject([
    { vesselId: 'tern', createdBy: 'manager', replaces: 'taxi', note: 'Airport' },
  ]);
  const [claim] = chef.runtime.all('expenses');
  expect([creditorId(claim), Object.values(claim.payments)]).toMatchObject(['chef', [paid]]);
  expect(captain.runtime.all('expenses')).toEqual([]);
  expect(chef.runtime.all('notifications')).toMatchObject([
    {
      title: 'Maren Holt corrected your entry of 15 Jan 2027',
      body: 'Vessel: Halcyon → Northern Tern; Date: 15 Jan 2027 → 14 Jan 2027',
      link: `/finance?entry=${claim.id}`,
    },
  ]);
  await expect(does(manager).restoreEntry({ id: 'taxi' })).rejects.toThrow('cannot be restored');

  const skipper = await boardAs(server, 'skipper');
  const [uri] = await Promise.all([skipper.runtime.openFile(claim.receiptPath), pass()]);
  expect(uri).toMatch(/jpg$/);
});

test('a captain cannot move an entry to a vessel that they do not run, nor crew correct one', async () => {
  await expect(correct(captain, { vesselId: 'tern' })).rejects.toThrow('not assigned');
  await expect(correct(chef, { cents: 5 })).rejects.toThrow('Only a captain or manager');
});

test.each([
  [2500, []],
  [2600, [expect.stringContaining('has corrected this entry meanwhile')]],
])('two corrections of one entry give one entry, when the second says %i', async (cents, reasons) => {
  await whileOffline(captain, async () => {
    await correct(captain, { cents });
    await correct(manager, { cents: 2500 });
    await pass();
  });
  expect(counted()).toMatchObject([{ cents: 2500 }]);
  expect(reasonsOn(captain)).toEqual(reasons);
});

test('an edit that arrives before a correction is kept, and one that arrives after it fails with the reason', async () => {
  await whileOffline(manager, async () => {
    await correct(manager, { cents: 2500 });
    await chef.runtime.save('expenses', { id: 'taxi', note: 'Early' });
    await pass();
    chef.device.connect('down');
    await pass(1000);
    await chef.runtime.save('expenses', { id: 'taxi', note: 'Late' });
  });
  chef.device.connect('up');
  await pass();
  expect(counted()).toMatchObject([{ cents: 2500, note: 'Early' }]);
  expect(reasonsOn(chef)).toEqual([expect.stringContaining('has corrected this entry meanwhile')]);
});

test('a payment and a page that were on their way go to the corrected entry', async () => {
  await whileOffline(captain, async () => {
    await does(captain).pay([{ ...paid, entry: taxiOn(captain) }]);
    await does(captain).addPage(taxiOn(captain), pickedPhoto());
    await correct(manager, { cents: 2500 });
    await pass();
  });
  const [claim] = counted();
  expect(Object.values(claim.payments)).toMatchObject([paid]);
  expect(pagesOf(claim)).toEqual([...server.bucket.keys()]);
  expect(pagesOf(claim)).toHaveLength(2);
});

test('a move waits for the entry and its receipt, when none of them has been sent', async () => {
  await whileOffline(manager, async () => {
    const receiptPath = await manager.runtime.attach('expenses', 'own', pickedPhoto());
    await manager.runtime.save('expenses', expense({ id: 'own', receiptPath }));
    await correct(manager, { vesselId: 'tern' }, manager.runtime.get('expenses', 'own'));
  });
  expect(reasonsOn(manager)).toEqual([]);
  expect(counted().at(-1)).toMatchObject({ vesselId: 'tern', receiptPath: expect.any(String) });
});

test('a page that someone adds stays when its owner edits the entry', async () => {
  await whileOffline(chef, async () => {
    await chef.runtime.save('expenses', { id: 'taxi', receiptPath: '' });
    await does(captain).addPage(taxiOn(captain), pickedPhoto());
    await pass();
  });
  expect(counted()).toMatchObject([{ id: 'taxi', createdBy: 'chef' }]);
  expect(pagesOf(taxiOn(chef))).toEqual([[...server.bucket.keys()].at(-1)]);
});

test('an entry that is corrected into a wage tells its author nothing of it', async () => {
  await correct(captain, { kind: 'wage', ownPocket: undefined, crewUserId: 'deckhand', cents: 310_000 });
  await pass();
  expect(chef.runtime.all('expenses')).toEqual([]);
  expect(chef.runtime.all('notifications')).toMatchObject([{ body: 'It is no longer among your entries.' }]);
});

test('two people who repeat the same wage make one entry', async () => {
  const wage = expense({ id: 'wage_2027-01_halcyon_chef_1', kind: 'wage', crewUserId: 'chef' });
  await whileOffline(captain, async () => {
    for (const app of [manager, captain]) {
      await does(app).addEntries([wage]);
      await pass();
    }
  });
  expect(counted().filter(({ kind }) => kind === 'wage')).toMatchObject([{ createdBy: 'manager' }]);
  expect(reasonsOn(captain)).toEqual([expect.stringContaining('Someone else has entered this wage')]);
});

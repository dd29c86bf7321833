import { beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/dates.js';
import { recordLink } from '../../domain/links.js';
import { createPushService } from '../../src/services/push.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, pass, runInFakeTime, whileOffline } from './harness.js';

runInFakeTime();

const FIRE = {
  id: 'fire',
  vesselId: 'halcyon',
  level: 'critical',
  text: 'Fire',
  raisedBy: 'chef',
  raisedAt: 1,
};

let server;
let captain;
beforeEach(async () => {
  server = createMemoryFleet();
  server.put('alerts', { ...FIRE, updatedAt: 1 });
  captain = await boardAs(server, 'captain');
});

async function act({ runtime }, name) {
  await runtime.command(name, { alertId: 'fire' });
  return runtime.now();
}

test('an alert keeps when people acted on it, however late and in whichever order that arrives', async () => {
  const chef = await boardAs(server, 'chef');
  const times = {};
  await whileOffline(chef, async () => {
    times.ackAt = await act(chef, 'acknowledgeAlert');
    await whileOffline(captain, async () => {
      times.closedAt = await act(captain, 'closeAlert');
      await pass(3 * HOUR);
    });
  });
  expect(server.get('alerts', 'fire')).toMatchObject({
    state: 'closed',
    ackBy: 'chef',
    closedBy: 'captain',
    ...times,
  });
});

test('a clock that is a day fast cannot close an alert in the future', async () => {
  await whileOffline(captain, async () => {
    captain.device.clockError = DAY;
    await act(captain, 'closeAlert');
  });
  expect(server.get('alerts', 'fire').closedAt).toBeLessThan(Date.now());
});

test('a notification that comes before its alert is announced only if that turns out to be live', async () => {
  const announced = [];
  createPushService(captain.runtime, {}).onReceive((news) => announced.push(...news.map(({ id }) => id)));
  for (const id of ['flood', 'smoke'])
    server.put('notifications', { id, userId: 'captain', link: recordLink('alerts', id), critical: true });
  await pass();
  server.put('alerts', [
    { ...FIRE, id: 'flood' },
    { ...FIRE, id: 'smoke', state: 'closed' },
  ]);
  await pass();
  expect(announced).toEqual(['flood']);
});

import { expect, test } from 'vitest';
import { DAY, HOUR } from '../../domain/dates.js';
import { createMemoryFleet } from '../fakes/memoryFleet.js';
import { boardAs, launch, pass, restart, runInFakeTime } from './harness.js';

runInFakeTime();

async function atSeaWithClockError(clockError) {
  const app = await boardAs(createMemoryFleet(), 'captain');
  app.device.clockError = clockError;
  app.runtime.syncNow();
  await pass();
  app.device.connect('down');
  return app;
}

const expectRightTime = ({ runtime }) => expect(Math.abs(runtime.now() - Date.now())).toBeLessThan(1_000);

test.each([
  ['two days slow and is put right', -2 * DAY, [0]],
  ['two days fast and is put right', 2 * DAY, [0]],
  ['fast and is put right in two steps', DAY + 3 * HOUR, [3 * HOUR, 0]],
  ['right and is set back an hour', 0, [-HOUR]],
  ['right, and is set back and forward again', 0, [-DAY, 0]],
  ['right, and is set forward and back again', 0, [DAY, 0]],
])(
  'with no link, the time holds in each tab and after a restart if the clock was %s',
  async (_, first, errors) => {
    const app = await atSeaWithClockError(first);
    const tabs = [app, await launch(app.device)];
    for (const error of errors) {
      app.device.clockError = error;
      tabs.forEach(({ runtime }) => runtime.now());
      await pass();
    }
    tabs.forEach(expectRightTime);
    expectRightTime(await restart(app));
  },
);

test.each([0, -2 * DAY, -HOUR, DAY])(
  'a night’s sleep is not taken for mending a clock %i ms out',
  async (error) => {
    const app = await atSeaWithClockError(error);
    app.device.slept = 8 * HOUR;
    expectRightTime(app);
  },
);

test('a clock that went wrong while the app was closed can be put right', async () => {
  const first = await atSeaWithClockError(0);
  first.device.kill();
  first.device.clockError = DAY;
  const app = await launch(first.device);
  app.device.clockError = 0;
  expectRightTime(app);
});

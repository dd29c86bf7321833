import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { LOOPBACK, PORTS } from './addresses.js';
import { startBackend } from './backend/index.js';
import { requireFreePorts, requirePrograms } from './backend/preflight.js';
import { runAllSchedules } from './backend/schedules.js';
import { QUIET_TOOLS, serverSettings } from './backend/settings.js';
import { startBuiltApp, startLiveApp } from './frontend.js';
import { hasSampleFleet, loadSampleFleet, SAMPLE_LOGINS } from './sample/index.js';

const HERE = fileURLToPath(new URL('.', import.meta.url));
const SCHEDULE_EVERY_MS = 15 * 60_000;
const OPTIONS = {
  // Metro with Fast Refresh, in place of a build that also opens offline.
  live: { type: 'boolean' },
  // The back end alone, for tests to reuse.
  'no-app': { type: 'boolean' },
  data: { type: 'string', default: join(HERE, '.data') },
};

const starting = [];
let stopping;

function stopAll(exitCode) {
  stopping ??= Promise.allSettled(starting.map(async (part) => (await part)())).then(() =>
    process.exit(exitCode),
  );
}

function printLogins(address) {
  const { fleetCode, accounts } = SAMPLE_LOGINS;
  console.log(`\n${address ? `Middlewatch is running at ${address}` : 'The back end is running.'}\n`);
  console.log(`  Fleet code: ${fleetCode}\n`);
  for (const { username, password, role, about } of accounts) {
    console.log(`  ${username.padEnd(10)}${password.padEnd(22)}${role.padEnd(9)}${about}`);
  }
  console.log('\nMail is printed here. Ctrl-C saves the data and stops everything.');
}

async function main() {
  const { values: flags } = parseArgs({ options: OPTIONS });
  const localSettings = join(HERE, '.env.local');
  if (existsSync(localSettings)) process.loadEnvFile(localSettings);
  Object.assign(process.env, QUIET_TOOLS);
  const host = process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK;
  const dataFolder = resolve(flags.data);
  const withApp = !flags['no-app'];

  requirePrograms();
  if (withApp) await requireFreePorts({ app: PORTS.app });
  console.log('Starting the emulators…');
  starting.push(startBackend({ dataFolder, host, watch: true, log: console.log }));
  await Promise.all(starting);

  if (!(await hasSampleFleet())) {
    console.log('Loading the sample fleet…');
    await loadSampleFleet();
  }
  const runSchedules = () => runAllSchedules().catch((error) => console.error(error.message));
  runSchedules();
  setInterval(runSchedules, SCHEDULE_EVERY_MS);

  if (withApp) {
    console.log('Building the app. The first build takes a few minutes…');
    const live = flags.live || host !== LOOPBACK;
    starting.push(await (live ? startLiveApp(host) : startBuiltApp()));
  }
  printLogins(withApp && serverSettings(host).APP_URL);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    if (!stopping && signal === 'SIGINT') console.log('\nSaving the data and stopping…');
    stopAll(0);
  });
}

main().catch((error) => {
  if (!stopping) console.error(error.message);
  stopAll(1);
});

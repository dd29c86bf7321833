import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CLI_PORTS, LOOPBACK, PORTS } from '../addresses.js';
import { startBucket } from '../standins/bucket.js';
import { startIssuer } from '../standins/issuer.js';
import { startMail } from '../standins/mail.js';
import { startWeather } from '../standins/weather.js';
import { startEmulators } from './emulators.js';
import { isListening, requireFreePorts, requirePrograms } from './preflight.js';
import { prepareWorkspace } from './workspace.js';

const { app, ...SERVICE_PORTS } = PORTS;

/**
 * Starts the emulators and the stand-ins, and resolves to a function that stops them all.
 * `dataFolder` keeps the data between runs, `host` is the address by which devices reach this machine,
 * `watch` reloads changed rules and functions, and `log` gets mail and the functions' output.
 */
export async function startBackend({ dataFolder, host = LOOPBACK, watch = false, log = () => {} } = {}) {
  requirePrograms();
  await requireFreePorts({ ...SERVICE_PORTS, ...CLI_PORTS });

  const bind = host === LOOPBACK ? LOOPBACK : '0.0.0.0';
  const workspace = await mkdtemp(join(tmpdir(), 'mw-'));
  const started = [() => rm(workspace, { recursive: true, force: true })];
  async function stop() {
    while (started.length) await started.pop()();
  }

  try {
    started.push(await prepareWorkspace({ folder: workspace, bind, host, watch }));
    started.push(await startBucket({ bind, folder: join(dataFolder ?? workspace, 'bucket') }));
    started.push(await startIssuer({ bind, host }));
    started.push(await startMail({ log }));
    started.push(await startWeather());
    started.push(
      await startEmulators({ workspace, dataFolder: dataFolder && join(dataFolder, 'firebase'), log }),
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return stop;
}

/** Uses the back end that is running, or else starts one. The function it gives stops only its own. */
export async function ensureBackend(options) {
  const listening = await Promise.all(Object.values(SERVICE_PORTS).map(isListening));
  return listening.every(Boolean) ? async () => {} : startBackend(options);
}

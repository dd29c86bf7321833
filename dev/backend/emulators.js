import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { addressOf, PROJECT_ID } from '../addresses.js';
import { QUIET_TOOLS } from './settings.js';

// The CLI marks a function's own output with ">" and its errors with "⬢". The rest is progress.
const isWorthShowing = (line) =>
  /^(>|⬢ +functions|Error)|rules.*ERROR/.test(line) && !/"severity":"DEBUG"/.test(line);

function keepingData(folder) {
  if (!folder) return [];
  const saved = existsSync(join(folder, 'firebase-export-metadata.json'));
  return [...(saved ? ['--import', folder] : []), '--export-on-exit', folder];
}

/** Starts Auth, Firestore and Functions. Resolves, once they answer, to a function that stops them. */
export async function startEmulators({ workspace, dataFolder, log }) {
  const command = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  const cli = spawn('firebase', [...command, ...keepingData(dataFolder)], {
    cwd: workspace,
    env: { ...process.env, ...QUIET_TOOLS, TMPDIR: workspace, FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
    stdio: ['ignore', 'pipe', 'pipe'],
    // In a group of its own it gets one signal, from us. A second would make it skip saving the data.
    detached: true,
  });
  let hasFirestore = false;
  // A CLI that crashes leaves its Firestore running.
  const exited = once(cli, 'exit').then(
    ([code]) =>
      code !== 0 &&
      hasFirestore &&
      fetch(`${addressOf('firestore')}/shutdown`, { method: 'POST' }).catch(() => {}),
  );
  const interrupt = () => cli.kill('SIGINT');
  process.once('exit', interrupt);

  async function stop() {
    process.off('exit', interrupt);
    interrupt();
    await exited;
  }

  let lastLines = [];
  const ready = new Promise((resolve, reject) => {
    const fail = () => reject(new Error(`The emulators did not start:\n${lastLines.join('\n')}`));
    exited.then(fail, reject);
    for (const input of [cli.stdout, cli.stderr]) {
      createInterface({ input }).on('line', (raw) => {
        const line = stripVTControlCharacters(raw);
        lastLines = [...lastLines.slice(-20), line];
        hasFirestore ||= line.includes('Firestore Emulator UI websocket is running');
        if (line.includes('All emulators ready')) resolve();
        if (line.includes('Failed to load function definition')) fail();
        if (isWorthShowing(line)) log(line);
      });
    }
  });
  await ready.catch(async (error) => {
    await stop();
    throw error;
  });
  return stop;
}

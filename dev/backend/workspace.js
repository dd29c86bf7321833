import { unwatchFile, watchFile } from 'node:fs';
import { copyFile, mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { context } from 'esbuild';
import { functionsBundle } from '../../scripts/functions.js';
import { CLI_PORTS, LOOPBACK, PORTS } from '../addresses.js';
import { SERVER_SECRETS, serverSettings } from './settings.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const dotenv = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');

/**
 * Lays out a Firebase project for the emulators in `folder`: the real rules and functions with the local
 * settings, which therefore never lie where a deploy would find them. Resolves to a function that ends the
 * watching.
 */
export async function prepareWorkspace({ folder, bind, host, watch }) {
  const copy = (file) => copyFile(join(ROOT, file), join(folder, file));
  const write = (file, content) => writeFile(join(folder, file), content);
  const config = JSON.parse(await readFile(join(ROOT, 'firebase.json'), 'utf8'));
  const { websocket, ...ownPorts } = CLI_PORTS;
  const emulators = {
    ...Object.fromEntries(Object.entries(ownPorts).map(([name, port]) => [name, { host: LOOPBACK, port }])),
    auth: { host: bind, port: PORTS.auth },
    firestore: { host: bind, port: PORTS.firestore, websocketPort: websocket },
    functions: { host: bind, port: PORTS.functions },
    ui: { enabled: false },
    singleProjectMode: false,
  };

  await mkdir(join(folder, 'functions'));
  await Promise.all([
    symlink(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction'),
    ...['firestore.rules', 'firestore.indexes.json', 'functions/package.json'].map(copy),
    write('firebase.json', JSON.stringify({ ...config, emulators })),
    write('functions/.env.local', dotenv(serverSettings(host))),
    write('functions/.secret.local', dotenv(SERVER_SECRETS)),
  ]);

  const rules = join(ROOT, 'firestore.rules');
  const bundle = await context(functionsBundle(join(folder, 'functions/lib')));
  const stop = () => {
    unwatchFile(rules);
    return bundle.dispose();
  };
  await bundle.rebuild().catch(async (error) => {
    await stop();
    throw error;
  });
  if (watch) {
    watchFile(rules, { interval: 1000 }, () => copy('firestore.rules'));
    await bundle.watch();
  }
  return stop;
}

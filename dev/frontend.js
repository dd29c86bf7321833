import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { exportWeb, preparePublic } from '../scripts/web.js';
import { LOOPBACK, PORTS } from './addresses.js';
import { isListening } from './backend/preflight.js';
import { serveWeb } from './serveWeb.js';

// Each resolves, once the app answers, to a function that stops it.

/** A web build with its service worker, so that a reload works offline as it does in production. */
export async function startBuiltApp({ outputDir = 'dist', port = PORTS.app } = {}) {
  // Metro caches this value, so a handset's setting must not reach a build for this machine.
  process.env.EXPO_PUBLIC_DEV_HOST = LOOPBACK;
  return serveWeb(await exportWeb({ project: 'dev', outputDir }), port);
}

/** Metro, which serves the web with Fast Refresh and a development build on a handset. */
export async function startLiveApp(host) {
  await preparePublic('dev');
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  const metro = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', expo, 'start', reach, '--port', String(PORTS.app), 'dev'],
    {
      env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  while (!(await isListening(PORTS.app))) {
    if (metro.exitCode !== null) throw new Error('Metro did not start.');
    await sleep(250);
  }
  return () => metro.kill();
}

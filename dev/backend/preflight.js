import { spawnSync } from 'node:child_process';
import { connect } from 'node:net';
import which from 'which';
import { LOOPBACK } from '../addresses.js';

export const findOnPath = (program) => which.sync(program, { nothrow: true });

export const isListening = (port) =>
  new Promise((resolve) => {
    const socket = connect(port, LOOPBACK);
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });

export function requirePrograms() {
  if (!findOnPath('firebase')) {
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools');
  }
  // macOS has a `java` even with no Java installed, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH, and the Firestore emulator needs it. Install JDK 21 or later.');
  }
}

/** `ports` are given by the name of what needs each. */
export async function requireFreePorts(ports) {
  for (const [service, port] of Object.entries(ports)) {
    if (await isListening(port)) {
      throw new Error(`Port ${port} (${service}) is in use. Stop what is using it and try again.`);
    }
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import { call, signIn } from './calls.js';

/** Has the server make an export, and gives its `{ name, size, url }`. */
export async function exported(person, request) {
  const caller = await signIn(person);
  const { id } = await call(caller, 'startExport', request);
  for (;;) {
    const { file } = await call(caller, 'followExport', { id });
    if (file) return file;
    await sleep(200);
  }
}

export const downloaded = async (...asked) =>
  Buffer.from(await (await fetch((await exported(...asked)).url)).arrayBuffer());

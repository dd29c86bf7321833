import { ensureBackend } from '../../dev/backend/index.js';
import { startBuiltApp } from '../../dev/frontend.js';
import { APP_PORT } from './chromium.js';

/** `TEST_RUN` names the folders of the web build and the results, for runs that share a checkout. */
export default async function browserSetup() {
  const stopApp = await startBuiltApp({
    outputDir: `dist-${process.env.TEST_RUN ?? 'browser'}`,
    port: APP_PORT,
  });
  const stopBackend = await ensureBackend();
  return () => Promise.all([stopApp(), stopBackend()]);
}

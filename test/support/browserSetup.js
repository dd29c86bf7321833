import { ensureBackend } from '../../dev/backend/index.js';
import { isListening } from '../../dev/backend/preflight.js';
import { startBuiltApp } from '../../dev/frontend.js';
import { APP_FOLDER, APP_PORT } from './chromium.js';

/** Uses the build that `npm test` is serving, or else makes and serves one. The function it gives stops only its own. */
export const ensureApp = async () =>
  (await isListening(APP_PORT)) ? async () => {} : startBuiltApp({ outputDir: APP_FOLDER, port: APP_PORT });

export default async function browserSetup() {
  const stopApp = await ensureApp();
  const stopBackend = await ensureBackend();
  return () => Promise.all([stopApp(), stopBackend()]);
}

import { ensureBackend } from '../../dev/backend/index.js';
import { startBuiltApp } from '../../dev/frontend.js';
import { APP_FOLDER, APP_PORT } from './chromium.js';

export default async function browserSetup() {
  const stopApp = await startBuiltApp({ outputDir: APP_FOLDER, port: APP_PORT });
  const stopBackend = await ensureBackend();
  return () => Promise.all([stopApp(), stopBackend()]);
}

import { fileURLToPath } from 'node:url';
import base from '../../playwright.config.js';

const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export default {
  ...base,
  testDir: '.',
  outputDir: fromRoot(base.outputDir),
  globalSetup: fromRoot(base.globalSetup),
  timeout: 15 * 60_000,
};

import { fileURLToPath } from 'node:url';
import { configDefaults, defineConfig } from 'vitest/config';

const ON_THE_BACK_END = ['test/rules/**/*.test.js', 'test/functions/**/*.test.js'];
const BUNDLES = ['test/release/bundles.test.js'];

export default defineConfig({
  resolve: { alias: [{ find: /^@\//, replacement: fileURLToPath(new URL('./', import.meta.url)) }] },
  test: {
    projects: [
      { test: { name: 'bundles', include: BUNDLES, testTimeout: 30_000 } },
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.js'],
          exclude: [...configDefaults.exclude, ...ON_THE_BACK_END, ...BUNDLES, 'test/phone/**'],
          isolate: false,
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ON_THE_BACK_END,
          isolate: false,
          globalSetup: 'test/support/serverSetup.js',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 200 } },
        },
      },
    ],
  },
});

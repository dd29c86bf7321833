import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import logins from '../../dev/accounts.json';
import { PROJECT_ID } from '../../dev/addresses.js';
import { QUIET_TOOLS } from '../../dev/backend/settings.js';

const OUTPUT = 'test-results/bundles';

beforeAll(
  () =>
    promisify(execFile)(
      'npx',
      ['expo', 'export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', OUTPUT],
      {
        env: { ...process.env, ...QUIET_TOOLS, NODE_ENV: 'production' },
        maxBuffer: Infinity,
      },
    ),
  20 * 60_000,
);

describe.each(['web', 'android', 'ios'])('the production bundle for %s', (platform) => {
  async function filesEnding(ending) {
    const folder = join(OUTPUT, '_expo/static/js', platform);
    const names = (await readdir(folder)).filter((name) => name.endsWith(ending));
    return Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  }

  test('is made of no file from dev/, test/ or bench/, and of its own platform’s device code', async () => {
    const sources = (await filesEnding('.map')).flatMap((map) => JSON.parse(map).sources);
    const own = sources.filter((source) => !source.includes('node_modules'));
    expect(own).toContain(`/src/device/files${platform === 'web' ? '.web' : ''}.js`);
    expect(own.filter((source) => /^\/(dev|test|bench)\/|\.test\.js$/.test(source))).toEqual([]);
  });

  test('holds no test login', async () => {
    const script = (await filesEnding('.js')).join('\n');
    const secrets = [PROJECT_ID, logins.fleetCode, ...logins.accounts.map(({ password }) => password)];
    expect(
      ['Username or password incorrect', ...secrets].filter((text) => script.includes(text)),
    ).toHaveLength(1);
  });
});

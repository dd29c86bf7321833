import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { describe, expect, it } from 'vitest';
import { QUIET_TOOLS, SERVER_SECRETS, serverSettings } from '../../dev/backend/settings.js';
import * as settings from '../../functions/settings.js';
import { functionsBundle } from '../../scripts/functions.js';

const read = (file) => readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8');
const { metafile } = await build({ ...functionsBundle('lib'), write: false, metafile: true });

describe('the deployed functions', () => {
  it('are made of functions/ and domain/ alone', () => {
    const foreign = (file) => !/^(functions|domain)\//.test(file) || file.endsWith('.test.js');
    expect(Object.keys(metafile.inputs).filter(foreign)).toEqual([]);
  });

  it('declare every package that they import, since the root’s are not deployed', () => {
    const { dependencies } = JSON.parse(read('functions/package.json'));
    const undeclared = Object.values(metafile.outputs)
      .flatMap(({ imports }) => imports)
      .filter(({ external, path }) => external && !path.startsWith('node:'))
      .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0])
      .filter((name) => !dependencies[name]);
    expect([...new Set(undeclared)]).toEqual([]);
  });

  it('all take their region from its setting', async () => {
    await build(functionsBundle('test-results/functions'));
    const listRegions = `const all = await import('./test-results/functions/index.js');
      console.log(JSON.stringify(Object.values(all).map(({ __endpoint }) => __endpoint.region?.name)));`;
    const regions = execFileSync(process.execPath, ['--input-type=module', '--eval', listRegions], {
      env: { ...process.env, ...QUIET_TOOLS },
    });
    expect(new Set(JSON.parse(regions))).toEqual(new Set(['FUNCTIONS_REGION']));
  });

  it('have a local value for each setting, and a line in the release guide', () => {
    const names = Object.keys(settings).sort();
    expect(Object.keys({ ...serverSettings('host'), ...SERVER_SECRETS }).sort()).toEqual(names);
    expect(names.filter((name) => !read('docs/release.md').includes(`\`${name}\``))).toEqual([]);
  });
});

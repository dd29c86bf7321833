import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { QUIET_TOOLS } from '../../dev/backend/settings.js';
import { APP_VERSION } from '../../domain/versions.js';
import { packages } from '../../package-lock.json';

let config;

beforeAll(async () => {
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...QUIET_TOOLS },
  });
  config = JSON.parse(stdout);
}, 60_000);

test('each Android permission that a library asks for is either used or blocked', async () => {
  const manifests = await Promise.all(
    Object.keys(packages).map((folder) =>
      readFile(`./${folder}/android/src/main/AndroidManifest.xml`, 'utf8').catch(() => ''),
    ),
  );
  const asked = [...manifests.join().matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
    ([, name]) => name,
  );
  const decided = [...config.android.permissions, ...config.android.blockedPermissions];
  expect(asked).toContain('android.permission.CAMERA');
  expect(
    asked.filter(
      (name) => !decided.includes(name) && !decided.includes(name.replace('android.permission.', '')),
    ),
  ).toEqual([]);
});

test('iOS has our own reason for each protected API that the app links, and for no other', () => {
  const reasons = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ours = expect.stringMatching(/^Middlewatch /);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: ours,
    NSLocationWhenInUseUsageDescription: ours,
    NSMotionUsageDescription: ours,
    NSPhotoLibraryAddUsageDescription: ours,
    NSPhotoLibraryUsageDescription: ours,
  });
});

test('the stores, the package and the check-in state one version', () => {
  expect([config.version, packages[''].version]).toEqual([APP_VERSION, APP_VERSION]);
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { ensureBackend } from '../dev/backend/index.js';
import { requirePrograms } from '../dev/backend/preflight.js';
import { QUIET_TOOLS } from '../dev/backend/settings.js';
import { launchOptions } from './support/chromium.js';

const REPORT = resolve('test-results/report.json');

const jestCounts = (report) => [report.numPassedTests, report.numFailedTests];
const playwrightCounts = ({ stats }) => [stats.expected, stats.unexpected + stats.flaky];
const vitestReport = ['--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`];
const script = (name, ...options) => ['npm', 'run', '--silent', name, '--', ...options];

const WITHOUT_BACK_END = [
  { name: 'Lint', command: script('lint') },
  { name: 'Unit tests', command: script('test:unit', ...vitestReport), counts: jestCounts },
  {
    name: 'Phone tests',
    command: script('test:phone', '--json', `--outputFile=${REPORT}`),
    counts: jestCounts,
  },
  {
    name: 'Web, Android and iOS bundles',
    command: script('test:bundles', ...vitestReport),
    counts: jestCounts,
  },
];
const WITH_BACK_END = [
  { name: 'Rules and functions', command: script('test:server', ...vitestReport), counts: jestCounts },
  { name: 'Browser tests', command: script('test:e2e', '--reporter=list,json'), counts: playwrightCounts },
];

/** A step that has no report, or that fails outside its tests, counts as one test. */
async function runStep({ name, command: [program, ...options], counts }) {
  console.log(`\n── ${name} ──`);
  await rm(REPORT, { force: true });
  const began = Date.now();
  const env = { ...process.env, ...QUIET_TOOLS, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  const [code] = await once(spawn(program, options, { env, stdio: 'inherit' }), 'exit');
  const report = await readFile(REPORT, 'utf8').then(JSON.parse, () => undefined);
  const [passed, failed] = report && counts ? counts(report) : [code === 0 ? 1 : 0, 0];
  return {
    name,
    passed,
    failed: code === 0 ? failed : Math.max(failed, 1),
    seconds: Math.round((Date.now() - began) / 1000),
  };
}

async function main() {
  requirePrograms();
  launchOptions();
  await mkdir('test-results', { recursive: true });

  const results = [];
  for (const step of WITHOUT_BACK_END) results.push(await runStep(step));
  const stopBackend = await ensureBackend();
  for (const step of WITH_BACK_END) results.push(await runStep(step));
  await stopBackend();

  console.table(results);
  const total = (field) => results.reduce((sum, result) => sum + result[field], 0);
  console.log(`${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') ? 1 : 0;
}

// Exiting, unlike dying of the signal, also stops the emulators.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

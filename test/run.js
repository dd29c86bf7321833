import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { ensureBackend } from '../dev/backend/index.js';
import { requirePrograms } from '../dev/backend/preflight.js';
import { QUIET_TOOLS } from '../dev/backend/settings.js';
import { ensureApp } from './support/browserSetup.js';
import { launchOptions } from './support/chromium.js';

// On two cores, collecting garbage and Java's optimising compiler would otherwise take much of the time.
const LESS_UPKEEP = {
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
  JAVA_TOOL_OPTIONS: `-XX:+UseSerialGC -XX:TieredStopAtLevel=1 ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
};

const jestCounts = (report) => [report.numPassedTests, report.numFailedTests];

const VITEST = {
  options: (report) => ['--reporter=default', '--reporter=json', `--outputFile.json=${report}`],
  counts: jestCounts,
};
const JEST = { options: (report) => ['--json', `--outputFile=${report}`], counts: jestCounts };
const PLAYWRIGHT = {
  options: () => ['--reporter=list,json'],
  counts: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
};

/** Prints a script's output when it ends. One that has no report, or fails outside its tests, counts as one test. */
async function runScript(name, runner) {
  console.log(`Running ${name}…`);
  const reportFile = resolve(`test-results/${name.replace(':', '-')}.json`);
  await rm(reportFile, { force: true });
  const began = Date.now();
  const child = spawn('npm', ['run', '--silent', name, '--', ...(runner?.options(reportFile) ?? [])], {
    env: { ...process.env, ...QUIET_TOOLS, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  console.log(`\n── ${name} ──\n${Buffer.concat(output)}`);

  const [passed, failed] = await readFile(reportFile, 'utf8').then(
    (report) => runner.counts(JSON.parse(report)),
    () => [code === 0 ? 1 : 0, 0],
  );
  return {
    name,
    passed,
    failed: code === 0 ? failed : Math.max(failed, 1),
    seconds: Math.round((Date.now() - began) / 1000),
  };
}

/** On a back end that the browser tests do not share, since the emulator slows with every record it has held. */
async function testServer() {
  const stop = await ensureBackend();
  return runScript('test:server', VITEST).finally(stop);
}

async function main() {
  requirePrograms();
  launchOptions();
  Object.assign(process.env, LESS_UPKEEP);
  await mkdir('test-results', { recursive: true });

  // A step keeps up to one core busy, so three run at a time, the longest first. Browsers get the machine to themselves.
  const inLane = pLimit(3);
  const stops = [];
  const steps = [
    () => testServer().finally(async () => stops.push(await ensureBackend())),
    () => runScript('test:phone', JEST),
    () => runScript('test:bundles', VITEST),
    () => runScript('test:unit', VITEST),
    async () => void stops.push(await ensureApp()),
    () => runScript('lint'),
  ];
  const results = (await Promise.all(steps.map((step) => inLane(step)))).filter(Boolean);
  results.push(await runScript('test:e2e', PLAYWRIGHT));
  for (const stop of stops) await stop();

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

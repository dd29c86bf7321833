import { LOOPBACK } from '../../dev/addresses.js';
import { findOnPath } from '../../dev/backend/preflight.js';

// Not the port of `npm run dev`, so that tests can run beside it on a build of their own.
export const APP_PORT = 8082;
export const APP_URL = `http://${LOOPBACK}:${APP_PORT}`;

// `TEST_RUN` keeps apart the builds of runs that share a checkout.
export const APP_FOLDER = `dist-${process.env.TEST_RUN ?? 'browser'}`;

const NO_OUTSIDE_HOSTS = `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`;

const DISABLED_FEATURES = [
  // Each window would draw its address bar's pop-ups ahead, which takes as long as starting the app.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // This list replaces Playwright's, so it repeats those that steady a test or keep the browser from calling home.
  ...[
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'PaintHolding',
    'HttpsUpgrades',
  ],
  ...['ThirdPartyStoragePartitioning', 'LensOverlay', 'MediaRouter', 'OptimizationHints'],
  ...['NetworkTimeServiceQuerying', 'AimEnabled', 'PreconnectToSearch'],
];

export function launchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  const args = [
    '--disable-gpu',
    '--in-process-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES}`,
    NO_OUTSIDE_HOSTS,
  ];
  return { executablePath, args };
}

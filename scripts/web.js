import { execFile } from 'node:child_process';
import { cp, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { generateSW } from 'workbox-build';

const require = createRequire(import.meta.url);
const root = fileURLToPath(new URL('..', import.meta.url));

// Text recognition, the PDF viewer and the picture codecs load these at run time, from the app's own address.
const VENDOR_FILES = [
  ['tesseract.js', 'dist/worker.min.js', 'ocr'],
  ['tesseract.js-core', 'tesseract-core-simd-lstm.wasm.js', 'ocr'],
  ['@tesseract.js-data/eng', '4.0.0_best_int/eng.traineddata.gz', 'ocr'],
  ['pdfjs-dist', 'legacy/build/pdf.min.mjs', 'pdf'],
  ['pdfjs-dist', 'legacy/build/pdf.worker.min.mjs', 'pdf'],
  ['pdfjs-dist', 'standard_fonts', 'pdf'],
  ['pdfjs-dist', 'cmaps', 'pdf'],
  ['libheif-js', 'libheif-wasm/libheif-bundle.mjs', 'heif'],
  ['@jsquash/webp', 'codec/enc/webp_enc_simd.wasm', 'webp'],
  ['@jsquash/webp', 'codec/enc/webp_enc.wasm', 'webp'],
];

/** Fills the public folder of an Expo project (the root, or a folder inside it). */
export async function preparePublic(project = '.') {
  const source = path.join(root, 'public');
  for (const [name, file, folder] of VENDOR_FILES) {
    const from = path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
    await cp(from, path.join(source, 'vendor', folder, path.basename(file)), { recursive: true });
  }
  const target = path.resolve(root, project, 'public');
  if (target !== source) await cp(source, target, { recursive: true });
}

export async function addToHead(folder, tag) {
  const page = path.join(folder, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tag}</head>`));
}

export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // What weighs megabytes, or is seldom needed, is kept once used rather than sent to every ship.
    globIgnores: [
      'vendor/ocr/**',
      'vendor/pdf/standard_fonts/**',
      'vendor/pdf/cmaps/**',
      'vendor/heif/**',
      '**/UTIF-*.js',
      '**/ImportPage-*.js',
      'vendor/webp/webp_enc.wasm',
      'metadata.json',
    ],
    runtimeCaching: [
      // Asking again might cost a ship megabytes, so a new version of one of these needs a new folder.
      // An address with a query is the app's test of the link's speed, which no cache may answer.
      {
        urlPattern: /\/(vendor\/|UTIF-|ImportPage-)[^?]*$/,
        handler: 'CacheFirst',
        options: { cacheName: 'vendor' },
      },
    ],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    navigateFallback: '/index.html',
    importScripts: ['/notifications.js'],
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Exports a project's web build with its service worker, and gives the folder. */
export async function exportWeb({ project = '.', outputDir = 'dist', clear = false } = {}) {
  const projectDir = path.resolve(root, project);
  const folder = path.resolve(projectDir, outputDir);
  await preparePublic(project);
  const options = ['-p', 'web', '--output-dir', folder, ...(clear ? ['--clear'] : [])];
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: projectDir,
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  }).catch(({ stdout, stderr }) => {
    throw new Error(`The web export failed.\n${stdout}${stderr}`);
  });
  await addToHead(folder, '<meta name="service-worker" content="/sw.js" />');
  await writeServiceWorker(folder);
  return folder;
}

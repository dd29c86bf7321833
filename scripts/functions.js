import { fileURLToPath } from 'node:url';

/** esbuild's options for the functions. Bundling lets them share domain/, which is outside their folder. */
export const functionsBundle = (outdir) => ({
  entryPoints: [fileURLToPath(new URL('../functions/index.js', import.meta.url))],
  outdir,
  bundle: true,
  // Keeps whatever is behind an import() out of every function's cold start.
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});

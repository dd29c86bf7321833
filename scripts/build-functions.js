import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { functionsBundle } from './functions.js';

const outdir = fileURLToPath(new URL('../functions/lib', import.meta.url));
await rm(outdir, { recursive: true, force: true });
await build(functionsBundle(outdir));

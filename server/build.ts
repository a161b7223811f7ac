import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageJson from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });

// @bunchline/core is compiled in; the packages under "dependencies" are installed beside the build.
await build({
  entryPoints: ['src/main.ts', 'src/worker.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(packageJson.dependencies),
  logLevel: 'info',
});

import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    { in: 'src/main.ts', out: 'main' },
    { in: 'src/speech/renderClip.ts', out: 'speechWorker' },
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // core is TypeScript source, so it is bundled; other packages load from node_modules.
  external: Object.keys(dependencies).filter(name => name !== '@glimmerlane/core'),
  logLevel: 'info',
});

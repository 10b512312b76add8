import { build } from 'esbuild';
import { packagePath } from '@/server/paths';
import { THREADS } from '@/server/threads';

const threads = Object.entries(THREADS).map(([name, entry]) => [
  `${name}-thread`,
  packagePath('server', entry),
]);

// The installed command runs this bundle, so that it needs no TypeScript loader.
await build({
  entryPoints: {
    'football-news': packagePath('server', 'main.ts'),
    ...Object.fromEntries(threads),
  },
  outdir: packagePath('dist'),
  tsconfig: packagePath('tsconfig.server.json'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  logLevel: 'warning',
});

import { mkdir, rename, writeFile } from 'node:fs/promises';
import { build, type BuildOptions } from 'esbuild';
import { packagePath } from '@/server/paths';
import { THREADS } from '@/server/threads';

export const SERVER_BUNDLING = {
  tsconfig: packagePath('tsconfig.server.json'),
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  logLevel: 'warning',
} satisfies BuildOptions;

const programs = Object.entries({
  'football-news': 'main.ts',
  ...Object.fromEntries(Object.entries(THREADS).map(([name, entry]) => [`${name}-thread`, entry])),
});

// The installed command runs these, so that it needs no TypeScript loader. So do bundled tests.
const { outputFiles } = await build({
  ...SERVER_BUNDLING,
  entryPoints: programs.map(([out, entry]) => ({ out, in: packagePath('server', entry) })),
  outdir: packagePath('dist'),
  write: false,
});
await mkdir(packagePath('dist'), { recursive: true });
for (const { path, contents } of outputFiles) {
  // Another run of tests may be starting the file at this moment.
  const draft = `${path}.${process.pid}`;
  await writeFile(draft, contents, { mode: 0o755 });
  await rename(draft, path);
}

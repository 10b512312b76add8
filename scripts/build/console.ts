import { copyFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { packagePath } from '@/server/paths';
import { precompress } from './precompress';

const outdir = packagePath('dist', 'moderator');

await rm(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['main.tsx', 'styles.css', 'index.html'].map((file) =>
    packagePath('moderator', file),
  ),
  outdir,
  loader: { '.html': 'copy', '.woff2': 'file' },
  assetNames: 'fonts/[name]',
  bundle: true,
  minify: true,
  format: 'esm',
  jsx: 'automatic',
  target: 'es2022',
  logLevel: 'warning',
});
await copyFile(packagePath('assets', 'favicon.png'), `${outdir}/favicon.png`);
await precompress(outdir);

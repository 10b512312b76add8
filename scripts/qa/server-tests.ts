// Runs the tests in the given folders. Each is bundled first, which halves the time that it takes
// to load. With --postgres, those that use a database run on a server that is started for them.
import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import { SERVER_BUNDLING } from '@/scripts/build/server';
import { startPostgres } from './postgres-server';

const { values, positionals: folders } = parseArgs({
  options: { postgres: { type: 'boolean' } },
  allowPositionals: true,
});

const sources = folders.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => join(folder, name)),
);

const { metafile } = await build({
  ...SERVER_BUNDLING,
  // The server's own leaves tests out, and so would not give them the `@/` alias.
  tsconfig: 'tsconfig.json',
  entryPoints: sources.map((file) => ({
    in: file,
    out: `${process.pid}-${file.replace(/\W/g, '-')}`,
  })),
  // One folder below the package's root, as `packagePath` expects.
  outdir: '.cache',
  sourcemap: 'inline',
  sourcesContent: false,
  metafile: true,
});
const bundles = Object.entries(metafile.outputs);
const files = bundles
  .filter(([, { inputs }]) => !values.postgres || 'server/testing/database.ts' in inputs)
  .map(([file]) => file);

const postgres = values.postgres ? await startPostgres() : null;
const { status } = spawnSync(
  process.execPath,
  [
    // Each file loads the embedded database anew, and ends before optimising it would pay.
    '--liftoff-only',
    ...['--enable-source-maps', '--test', '--test-reporter=spec'],
    `--test-concurrency=${availableParallelism()}`,
    ...files,
  ],
  { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: postgres?.url } },
);
postgres?.remove();
for (const [file] of bundles) rmSync(file);
process.exit(status ?? 1);

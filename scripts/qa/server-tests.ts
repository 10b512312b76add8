// Runs the tests in the given folders. Node 20's test runner takes no globs, so this lists them.
// With --postgres, those that use a database run on a PostgreSQL server that is started for them.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';
import { startPostgres } from './postgres-server';

const { values, positionals: folders } = parseArgs({
  options: { postgres: { type: 'boolean' } },
  allowPositionals: true,
});

const all = folders.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => join(folder, name)),
);

/** The tests whose imports, however indirect, lead to the test database. */
async function usingDatabase(entryPoints: string[]) {
  const { metafile } = await build({
    ...{ entryPoints, bundle: true, packages: 'external', platform: 'node', format: 'esm' },
    ...{ tsconfig: 'tsconfig.json', outdir: '.cache', write: false, metafile: true },
  });
  return Object.values(metafile.outputs).flatMap(({ entryPoint, inputs }) =>
    'server/testing/database.ts' in inputs ? entryPoint : [],
  );
}

const files = values.postgres ? await usingDatabase(all) : all;
const postgres = values.postgres ? await startPostgres() : null;
const { status } = spawnSync(
  process.execPath,
  [
    // Each file loads the embedded database anew, and ends before optimising it would pay.
    '--liftoff-only',
    ...['--import', 'tsx', '--test', '--test-reporter=spec'],
    `--test-concurrency=${availableParallelism()}`,
    ...files,
  ],
  { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: postgres?.url } },
);
postgres?.remove();
process.exit(status ?? 1);

import { pathToFileURL } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import { packagePath } from './paths';

/** Each thread's entry, under `server/`. The build bundles each into `dist/NAME-thread.js`. */
export const THREADS = {
  database: 'db/embedded/thread.ts',
  feeds: 'ingest/collect/parse/thread.ts',
} as const;

/** Starts work that would pause the server's own thread for too long. */
export function startThread(name: keyof typeof THREADS, given: WorkerOptions = {}): Worker {
  // V8 would keep 48 MB for each thread's new objects.
  const options = { resourceLimits: { maxYoungGenerationSizeMb: 6 }, ...given };
  if (!import.meta.url.endsWith('.ts')) {
    return new Worker(packagePath('dist', `${name}-thread.js`), options);
  }
  // On Node 20 a thread does not inherit the TypeScript loader of its process.
  const loader = JSON.stringify(import.meta.resolve('tsx/esm/api'));
  const tsconfig = JSON.stringify(packagePath('tsconfig.server.json'));
  const entry = JSON.stringify(pathToFileURL(packagePath('server', THREADS[name])));
  const script = `import(${loader}).then((tsx) => (tsx.register({ tsconfig: ${tsconfig} }), import(${entry})))`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}

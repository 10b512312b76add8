import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/ both sit one folder below the package's root.
const packageRoot = fileURLToPath(new URL('..', import.meta.url));

/** A file that ships with the package. */
export function packagePath(...segments: string[]): string {
  return join(packageRoot, ...segments);
}

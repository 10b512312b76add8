import { closeSync } from 'node:fs';
import { copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import { databaseFolder, openTurnstile } from './folder';

/** File times are coarse, so a file changed this shortly before its copy is copied again. */
const TIME_GRAIN_MS = 2000;

/** A running database removes files as it goes. */
function unlessGone(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ENOENT') throw error;
}

/** Makes `to` equal `from`, but for files that have not changed since `since`. */
async function mirror(from: string, to: string, since: number): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  const stale = new Set(await readdir(to));
  for (const entry of await readdir(from, { withFileTypes: true })) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    const isCopied = stale.delete(entry.name);
    const copy = async (): Promise<void> => {
      if (entry.isDirectory()) return mirror(source, target, since);
      if (!isCopied || (await stat(source)).ctimeMs >= since) await copyFile(source, target);
    };
    await copy().catch(unlessGone);
  }
  for (const name of stale) await rm(join(to, name), { recursive: true });
}

/**
 * Copies a database that is serving, as a crash at one moment would leave it. It is held still only
 * while the files that changed during a first pass are copied again.
 */
export async function snapshot(dataDir: string, toDataDir: string): Promise<void> {
  const [from, to] = [databaseFolder(dataDir), databaseFolder(toDataDir)];
  const began = Date.now() - TIME_GRAIN_MS;
  await mirror(from, to, 0);
  const turnstile = openTurnstile(dataDir);
  try {
    await waitForLock(turnstile);
    await mirror(from, to, began);
  } finally {
    closeSync(turnstile);
  }
}

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Logger } from 'pino';
import type { Clock } from '@/server/clock';
import { messageOf } from '@/server/operator-error';
import { createBackOff } from './back-off';
import { downloadModel } from './download';
import { progressBar } from './progress-bar';

const DEFAULT_MODEL =
  'https://huggingface.co/tencent/Hy-MT2-1.8B-GGUF/resolve/a0c709d9fac510f2c807aa3af52872340dc37a4a/Hy-MT2-1.8B-Q8_0.gguf' +
  '#sha256=5c3fe0b1408a5ceb0143184ef247b11b579c525f4b02b060e6c851bb76fef1a4';

export interface ModelFile {
  path: string;
  /** Null when the file is there; otherwise why not. A download goes on in the background. */
  obstacle(options: { mayDownload: boolean }): Promise<string | null>;
  close(): Promise<void>;
}

export interface ModelFileOptions {
  log: Logger;
  clock: Clock;
  /** For a command that has nothing else to do meanwhile. */
  waitForDownload?: boolean;
}

function localFile(path: string): ModelFile {
  return {
    path,
    obstacle: async () => (existsSync(path) ? null : `TRANSLATOR_MODEL: there is no file ${path}`),
    close: async () => {},
  };
}

function remoteFile(address: URL, modelsDir: string, options: ModelFileOptions): ModelFile {
  const { log, clock, waitForDownload } = options;
  const sha256 = /^#sha256=(.+)$/.exec(address.hash.toLowerCase())?.[1] ?? null;
  const tag = createHash('sha256').update(address.href).digest('hex').slice(0, 8);
  const path = join(modelsDir, `${tag}-${basename(address.pathname)}`);
  const closing = new AbortController();
  const backOff = createBackOff(clock);
  let running: Promise<void> | null = null;
  let bar = progressBar(0);

  function onProgress(received: number, total: number): void {
    const now = progressBar(total && received / total);
    if (now === bar) return;
    bar = now;
    const [done, all] = [received, total].map((bytes) => Math.round(bytes / 1e6));
    log.info(`Downloading the translation model ${bar} ${done} of ${all} MB`);
  }

  async function download(): Promise<void> {
    log.info(`Downloading the translation model from ${address.host} to ${path}`);
    try {
      const { signal } = closing;
      await downloadModel({ url: address.href, sha256, file: path, signal, onProgress });
    } catch (error) {
      if (closing.signal.aborted) return;
      log.warn(backOff.fail(`The translation model's download failed: ${messageOf(error)}`));
    } finally {
      running = null;
    }
  }

  return {
    path,
    async obstacle({ mayDownload }) {
      if (existsSync(path)) return null;
      if (mayDownload && !backOff.reason()) running ??= download();
      if (waitForDownload) await running;
      if (existsSync(path)) return null;
      if (running) return 'The translation model is downloading';
      return backOff.reason() ?? 'The translation model has not been downloaded';
    },
    async close() {
      closing.abort();
      await running;
    },
  };
}

/** `model` is a path, an address with an optional `#sha256=…`, or null for the default. */
export function modelFile(
  model: string | null,
  modelsDir: string,
  options: ModelFileOptions,
): ModelFile {
  const place = model ?? DEFAULT_MODEL;
  return /^https?:\/\//i.test(place)
    ? remoteFile(new URL(place), modelsDir, options)
    : localFile(place);
}

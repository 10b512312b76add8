import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Agent, fetch } from 'undici';

const SILENCE_LIMIT_MS = 60_000;

interface Download {
  url: string;
  sha256: string | null;
  file: string;
  signal: AbortSignal;
  /** `total` is 0 when the server does not give it. */
  onProgress: (received: number, total: number) => void;
}

async function faultIn(file: string, sha256: string | null): Promise<string | null> {
  const hash = createHash('sha256');
  let magic: string | undefined;
  for await (const chunk of createReadStream(file) as AsyncIterable<Buffer>) {
    magic ??= chunk.toString('latin1', 0, 4);
    hash.update(chunk);
  }
  if (magic !== 'GGUF') return 'it is not a GGUF file';
  const found = hash.digest('hex');
  return sha256 && found !== sha256 ? `its SHA-256 is ${found}, not ${sha256}` : null;
}

async function receive(part: string, { url, sha256, signal, onProgress }: Download): Promise<void> {
  // Only a hash can show that two halves belong together.
  const kept = sha256 ? ((await stat(part).catch(() => null))?.size ?? 0) : 0;
  const dispatcher = new Agent({ headersTimeout: SILENCE_LIMIT_MS, bodyTimeout: SILENCE_LIMIT_MS });
  try {
    const headers: Record<string, string> = kept ? { range: `bytes=${kept}-` } : {};
    const response = await fetch(url, { dispatcher, signal, headers });
    if (kept && response.status === 416) return;
    if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
    let received = response.status === 206 ? kept : 0;
    const length = Number(response.headers.get('content-length'));
    const total = length && received + length;
    await pipeline(
      response.body,
      async function* count(chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          received += chunk.length;
          onProgress(received, total);
          yield chunk;
        }
      },
      createWriteStream(part, { flags: received ? 'a' : 'w' }),
    );
  } finally {
    await dispatcher.destroy();
  }
}

/**
 * Fetches a model, resuming a cut download. `file` appears only once it has been checked.
 * node-llama-cpp's downloader is not used: it retries 150 times before it names a cause.
 */
export async function downloadModel(download: Download): Promise<void> {
  const part = `${download.file}.part`;
  await mkdir(dirname(part), { recursive: true });
  await receive(part, download);
  const fault = await faultIn(part, download.sha256);
  if (!fault) return rename(part, download.file);
  await rm(part);
  throw new Error(fault);
}

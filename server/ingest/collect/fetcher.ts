import { MIMEType } from 'node:util';
import { Agent, fetch, type Response } from 'undici';
import { messageOf } from '@/server/operator-error';
import { connectToPublic } from './private-address';

const MEGABYTE = 1024 * 1024;
const TIMEOUT_MS = 20_000;
const MAX_BYTES = 5 * MEGABYTE;
const MAX_REDIRECTS = 5;
const USER_AGENT = 'football-news-community/1.0 (feed reader)';
const PERMANENT_REDIRECTS = [301, 308];
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307];

const publicOnly = new Agent({ connect: connectToPublic });
const anywhere = new Agent();

export interface FetchOptions {
  headers?: Record<string, string>;
  /** An address that the operator gave. Its host and port may be private; no other may. */
  trusted?: string | null;
  /** After decompression. */
  maxBytes?: number;
  /** For the whole exchange, with its redirects and its body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Fetched {
  status: number;
  headers: Response['headers'];
  body: Buffer;
  /** As the Content-Type header names it. */
  charset: string | undefined;
  /** The address that answered. */
  url: string;
  /** Where permanent redirects led, before any temporary one. */
  movedTo: string | null;
}

function charsetOf({ headers }: Response): string | undefined {
  try {
    return new MIMEType(headers.get('content-type') ?? '').params.get('charset') ?? undefined;
  } catch {
    return undefined;
  }
}

async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`the reply is larger than ${maxBytes / MEGABYTE} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** A key that is meant for one server must not follow a redirect to another. */
const withoutSecrets = (headers: Record<string, string>): Record<string, string> =>
  Object.fromEntries(Object.entries(headers).filter(([name]) => /^(?:accept|if-)/i.test(name)));

async function follow(first: URL, options: FetchOptions): Promise<Fetched> {
  const { headers = {}, trusted, maxBytes = MAX_BYTES, signal } = options;
  let url = first;
  let movedTo: string | null = null;
  let allPermanent = true;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects += 1) {
    if (!/^https?:$/.test(url.protocol)) throw new Error(`${url.protocol} is not http or https`);
    if (url.username || url.password) throw new Error('the address holds a name or password');
    const response = await fetch(url, {
      headers: {
        'user-agent': USER_AGENT,
        ...(url.origin === first.origin ? headers : withoutSecrets(headers)),
      },
      dispatcher: trusted && new URL(trusted).origin === url.origin ? anywhere : publicOnly,
      redirect: 'manual',
      signal,
    });
    const { status } = response;
    const location = response.headers.get('location');
    if (!REDIRECTS.includes(status) || location === null) {
      const body = await readBody(response, maxBytes);
      const charset = charsetOf(response);
      return { status, headers: response.headers, body, charset, url: url.href, movedTo };
    }
    await response.body?.cancel();
    url = new URL(location, url);
    allPermanent &&= PERMANENT_REDIRECTS.includes(status);
    if (allPermanent) movedTo = url.href;
  }
  throw new Error(`it redirects more than ${MAX_REDIRECTS} times`);
}

/** GETs an outside address. Any status is a result; anything else throws, naming the cause. */
export async function fetchCapped(address: string, options: FetchOptions = {}): Promise<Fetched> {
  const { timeoutMs = TIMEOUT_MS, signal } = options;
  const ending = new AbortController();
  const end = (): void => ending.abort(new Error('the request was cancelled'));
  const timer = setTimeout(
    () => ending.abort(new Error(`no complete reply within ${timeoutMs / 1000} s`)),
    timeoutMs,
  );
  if (signal?.aborted) end();
  signal?.addEventListener('abort', end);
  try {
    return await follow(new URL(address), { ...options, signal: ending.signal });
  } catch (error) {
    // fetch wraps every network fault in a "fetch failed" that says nothing.
    throw new Error(messageOf(error).replace(/^fetch failed: /, ''));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', end);
  }
}

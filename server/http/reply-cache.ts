import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ChangeName } from '@/contract/changes';
import type { Events } from '../events';

/** Counts change without an event, so this is how far behind they can be. */
const FRESH_MS = 900;
const MOST_ENTRIES = 300;

interface Encoded {
  body: Buffer;
  headers: string[];
}

class Reply {
  private readonly etag: string;
  private readonly plain: Encoded;
  private gzipped: Encoded | undefined;

  constructor(value: unknown) {
    const body = Buffer.from(JSON.stringify(value));
    this.etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
    this.plain = this.encoded(body);
  }

  private encoded(body: Buffer, ...more: string[]): Encoded {
    const headers = Object.entries({
      'content-type': 'application/json; charset=utf-8',
      'content-length': String(body.length),
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
      etag: this.etag,
    });
    return { body, headers: [...headers.flat(), ...more] };
  }

  send({ headers }: IncomingMessage, response: ServerResponse): void {
    if (headers['if-none-match'] === this.etag) {
      response.writeHead(304, { etag: this.etag }).end();
      return;
    }
    const chosen = headers['accept-encoding']?.includes('gzip')
      ? (this.gzipped ??= this.encoded(gzipSync(this.plain.body), 'content-encoding', 'gzip'))
      : this.plain;
    response.writeHead(200, chosen.headers).end(chosen.body);
  }
}

interface Entry {
  loading: Promise<Reply>;
  ready?: Reply;
  follows: ChangeName[];
}

/** Keeps the bytes of replies that are the same for every reader, by URL. */
export class ReplyCache {
  private readonly entries = new LRUCache<string, Entry>({ max: MOST_ENTRIES, ttl: FRESH_MS });
  /** Requests answered ahead of the router. */
  hits = 0;

  constructor(events: Events) {
    events.on('changed', (names) => {
      for (const [url, { follows }] of [...this.entries]) {
        if (follows.some((name) => names.includes(name))) this.entries.delete(url);
      }
    });
    events.on('gap', () => this.entries.clear());
  }

  /** Answers ahead of the router when the bytes are at hand. */
  tryAnswer(request: IncomingMessage, response: ServerResponse): boolean {
    const ready = request.method === 'GET' ? this.entries.get(request.url!)?.ready : undefined;
    if (!ready) return false;
    this.hits += 1;
    ready.send(request, response);
    return true;
  }

  /** Answers with what `load` gives. Requests that arrive meanwhile share the one load. */
  async answer(
    request: FastifyRequest,
    reply: FastifyReply,
    load: () => Promise<unknown>,
    follows: ChangeName[] = ['news'],
  ): Promise<never> {
    let entry = this.entries.get(request.url);
    if (!entry) {
      entry = { loading: load().then((value) => new Reply(value)), follows };
      this.entries.set(request.url, entry);
    }
    try {
      entry.ready = await entry.loading;
    } catch (error) {
      this.entries.delete(request.url);
      throw error;
    }
    entry.ready.send(request.raw, reply.hijack().raw);
    // Fastify ignores what the handler of a hijacked reply returns.
    return undefined as never;
  }
}

import type { IncomingMessage, ServerResponse } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ChangeName } from '@/contract/changes';
import type { Context } from '../context';
import { KeptReply } from './kept-reply';

/** Counts change without an event, so this is how far behind they can be. */
const FRESH_MS = 900;
const MOST_ENTRIES = 300;
/** With this many requests unanswered, a reader would wait behind them for the database. */
const CROWD = 20;
/** A reply asked for this lately will be asked for again before it could be read anew. */
const IN_DEMAND_MS = 500;

interface Entry {
  load: () => Promise<unknown>;
  follows: ChangeName[];
  askedAt: number;
  /** The latest read, which may be under way or wait for the one before it. */
  reading: Promise<KeptReply>;
  state: 'waiting' | 'reading' | 'read';
  kept?: { reply: KeptReply; at: number; clockTime: number };
}

/**
 * Keeps the bytes of replies that are the same for every reader, by URL. A change or their age drops
 * them. In a crowd, a reply in demand is instead served as it was until it has been read again.
 */
export class ReplyCache {
  private readonly entries = new LRUCache<string, Entry>({ max: MOST_ENTRIES });
  private unanswered = 0;
  private renewals: Promise<unknown> = Promise.resolve();
  /** Requests answered ahead of the router. */
  hits = 0;

  constructor(private readonly context: Pick<Context, 'events' | 'clock'>) {
    context.events.on('changed', (names) => {
      for (const [url, entry] of [...this.entries]) {
        if (entry.follows.some((name) => names.includes(name))) this.outdate(url, entry);
      }
    });
    context.events.on('gap', () => this.entries.clear());
  }

  /** Resolves once no reply from before the changes so far is served. Tell readers of them then. */
  caughtUp(): Promise<unknown> {
    return this.renewals;
  }

  /** Answers ahead of the router when the bytes are at hand. */
  tryAnswer(request: IncomingMessage, response: ServerResponse): boolean {
    const reply = request.method === 'GET' ? this.keptFor(request.url!) : undefined;
    if (reply) {
      this.hits += 1;
      reply.send(request, response);
    } else {
      this.unanswered += 1;
      response.once('close', () => (this.unanswered -= 1));
    }
    return reply !== undefined;
  }

  /** Answers with what `load` gives. Requests that arrive meanwhile share the one load. */
  async answer(
    request: FastifyRequest,
    reply: FastifyReply,
    load: () => Promise<unknown>,
    follows: ChangeName[] = ['news'],
  ): Promise<never> {
    const { url } = request;
    let entry = this.entries.get(url);
    if (!entry || entry.state === 'read') {
      entry = { load, follows, askedAt: performance.now() } as Entry;
      this.entries.set(url, entry);
      this.read(url, entry);
    }
    (await entry.reading).send(request.raw, reply.hijack().raw);
    // Fastify ignores what the handler of a hijacked reply returns.
    return undefined as never;
  }

  private keptFor(url: string): KeptReply | undefined {
    const entry = this.entries.get(url);
    if (!entry?.kept) return undefined;
    const now = performance.now();
    const { at, clockTime } = entry.kept;
    // A reply may hold the time of day, and the clock can be set.
    const age = Math.max(now - at, Math.abs(this.context.clock().getTime() - clockTime));
    if (age > FRESH_MS && entry.state === 'read' && !this.outdate(url, entry)) return undefined;
    entry.askedAt = now;
    return entry.kept.reply;
  }

  /** Whether its bytes stay in service while it is read again. */
  private outdate(url: string, entry: Entry): boolean {
    const isInDemand = performance.now() - entry.askedAt < IN_DEMAND_MS;
    if (!entry.kept || !isInDemand || this.unanswered < CROWD) {
      this.entries.delete(url);
      return false;
    }
    if (entry.state !== 'waiting') this.read(url, entry);
    this.renewals = Promise.allSettled([this.renewals, entry.reading]).then(() => undefined);
    return true;
  }

  /** Reads one at a time, so that an older answer never replaces a newer one. */
  private read(url: string, entry: Entry): void {
    entry.state = 'waiting';
    const reading = Promise.resolve(entry.reading).then(async () => {
      entry.state = 'reading';
      const reply = new KeptReply(await entry.load());
      entry.kept = { reply, at: performance.now(), clockTime: this.context.clock().getTime() };
      if (entry.reading === reading) entry.state = 'read';
      return reply;
    });
    entry.reading = reading;
    reading.catch(() => this.entries.peek(url) === entry && this.entries.delete(url));
  }
}

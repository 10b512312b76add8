import { z } from 'zod';
import { CONSOLE_LENGTHS } from '@/contract/limits';
import { OperatorError } from '@/server/operator-error';
import { readTable } from '@/server/tables/read-table';
import type { Listing } from './parse/read-posts';

export interface Source extends Listing {
  /** Stays the same from one start to the next. */
  id: string;
  name: string;
  address: string;
  imagesAllowed: boolean;
  privateAllowed: boolean;
  intervalMs: number;
}

export const MAX_SOURCES = 1000;
const MAX_ADDRESS_LENGTH = 1000;
const INTERVAL_MS = { account: 60_000, outlet: 120_000 };
const BLUESKY_PROFILE = /^https:\/\/bsky\.app\/profile\/([^/?#]+)\/?$/;
const TELEGRAM_CHANNEL = /^https?:\/\/(?:www\.)?(?:t|telegram)\.me\/(?:s\/)?(\w+)\/?$/;
const ACCOUNT_ADDRESS = /getAuthorFeed|^https:\/\/t\.me\/s\//;
const AUTHOR_FEED = 'https://public.api.bsky.app/xrpc/app.bsky.feed.getAuthorFeed';

function isTimeZone(timeZone: string): boolean {
  try {
    // EST and BST are accepted by Intl, but as a fixed offset and as Bangladesh.
    return /\/|^utc$/i.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** The address to poll. A Bluesky profile stands for its author feed, and a channel for its preview. */
function feedAddress(given: string): string {
  const { href } = Object.assign(new URL(given), { hash: '' });
  const actor = BLUESKY_PROFILE.exec(href)?.[1];
  if (actor) return `${AUTHOR_FEED}?actor=${actor}&filter=posts_no_replies`;
  const channel = TELEGRAM_CHANNEL.exec(href)?.[1];
  return channel ? `https://t.me/s/${channel.toLowerCase()}` : href;
}

const yesOrNo = z.stringbool({ error: 'must be yes or no' }).default(false);

export const sourceRow = z.object({
  name: z.string().max(CONSOLE_LENGTHS.sourceName),
  address: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true })
    .refine((address) => !/\s/.test(address), 'must be one address, with no spaces')
    .transform(feedAddress)
    .refine(({ length }) => length <= MAX_ADDRESS_LENGTH, 'must be shorter than 1,000 characters'),
  kind: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['outlet', 'account', 'journalist', 'telegram'],
        'must be outlet, account or telegram',
      ),
    )
    .transform((kind) => (kind === 'outlet' ? kind : ('account' as const)))
    .optional(),
  timeZone: z.string().refine(isTimeZone, 'must be a zone such as Europe/London').optional(),
  images: yesOrNo,
  private: yesOrNo,
});

export function sourceOf({ name, address, timeZone, ...row }: z.infer<typeof sourceRow>): Source {
  const kind = row.kind ?? (ACCOUNT_ADDRESS.test(address) ? 'account' : 'outlet');
  return {
    ...{ id: address, name, address, kind, timeZone, intervalMs: INTERVAL_MS[kind] },
    ...{ imagesAllowed: row.images, privateAllowed: row.private },
  };
}

/** Throws an OperatorError that names the line and column of the first fault. */
export function readSourceList(file: string): Source[] {
  const rows = readTable(file, sourceRow, { uniqueBy: ({ address }) => address });
  if (rows.length > MAX_SOURCES) {
    throw new OperatorError(`${file} lists more than ${MAX_SOURCES} sources`);
  }
  return rows.map(sourceOf);
}

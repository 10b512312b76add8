import { isText, objectWith } from '@/lib/shape';
import { createSavedStore } from './savedStore';

const MOST_DRAFTS = 20;

interface Sending {
  body: string;
  ref: string;
}

interface Drafts {
  texts: Record<string, string>;
  /** What was sent from each place and never confirmed. */
  sendings: Record<string, Sending>;
}

const NO_DRAFTS: Drafts = { texts: {}, sendings: {} };

const recordOf = (isSound: (saved: unknown) => boolean) => (saved: unknown) =>
  saved instanceof Object && Object.values(saved).every(isSound);

/** Unsent text by where it was typed. Saved, as a phone may end the app during a sign-in. */
export const useDrafts = createSavedStore<Drafts>(
  {
    name: 'drafts',
    version: 1,
    fields: {
      texts: recordOf(isText),
      sendings: recordOf(objectWith({ body: isText, ref: isText })),
    },
  },
  () => NO_DRAFTS,
);

function withEntry<Value>(
  all: Record<string, Value>,
  place: string,
  value: Value | undefined,
): Record<string, Value> {
  const others = Object.entries(all).filter(([key]) => key !== place);
  return Object.fromEntries((value ? [...others, [place, value]] : others).slice(-MOST_DRAFTS));
}

export function draftAt(place: string): string {
  return useDrafts.getState().texts[place] ?? '';
}

export function keepDraft(place: string, text: string): void {
  useDrafts.setState(({ texts }) => ({ texts: withEntry(texts, place, text) }));
}

export function forgetDrafts(): void {
  useDrafts.setState(NO_DRAFTS);
}

/** Until it is confirmed, the same text goes out under the same `ref`, so the server stores it once. */
export async function sendOnce(
  place: string,
  body: string,
  send: (body: string, ref: string) => Promise<unknown>,
): Promise<void> {
  const keep = (sending?: Sending): unknown =>
    useDrafts.setState(({ sendings }) => ({ sendings: withEntry(sendings, place, sending) }));
  const earlier = useDrafts.getState().sendings[place];
  const ref =
    earlier?.body === body
      ? earlier.ref
      : Date.now().toString(36) + Math.random().toString(36).slice(2);
  keep({ body, ref });
  await send(body, ref);
  keep();
}

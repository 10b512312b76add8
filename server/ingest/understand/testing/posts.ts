import type { CollectedPost } from '@/server/ingest/post';

/** A post of the 2026-27 season. With a title it is an outlet's article; without, an account's post. */
export function makePost(fields: Partial<CollectedPost> = {}): CollectedPost {
  return {
    sourceName: 'Touchline Post',
    sourceKind: fields.title ? 'outlet' : 'account',
    authors: [],
    guid: null,
    originalUrl: 'https://touchline.example/football/1',
    postedAt: new Date('2026-08-20T12:00:00Z'),
    postedDateOnly: false,
    title: null,
    text: '',
    language: 'en',
    imageUrl: null,
    ...fields,
  };
}

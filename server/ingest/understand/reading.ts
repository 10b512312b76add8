import type { Club, Competition, Country, Person, Reporter } from '../glossary/entries';
import type { CollectedPost } from '../post';

export interface Amount {
  /** In whole units of the currency: £105m is 105_000_000. */
  value: number;
  /** The top of a range such as £50-60m. */
  upTo: number | null;
  currency: 'GBP' | 'EUR' | 'USD';
}

export type Entity =
  | { kind: 'club'; club: Club }
  /** `entry` is null for a name that the glossary lacks; `name` is the fullest form known. */
  | { kind: 'person'; name: string; entry: Person | null }
  | { kind: 'reporter'; reporter: Reporter }
  | { kind: 'country'; country: Country }
  | { kind: 'competition'; competition: Competition }
  | { kind: 'amount'; amount: Amount };

export type PersonEntity = Extract<Entity, { kind: 'person' }>;

/** An entity and the span of its sentence's text that names it. */
export type Mention = Entity & { start: number; end: number };

export interface Sentence {
  text: string;
  role: 'headline' | 'body';
  /** In order, never overlapping. */
  mentions: Mention[];
}

/** A post's own words, cleaned and split, with the names and amounts in them. */
export interface Reading {
  post: CollectedPost;
  /** The club whose own account or site posted it. */
  postingClub: Club | null;
  /** The clubs among the hashtags and handles that trailed the text. */
  taggedClubs: Club[];
  /** The title and body as written, less links, emoji and boilerplate. */
  cleanedText: string;
  /** Here a tag is spelled out as the name that it stands for, and a lost apostrophe is restored. */
  sentences: Sentence[];
}

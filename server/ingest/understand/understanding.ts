import type { Category, TransferStage } from '@/contract/kinds';
import type { Byline } from '@/contract/schemas/news';
import type { TeamId } from '@/contract/teams';
import type { NewsEvent } from './events/event';
import type { Happening } from './happening';
import type { Reading, Sentence } from './reading';

/** Everything that code reads from a post. Tags and clusters come from here, never from a model. */
export interface Understanding {
  reading: Reading;
  /** The cleaned title and body. */
  originalText: string;
  /** Null for Premier League news. */
  skipReason: string | null;
  /** A doubt about relevance that only a moderator can settle. The item is not shown until then. */
  holdReason: string | null;
  byline: Byline;
  /** Tells distinct sources apart: one for each outlet, and one for each account. */
  sourceKey: string;
  paywalled: boolean;
  /** The clubs that the post is about, the main one first. */
  clubIds: string[];
  teamIds: TeamId[];
  /** English full names of the players and managers that the post is about. */
  people: string[];
  /** The subjects that the glossary lacks. */
  unknownNames: string[];
  /** Several stories, none of which could be read apart. It joins no cluster. */
  roundUp: boolean;
  /** The story comes from a gossip column or a review of the papers. */
  gossip: boolean;
  /** Tells a post's stories apart, and survives an edit: `main` for the first, else whom it is about. */
  storyKey: string;
  /** The post's further stories, at most four. Each has an event that the writer can write, and no `others`. */
  others: Understanding[];
  category: Category;
  transferStage: TransferStage;
  /** A club or the league announced it, which alone makes it 오피셜. */
  announced: boolean;
  hereWeGo: boolean;
  /** The post's main point, where that is an event and certain. */
  event: NewsEvent | null;
  /** The event as threads need it. Null also for a notice, such as an award. */
  happening: Happening | null;
  /** Words in quotation marks whose speaker the post names. */
  quote: { sentence: Sentence; text: string; speaker: string } | null;
}

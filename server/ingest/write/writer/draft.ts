import type { Highlight } from '@/contract/schemas/highlight';

/** An event in Korean, before its source is credited and its lengths are fitted. */
export interface Draft {
  title: string;
  /** A longer wording, used where it leaves room for the tail. */
  fullerTitle?: string;
  /** What may follow the title, best first. The first that fits is used. */
  titleTails: string[];
  /** Sentences have no full stop yet. */
  lead: string;
  more: string[];
  /** Sentences with a subject of their own, which are never joined to another. */
  asides?: string[];
  highlight: Highlight | null;
}

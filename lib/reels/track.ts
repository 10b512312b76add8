import { NEWS } from '@/constants/strings/news';
import { TRACK_NAMES } from '@/constants/strings/reels';
import type { TransferStage } from '@/contract/kinds';
import type { NewsItem, Track } from '@/contract/schemas/news';
import type { Advance } from '@/contract/steps';

export type Tracked = Pick<NewsItem, 'development' | 'transferStage' | 'hereWeGo' | 'announced'>;

const STOPS = ['bid', 'agreed', 'personal_terms', 'medical', 'done'] as const;
type Stop = (typeof STOPS)[number];

/** The stops that a step settles, its own last. A player often agrees terms before any bid. */
const SETTLES: Record<Advance, readonly Stop[]> = {
  interest: [],
  talks: [],
  bid: ['bid'],
  bid_accepted: ['bid', 'agreed'],
  agreed: ['bid', 'agreed'],
  personal_terms: ['personal_terms'],
  here_we_go: ['bid', 'agreed', 'personal_terms'],
  medical: ['bid', 'agreed', 'personal_terms', 'medical'],
  done: STOPS,
};

const STEP_OF_STAGE: Record<TransferStage, Advance> = {
  none: 'interest',
  // It covers a bid and an agreement alike, and 제안 under an agreed deal would be wrong.
  offer: 'talks',
  personal_terms: 'personal_terms',
  medical: 'medical',
  official: 'done',
};

/** An item that is in no thread has only its own stage to go by. */
function ownTrack({ transferStage, hereWeGo }: Tracked): Track {
  const step = STEP_OF_STAGE[transferStage];
  const furthest = hereWeGo && !SETTLES[step].includes('medical') ? 'here_we_go' : step;
  return { furthest, reached: [furthest], halted: false };
}

export interface TrackStop {
  name: string;
  passed: boolean;
  /** The furthest step. */
  current: boolean;
}

/** Null before any offer, and for a halted move: a filled track would say that it is under way. */
export function stopsOf(item: Tracked): TrackStop[] | null {
  const { furthest, reached, halted } = item.development.track ?? ownTrack(item);
  const current = SETTLES[furthest].at(-1);
  if (halted || !current) return null;
  const passed = [furthest, ...reached].flatMap((step) => SETTLES[step]);
  const names: Partial<Record<Advance, string>> = {
    ...TRACK_NAMES,
    here_we_go: NEWS.hereWeGo,
    // 오피셜 is kept for a club's own announcement.
    ...(item.announced ? {} : { done: NEWS.completed }),
  };
  return STOPS.map((stop) => ({
    name: (stop === current && names[furthest]) || TRACK_NAMES[stop],
    passed: passed.includes(stop),
    current: stop === current,
  }));
}

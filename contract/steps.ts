/** What a thread is about. */
export const MATTERS = ['move', 'contract', 'job', 'fitness', 'discipline', 'match'] as const;
export type Matter = (typeof MATTERS)[number];

/** The steps by which a deal advances, from the least to the furthest. */
export const ADVANCES = [
  'interest',
  'talks',
  'bid',
  'bid_accepted',
  'agreed',
  'personal_terms',
  'here_we_go',
  'medical',
  'done',
] as const;
export type Advance = (typeof ADVANCES)[number];

/** What a development can be. */
export const EVENT_STEPS = [
  ...ADVANCES,
  ...(['bid_rejected', 'off', 'denied', 'staying', 'leaving', 'left', 'sacked'] as const),
  ...(['doubtful', 'injured', 'out', 'surgery', 'returning', 'fit'] as const),
  ...(['at_risk', 'sent_off', 'charged', 'banned', 'fined', 'deducted'] as const),
  ...(['appealed', 'upheld', 'cleared', 'result', 'cup_draw'] as const),
] as const;
export type EventStep = (typeof EVENT_STEPS)[number];

/** The counts of a poster's record. */
export const RECORD_COUNTS = ['reports', 'firsts', 'confirmed', 'contradicted', 'open'] as const;
export type RecordCount = (typeof RECORD_COUNTS)[number];

export const SEARCH_MAX_LENGTH = 100;
/** The most ids in one `GET /news/copies`. */
export const MOST_COPIES = 50;
export const MOST_REELS_PER_PAGE = 50;

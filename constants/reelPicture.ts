/** A picture's sizes at a scale of 1. It is scaled to the room that the card's words leave. */
export const PICTURE = {
  padding: 20,
  gap: 8,
  words: 33,
  fewWords: 40,
  state: 24,
  /** With no figure under it. */
  stateAlone: 30,
  digits: 76,
  note: 17,
  club: 16,
  shield: 76,
  /** A shield with its club's name under it. */
  named: 112,
  arrow: 60,
  /** One side of a result, and one tie of a draw. */
  scoreRow: 92,
  tieRow: 56,
} as const;

export const LEADING = { words: 1.28, state: 1.6, digits: 1.08, note: 1.45 } as const;
/** The words between a figure's digits, as a share of them. */
export const UNIT_SHARE = 0.34;
export const SCALES = { largest: 1.2, smallest: 0.5, step: 0.05 } as const;
export const SMALLEST_TEXT = 12;
/** The width of a shared picture. */
export const SHARED_WIDTH = 360;

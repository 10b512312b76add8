/** Far apart in hue, and each dark enough for a white letter. */
export const POSTER_COLORS = [
  '#C2410C',
  '#1D4ED8',
  '#BE185D',
  '#0F766E',
  '#7E22CE',
  '#A16207',
  '#B91C1C',
  '#0369A1',
  '#4D7C0F',
  '#4F46E5',
  '#A21CAF',
  '#475569',
  '#047857',
] as const;

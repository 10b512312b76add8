/** The grass, its lines and the referee's cards are the same under both palettes. */
export const PITCH = {
  grass: '#1B6B3A',
  stripe: '#207642',
  line: 'rgba(255, 255, 255, 0.35)',
  chalk: '#FFFFFF',
  soot: '#0B120E',
  yellowCard: '#F2B705',
  redCard: '#DC2626',
} as const;

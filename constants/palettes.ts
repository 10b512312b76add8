const light = {
  ground: '#F5F6F2',
  card: '#FFFFFF',
  sunken: '#ECEFE9',
  border: '#DFE3DB',
  /** Empty bars, and the outline of a field. */
  track: '#CDD4CB',
  scrim: 'rgba(11, 17, 13, 0.5)',

  ink: '#17241C',
  secondary: '#55645B',
  /** Text on a fill of `ink`, `action`, `hot` or `danger`. */
  onFill: '#FFFFFF',

  action: '#15803D',
  actionText: '#137337',
  actionTint: '#E2F2E6',

  hot: '#B45309',
  hotText: '#9A4508',
  hotTint: '#FCEFDD',
  hotBorder: '#EBC08A',

  danger: '#C81E1E',
  dangerTint: '#FDEBEA',
};

export type Palette = Record<keyof typeof light, string>;

const night: Palette = {
  ground: '#0B110D',
  card: '#161F19',
  sunken: '#222D26',
  border: '#2A362E',
  track: '#3B493F',
  scrim: 'rgba(0, 0, 0, 0.66)',

  ink: '#F1F5F0',
  secondary: '#A3B2A8',
  onFill: '#0B110D',

  action: '#3DD171',
  actionText: '#55DB85',
  actionTint: '#15321F',

  hot: '#F5A93C',
  hotText: '#F8BB63',
  hotTint: '#38290F',
  hotBorder: '#7A5718',

  danger: '#FF8078',
  dangerTint: '#3B1B19',
};

export const PALETTES = { light, night } satisfies Record<string, Palette>;
export type PaletteName = keyof typeof PALETTES;

/** The colours that text and icons may take. */
export const TONES = {
  ink: 'ink',
  secondary: 'secondary',
  action: 'actionText',
  hot: 'hotText',
  danger: 'danger',
  onFill: 'onFill',
} as const satisfies Record<string, keyof Palette>;
export type Tone = keyof typeof TONES;

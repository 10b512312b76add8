/** Colours are #RRGGBB. */
export const WHITE = '#FFFFFF';
export const NEAR_BLACK = '#0B110D';

/** The WCAG contrast that text of any size needs. */
export const READABLE = 4.5;
/** A colour on which white reaches this is darkened for white text. A lighter one gets dark text. */
const NEARLY_READABLE = 3;
const STEP = 0.04;

export function channelsOf(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

export function colorOf(channels: number[]): string {
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

function luminance(color: string): number {
  const [red, green, blue] = channelsOf(color).map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** The WCAG contrast of two colours, from 1 to 21. */
export function contrastRatio(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

export function mix(from: string, to: string, share: number): string {
  const ends = channelsOf(to);
  return colorOf(channelsOf(from).map((start, at) => start + (ends[at]! - start) * share));
}

/** The colour nearest to `from`, on the way to `to`, that can be read against all of `others`. */
export function readableMix(from: string, to: string, others: string[]): string {
  for (let share = 0; share < 1; share += STEP) {
    const color = mix(from, to, share);
    if (others.every((other) => contrastRatio(color, other) >= READABLE)) return color;
  }
  return to;
}

export interface Paint {
  fill: string;
  /** Text on the fill. */
  ink: string;
  /** The other of white and near black. Shading with it only makes the text clearer. */
  shade: string;
}

/** A club's colour as a ground for text. */
export function paintOf(color: string): Paint {
  const [ink, shade] =
    contrastRatio(WHITE, color) >= NEARLY_READABLE ? [WHITE, NEAR_BLACK] : [NEAR_BLACK, WHITE];
  return { fill: readableMix(color, shade, [ink]), ink, shade };
}

import { PALETTES, type Palette } from '@/constants/palettes';
import { contrastRatio } from '@/contract/colors';

/** How far down a card its wash has faded to the plain ground. */
export const WASH_ENDS = 0.78;

const READABLE = 4.5;
/** A colour on which white reaches this is darkened for white text. A lighter one gets dark text. */
const NEARLY_READABLE = 3.5;
const STRONGEST_WASH = 0.3;
const MOST_GAIN = 2.2;
const MOST_GREEN = 160;
const NIGHT_LIFT = 0.2;
const GREY_SPREAD = 24;
const STEP = 0.04;

/** A reel's colours, grown from one club's. */
export interface ReelLook {
  /** The top of the background, which fades to the palette's ground. */
  wash: string;
  /** Shapes behind the picture. */
  halo: string;
  /** Figures and quotations: the club's colour, as far as it can be read on the wash. */
  accent: string;
  /** The club's own colour, and text on it. */
  fill: string;
  onFill: string;
}

function channelsOf(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

function colorOf(channels: number[]): string {
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

function mix(from: string, to: string, share: number): string {
  const ends = channelsOf(to);
  return colorOf(channelsOf(from).map((start, at) => start + (ends[at]! - start) * share));
}

/** The same hue, brighter. Thinned out as it is, a navy or a claret turns grey. */
function brightened(color: string): string {
  const channels = channelsOf(color);
  const belowNeon = Math.max(MOST_GREEN / channels[1]!, 1);
  const gain = Math.min(255 / Math.max(...channels, 1), belowNeon, MOST_GAIN);
  return colorOf(channels.map((value) => value * gain));
}

/** Darker and more saturated, so that a sky blue stays blue. */
function deepened(color: string): string {
  return colorOf(channelsOf(color).map((value) => (value * value * 0.7) / 255));
}

/** Grey figures mean a halted move, so at night a club in black gets white ones. */
function isGrey(color: string): boolean {
  return Math.max(...channelsOf(color)) - Math.min(...channelsOf(color)) < GREY_SPREAD;
}

/** The colour nearest to `from`, on the way to `to`, that can be read against all of `others`. */
function readableMix(from: string, to: string, others: string[]): string {
  for (let share = 0; share < 1; share += STEP) {
    const color = mix(from, to, share);
    if (others.every((other) => contrastRatio(color, other) >= READABLE)) return color;
  }
  return to;
}

export function lookOf(color: string, palette: Palette): ReelLook {
  const { card, ground, ink, secondary, actionText } = palette;
  const [white, dark] = [PALETTES.light.onFill, PALETTES.night.onFill];
  const bright = brightened(color);
  const night = contrastRatio(ground, white) > READABLE;
  const wash = readableMix(mix(card, bright, STRONGEST_WASH), card, [secondary, actionText]);
  const behind = [wash, ground];
  const toned = night
    ? mix(bright, ink, isGrey(color) ? 1 : NIGHT_LIFT)
    : readableMix(color, deepened(color), behind);
  const accent = readableMix(toned, ink, behind);
  const onFill = contrastRatio(white, color) >= NEARLY_READABLE ? white : dark;
  const fill = readableMix(color, onFill === white ? dark : white, [onFill]);
  return { wash, halo: `${accent}14`, accent, fill, onFill };
}

import { PALETTES, type Palette } from '@/constants/palettes';
import { contrastRatio } from '@/lib/contrast';

const READABLE = 4.5;
/** A colour on which white reaches this is darkened for white text. A lighter one gets dark text. */
const NEARLY_READABLE = 3.5;
const STRONGEST_WASH = 0.3;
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

function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [start, end] = [from, to].map((color) => parseInt(color.slice(at, at + 2), 16));
    return Math.round(start! + (end! - start!) * share);
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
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
  const wash = readableMix(mix(card, color, STRONGEST_WASH), card, [secondary, actionText]);
  const accent = readableMix(color, ink, [wash, ground]);
  const onFill = contrastRatio(white, color) >= NEARLY_READABLE ? white : dark;
  const fill = readableMix(color, onFill === white ? dark : white, [onFill]);
  return { wash, halo: `${accent}14`, accent, fill, onFill };
}

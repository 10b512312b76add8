import type { Palette } from '@/constants/palettes';
import { channelsOf, colorOf, mix, readableMix } from '@/contract/colors';

/** How far down a card its wash has faded to the plain ground. */
export const WASH_ENDS = 0.7;

const STRONGEST_WASH = 0.22;
const MOST_GAIN = 2.2;
const MOST_GREEN = 160;

/** The same hue, brighter. Thinned out as it is, a navy or a claret turns grey. */
function brightened(color: string): string {
  const channels = channelsOf(color);
  const belowNeon = Math.max(MOST_GREEN / channels[1]!, 1);
  const gain = Math.min(255 / Math.max(...channels, 1), belowNeon, MOST_GAIN);
  return colorOf(channels.map((value) => value * gain));
}

/** The top of a card's background: as much of a club's colour as leaves all text readable. */
export function washOf(color: string, { card, secondary, actionText }: Palette): string {
  return readableMix(mix(card, brightened(color), STRONGEST_WASH), card, [secondary, actionText]);
}

import { letter, type Face } from '@/server/teams/lettering';

export interface Setting {
  size: number;
  color: string;
  face?: Face;
  align?: 'left' | 'centre' | 'right';
}

const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };
/** From the middle of a line of Hangul or capitals down to its baseline, in ems. */
const MIDDLE_TO_BASELINE = 0.36;
const SIZE_STEP = 2;

export const widthOf = (text: string, size: number, face?: Face): number =>
  letter(text, size, face).width;

/** One line, whose middle is at `y`. */
export function line(text: string, x: number, y: number, setting: Setting): string {
  const { size, color, face, align = 'left' } = setting;
  const { width, outline } = letter(text, size, face);
  const path = outline(x - width * ALIGNMENTS[align], y + size * MIDDLE_TO_BASELINE);
  return `<path d="${path}" fill="${color}"/>`;
}

/** The size, at most this one, at which the text fits one line. */
export function sizeFor(text: string, size: number, width: number, face?: Face): number {
  return Math.min(size, (size * width) / Math.max(widthOf(text, size, face), 1));
}

/** Breaks between words, and inside one only when it is wider than a line. */
function wrap(text: string, size: number, width: number): string[] {
  const pieces = text
    .split(/(?<=[\s-])/)
    .flatMap((word) => (widthOf(word.trim(), size) > width ? [...word] : word));
  const lines = [''];
  for (const piece of pieces) {
    const joined = lines.at(-1) + piece;
    if (widthOf(joined.trim(), size) > width) lines.push(piece);
    else lines[lines.length - 1] = joined;
  }
  return lines.map((one) => one.trim());
}

interface Box {
  width: number;
  height: number;
  leading: number;
}

/** The whole text, at the largest size from `size` down that fits the box. */
export function fill(text: string, size: number, box: Box): { lines: string[]; size: number } {
  const lines = wrap(text, size, box.width);
  const fits = lines.length * size * box.leading <= box.height;
  return fits || size <= SIZE_STEP ? { lines, size } : fill(text, size - SIZE_STEP, box);
}

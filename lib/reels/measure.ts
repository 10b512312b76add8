// A reel cannot scroll, so its type is chosen from the length of its words before it is drawn.
// The widths are in ems, on the generous side of the system faces and Pretendard.
const SPACE_WIDTH = 0.3;
const HANGUL_WIDTH = 0.92;
const OTHER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'|!ijl()]/, SPACE_WIDTH],
  [/[MWmw@%]/, 0.92],
  [/[A-Z]/, 0.72],
  [/[!-ɏ]/, 0.62],
];

function letterWidth(letter: string): number {
  if (letter >= '가') return HANGUL_WIDTH;
  return OTHER_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? HANGUL_WIDTH;
}

export function widthInEms(text: string): number {
  return [...text].reduce((sum, letter) => sum + letterWidth(letter), 0);
}

/** Lines break between words, and inside one only when it is wider than the line. */
export function countLines(text: string, lineInEms: number): number {
  let [lines, used] = [1, 0];
  for (const word of text.split(/\s+/)) {
    const width = widthInEms(word);
    if (used > 0 && used + width > lineInEms) [lines, used] = [lines + 1, 0];
    lines += Math.floor(width / lineInEms);
    used += (width % lineInEms) + SPACE_WIDTH;
  }
  return lines;
}

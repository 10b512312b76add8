import { CANVAS, LEAST_PICTURE_HEIGHT } from '@/constants/reelPicture';
import { TYPE_SCALE, type TextVariant } from '@/constants/typeScale';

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

interface Space {
  width: number;
  height: number;
  fontScale: number;
}

interface Words {
  titleKo: string;
  summaryKo: string;
}

interface WordsFit {
  title: TextVariant;
  summary: TextVariant;
  /** Set only when the words are cut short. The summary may get no line at all. */
  limits?: { title: number; summary: number };
  /** The height that is left for the picture. */
  spare: number;
}

/** From large to small, each with the room for a picture that it must leave. */
const SETTINGS = [
  { title: 'display', summary: 'reading', leaves: CANVAS.height },
  { title: 'title', summary: 'body', leaves: LEAST_PICTURE_HEIGHT },
  { title: 'heading', summary: 'body', leaves: LEAST_PICTURE_HEIGHT },
  { title: 'title', summary: 'body', leaves: 0 },
  { title: 'heading', summary: 'body', leaves: 0 },
  { title: 'heading', summary: 'caption', leaves: 0 },
] as const;

function measure(text: string, variant: TextVariant, { width, fontScale }: Space) {
  const { fontSize = 0, lineHeight = 0 } = TYPE_SCALE[variant];
  const lines = countLines(text, Math.max(width / (fontSize * fontScale), 1));
  return { lines, line: lineHeight * fontScale, height: lines * lineHeight * fontScale };
}

export function fitWords({ titleKo, summaryKo }: Words, space: Space): WordsFit {
  for (const { title, summary, leaves } of SETTINGS) {
    const taken = measure(titleKo, title, space).height + measure(summaryKo, summary, space).height;
    if (space.height - taken >= leaves) return { title, summary, spare: space.height - taken };
  }
  const { title, summary } = SETTINGS.at(-1)!;
  const head = measure(titleKo, title, space);
  const titleLines = Math.max(Math.min(head.lines, Math.floor(space.height / head.line)), 1);
  const rest = Math.max(space.height - titleLines * head.line, 0);
  const summaryLines = Math.floor(rest / measure(summaryKo, summary, space).line);
  return { title, summary, limits: { title: titleLines, summary: summaryLines }, spare: 0 };
}

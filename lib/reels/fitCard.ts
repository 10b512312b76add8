import { SIZE, SPACE } from '@/constants/metrics';
import { TYPE_SCALE, type TextVariant } from '@/constants/typeScale';
import { fitPicture, type PictureFit, type Space } from './fitPicture';
import { countLines } from './measure';
import type { CardWords } from './words';

const TRACK_HEIGHT = 36;
const STEP_ROW_HEIGHT = SIZE.touch + SPACE.md;
/** Press photographs are wide, and a taller frame would cut people out. */
const PHOTO_SHAPE = 9 / 16;

/** What a card would show if it had the room. */
export interface Extras {
  photo: boolean;
  reason: boolean;
  stepRow: boolean;
  track: boolean;
}

export interface CardFit extends Extras {
  /** Null when the words leave it no room. The title is then set as plain text. */
  picture: PictureFit | null;
  photoHeight: number;
  summary: TextVariant;
  /** Set only when the words are cut short. The summary may get no line at all. */
  limits?: { title: number; summary: number };
}

interface Setting {
  summary: TextVariant;
  keeps: (keyof Extras)[];
  leastScale: number;
}

/** From the fullest card to the barest. */
const SETTINGS: Setting[] = [
  { summary: 'reading', keeps: ['track', 'stepRow', 'photo', 'reason'], leastScale: 0.9 },
  { summary: 'reading', keeps: ['track', 'stepRow', 'photo'], leastScale: 0.7 },
  { summary: 'body', keeps: ['track', 'stepRow', 'photo'], leastScale: 0.6 },
  { summary: 'body', keeps: ['track', 'stepRow'], leastScale: 0.7 },
  { summary: 'body', keeps: ['track'], leastScale: 0.55 },
  { summary: 'body', keeps: [], leastScale: 0 },
  { summary: 'caption', keeps: [], leastScale: 0 },
];

function measure(text: string | null, variant: TextVariant, { width, fontScale }: Space) {
  const { fontSize = 0, lineHeight = 0 } = TYPE_SCALE[variant];
  const lines = text ? countLines(text, Math.max(width / (fontSize * fontScale), 1)) : 0;
  return { lines, line: lineHeight * fontScale, height: lines * lineHeight * fontScale };
}

function withoutPicture(words: CardWords, space: Space): CardFit {
  const bare = { photo: false, reason: false, stepRow: false, track: false };
  const fit = { ...bare, picture: null, photoHeight: 0 };
  const head = measure(words.title, 'heading', space);
  const summary = (['body', 'caption'] as const).find(
    (variant) => head.height + measure(words.summary, variant, space).height <= space.height,
  );
  if (summary) return { ...fit, summary };
  const title = Math.max(Math.min(head.lines, Math.floor(space.height / head.line)), 1);
  const rest = Math.max(space.height - title * head.line, 0);
  const lines = Math.floor(rest / measure(words.summary, 'caption', space).line);
  return { ...fit, summary: 'caption', limits: { title, summary: lines } };
}

export function bodyOf({ summary, reason }: CardWords, withReason: boolean): string {
  return [summary, withReason && reason].filter(Boolean).join(' ');
}

/** A card never scrolls: it gives up its extras, then its picture, and last of all its words. */
export function fitCard(words: CardWords, has: Extras, space: Space): CardFit {
  const { width, fontScale } = space;
  for (const { summary, keeps, leastScale } of SETTINGS) {
    const shows = (extra: keyof Extras): boolean => has[extra] && keeps.includes(extra);
    const [photo, reason, stepRow, track] = [
      shows('photo'),
      shows('reason'),
      shows('stepRow'),
      shows('track'),
    ];
    const photoHeight = photo ? Math.round(width * PHOTO_SHAPE) : 0;
    const taken =
      measure(bodyOf(words, reason), summary, space).height +
      photoHeight +
      (stepRow ? STEP_ROW_HEIGHT * fontScale : 0) +
      (track ? TRACK_HEIGHT : 0);
    const picture = fitPicture(words.picture, { ...space, height: space.height - taken }, !photo);
    if (picture && picture.scale >= leastScale - 0.01) {
      return { picture, photoHeight, summary, photo, reason, stepRow, track };
    }
  }
  return withoutPicture(words, space);
}

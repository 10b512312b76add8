import { LEADING, PICTURE, SCALES, SMALLEST_TEXT, UNIT_SHARE } from '@/constants/reelPicture';
import { runsOf, type Emblem, type Picture } from '@/contract/picture';
import { countLines, widthInEms } from './measure';

export interface Space {
  width: number;
  height: number;
  fontScale: number;
}

/** Words that stand for the title are never smaller than it would be. */
const SMALLEST_WORDS = 17;
const DIGIT_WIDTH = 0.47;
const BANNER_WIDTH = 0.55;
const FEW_WORDS_EMS = 20;
const MOST_TIES = 5;
const WIDEST_SHIELD = 0.37;
/** Below this scale a club's name stands beside its shield, not under it. */
export const ROOMY_SCALE = 0.8;

/** A picture's sizes in points. */
export interface PictureFit {
  scale: number;
  padding: number;
  words: number;
  state: number;
  digits: number;
  note: number;
  /** A fact's shields grow into the height that its words leave. */
  shield: number;
  /** Zero when long words leave no room for the emblem. */
  emblemHeight: number;
  /** The height that it needs. It may be drawn taller. */
  height: number;
}

export const textSize = (size: number): number => Math.max(Math.floor(size), SMALLEST_TEXT);

function emblemHeight(emblem: Emblem, scale: number): number {
  switch (emblem.kind) {
    case 'score':
      return PICTURE.scoreRow * 2 * scale;
    case 'ties':
      return PICTURE.tieRow * Math.min(emblem.ties.length, MOST_TIES) * scale;
    default:
      return (scale < ROOMY_SCALE ? PICTURE.shield : PICTURE.named) * scale;
  }
}

function figureEms(figure: string): number {
  const runs = runsOf(figure);
  if (runs.length === 1) return widthInEms(figure) * 2 * UNIT_SHARE;
  const emsOf = (run: string, at: number): number =>
    at % 2 ? run.length * DIGIT_WIDTH : (widthInEms(run) + 0.5) * UNIT_SHARE;
  return runs.reduce((sum, run, at) => sum + emsOf(run, at), 0);
}

function sized(picture: Picture, space: Space, scale: number, withEmblem: boolean): PictureFit {
  const { topic, words, banner, state, figure, note } = picture;
  const padding = Math.round(PICTURE.padding * Math.min(Math.max(scale, 0.6), 1));
  const width = space.width - 2 * padding;
  const within = (size: number, ems: number): number =>
    textSize(Math.min(size * scale, width / ems));

  // A name is kept on one line, and anything longer is broken only between its words.
  const isName = picture.kind !== 'headline' && picture.kind !== 'quote';
  const unbroken = isName ? [words ?? ''] : (words ?? '').split(/\s+/);
  const stamps =
    (banner ? banner.length * BANNER_WIDTH + 1.3 : 0) + widthInEms(state ?? topic ?? '') + 1;
  const sizes = {
    words: Math.max(
      within(
        widthInEms(words ?? '') <= FEW_WORDS_EMS ? PICTURE.fewWords : PICTURE.words,
        Math.max(...unbroken.map(widthInEms)) + 0.1,
      ),
      Math.round(SMALLEST_WORDS * space.fontScale),
    ),
    state: within(topic ? PICTURE.note : figure ? PICTURE.state : PICTURE.stateAlone, stamps),
    digits: within(PICTURE.digits, figureEms(figure ?? '')),
    note: textSize(PICTURE.note * scale),
    emblemHeight: withEmblem ? Math.round(emblemHeight(picture.emblem, scale)) : 0,
  };
  const lines = (text: string, size: number): number => countLines(text, width / size) * size;
  const rows = [
    sizes.emblemHeight,
    words && lines(words, sizes.words) * LEADING.words,
    (banner ?? state ?? topic) && sizes.state * LEADING.state,
    figure && sizes.digits * LEADING.digits,
    note && lines(note, sizes.note) * LEADING.note,
  ].filter((row): row is number => Boolean(row));
  const height = rows.reduce((sum, row) => sum + Math.ceil(row) + PICTURE.gap * scale, 2 * padding);
  const shield = Math.min(
    PICTURE.shield * scale + (space.height - height) / 2,
    width * WIDEST_SHIELD,
  );
  return {
    scale,
    padding,
    ...sizes,
    shield: Math.floor(Math.max(shield, PICTURE.shield * scale)),
    height,
  };
}

/** The largest setting of a picture that fits, or null when not even the smallest does. */
export function fitPicture(
  picture: Picture,
  space: Space,
  emblem: boolean = true,
): PictureFit | null {
  // A fact is not told without its clubs, but a title names them itself.
  for (const withEmblem of picture.kind === 'headline' ? [emblem, false] : [true]) {
    for (let scale = SCALES.largest; scale > SCALES.smallest - 0.01; scale -= SCALES.step) {
      const fit = sized(picture, space, scale, withEmblem);
      if (fit.height <= space.height) return fit;
    }
  }
  return null;
}

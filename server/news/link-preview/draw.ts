import sharp from 'sharp';
import { NEAR_BLACK, WHITE, type Paint } from '@/contract/colors';
import { BANNER_PAINT, paintOfPicture, runsOf, type Picture } from '@/contract/picture';
import { drawCloth } from '@/server/teams/badge';
import type { Face } from '@/server/teams/lettering';
import { drawEmblem, EMBLEM, type Pen } from './emblem';
import { fill, line, sizeFor, widthOf } from './svg-text';

/** The size that messengers ask for. */
export const PREVIEW = { width: 1200, height: 630 };
const MARGIN = 56;
const PANEL_HEIGHT = 490;
const GAP = 18;
const LEADING = 1.28;
const ADDRESS_COLOR = '#137337';
/** A title needs more of the width than a name does, and its emblem less. */
const COLUMN = { fact: 570, words: 720 };
const WORDS_EMBLEM_SCALE = 0.7;

export interface Preview {
  picture: Picture;
  /** Who posted it and when, with any mark such as 기계 번역. */
  credit: string;
  address: string;
}

interface Row {
  height: number;
  draw: (middle: number) => string;
}

function stampsRow(
  { banner, state }: Pick<Picture, 'banner' | 'state'>,
  { fill: ground, ink }: Paint,
  width: number,
): Row {
  const stamps = [
    { text: banner ?? '', paint: BANNER_PAINT, face: 'condensed' as Face },
    { text: state ?? '', paint: { fill: ink, ink: ground }, face: 'text' as Face },
  ].filter(({ text }) => text);
  const size = sizeFor(stamps.map(({ text }) => `  ${text}  `).join(''), 52, width);
  const draw = (middle: number): string => {
    let x = MARGIN;
    return stamps
      .map(({ text, paint, face }) => {
        const [left, wide] = [x, widthOf(text, size, face) + size * 0.9];
        x += wide + GAP / 2;
        const box = `<rect x="${left}" y="${middle - size * 0.8}" width="${wide}" height="${size * 1.6}" rx="${size / 4}" fill="${paint.fill}"/>`;
        return box + line(text, left + size * 0.45, middle, { size, color: paint.ink, face });
      })
      .join('');
  };
  return { height: size * 1.6, draw };
}

function figureRow(figure: string, color: string, width: number): Row {
  const runs = runsOf(figure).map((text, at, { length }) =>
    at % 2 ? { text, size: 150, face: 'condensed' as Face } : { text, size: length > 1 ? 52 : 90 },
  );
  const widths = runs.map(({ text, size, face }) => (text ? widthOf(text, size, face) + 10 : 0));
  const scale = Math.min(width / widths.reduce((sum, one) => sum + one), 1);
  const height = Math.max(...runs.map(({ size }) => size)) * scale * 0.9;
  const draw = (middle: number): string =>
    runs
      .map(({ text, size, face }, at) => {
        const x = MARGIN + widths.slice(0, at).reduce((sum, one) => sum + one * scale, 0);
        // The runs share a baseline.
        const y = middle + (height - size * scale * 0.9) * 0.4;
        return line(text, x, y, { size: size * scale, color, face });
      })
      .join('');
  return { height, draw };
}

function textRow(text: string, most: number, color: string, width: number, height: number): Row {
  const { lines, size } = fill(text, most, { width, height, leading: LEADING });
  const draw = (middle: number): string =>
    lines
      .map((one, at) =>
        line(one, MARGIN, middle + (at - (lines.length - 1) / 2) * size * LEADING, { size, color }),
      )
      .join('');
  return { height: lines.length * size * LEADING, draw };
}

function drawCaption(picture: Picture, paint: Paint, width: number): string[] {
  const { topic, words, banner, state, figure, note } = picture;
  const facts = [
    (banner ?? state) && stampsRow(picture, paint, width),
    figure && figureRow(figure, paint.ink, width),
    note && textRow(note, 36, paint.ink, width, 100),
  ].filter((row): row is Row => Boolean(row));
  const heightOf = (rows: Row[]): number => rows.reduce((sum, row) => sum + row.height + GAP, 0);
  const lead = topic ? [stampsRow({ banner: null, state: topic }, paint, width / 2)] : [];
  const room = PANEL_HEIGHT - 2 * MARGIN - heightOf([...lead, ...facts]);
  const rows = [...lead, ...(words ? [textRow(words, 80, paint.ink, width, room)] : []), ...facts];
  let top = (PANEL_HEIGHT - heightOf(rows) + GAP) / 2;
  return rows.map(({ height, draw }) => {
    top += height + GAP;
    return draw(top - GAP - height / 2);
  });
}

/** An item's picture as a PNG, over its poster, its time and its original's whole address. */
export function drawPreview(
  { picture, credit, address }: Preview,
  clubOf: Pen['clubOf'],
): Promise<Buffer> {
  const { width, height } = PREVIEW;
  const paint = paintOfPicture(picture);
  const wordy = picture.kind === 'headline' || picture.kind === 'quote';
  const scale = wordy ? WORDS_EMBLEM_SCALE : 1;
  const emblemAt = [
    width - MARGIN - EMBLEM.width * scale,
    (PANEL_HEIGHT - EMBLEM.height * scale) / 2,
  ];
  const inner = width - 2 * MARGIN;
  const parts = [
    `<rect width="${width}" height="${height}" fill="${WHITE}"/>`,
    `<rect width="${width}" height="${PANEL_HEIGHT}" fill="${paint.fill}"/>`,
    picture.club && !picture.halted
      ? drawCloth(clubOf(picture.club), `width="${width}" height="${PANEL_HEIGHT}"`)
      : '',
    `<g transform="translate(${emblemAt.join(' ')}) scale(${scale})">`,
    ...drawEmblem(picture.emblem, { ink: paint.ink, clubOf }),
    '</g>',
    ...drawCaption(picture, paint, wordy ? COLUMN.words : COLUMN.fact),
    line(credit, MARGIN, PANEL_HEIGHT + 42, {
      size: sizeFor(credit, 32, inner),
      color: NEAR_BLACK,
    }),
    textRow(address, 24, ADDRESS_COLOR, inner, 64).draw(PANEL_HEIGHT + 96),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

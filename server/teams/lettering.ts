import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';

const FILES = {
  text: 'pretendard/dist/public/static/Pretendard-Bold.otf',
  condensed: '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
};
export type Face = keyof typeof FILES;

const opened: Partial<Record<Face, opentype.Font>> = {};

function openFont(face: Face): opentype.Font {
  const file = readFileSync(createRequire(import.meta.url).resolve(FILES[face]));
  return opentype.parse(new Uint8Array(file).buffer, { lowMemory: true });
}

export interface Lettering {
  width: number;
  /** SVG path data, with the start of the baseline at the given point. */
  outline: (x: number, y: number) => string;
}

/** Text as outlines, since an SVG image can load no font. A sign that the face lacks is left out. */
export function letter(text: string, size: number, face: Face = 'text'): Lettering {
  const font = (opened[face] ??= openFont(face));
  let width = 0;
  const placed = [...text]
    .map((sign) => font.charToGlyph(sign))
    .filter(({ index }) => index !== 0)
    .map((glyph) => {
      const left = width;
      width += ((glyph.advanceWidth ?? 0) * size) / font.unitsPerEm;
      return { glyph, left };
    });
  return {
    width,
    outline: (x, y) =>
      placed.map(({ glyph, left }) => glyph.getPath(x + left, y, size).toPathData(1)).join(''),
  };
}

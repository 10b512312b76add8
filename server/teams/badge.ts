import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';
import type { Club } from '../ingest/glossary/entries';

const SHIELD = 'M8 4h84a4 4 0 0 1 4 4v52c0 25-19 41-46 52C23 101 4 85 4 60V8a4 4 0 0 1 4-4z';
const LETTERS = { size: 46, mostWidth: 70, centreX: 50, centreY: 52 };
const FONT_FILE = '@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf';

let font: opentype.Font | undefined;

function displayFont(): opentype.Font {
  const file = createRequire(import.meta.url).resolve(FONT_FILE);
  return (font ??= opentype.parse(new Uint8Array(readFileSync(file)).buffer));
}

/** White letters, unless the shield is too light for such large ones to reach a contrast of 3. */
function inkOn(color: string): string {
  const [red, green, blue] = [1, 3, 5].map(
    (at) => (parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2,
  );
  const luminance = 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
  return 1.05 / (luminance + 0.05) >= 3 ? '#FFFFFF' : '#0B120E';
}

/** Our own shield for a club. The letters are outlines, since an SVG image can load no font. */
export function drawBadge({ code, color }: Pick<Club, 'code' | 'color'>): string {
  const face = displayFont();
  const size =
    LETTERS.size * Math.min(1, LETTERS.mostWidth / face.getAdvanceWidth(code, LETTERS.size));
  const { x1, y1, x2, y2 } = face.getPath(code, 0, 0, size).getBoundingBox();
  const letters = face.getPath(
    code,
    LETTERS.centreX - (x1 + x2) / 2,
    LETTERS.centreY - (y1 + y2) / 2,
    size,
  );
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 116" width="100" height="116">',
    // The keyline keeps a dark shield visible on the night ground.
    `<path d="${SHIELD}" fill="none" stroke="#FFF" stroke-opacity=".55" stroke-width="8"/>`,
    `<path d="${SHIELD}" fill="${color}" stroke="${color}" stroke-width="5"/>`,
    `<path d="${SHIELD}" fill="none" stroke="#000" stroke-opacity=".28" stroke-width="5"/>`,
    `<path d="${letters.toPathData(1)}" fill="${inkOn(color)}"/>`,
    '</svg>',
  ].join('');
}

// Draws the app's icon, splash mark and favicon into assets/. Run it after changing the drawing.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { PALETTES } from '@/constants/palettes';
import { packagePath } from '@/server/paths';

const { action, card, ink } = PALETTES.light;

/** A point `radius` from the centre, `turns` of a circle clockwise from the top. */
function point(turns: number, radius: number, [x, y] = [0, 0]): [number, number] {
  const angle = turns * 2 * Math.PI;
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
}

const FIFTHS = [0, 0.2, 0.4, 0.6, 0.8];

function pentagon(centre: [number, number], radius: number, turns: number): string {
  const corners = FIFTHS.map((fifth) => point(turns + fifth, radius, centre));
  return `<polygon points="${corners.join(' ')}"/>`;
}

/** A football that is also a speech bubble, within a radius of about 120. */
function mark(): string {
  const patches = FIFTHS.map((turns) => pentagon(point(turns, 92), 31, turns + 0.5));
  const seams = FIFTHS.map((turns) => `M${point(turns, 30)} L${point(turns, 64)}`);
  return `
    <path d="M-88 40 L-100 100 L-40 88 Z" fill="${card}" stroke="${card}" stroke-width="10" stroke-linejoin="round"/>
    <circle r="100" fill="${card}"/>
    <clipPath id="ball"><circle r="89"/></clipPath>
    <g clip-path="url(#ball)" fill="${ink}" stroke="${ink}" stroke-width="5" stroke-linejoin="round">
      ${pentagon([0, 0], 33, 0)}${patches.join('')}<path d="${seams.join(' ')}"/>
    </g>`;
}

interface Picture {
  file: string;
  pixels: number;
  /** The side of the picture, in the mark's units. */
  side: number;
  /** The corner radius of the green ground. Without one there is no ground. */
  corner?: number;
}

const PICTURES: Picture[] = [
  { file: 'icon.png', pixels: 1024, side: 310, corner: 0 },
  // Android may crop all but the middle 61% of this one.
  { file: 'icon-foreground.png', pixels: 1024, side: 480 },
  { file: 'splash.png', pixels: 512, side: 310, corner: 72 },
  { file: 'favicon.png', pixels: 96, side: 260, corner: 56 },
];

await mkdir(packagePath('assets'), { recursive: true });
for (const { file, pixels, side, corner } of PICTURES) {
  const ground =
    corner === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${corner}" fill="${action}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    ${ground}<g transform="translate(${side / 2} ${side / 2})">${mark()}</g></svg>`;
  await sharp(Buffer.from(svg)).png().toFile(packagePath('assets', file));
}

import { contrastRatio, mix, NEAR_BLACK, paintOf, WHITE } from '@/contract/colors';
import type { Club } from '../ingest/glossary/entries';
import { kitOf, PATTERNS, type Kit, type Pattern } from './kits';
import { letter } from './lettering';

export type DrawnClub = Pick<Club, 'id' | 'code' | 'color'>;

const SHIELD = 'M8 4h84a4 4 0 0 1 4 4v52c0 25-19 41-46 52C23 101 4 85 4 60V8a4 4 0 0 1 4-4z';
const LETTERS = { size: 42, mostWidth: 62, centreY: 53, capHeight: 0.7 };
const PLATE = 'M0 33H100V73H0Z';
/** These leave the middle of the shirt plain. On the others the letters need a plate. */
const PLAIN_CHESTS: Pattern[] = ['collar', 'sleeves', 'shorts', 'band'];
/** Enough for letters as large as these. */
const LEGIBLE = 3;
const SHADING = { pattern: 0.18, foot: 0.36 };

const darkerOf = ({ body, trim }: Kit): string =>
  contrastRatio(body, WHITE) > contrastRatio(trim, WHITE) ? body : trim;

function svg(content: string, attributes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

/** Our own shield for a club: its letters, on its kit's pattern and two colours. */
export function drawBadge(club: DrawnClub, place: string = 'width="116" height="116"'): string {
  const kit = kitOf(club);
  const plate = PLAIN_CHESTS.includes(kit.pattern) ? null : darkerOf(kit);
  const behind = plate ?? kit.body;
  const inTrim = behind === WHITE && contrastRatio(kit.trim, WHITE) >= LEGIBLE;
  const fit = LETTERS.mostWidth / letter(club.code, LETTERS.size, 'condensed').width;
  const size = LETTERS.size * Math.min(fit, 1);
  const { width, outline } = letter(club.code, size, 'condensed');
  const code = outline(50 - width / 2, LETTERS.centreY + (size * LETTERS.capHeight) / 2);
  return svg(
    [
      `<clipPath id="shield"><path d="${SHIELD}"/></clipPath>`,
      // The keyline parts a shield from the night ground, and from a picture in its own colour.
      `<path d="${SHIELD}" stroke="${WHITE}" stroke-width="8"/><path d="${SHIELD}" fill="${kit.body}"/>`,
      `<g clip-path="url(#shield)"><path d="${PATTERNS[kit.pattern]}" fill="${kit.trim}"/>`,
      plate ? `<path d="${PLATE}" fill="${plate}"/></g>` : '</g>',
      `<path d="${SHIELD}" fill="none" stroke="${mix(darkerOf(kit), NEAR_BLACK, 0.3)}" stroke-width="4"/>`,
      `<path d="${code}" fill="${inTrim ? kit.trim : paintOf(behind).ink}"/>`,
    ].join(''),
    `${place} viewBox="-8 0 116 116"`,
  );
}

/** The kit's pattern as a shading, to be stretched over a picture in the club's colour. */
export function drawCloth(club: DrawnClub, place: string = 'width="400" height="464"'): string {
  const { shade } = paintOf(club.color);
  const stop = (offset: number, opacity: number): string =>
    `<stop offset="${offset}" stop-color="${shade}" stop-opacity="${opacity}"/>`;
  return svg(
    [
      `<linearGradient id="fall" x2="0" y2="1">${stop(0, 0)}${stop(1, SHADING.foot)}</linearGradient>`,
      `<linearGradient id="fade" gradientUnits="userSpaceOnUse" x2="0" y2="116">${stop(0, SHADING.pattern)}${stop(1, SHADING.pattern / 3)}</linearGradient>`,
      '<path d="M0 0H100V116H0Z" fill="url(#fall)"/>',
      `<path d="${PATTERNS[kitOf(club).pattern]}" fill="url(#fade)"/>`,
    ].join(''),
    `${place} viewBox="0 0 100 116" preserveAspectRatio="none"`,
  );
}

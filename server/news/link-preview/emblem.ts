import { ARROWS, MOTIF_STROKE, MOTIFS } from '@/contract/motifs';
import type { Emblem } from '@/contract/picture';
import type { ClubRef } from '@/contract/schemas/common';
import { drawBadge, type DrawnClub } from '@/server/teams/badge';
import { line, sizeFor } from './svg-text';

/** An emblem is drawn in a box of this size, from its top left corner. */
export const EMBLEM = { width: 480, height: 340 };
const MIDDLE = EMBLEM.height / 2;
const MOST_TIES = 4;

export interface Pen {
  ink: string;
  clubOf: (club: ClubRef) => DrawnClub;
}

function stroke(path: string, [x, y]: number[], size: number, ink: string, dots?: string): string {
  const dashes = dots ? ` stroke-dasharray="${dots}"` : '';
  return `<path d="${path}" transform="translate(${x} ${y}) scale(${size / 100})" fill="none" stroke="${ink}" stroke-width="${MOTIF_STROKE}" stroke-linecap="round" stroke-linejoin="round"${dashes}/>`;
}

function shield(club: ClubRef, x: number, middle: number, size: number, pen: Pen): string {
  return drawBadge(
    pen.clubOf(club),
    `x="${x}" y="${middle - size / 2}" width="${size}" height="${size}"`,
  );
}

function named(club: ClubRef, x: number, size: number, pen: Pen): string {
  const name = {
    size: sizeFor(club.shortKo, 32, size + 30),
    color: pen.ink,
    align: 'centre',
  } as const;
  return (
    shield(club, x, MIDDLE - 20, size, pen) +
    line(club.shortKo, x + size / 2, MIDDLE + size / 2 + 10, name)
  );
}

export function drawEmblem(emblem: Emblem, pen: Pen): string[] {
  const { ink } = pen;
  const name = ({ shortKo }: ClubRef, size: number, width: number) => ({
    size: sizeFor(shortKo, size, width),
    color: ink,
  });
  switch (emblem.kind) {
    case 'route': {
      const { shaft, mark, dots } = ARROWS[emblem.arrow];
      const arrowAt = [182, MIDDLE - 42];
      return [
        emblem.from
          ? named(emblem.from, 0, 170, pen)
          : stroke(MOTIFS.player, [10, MIDDLE - 95], 150, ink),
        stroke(shaft, arrowAt, 110, ink, dots),
        stroke(mark, arrowAt, 110, ink),
        named(emblem.to, 300, 180, pen),
      ];
    }
    case 'clubs': {
      const [main, ...others] = emblem.clubs;
      const { motif } = emblem;
      return [
        main ? named(main, motif ? 30 : EMBLEM.width - 240, 240, pen) : '',
        motif ? stroke(MOTIFS[motif], [EMBLEM.width - 180, MIDDLE - 110], 180, ink) : '',
        ...others.map((club, at) => shield(club, 110 - at * 120, MIDDLE + 30, 120, pen)),
      ];
    }
    case 'score':
      return emblem.sides.flatMap(({ club, score }, at) => {
        const middle = MIDDLE + (at - 0.5) * 170;
        const goals = { size: 170, color: ink, face: 'condensed', align: 'right' } as const;
        return [
          shield(club, 0, middle, 130, pen),
          line(club.shortKo, 145, middle, name(club, 50, 220)),
          line(String(score), EMBLEM.width, middle, goals),
        ];
      });
    case 'ties':
      return emblem.ties.slice(0, MOST_TIES).flatMap(({ first, second }, at, { length }) => {
        const middle = MIDDLE + (at - (length - 1) / 2) * 85;
        const versus = { size: 30, color: ink, face: 'condensed', align: 'centre' } as const;
        return [
          shield(first, 0, middle, 68, pen),
          line(first.shortKo, 76, middle, name(first, 30, 135)),
          line('VS', EMBLEM.width / 2, middle, versus),
          line(second.shortKo, EMBLEM.width - 76, middle, {
            ...name(second, 30, 135),
            align: 'right',
          }),
          shield(second, EMBLEM.width - 68, middle, 68, pen),
        ];
      });
  }
}

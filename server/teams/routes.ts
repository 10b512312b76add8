import { idParams, listOf, team } from '@/contract/schemas/common';
import { TEAM_IDS, type TeamId } from '@/contract/teams';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { wholeList } from '../http/paging';
import { found } from '../http/refusal';
import { clubRef } from '../ingest/glossary';
import { drawBadge, drawCloth } from './badge';

const API_FOOTBALL_IDS: Record<TeamId, string> = {
  liverpool: '40',
  tottenham: '47',
  arsenal: '42',
  'man-utd': '33',
  chelsea: '49',
  'man-city': '50',
};

const DRAWINGS = [
  { path: '/badges/:id.svg', summary: "Any club's drawn shield", draw: drawBadge },
  {
    path: '/kits/:id.svg',
    summary: "The pattern of any club's kit, as a shading",
    draw: drawCloth,
  },
];

export function teamRoutes(api: Api, { glossary }: Context): void {
  api.get('/teams', { schema: { summary: 'The six clubs', response: { 200: listOf(team) } } }, () =>
    wholeList(
      TEAM_IDS.map((id) => ({
        ...clubRef(found(glossary().clubsById.get(id))),
        id,
        externalId: API_FOOTBALL_IDS[id],
      })),
    ),
  );

  for (const { path, summary, draw } of DRAWINGS) {
    api.get(path, { schema: { summary, params: idParams } }, (request, reply) => {
      const drawing = draw(found(glossary().clubsById.get(request.params.id)));
      return reply
        .type('image/svg+xml')
        .header('cache-control', 'public, max-age=86400')
        .send(drawing);
    });
  }
}

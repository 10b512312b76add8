import type { ClubRef } from '@/contract/schemas/common';
import type { Club } from './entries';

export function clubRef({ id, nameKo, shortKo, color }: Club): ClubRef {
  return { id, nameKo, shortKo, color, badgeUrl: `/badges/${id}.svg` };
}

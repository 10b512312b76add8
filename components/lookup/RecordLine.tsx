import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { RECORD } from '@/constants/strings/lookup';
import { usePoster } from '@/hooks/useLookup';
import { dotted } from '@/lib/byline';

/** One line of a poster's record, for an item's page. Its room is kept, so that nothing jumps. */
export function RecordLine({ posterId }: { posterId: string }): ReactElement {
  const record = usePoster(posterId).value?.record;
  const counts = (['reports', 'firsts', 'confirmed', 'contradicted'] as const).map(
    (count) => record && record[count] > 0 && `${RECORD.counts[count]} ${record[count]}`,
  );
  return (
    <AppText variant="tag" tone="secondary">
      {dotted(...counts) || ' '}
    </AppText>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PosterRecord } from '@/components/lookup/PosterRecord';
import { SubjectFeed } from '@/components/lookup/SubjectFeed';
import { SubjectHeading } from '@/components/lookup/SubjectHeading';
import { PosterAvatar } from '@/components/news/PosterAvatar';
import { AppText } from '@/components/ui/AppText';
import { shownName } from '@/contract/names';
import type { RecordCount } from '@/contract/steps';
import { usePoster } from '@/hooks/useLookup';
import { dotted, originalName } from '@/lib/byline';

export default function PosterPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [count, setCount] = useState<RecordCount>();
  return (
    <SubjectFeed key={id} page={usePoster(id)} filter={{ poster: id, record: count }}>
      {(poster) => (
        <>
          <SubjectHeading
            subject={{ kind: 'poster', id, name: shownName(poster) }}
            detail={dotted(originalName(poster), poster.outlet && shownName(poster.outlet))}
            mark={<PosterAvatar name={shownName(poster)} size={48} />}
          />
          {poster.note ? <AppText>{poster.note}</AppText> : null}
          <PosterRecord record={poster.record} chosen={count ?? 'reports'} onChoose={setCount} />
        </>
      )}
    </SubjectFeed>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonStanding } from '@/components/lookup/PersonStanding';
import { PersonTimeline } from '@/components/lookup/PersonTimeline';
import { SubjectFeed } from '@/components/lookup/SubjectFeed';
import { SubjectHeading } from '@/components/lookup/SubjectHeading';
import { WaitingReports } from '@/components/news/WaitingReports';
import { SectionHeading } from '@/components/ui/Header';
import { PERSON } from '@/constants/strings/lookup';
import { shownName } from '@/contract/names';
import { usePerson } from '@/hooks/useLookup';
import { originalName } from '@/lib/byline';
import { timelineOf } from '@/lib/saga';

export default function PersonPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SubjectFeed key={id} page={usePerson(id)} filter={{ person: id }}>
      {({ threads, waiting, ...person }) => (
        <>
          <SubjectHeading
            subject={{ kind: 'person', id, name: shownName(person) }}
            detail={originalName(person)}
          />
          <PersonStanding threads={threads} waiting={waiting} />
          <PersonTimeline developments={timelineOf(threads)} />
          <WaitingReports reports={waiting} />
          <SectionHeading title={PERSON.news} />
        </>
      )}
    </SubjectFeed>
  );
}

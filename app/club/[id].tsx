import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ClubWindow } from '@/components/lookup/ClubWindow';
import { GONE } from '@/components/lookup/SubjectFeed';
import { SubjectHeading } from '@/components/lookup/SubjectHeading';
import { DetailPage } from '@/components/shell/DetailPage';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { useClub } from '@/hooks/useLookup';

export default function ClubPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailPage key={id} subject={useClub(id)} gone={GONE}>
      {(club) => (
        <>
          <SubjectHeading
            subject={{ kind: 'club', id, name: club.nameKo }}
            detail={club.name}
            mark={<ClubBadge club={club} size={48} decorative />}
          />
          <ClubWindow club={club} />
        </>
      )}
    </DetailPage>
  );
}

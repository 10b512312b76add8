import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CommentThread } from '@/components/comments/CommentThread';
import { LastKnown } from '@/components/match/LastKnown';
import { MatchSegments } from '@/components/match/MatchSegments';
import { RelatedNews } from '@/components/match/RelatedNews';
import { Scoreboard } from '@/components/match/Scoreboard';
import { DetailPage } from '@/components/shell/DetailPage';
import { MATCHES } from '@/constants/strings/matches';
import { useMatch } from '@/hooks/useMatches';

export default function MatchPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const loaded = useMatch(id);
  return (
    <DetailPage key={id} subject={loaded} gone={MATCHES.gone}>
      {(match) => (
        <>
          <LastKnown matches={[match]} fetchFailed={loaded.error !== null} />
          <Scoreboard match={match} />
          <MatchSegments match={match} />
          <CommentThread targetType="match" targetId={match.id} />
          <RelatedNews matchId={match.id} />
        </>
      )}
    </DetailPage>
  );
}

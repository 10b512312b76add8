import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { FEED } from '@/constants/strings/news';
import type { TeamId } from '@/contract/teams';
import { useWaitingCount } from '@/hooks/useWaiting';
import { WaitingRow } from './endRows';

interface Props {
  team: TeamId | undefined;
  onAllTeams: () => void;
}

/** Nothing is published under this filter, though reports may be waiting for their Korean. */
export function NoReels({ team, onAllTeams }: Props): ReactElement {
  const waiting = useWaitingCount(team);
  return (
    <View style={styles.page}>
      <EmptyState
        title={team ? FEED.emptyForTeam : FEED.empty}
        hint={FEED.emptyHint}
        action={team && { label: FEED.showAll, onPress: onAllTeams }}
      />
      {waiting ? <WaitingRow team={team} count={waiting} roomy /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, padding: SPACE.lg } });

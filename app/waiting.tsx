import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TeamChips } from '@/components/news/TeamChips';
import { WaitingCard } from '@/components/news/WaitingCard';
import { PagedList } from '@/components/shell/PagedList';
import { SampleNote } from '@/components/shell/SampleNote';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { WAITING } from '@/constants/strings/news';
import { useTeamParam } from '@/hooks/useTeamParam';
import { useWaiting } from '@/hooks/useWaiting';

function Explanation(): ReactElement {
  return (
    <>
      <SampleNote />
      <AppText variant="caption" tone="secondary" style={styles.explanation}>
        {WAITING.explanation}
      </AppText>
    </>
  );
}

export default function WaitingPage(): ReactElement {
  const [team, setTeam] = useTeamParam();
  const waiting = useWaiting(team);
  const { total, reports } = waiting;
  return (
    <Screen>
      <BackHeader title={total > 0 ? WAITING.counted(total) : WAITING.mark} />
      <TeamChips value={team} onChange={setTeam} />
      <PagedList
        key={team}
        testID="waiting"
        rows={reports}
        keyOf={({ id }) => id}
        renderRow={(report) => <WaitingCard report={report} />}
        paging={waiting}
        ListHeaderComponent={total > 0 ? Explanation : null}
        empty={<EmptyState icon="check" title={WAITING.empty} hint={WAITING.emptyHint} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { padding: SPACE.xs } });

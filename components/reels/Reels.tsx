import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { LARGEST_TEXT_SCALE } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Screen';
import { ErrorState, LoadingState } from '@/components/ui/States';
import type { TeamId } from '@/contract/teams';
import { useCatchUp } from '@/hooks/useCatchUp';
import { themedStyles } from '@/hooks/usePalette';
import type { Frame } from './frame';
import { ReelDeck } from './ReelDeck';
import { ReelsHeader } from './ReelsHeader';
import { TeamFilter } from './TeamFilter';
import { NoReels } from './NoReels';

interface FilteredProps {
  team: TeamId | undefined;
  onTeam: (team: TeamId | undefined) => void;
  screen: Omit<Frame, 'top'> | undefined;
  focused: boolean;
}

function FilteredReels({ team, onTeam, screen, focused }: FilteredProps): ReactElement {
  const catchUp = useCatchUp(team, focused);
  const { round, error, retry } = catchUp;
  const filter = <TeamFilter team={team} onChange={onTeam} />;

  if (screen && round && round.source.items.length > 0) {
    return <ReelDeck key={round.number} {...{ team, round, catchUp, screen, focused, filter }} />;
  }
  return (
    <>
      <ReelsHeader filter={filter} />
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : screen && round ? (
        <NoReels team={team} onAllTeams={() => onTeam(undefined)} />
      ) : (
        <LoadingState />
      )}
    </>
  );
}

/** The reels, under the status bar and from edge to edge. `focused` is false behind another screen. */
export function Reels({ focused }: { focused: boolean }): ReactElement {
  const styles = useStyles();
  const [team, setTeam] = useState<TeamId>();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const fontScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  const screen = useMemo(
    () => (height > 0 ? { width, height, fontScale } : undefined),
    [width, height, fontScale],
  );

  function measure(layout: LayoutRectangle): void {
    // A hidden tab has no size, and its reader's place must outlast that.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View style={styles.ground}>
      <Column
        role="main"
        testID="reels-screen"
        onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
        style={styles.fill}>
        <FilteredReels key={team} team={team} onTeam={setTeam} screen={screen} focused={focused} />
      </Column>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
}));

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/constants/metrics';
import { MATCH_DETAIL, POSITIONS } from '@/constants/strings/matches';
import type { LineupPlayer, Match, Side } from '@/contract/schemas/matches';
import { formationRows } from '@/lib/matches';
import { Pitch } from './Pitch';

function Players(props: { title: string; players: LineupPlayer[] }): ReactElement | null {
  if (props.players.length === 0) return null;
  return (
    <Card style={styles.list}>
      <AppText role="heading" aria-level={2} variant="accent" tone="action">
        {props.title}
      </AppText>
      <View role="list" aria-label={props.title} style={styles.list}>
        {props.players.map(({ name, number, position }, index) => (
          <View key={index} role="listitem" accessible style={styles.player}>
            <AppText variant="figureSmall" tone="secondary" style={styles.number}>
              {number}
            </AppText>
            <AppText style={styles.name}>{name}</AppText>
            <AppText variant="tag" tone="secondary">
              {POSITIONS[position]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** One team at a time: two on a phone's pitch leave no room for names. */
export function Lineups({ match }: { match: Match }): ReactElement {
  const [chosen, choose] = useState<Side>('home');
  const lineup = match.lineups.find(({ side }) => side === chosen) ?? match.lineups[0]!;
  const club = match[lineup.side];
  const rows = formationRows(lineup.players);
  return (
    <>
      <View role="radiogroup" aria-label={MATCH_DETAIL.teams} style={styles.teams}>
        {match.lineups.map(({ side, formation }) => (
          <Chip
            key={side}
            quiet
            label={`${match[side].shortKo} ${formation}`}
            selected={side === lineup.side}
            onPress={() => choose(side)}
          />
        ))}
      </View>
      {rows.length > 0 && (
        <Pitch
          rows={rows}
          color={club.color}
          label={MATCH_DETAIL.formationOf(club.shortKo, lineup.formation)}
        />
      )}
      <Players title={MATCH_DETAIL.starters} players={lineup.players} />
      <Players title={MATCH_DETAIL.substitutes} players={lineup.substitutes} />
    </>
  );
}

const styles = StyleSheet.create({
  teams: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -SPACE.xs,
  },
  list: { gap: SPACE.sm },
  player: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  number: { minWidth: SPACE.xl },
  name: { flex: 1 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MatchRow } from '@/components/match/MatchRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/Header';
import { SPACE } from '@/constants/metrics';
import { CLUB } from '@/constants/strings/lookup';
import { shownName } from '@/contract/names';
import type { ClubPage, ClubRow } from '@/contract/schemas/lookup';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/lib/byline';
import { koreanDay, postedDay } from '@/lib/time';
import { StepRow } from './StepRow';

type ListName = keyof typeof CLUB.lists;

const FIRST_SHOWN = 5;

function noteOn({ direction, otherClub }: ClubRow, list: ListName): string {
  const across = otherClub && (direction === 'in' ? CLUB.from : CLUB.to)(otherClub.name);
  return dotted(list === 'ongoing' && direction && CLUB.directions[direction], across);
}

function RowList({ name, rows }: { name: ListName; rows: ClubRow[] }): ReactElement {
  const [whole, setWhole] = useState(false);
  const shown = whole ? rows : rows.slice(0, FIRST_SHOWN);
  const left = rows.length - shown.length;
  return (
    <View role="region" aria-label={CLUB.lists[name]} style={styles.section}>
      <SectionHeading
        title={CLUB.lists[name]}
        trailing={
          <AppText variant="figure" tone="secondary">
            {rows.length}
          </AppText>
        }
      />
      {rows.length === 0 ? (
        <AppText variant="caption" tone="secondary">
          {CLUB.none}
        </AppText>
      ) : (
        <Card flush>
          {shown.map((row, index) => (
            <StepRow
              key={row.threadId}
              name={shownName(row)}
              note={noteOn(row, name)}
              development={row.development}
              divided={index > 0}
            />
          ))}
          {left > 0 && (
            <Button label={CLUB.more(left)} kind="quiet" compact onPress={() => setWhole(true)} />
          )}
        </Card>
      )}
    </View>
  );
}

/** A club's comings and goings since the last window closed, who is out, and its nearest matches. */
export function ClubWindow({ club }: { club: ClubPage }): ReactElement {
  const since = postedDay({ postedAt: club.since, postedDateOnly: false }, useNow());
  return (
    <>
      <AppText variant="small" tone="secondary">
        {CLUB.basis(since)}
      </AppText>
      {(Object.keys(CLUB.lists) as ListName[]).map((name) => (
        <RowList key={name} name={name} rows={club[name]} />
      ))}
      {(['lastMatch', 'nextMatch'] as const).map(
        (which) =>
          club[which] && (
            <View key={which} role="region" aria-label={CLUB[which]} style={styles.section}>
              <SectionHeading
                title={CLUB[which]}
                trailing={
                  <AppText variant="caption" tone="secondary">
                    {koreanDay(club[which].kickoffAt)}
                  </AppText>
                }
              />
              <Card flush>
                <MatchRow match={club[which]} divided={false} />
              </Card>
            </View>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });

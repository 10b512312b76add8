import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/metrics';
import { PERSON } from '@/constants/strings/lookup';
import { DETAIL, NEWS } from '@/constants/strings/news';
import type { Development } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted } from '@/lib/byline';
import { postedDay } from '@/lib/time';

const NEWEST_SHOWN = 8;

function Entry({ development }: { development: Development }): ReactElement {
  const { label, suitor, fact, lead, reports, late } = development;
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  const first = reports.find((report) => report.first) ?? lead;
  const firstName = creditOf(first).name;
  const followers = new Set(reports.map((report) => creditOf(report).name));
  followers.delete(firstName);
  return (
    <Touchable onPress={() => open(lead.id)} style={styles.entry}>
      <AppText variant="tag" tone="secondary" style={styles.day}>
        {postedDay(first, useNow())}
      </AppText>
      <View style={styles.words}>
        <View style={styles.step}>
          <AppText variant="label" style={styles.shrinks}>
            {dotted(label, suitor?.name, fact)}
          </AppText>
          {late && <Tag label={DETAIL.late} tone="outline" />}
          {lead.gossip && <Tag label={NEWS.gossip} tone="outline" />}
        </View>
        <AppText variant="caption">{lead.titleKo}</AppText>
        <AppText variant="small" tone="secondary">
          {dotted(
            first.first ? DETAIL.firstBy(firstName) : firstName,
            followers.size > 0 && PERSON.followedBy([...followers].join(', ')),
          )}
        </AppText>
      </View>
    </Touchable>
  );
}

/** What has happened across the weeks, each step with who told it first and who followed. */
export function PersonTimeline({
  developments,
}: {
  developments: Development[];
}): ReactElement | null {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  if (developments.length === 0) return null;
  const shown = whole ? developments : developments.slice(0, NEWEST_SHOWN);
  const left = developments.length - shown.length;
  return (
    <Card role="region" aria-label={PERSON.timeline} style={styles.card}>
      <AppText role="heading" aria-level={2} variant="accent" tone="action">
        {PERSON.timeline}
      </AppText>
      {shown.map((development) => (
        <Entry key={development.id} development={development} />
      ))}
      {left > 0 && (
        <TextButton label={PERSON.earlier(left)} icon="angle-down" onPress={() => setWhole(true)} />
      )}
    </Card>
  );
}

const DAY_WIDTH = 58;

const useStyles = themedStyles((palette) => ({
  card: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  entry: { flexDirection: 'row', paddingVertical: SPACE.sm },
  day: { width: DAY_WIDTH, paddingTop: 2 },
  words: { flex: 1, paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: palette.border },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  shrinks: { flexShrink: 1 },
}));

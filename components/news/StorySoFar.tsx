import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { DETAIL, NEWS } from '@/constants/strings/news';
import type { Development } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

/** A long story shows its newest developments, the deciding one, and the one being read. */
const NEWEST_SHOWN = 4;

interface StepProps {
  development: Development;
  current: boolean;
  last: boolean;
}

function Step({ development, current, last }: StepProps): ReactElement {
  const { label, suitor, fact, lead, reports, sourceCount, deciding, late } = development;
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  const first = reports.find((report) => report.first);
  const { name } = creditOf(first ?? lead);
  const time = postedAgo(first ?? lead, useNow());
  const Row = current ? View : Touchable;
  return (
    <Row {...(!current && { onPress: () => open(lead.id) })} style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, deciding && styles.decidingDot]} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <View style={styles.top}>
          <AppText variant="label" tone={deciding ? 'action' : 'ink'} style={styles.shrinks}>
            {label ? dotted(label, suitor?.name, fact) : lead.titleKo}
          </AppText>
          {deciding && label && <Tag label={DETAIL.standing} tone="action" />}
          {late && <Tag label={DETAIL.late} tone="outline" />}
          {lead.gossip && <Tag label={NEWS.gossip} tone="outline" />}
          {current && <Tag label={DETAIL.thisReport} />}
        </View>
        {label && !current && (
          <AppText variant="caption" numberOfLines={2}>
            {lead.titleKo}
          </AppText>
        )}
        <AppText variant="small" tone="secondary">
          {dotted(
            first ? DETAIL.firstBy(name) : name,
            sourceCount > 1 && NEWS.otherSources(sourceCount - 1),
            time,
          )}
        </AppText>
      </View>
    </Row>
  );
}

interface Props {
  developments: Development[];
  /** The development of the item being read. */
  currentId?: string;
}

/** What has happened in a story, newest first, each with who told it first. */
export function StorySoFar({ developments, currentId }: Props): ReactElement | null {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  if (developments.length < 2) return null;
  const shown = developments.filter(
    ({ id, deciding }, index) => whole || index < NEWEST_SHOWN || deciding || id === currentId,
  );
  const left = developments.length - shown.length;
  return (
    <Card role="region" aria-label={DETAIL.story} style={[styles.card, left > 0 && styles.cut]}>
      <AppText role="heading" aria-level={2} variant="accent" tone="action">
        {DETAIL.story}
      </AppText>
      <View>
        {shown.map((development) => (
          <Step
            key={development.id}
            development={development}
            current={development.id === currentId}
            last={development === shown.at(-1)}
          />
        ))}
        {left > 0 && (
          <TextButton
            label={DETAIL.moreSteps(left)}
            icon="angle-down"
            onPress={() => setWhole(true)}
          />
        )}
      </View>
    </Card>
  );
}

const DOT = 10;
/** Centres the dot on the first line of text. */
const DOT_DROP = 6;

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md },
  cut: { paddingBottom: SPACE.xs },
  step: { minHeight: SIZE.touch, flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', top: DOT_DROP },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  decidingDot: { backgroundColor: palette.action },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  words: { flex: 1 },
  shrinks: { flexShrink: 1 },
  spaced: { paddingBottom: SPACE.md },
  top: {
    minHeight: DOT + 2 * DOT_DROP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { DETAIL, NEWS } from '@/constants/strings/news';
import type { StoryStep } from '@/contract/schemas/news';
import type { ReadableItem } from '@/hooks/useNewsDetail';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted, stageLabel } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

/** A long story shows its newest reports, the one being read, and the one that broke it. */
const NEWEST_SHOWN = 4;

interface StepProps {
  step: StoryStep;
  current: boolean;
  last: boolean;
}

function Step({ step, current, last }: StepProps): ReactElement {
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  const { name } = creditOf(step);
  const time = postedAgo(step, useNow());
  const Row = current ? View : Touchable;
  return (
    <Row {...(!current && { onPress: () => open(step.id) })} style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, current && styles.currentDot]} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <View style={styles.top}>
          <AppText variant="label" tone={current ? 'action' : 'ink'}>
            {dotted(stageLabel(step), name)}
          </AppText>
          <AppText variant="small" tone="secondary">
            {time}
          </AppText>
          {step.first && <Tag label={DETAIL.firstReport} tone="action" />}
          {step.hereWeGo && <Tag label={NEWS.hereWeGo} tone="hot" />}
        </View>
        <AppText variant="caption" tone="secondary" numberOfLines={2}>
          {current ? DETAIL.thisReport : step.titleKo}
        </AppText>
      </View>
    </Row>
  );
}

/** Each report of the same story with its stage, poster and time, newest first. */
export function StorySoFar({ item }: { item: ReadableItem }): ReactElement | null {
  const styles = useStyles();
  const openIssue = useOpen('/clusters/[id]');
  const { story = [], clusterId } = item;
  if (story.length < 2) return null;
  const shown = story.filter(
    (step, index) => index < NEWEST_SHOWN || step.first || step.id === item.id,
  );
  return (
    <Card role="region" aria-label={DETAIL.story} style={styles.card}>
      <AppText role="heading" aria-level={2} variant="accent" tone="action">
        {DETAIL.story}
      </AppText>
      <View>
        {shown.map((step) => (
          <Step
            key={step.id}
            step={step}
            current={step.id === item.id}
            last={step === shown.at(-1)}
          />
        ))}
      </View>
      {clusterId && shown.length < story.length && (
        <Button
          label={DETAIL.wholeStory(item.itemCount)}
          kind="secondary"
          compact
          onPress={() => openIssue(clusterId)}
        />
      )}
    </Card>
  );
}

const DOT = 10;
/** Centres the dot on the first line of text. */
const DOT_DROP = 6;

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md },
  step: { minHeight: SIZE.touch, flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', top: DOT_DROP },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.pill, backgroundColor: palette.track },
  currentDot: { backgroundColor: palette.action },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  words: { flex: 1 },
  spaced: { paddingBottom: SPACE.md },
  top: {
    minHeight: DOT + 2 * DOT_DROP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
}));

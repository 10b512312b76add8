import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Frame } from '@/components/reels/frame';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { STEPS } from '@/constants/strings/reels';
import type { DevelopmentSummary, NewsItem } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted, type Credited } from '@/lib/byline';
import type { Seen } from '@/lib/reels/catchUp';
import { postedAgo, type Posted } from '@/lib/time';

const DOT = 10;
/** A row's height with its title on one line, and on up to two. */
const ROW = { tight: 52, roomy: 84 };
const AROUND_ROWS = SIZE.touch + SPACE.lg;

interface RowProps {
  report: Credited & Posted & Pick<NewsItem, 'id' | 'titleKo'>;
  step: Pick<DevelopmentSummary, 'label' | 'sourceCount'>;
  mark: string | false;
  place: { first: boolean; last: boolean };
  roomy: boolean;
}

function StepRow({
  report,
  step: { label, sourceCount },
  mark,
  place,
  roomy,
}: RowProps): ReactElement {
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  const others = roomy && sourceCount > 1 && NEWS.otherSources(sourceCount - 1);
  return (
    <Touchable onPress={() => open(report.id)} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.line, place.first && styles.hidden]} />
        <View style={[styles.dot, place.first && styles.now]} />
        <View style={[styles.line, place.last && styles.hidden]} />
      </View>
      <View style={styles.words}>
        <View style={styles.facts}>
          <AppText variant="accent" tone={place.first ? 'action' : 'ink'}>
            {label}
          </AppText>
          <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.shrinks}>
            {dotted(postedAgo(report, useNow()), creditOf(report).name, others)}
          </AppText>
          {roomy && mark && <Tag label={mark} tone={place.first ? 'action' : 'secondary'} />}
        </View>
        <AppText variant={roomy ? 'body' : 'caption'} numberOfLines={roomy ? 2 : 1}>
          {report.titleKo}
        </AppText>
      </View>
      <Icon name="angle-right" tone="secondary" />
    </Touchable>
  );
}

interface Props {
  item: NewsItem;
  earlier: DevelopmentSummary[];
  seenBefore: Seen;
  frame: Frame;
  onBack: () => void;
}

/** The story's steps, newest first, as many as fit. The item's page has them all. */
export function StepsPage({ item, earlier, seenBefore, frame, onBack }: Props): ReactElement {
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  const steps = [
    { report: item, step: item.development, mark: STEPS.now },
    ...earlier.map((step) => ({
      report: step.lead,
      step,
      mark: seenBefore.has(step.id) && STEPS.seen,
    })),
  ];
  const room = (frame.height - frame.top - AROUND_ROWS) / frame.fontScale;
  const roomy = steps.length * ROW.roomy <= room;
  const shown = steps.slice(0, Math.max(Math.floor(room / ROW.tight), 2));
  return (
    <Card testID="steps" style={[styles.card, { marginTop: frame.top + SPACE.xs }]}>
      <View style={styles.head}>
        <IconButton icon="angle-left" label={STEPS.back} onPress={onBack} />
        <AppText variant="heading" numberOfLines={1} style={styles.words}>
          {STEPS.title}
        </AppText>
        <Touchable onPress={() => open(item.id)} style={styles.all}>
          <AppText variant="accent" tone="action">
            {STEPS.all}
          </AppText>
        </Touchable>
      </View>
      {shown.map((row, at) => (
        <StepRow
          key={row.report.id}
          {...row}
          place={{ first: at === 0, last: at === steps.length - 1 }}
          roomy={roomy}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.lead,
  },
  head: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACE.md },
  all: { minHeight: SIZE.touch, minWidth: SIZE.touch, justifyContent: 'center' },
  row: {
    flexGrow: 1,
    maxHeight: ROW.roomy + SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  rail: { alignSelf: 'stretch', width: 2 * DOT, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.track },
  hidden: { opacity: 0 },
  dot: { width: DOT, height: DOT, borderRadius: DOT, backgroundColor: palette.secondary },
  now: { width: 1.6 * DOT, height: 1.6 * DOT, backgroundColor: palette.action },
  words: { flex: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  shrinks: { flexShrink: 1 },
}));

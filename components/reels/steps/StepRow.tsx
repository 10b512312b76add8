import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { STEPS } from '@/constants/strings/reels';
import type { ClubRef } from '@/contract/schemas/common';
import type { DevelopmentSummary, NewsItem } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted, type Credited } from '@/lib/byline';
import { postedAgo, type Posted } from '@/lib/time';

/** A row's height on two lines, and with its poster on a line of its own. */
export const STEP_ROW = { tight: 50, roomy: 104 };
const BADGE = { tight: 24, roomy: 34 };
const DOT = 10;

export interface Step extends Pick<DevelopmentSummary, 'label' | 'sourceCount'> {
  lead: Credited & Posted & Pick<NewsItem, 'id' | 'titleKo'>;
  /** The suitor, whose shield marks the step. */
  club: ClubRef | null | undefined;
  seen: boolean;
}

interface Props {
  step: Step;
  newest: boolean;
  oldest: boolean;
  roomy: boolean;
}

/** One step on the story's line. It opens the item that first reported it. */
export function StepRow({ step, newest, oldest, roomy }: Props): ReactElement {
  const { label, sourceCount, lead, club, seen } = step;
  const styles = useStyles();
  const open = useOpen('/news/[id]');
  const size = roomy ? 'roomy' : 'tight';
  const others = sourceCount > 1 && NEWS.otherSources(sourceCount - 1);
  const credit = (
    <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.shrinks}>
      {dotted(postedAgo(lead, useNow()), creditOf(lead).name, others)}
    </AppText>
  );
  return (
    <Touchable onPress={() => open(lead.id)} style={[styles.row, { minHeight: STEP_ROW[size] }]}>
      <View style={[styles.rail, { width: BADGE[size] }]}>
        <View style={[styles.line, newest && styles.hidden]} />
        {club ? (
          <ClubBadge club={club} size={BADGE[size]} decorative />
        ) : (
          <View style={styles.dot} />
        )}
        <View style={[styles.line, oldest && styles.hidden]} />
      </View>
      <View style={styles.words}>
        <View style={styles.facts}>
          <AppText
            variant={roomy ? 'heading' : 'accent'}
            tone={newest ? 'action' : 'ink'}
            style={styles.whole}>
            {label}
          </AppText>
          {roomy ? seen && <Tag label={STEPS.seen} /> : credit}
        </View>
        <AppText variant={roomy ? 'body' : 'caption'} numberOfLines={roomy ? 2 : 1}>
          {lead.titleKo}
        </AppText>
        {roomy && credit}
      </View>
      <Icon name="angle-right" tone="secondary" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.md },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.track },
  hidden: { opacity: 0 },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.pill, backgroundColor: palette.secondary },
  words: { flex: 1 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs + 2 },
  whole: { flexShrink: 0 },
  shrinks: { flexShrink: 1 },
}));

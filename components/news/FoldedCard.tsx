import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { FEED } from '@/constants/strings/news';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf } from '@/lib/byline';
import type { FeedRow } from '@/lib/feed';
import { NewsCard } from './NewsCard';
import { ReportLine } from './ReportLine';

interface Props {
  row: FeedRow;
  arrivals: ReadonlySet<string>;
}

function Repeats({ row: { key, repeats }, arrivals }: Props): ReactElement {
  const styles = useStyles();
  const holdsArrival = repeats.some(({ id }) => arrivals.has(id));
  const [open, setOpen] = useRecyclingState(holdsArrival, [key, holdsArrival]);
  const posters = new Set(repeats.map((repeat) => creditOf(repeat).name));
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <AppText variant="accent">{FEED.repeats(repeats.length)}</AppText>
        <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.posters}>
          {[...posters].join(', ')}
        </AppText>
        <Icon name={open ? 'angle-up' : 'angle-down'} tone="secondary" />
      </Touchable>
      {open && (
        <View role="list">
          {repeats.map((item) => (
            <ReportLine
              key={item.id}
              report={{ ...item, first: item.development.firstItemId === item.id }}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** A development in the feed: its newest report, with the others folded beneath it. */
export function FoldedCard({ row, arrivals }: Props): ReactElement {
  return (
    <NewsCard item={row.item} arrived={arrivals.has(row.item.id)}>
      {row.repeats.length > 0 && <Repeats row={row} arrivals={arrivals} />}
    </NewsCard>
  );
}

const useStyles = themedStyles((palette) => ({
  toggle: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  posters: { flex: 1 },
}));

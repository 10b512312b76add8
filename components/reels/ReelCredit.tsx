import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Byline } from '@/components/news/Byline';
import { AppText } from '@/components/ui/AppText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { creditOf, dotted } from '@/lib/byline';
import { postedAgo } from '@/lib/time';

/** With very large text the name needs the whole width, so the whole card becomes the link. */
function StackedCredit({ item }: { item: NewsItem }): ReactElement {
  const styles = useStyles();
  const { name, cited, via } = creditOf(item);
  return (
    <ExternalLink url={item.originalUrl} style={[styles.card, styles.stacked]}>
      <AppText variant="label" numberOfLines={1}>
        {dotted(name, cited, via)}
      </AppText>
      <View style={styles.row}>
        <AppText variant="small" tone="secondary" style={styles.time}>
          {postedAgo(item, useNow())}
        </AppText>
        <AppText variant="tag" tone="action">
          {dotted(item.paywalled && NEWS.paywalled, NEWS.original)}
        </AppText>
        <Icon name="external-link" size="small" tone="action" />
      </View>
    </ExternalLink>
  );
}

/** Who posted it, when, and the link to the original. */
export function ReelCredit({ item, narrow }: { item: NewsItem; narrow: boolean }): ReactElement {
  const styles = useStyles();
  if (narrow) return <StackedCredit item={item} />;
  return (
    <View style={styles.card}>
      <Byline item={item} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  stacked: { minHeight: SIZE.touch },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  time: { flex: 1 },
}));

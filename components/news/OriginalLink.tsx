import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BUTTON_SHAPE } from '@/components/ui/Button';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Icon } from '@/components/ui/Icon';
import { SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { themedStyles } from '@/hooks/usePalette';
import { dotted } from '@/lib/byline';
import { hostOf } from '@/lib/links';

export type Linked = Pick<NewsItem, 'originalUrl' | 'paywalled'>;

/** The link at the end of a byline, with the site that it leads to. */
export function OriginalLink({ item }: { item: Linked }): ReactElement {
  const styles = useStyles();
  return (
    <ExternalLink url={item.originalUrl} style={styles.link}>
      <View style={styles.line}>
        {item.paywalled && (
          <AppText variant="tag" tone="hot">
            {NEWS.paywalled}
          </AppText>
        )}
        <AppText variant="label" tone="action">
          {NEWS.original}
        </AppText>
        <Icon name="external-link" size="small" tone="action" />
      </View>
      <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.host}>
        {hostOf(item.originalUrl)}
      </AppText>
    </ExternalLink>
  );
}

/** The main button of an item's page. */
export function OriginalButton({ item }: { item: Linked }): ReactElement {
  const styles = useStyles();
  return (
    <ExternalLink url={item.originalUrl} style={styles.button}>
      <AppText variant="strong" tone="onFill">
        {NEWS.openOriginal}
      </AppText>
      <AppText variant="caption" tone="onFill" numberOfLines={1} style={styles.shrinks}>
        {dotted(item.paywalled && NEWS.paywalled, hostOf(item.originalUrl))}
      </AppText>
      <Icon name="external-link" tone="onFill" />
    </ExternalLink>
  );
}

const useStyles = themedStyles((palette) => ({
  link: {
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
    maxWidth: '36%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  host: { maxWidth: '100%' },
  button: { ...BUTTON_SHAPE, backgroundColor: palette.action },
  shrinks: { flexShrink: 1 },
}));

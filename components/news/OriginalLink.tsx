import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Icon } from '@/components/ui/Icon';
import { SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import type { NewsItem } from '@/contract/schemas/news';
import { themedStyles } from '@/hooks/usePalette';
import { hostOf } from '@/lib/links';

export type Linked = Pick<NewsItem, 'originalUrl' | 'paywalled'>;

interface Props {
  item: Linked;
  /** `line` only speaks the site's name, and `button` is for the item's own page. */
  look?: 'line' | 'stacked' | 'button';
}

/** The link at the end of a byline, with the site that it leads to. */
export function OriginalLink({ item, look = 'stacked' }: Props): ReactElement {
  const styles = useStyles();
  const host = hostOf(item.originalUrl);
  const words = look === 'button' ? NEWS.openOriginal : NEWS.original;
  return (
    <ExternalLink
      url={item.originalUrl}
      aria-label={[item.paywalled && NEWS.paywalled, words, host].filter(Boolean).join(' ')}
      style={[styles.link, look === 'button' && styles.button]}>
      <View style={styles.line}>
        {item.paywalled && (
          <AppText variant="tag" tone="hot">
            {NEWS.paywalled}
          </AppText>
        )}
        <AppText variant={look === 'line' ? 'accent' : 'label'} tone="action">
          {words}
        </AppText>
        <Icon name="external-link" size="small" tone="action" />
      </View>
      {look !== 'line' && (
        <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.host}>
          {host}
        </AppText>
      )}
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
  button: {
    maxWidth: '46%',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.md,
    backgroundColor: palette.actionTint,
  },
}));

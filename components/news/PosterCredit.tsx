import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { DETAIL, NEWS } from '@/constants/strings/news';
import { shownName } from '@/contract/names';
import type { NewsItem, Poster } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { themedStyles } from '@/hooks/usePalette';
import { bothNames, dotted, originalName } from '@/lib/byline';
import { koreanDateTime, postedExactly } from '@/lib/time';
import { OriginalLink } from './OriginalLink';
import { PosterAvatar } from './PosterAvatar';

function PosterRow({ poster, outlet }: { poster: Poster; outlet: Poster | null }): ReactElement {
  const styles = useStyles();
  const open = useOpen('/poster/[id]');
  const name = shownName(poster);
  const below = dotted(originalName(poster), outlet && shownName(outlet));
  return (
    <Touchable
      accessibilityHint={NEWS.postsBy(name)}
      onPress={() => open(poster.id)}
      style={styles.poster}>
      <PosterAvatar name={name} size={36} />
      <View style={styles.fill}>
        <AppText variant="label">{name}</AppText>
        {below !== '' && (
          <AppText variant="small" tone="secondary">
            {below}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

/** Everyone behind a post in both spellings, its exact time in Korea, and the way to it. */
export function PosterCredit(props: { item: NewsItem; children?: ReactNode }): ReactElement {
  const { item, children } = props;
  const styles = useStyles();
  const now = useNow();
  const { authors, outlet, cited } = item.byline;
  const facts = [
    postedExactly(item, now),
    item.correctedAt &&
      !item.rewriting &&
      DETAIL.correctedAt(koreanDateTime(item.correctedAt, now)),
    cited && NEWS.cited(bothNames(cited)),
    item.via && DETAIL.cameThrough(item.via.channel),
  ];
  return (
    <View style={styles.credit}>
      <View style={styles.top}>
        <View style={styles.fill}>
          {authors.map((author) => (
            <PosterRow key={author.id} poster={author} outlet={outlet} />
          ))}
          {authors.length === 0 && outlet && <PosterRow poster={outlet} outlet={null} />}
        </View>
        <OriginalLink item={item} look="button" />
      </View>
      <AppText variant="small" tone="secondary">
        {facts.filter(Boolean).join('\n')}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  credit: {
    gap: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  poster: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
}));

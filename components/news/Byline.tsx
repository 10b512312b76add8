import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { creditOf, dotted, type Credited } from '@/lib/byline';
import { postedAgo, type Posted } from '@/lib/time';
import { OriginalLink, type Linked } from './OriginalLink';
import { PosterAvatar } from './PosterAvatar';

interface Props {
  item: Credited & Posted & Linked;
  /** How many other sources tell the same story, where they are folded into this one. */
  otherSources?: number;
}

/** Who posted it, when, and the link to the original. A tap on the name lists their items. */
export function Byline({ item, otherSources = 0 }: Props): ReactElement {
  const openPoster = useOpen('/poster/[id]');
  const { poster, name, outlet, cited } = creditOf(item);
  const time = postedAgo(item, useNow());
  const context = dotted(outlet, cited, otherSources > 0 && NEWS.otherSources(otherSources));

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={NEWS.postsBy(name)}
        onPress={() => poster && openPoster(poster.id)}
        style={styles.poster}>
        <PosterAvatar name={name} size={32} />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="small" tone="secondary">
            {dotted(context, time.replaceAll(' ', '\u00A0'))}
          </AppText>
        </View>
      </Touchable>
      <OriginalLink item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  poster: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  words: { flex: 1 },
});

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

/** A list's byline: poster, time and link on one line. The outlet gives way first, never the time. */
export function BylineRow({ item }: { item: Credited & Posted & Linked }): ReactElement {
  const openPoster = useOpen('/poster/[id]');
  const { poster, name, outlet, cited, via } = creditOf(item);
  const time = postedAgo(item, useNow());
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={NEWS.postsBy(name)}
          onPress={() => poster && openPoster(poster.id)}
          style={styles.poster}>
          <PosterAvatar name={name} size={AVATAR} />
          <View style={styles.words}>
            <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.name}>
              <AppText variant="accent">{name}</AppText>
              {outlet && ` ${outlet}`}
            </AppText>
            <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.time}>
              {`\u00A0· ${time}`}
            </AppText>
          </View>
        </Touchable>
        <OriginalLink item={item} look="line" />
      </View>
      {(cited || via) && (
        <AppText variant="small" tone="secondary" style={styles.relay}>
          {dotted(cited, via)}
        </AppText>
      )}
    </View>
  );
}

const AVATAR = 24;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  poster: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'baseline' },
  name: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '70%' },
  relay: {
    marginLeft: AVATAR + SPACE.sm,
    marginTop: -SPACE.md,
    marginBottom: SPACE.sm,
    pointerEvents: 'none',
  },
});

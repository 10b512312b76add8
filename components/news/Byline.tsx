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
  const { poster, name, outlet, cited, via } = creditOf(item);
  const time = postedAgo(item, useNow());
  const facts = dotted(otherSources > 0 && NEWS.otherSources(otherSources), time);

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={NEWS.postsBy(name)}
          onPress={() => poster && openPoster(poster.id)}
          style={styles.poster}>
          <PosterAvatar name={name} size={AVATAR} />
          <View style={styles.words}>
            <AppText variant="label" numberOfLines={2}>
              {name}
            </AppText>
            {/* On a narrow screen the outlet gives way, never the time. */}
            <View style={styles.facts}>
              {outlet && (
                <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.outlet}>
                  {outlet}
                </AppText>
              )}
              <AppText variant="small" tone="secondary" style={styles.time}>
                {outlet ? ` · ${facts}` : facts}
              </AppText>
            </View>
          </View>
        </Touchable>
        <OriginalLink item={item} />
      </View>
      {(cited || via) && (
        <AppText variant="tag" tone="secondary" style={styles.cited}>
          {dotted(cited, via)}
        </AppText>
      )}
    </View>
  );
}

const AVATAR = 32;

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
  facts: { flexDirection: 'row' },
  outlet: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '100%' },
  cited: { marginLeft: AVATAR + SPACE.sm, marginBottom: SPACE.xs },
});

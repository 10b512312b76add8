import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  /** On one line, for a row of a list. */
  dense?: boolean;
}

interface WordsProps {
  name: string;
  outlet: string | null;
  facts: string;
}

// In both, a narrow screen costs the outlet first, and never the time.

function OneLine({ name, outlet, facts }: WordsProps): ReactElement {
  return (
    <View style={[styles.words, styles.line]}>
      <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.shrinks}>
        <AppText variant="accent">{name}</AppText>
        {outlet && ` ${outlet}`}
      </AppText>
      <AppText variant="small" tone="secondary" style={styles.time}>
        {`\u00A0· ${facts}`}
      </AppText>
    </View>
  );
}

function TwoLines({ name, outlet, facts }: WordsProps): ReactElement {
  return (
    <View style={styles.words}>
      <AppText variant="label" numberOfLines={2}>
        {name}
      </AppText>
      <View style={styles.line}>
        {outlet && (
          <AppText variant="small" tone="secondary" numberOfLines={1} style={styles.shrinks}>
            {outlet}
          </AppText>
        )}
        <AppText variant="small" tone="secondary" style={styles.time}>
          {outlet ? ` · ${facts}` : facts}
        </AppText>
      </View>
    </View>
  );
}

/** Who posted it, when, and the link to the original. A tap on the name opens their page. */
export function Byline({ item, otherSources = 0, dense }: Props): ReactElement {
  const openPoster = useOpen('/poster/[id]');
  const { poster, name, outlet, cited, via } = creditOf(item);
  const time = postedAgo(item, useNow());
  const facts = dotted(otherSources > 0 && NEWS.otherSources(otherSources), time);
  const largeText = useWindowDimensions().fontScale > LARGEST_ON_ONE_LINE;
  const oneLine = dense && !largeText;
  const Words = oneLine ? OneLine : TwoLines;

  return (
    <View style={dense && largeText && styles.roomy}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={NEWS.postsBy(name)}
          onPress={() => poster && openPoster(poster.id)}
          style={styles.poster}>
          <PosterAvatar name={name} size={oneLine ? SMALL_AVATAR : AVATAR} />
          <Words name={name} outlet={outlet} facts={facts} />
        </Touchable>
        <OriginalLink item={item} look={dense ? 'line' : 'stacked'} />
      </View>
      {(cited || via) && (
        <AppText variant="small" tone="secondary" style={oneLine ? styles.tucked : styles.relay}>
          {dotted(cited, via)}
        </AppText>
      )}
    </View>
  );
}

const AVATAR = 32;
const SMALL_AVATAR = 24;
/** Above this text scale, one line has no room for a name beside the time. */
const LARGEST_ON_ONE_LINE = 1.25;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  roomy: { paddingVertical: SPACE.sm },
  poster: {
    flex: 1,
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline' },
  shrinks: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '100%' },
  relay: { marginLeft: AVATAR + SPACE.sm, marginBottom: SPACE.xs },
  // It sits in the spare height of the poster's touch target, and must not take its taps.
  tucked: {
    marginLeft: SMALL_AVATAR + SPACE.sm,
    marginTop: -SPACE.md,
    marginBottom: SPACE.sm,
    pointerEvents: 'none',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE, SPACE } from '@/constants/metrics';
import { NEWS } from '@/constants/strings/news';
import type { NewsItem, Poster } from '@/contract/schemas/news';
import { useNow } from '@/hooks/useNow';
import { useOpen } from '@/hooks/useOpen';
import { bothNames, originalName, posterName } from '@/lib/byline';
import { postedExactly } from '@/lib/time';
import { OriginalButton } from './OriginalLink';
import { PosterAvatar } from './PosterAvatar';

function PosterRow({ poster, outlet }: { poster: Poster; outlet?: Poster | null }): ReactElement {
  const open = useOpen('/poster/[id]');
  const name = posterName(poster);
  const original = originalName(poster);
  return (
    <Touchable
      accessibilityHint={NEWS.postsBy(name)}
      onPress={() => open(poster.id)}
      style={styles.poster}>
      <PosterAvatar name={name} size={40} />
      <View style={styles.fill}>
        <AppText variant="strong">
          {name}
          {original && <AppText variant="caption" tone="secondary">{` ${original}`}</AppText>}
        </AppText>
        {outlet && (
          <AppText variant="caption" tone="secondary">
            {bothNames(outlet)}
          </AppText>
        )}
      </View>
      <Icon name="angle-right" size="large" tone="secondary" />
    </Touchable>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size="small" tone="secondary" />
      <AppText variant="caption" tone="secondary" style={styles.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** Everyone behind a post in both spellings, its exact time in Korea, and the way to it. */
export function PosterCard({ item }: { item: NewsItem }): ReactElement {
  const { authors, outlet, cited } = item.byline;
  const time = postedExactly(item, useNow());
  return (
    <Card style={styles.card}>
      {authors.map((author) => (
        <PosterRow key={author.id} poster={author} outlet={outlet} />
      ))}
      {authors.length === 0 && outlet && <PosterRow poster={outlet} />}
      {cited && <Fact icon="quote-left" text={NEWS.cited(bothNames(cited))} />}
      <Fact icon="clock-o" text={time} />
      <OriginalButton item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.md },
  poster: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});

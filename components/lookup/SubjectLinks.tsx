import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ClubBadge } from '@/components/ui/ClubBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { LOOKUP } from '@/constants/strings/lookup';
import { shownName } from '@/contract/names';
import type { NewsItem } from '@/contract/schemas/news';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import { themedStyles } from '@/hooks/usePalette';

/** The people and clubs of an item or an issue, each leading to its page. */
export function SubjectLinks({
  people,
  clubs,
}: Pick<NewsItem, 'people' | 'clubs'>): ReactElement | null {
  const styles = useStyles();
  const open = useOpenSubject();
  const links = [
    ...people.map((person) => ({
      kind: 'person' as const,
      id: person.id,
      name: shownName(person),
      club: null,
    })),
    ...clubs.map((club) => ({ kind: 'club' as const, id: club.id, name: club.shortKo, club })),
  ];
  if (links.length === 0) return null;
  return (
    <View role="group" aria-label={LOOKUP.about} style={styles.links}>
      {links.map((link) => (
        <Touchable key={link.kind + link.id} onPress={() => open(link)} style={styles.target}>
          <View style={styles.pill}>
            {link.club ? (
              <ClubBadge club={link.club} size={18} decorative />
            ) : (
              <Icon name="user" size="small" tone="action" />
            )}
            <AppText variant="label" style={styles.name}>
              {link.name}
            </AppText>
            <Icon name="angle-right" size="small" tone="secondary" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs + 2 },
  target: { minHeight: SIZE.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  name: { flexShrink: 1 },
}));

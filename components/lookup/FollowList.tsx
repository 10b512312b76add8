import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { SPACE } from '@/constants/metrics';
import { LOOKUP, SEARCH } from '@/constants/strings/lookup';
import { useFollows } from '@/hooks/stores/follows';
import { useOpenSubject } from '@/hooks/useOpenSubject';
import { FollowButton } from './FollowButton';

export function FollowList(): ReactElement {
  const { follows } = useFollows();
  const router = useRouter();
  const open = useOpenSubject();
  if (follows.length === 0) {
    const action = { label: SEARCH.title, onPress: () => router.navigate('/search') };
    return (
      <EmptyState
        icon="star-o"
        title={LOOKUP.noFollows}
        hint={LOOKUP.noFollowsHint}
        action={action}
      />
    );
  }
  return (
    <Card flush>
      {follows.map((follow) => (
        <View key={follow.kind + follow.id} style={styles.row}>
          <View style={styles.name}>
            <ListRow
              label={follow.name}
              detail={LOOKUP.kinds[follow.kind]}
              trailing={false}
              onPress={() => open(follow)}
            />
          </View>
          <FollowButton subject={follow} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.md },
  name: { flex: 1 },
});

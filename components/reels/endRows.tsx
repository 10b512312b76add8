import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SIZE, SPACE } from '@/constants/metrics';
import { WAITING } from '@/constants/strings/news';
import { CAUGHT_UP } from '@/constants/strings/reels';
import type { Poll } from '@/contract/schemas/polls';
import type { TeamId } from '@/contract/teams';
import { useOpen } from '@/hooks/useOpen';

interface RowProps {
  icon: IconName;
  tone: 'hot' | 'action';
  title: string;
  text: string | false;
  onPress: () => void;
}

function EndRow({ icon, tone, title, text, onPress }: RowProps): ReactElement {
  return (
    <Card onPress={onPress} flush style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size="large" tone={tone} />
      </View>
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {text && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {text}
          </AppText>
        )}
      </View>
      <Icon name="angle-right" size="large" tone="secondary" />
    </Card>
  );
}

interface WaitingProps {
  team: TeamId | undefined;
  count: number;
  roomy: boolean;
}

export function WaitingRow({ team, count, roomy }: WaitingProps): ReactElement {
  const router = useRouter();
  return (
    <EndRow
      icon="hourglass-half"
      tone="hot"
      title={WAITING.counted(count)}
      text={roomy && CAUGHT_UP.waitingHint}
      onPress={() => router.navigate({ pathname: '/waiting', params: team ? { team } : {} })}
    />
  );
}

export function PollRow({ poll }: { poll: Poll }): ReactElement {
  const open = useOpen('/poll/[id]');
  return (
    <EndRow
      icon="bar-chart"
      tone="action"
      title={poll.question}
      text={CAUGHT_UP.poll}
      onPress={() => open(poll.id)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm + 2,
  },
  icon: { width: SPACE.xl, alignItems: 'center' },
  words: { flex: 1 },
});

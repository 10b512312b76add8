import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/ui/TextButton';
import { SPACE } from '@/constants/metrics';
import { WAITING } from '@/constants/strings/news';
import type { TeamId } from '@/contract/teams';
import { useWaitingCount } from '@/hooks/useWaiting';

/** How many reports wait for their Korean, and the way to them. Nothing while none does. */
export function WaitingLink({ team }: { team: TeamId | undefined }): ReactElement | null {
  const router = useRouter();
  const count = useWaitingCount(team);
  if (!count) return null;
  return (
    <TextButton
      label={WAITING.link(count)}
      icon="angle-right"
      onPress={() => router.navigate({ pathname: '/waiting', params: team && { team } })}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { paddingLeft: SPACE.sm, paddingRight: SPACE.lg } });

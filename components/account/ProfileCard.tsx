import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { MY, PROFILE, SIGN_IN } from '@/constants/strings/account';
import { useSession, type Member } from '@/hooks/stores/session';
import { openGate } from '@/hooks/stores/signInGate';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { useTeams } from '@/hooks/useTeams';
import { koreanDateTime } from '@/lib/time';
import { MemberBadge } from './MemberBadge';

export function SignInPrompt(): ReactElement {
  const styles = useStyles();
  const halfway = useSession(({ profile }) => profile !== null);
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading">{MY.guestTitle}</AppText>
        <AppText tone="secondary">{MY.guestHint}</AppText>
      </View>
      <Button label={halfway ? PROFILE.onboarding : SIGN_IN.title} onPress={() => openGate()} />
    </Card>
  );
}

export function SuspensionNote({ member }: { member: Member }): ReactElement | null {
  const styles = useStyles();
  const now = useNow();
  if (!member.suspendedUntil) return null;
  return (
    <View style={styles.suspension}>
      <AppText variant="label" tone="danger">
        {PROFILE.suspended}
      </AppText>
      <AppText variant="caption">
        {PROFILE.suspendedUntil(koreanDateTime(member.suspendedUntil, now))}
      </AppText>
    </View>
  );
}

export function ProfileCard({ member }: { member: Member }): ReactElement {
  const styles = useStyles();
  const team = useTeams().find(({ id }) => id === member.teamId);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <MemberBadge teamId={member.teamId} size={SIZE.mainButton} />
        <View style={styles.words}>
          <AppText variant="title">{member.nickname}</AppText>
          <AppText variant="caption" tone="secondary">
            {`${team?.nameKo ?? PROFILE.noTeam} · ${PROFILE.signedInWith(member.provider)}`}
          </AppText>
        </View>
      </View>
      <SuspensionNote member={member} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md, borderRadius: RADIUS.lead },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  suspension: {
    padding: SPACE.md,
    borderRadius: RADIUS.small,
    backgroundColor: palette.dangerTint,
  },
}));

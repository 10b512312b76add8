import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { AboveScreens } from '@/components/ui/Toast';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { ALERTS, PROFILE } from '@/constants/strings/account';
import { useMember } from '@/hooks/stores/session';
import { useAlert } from '@/hooks/useAlerts';
import { useNow } from '@/hooks/useNow';
import { themedStyles } from '@/hooks/usePalette';
import { koreanDateTime } from '@/lib/time';

/** Stays over every screen until it is read. It is no dialog, so that it takes no keyboard away. */
export function MemberAlertCard(): ReactElement | null {
  const styles = useStyles();
  const unread = useAlert();
  const until = useMember()?.suspendedUntil;
  const now = useNow();
  if (!unread) return null;

  const { cause, post } = unread.alert;
  const term = until ? PROFILE.suspendedUntil(koreanDateTime(until, now)) : ALERTS.termOver;
  return (
    <AboveScreens>
      <View role="alert" style={styles.card}>
        <AppText variant="strong" tone="danger">
          {post ? ALERTS.hidden[post.kind] : ALERTS.suspended}
        </AppText>
        {post && (
          <AppText tone="secondary" numberOfLines={2} style={styles.quotation}>
            {post.body}
          </AppText>
        )}
        <AppText variant="caption">
          {post ? ALERTS.causes[cause] : `${ALERTS.causes[cause]} ${term}`}
        </AppText>
        <Button label={ALERTS.read} kind="secondary" compact onPress={unread.markRead} />
      </View>
    </AboveScreens>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    width: '100%',
    maxWidth: SIZE.column,
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.danger,
    backgroundColor: palette.card,
    boxShadow: `0 ${SPACE.xs}px ${SPACE.xl}px ${palette.scrim}`,
  },
  quotation: { paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: palette.track },
}));

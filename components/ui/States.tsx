import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/metrics';
import { COMMON } from '@/constants/strings/common';
import { themedStyles, usePalette } from '@/hooks/usePalette';
import { failureCode, failureText } from '@/lib/api/client';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export function LoadingState(): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={COMMON.loading} color={palette.action} />
    </View>
  );
}

interface EmptyProps {
  title: string;
  /** What to do next. */
  hint?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, hint, icon = 'inbox', action }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size="huge" tone="secondary" />
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {hint ? (
        <AppText tone="secondary" centered>
          {hint}
        </AppText>
      ) : null}
      {action && <Button {...action} kind="secondary" compact style={styles.action} />}
    </View>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorProps): ReactElement {
  return (
    <EmptyState
      icon={failureCode(error) === 'offline' ? 'wifi' : 'exclamation'}
      title={COMMON.loadFailed}
      hint={failureText(error)}
      action={{ label: COMMON.retry, onPress: () => onRetry() }}
    />
  );
}

const DISC = 72;

const useStyles = themedStyles((palette) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.sunken,
  },
  action: { marginTop: SPACE.md },
}));

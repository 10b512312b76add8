import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BUTTON_SHAPE } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { PROVIDER_COLORS } from '@/constants/providerColors';
import { SIGN_IN } from '@/constants/strings/account';
import type { Provider } from '@/contract/kinds';

const MARKS: Record<Provider, IconName> = { kakao: 'comment', apple: 'apple', google: 'google' };

interface Props {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, busy, disabled, onPress }: Props): ReactElement {
  const { fill, border, ink } = PROVIDER_COLORS[provider];
  const label = SIGN_IN.continueWith(provider);
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={MARKS[provider]} size="large" color={ink} />
      )}
      <AppText variant="strong" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...BUTTON_SHAPE, borderWidth: 1 },
  label: { flexShrink: 1 },
});

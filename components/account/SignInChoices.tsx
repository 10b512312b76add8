import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScrollView } from '@/components/ui/sheetParts';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/States';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/metrics';
import { PAGE_TITLES, SIGN_IN } from '@/constants/strings/account';
import type { PageName } from '@/contract/schemas/notices';
import { themedStyles } from '@/hooks/usePalette';
import { useSignIn, useSignInChoices } from '@/hooks/useSignIn';
import { OperatorText } from './OperatorText';
import { ProviderButton } from './ProviderButton';

/** They open over the sheet, so that reading them does not drop the sign-in. */
function LegalLinks(): ReactElement {
  const styles = useStyles();
  const [page, setPage] = useState<PageName>('terms');
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.links}>
      {(Object.keys(PAGE_TITLES) as PageName[]).map((name) => (
        <Touchable
          key={name}
          onPress={() => {
            setPage(name);
            setOpen(true);
          }}
          style={styles.link}>
          <AppText variant="accent" tone="action">
            {PAGE_TITLES[name]}
          </AppText>
        </Touchable>
      ))}
      <Sheet tall visible={open} title={PAGE_TITLES[page]} onClose={() => setOpen(false)}>
        <SheetScrollView tabIndex={0} contentContainerStyle={styles.page}>
          <OperatorText name={page} />
        </SheetScrollView>
      </Sheet>
    </View>
  );
}

export function SignInChoices(): ReactElement {
  const styles = useStyles();
  const { data: choices, error, refetch } = useSignInChoices();
  const { start, busyWith, failure } = useSignIn();

  if (!choices) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  if (choices.length === 0) {
    return <EmptyState icon="lock" title={SIGN_IN.noProvider} hint={SIGN_IN.noProviderHint} />;
  }
  return (
    <>
      <AppText tone="secondary">{SIGN_IN.reason}</AppText>
      {choices.some(({ sample }) => sample) && (
        <View style={styles.sample}>
          <AppText variant="caption" tone="hot">
            {SIGN_IN.sample}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>
        {choices.map((choice) => (
          <ProviderButton
            key={choice.provider}
            provider={choice.provider}
            busy={busyWith === choice.provider}
            disabled={busyWith !== null}
            onPress={() => start(choice)}
          />
        ))}
      </View>
      {failure && (
        <AppText role="alert" variant="caption" tone="danger" centered>
          {failure}
        </AppText>
      )}
      <View>
        <AppText variant="caption" tone="secondary" centered>
          {SIGN_IN.consent}
        </AppText>
        <LegalLinks />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  sample: { padding: SPACE.md, borderRadius: RADIUS.small, backgroundColor: palette.hotTint },
  buttons: { gap: SPACE.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: SIZE.touch, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  page: { flexGrow: 1, padding: SPACE.lg },
}));

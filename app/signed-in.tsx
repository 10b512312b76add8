import { useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { LoadingState } from '@/components/ui/States';
import { finishInPopup } from '@/lib/device/socialSignIn';

/** Where a provider sends a browser's sign-in popup back to. */
export default function SignedInPage(): ReactElement {
  const router = useRouter();
  useEffect(() => {
    if (!finishInPopup()) router.replace('/');
  }, [router]);
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

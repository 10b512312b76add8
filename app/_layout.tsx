import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { AccountSheets } from '@/components/account/AccountSheets';
import { MemberAlertCard } from '@/components/account/MemberAlertCard';
import { DeviceServices } from '@/components/device/DeviceServices';
import { AppProviders } from '@/components/shell/AppProviders';
import { NewsUpkeep } from '@/components/shell/NewsUpkeep';
import { PageStack } from '@/components/shell/PageStack';
import { prefetchHome } from '@/hooks/prefetchHome';
import { usePaletteChoice } from '@/hooks/stores/palette';
import { useSavedContent } from '@/hooks/stores/savedContent';
import { useRestored } from '@/hooks/stores/savedStore';
import { useAppFonts } from '@/hooks/useAppFonts';
import { usePalette } from '@/hooks/usePalette';
import { useSessionRestored } from '@/hooks/useSessionUpkeep';
import { keepConnected } from '@/lib/connection';
import { paintBackdrop } from '@/lib/device/backdrop';

export { CrashScreen as ErrorBoundary } from '@/components/device/CrashScreen';

/** A page opened from a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();
prefetchHome();

export default function RootLayout(): ReactElement | null {
  const { ground } = usePalette();
  const night = usePaletteChoice((choice) => choice.name === 'night');
  const ready = [
    useAppFonts(),
    useRestored(usePaletteChoice),
    useRestored(useSavedContent),
    useSessionRestored(),
  ].every(Boolean);
  const theme = useMemo(() => {
    const base = night ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: ground } };
  }, [night, ground]);

  useEffect(() => keepConnected(), []);
  useEffect(() => {
    if (ready) paintBackdrop(ground, night ? 'dark' : 'light');
  }, [ready, ground, night]);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeProvider value={theme}>
      <AppProviders>
        <StatusBar style={night ? 'light' : 'dark'} />
        <NewsUpkeep />
        <PageStack />
        <AccountSheets />
        <MemberAlertCard />
        <DeviceServices />
      </AppProviders>
    </ThemeProvider>
  );
}

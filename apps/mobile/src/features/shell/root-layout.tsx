import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ClientContext } from '../../data/client-context';
import { useClientStartup } from '../../data/client-startup';
import { useDeviceStateListeners } from '../../data/sync-triggers';
import { useAppFonts } from '../../ui/fonts';
import { useTheme } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { OtherTabScreen } from './other-tab-screen';
import { RootNavigator } from './root-navigator';

export function RootLayout() {
  const { colors, isDark } = useTheme();
  const startup = useClientStartup();
  const isLoaded = useAppFonts() && startup.status !== 'opening';
  useDeviceStateListeners();

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (!isLoaded) return null;
  if (startup.status !== 'ready') return <OtherTabScreen />;

  const navigationColors = { ...DefaultTheme.colors, background: colors.page };
  return (
    <ClientContext value={startup.client}>
      <QueryClientProvider client={startup.client.queryClient}>
        <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}>
          <RootNavigator />
          <ToastHost />
          <StatusBar />
        </ThemeProvider>
      </QueryClientProvider>
    </ClientContext>
  );
}

import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { useAppFonts } from '../ui/fonts';
import { useTheme } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { OtherTabScreen } from './other-tab-screen';
import { RootNavigator } from './root-navigator';
import { LoadedAppContext, useStartup } from './startup';

export function RootLayout() {
  const { colors, isDark } = useTheme();
  const areFontsLoaded = useAppFonts();
  const [hasShownScreen, setHasShownScreen] = useState(false);
  const { status, app } = useStartup(hasShownScreen);
  const isVisible = areFontsLoaded && status !== 'starting' && status !== 'resuming';

  useEffect(() => app?.modules.startSyncTriggers(app.client), [app]);
  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);

  if (!isVisible) return null;
  if (status === 'blocked') return <OtherTabScreen />;

  const navigationColors = { ...DefaultTheme.colors, background: colors.page };
  return (
    <LoadedAppContext value={app}>
      <ThemeProvider value={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}>
        <RootNavigator client={app?.client} onScreenMount={() => setHasShownScreen(true)} />
        <ToastHost />
        <StatusBar />
      </ThemeProvider>
    </LoadedAppContext>
  );
}

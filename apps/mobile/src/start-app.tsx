import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { enableScreens } from 'react-native-screens';

import { Root } from './root';
import type { Services } from './services';

export function startApp(services: Services): void {
  // The root layout hides the splash screen once the fonts and the local data are loaded.
  void preventAutoHideAsync();
  // This is the default on phones. In a browser, it keeps the keyboard focus out of hidden tabs.
  enableScreens();
  registerRootComponent(() => <Root services={services} />);
}

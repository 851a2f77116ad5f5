import { memo, use, type ComponentType } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../ui/theme';
import { LoadedAppContext, type LoadedApp } from './startup';

type RouteComponentName = Extract<keyof LoadedApp['modules'], `${string}${'Screen' | 'Layout'}`>;

/** A route for a component of `deferred-modules.ts`, which it gives access to the data layer. */
export function createDeferredRoute(name: RouteComponentName) {
  // The router renders every mounted route again on each navigation.
  return memo(function DeferredRoute() {
    const app = use(LoadedAppContext);
    const { colors } = useTheme();
    if (!app)
      return (
        <ActivityIndicator
          accessibilityLabel="Loading"
          color={colors.secondary}
          style={{ flex: 1 }}
        />
      );

    const { ClientProvider } = app.modules;
    const Component: ComponentType = app.modules[name];
    return (
      <ClientProvider client={app.client}>
        <Component />
      </ClientProvider>
    );
  });
}

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext, type Services } from './services';
import { ThemeContext, useSystemTheme } from './ui/theme';

const routes = require.context('./app');

/** Separate from Root, because ExpoRoot remounts the whole app whenever it renders again. */
function SystemThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeContext value={useSystemTheme()}>{children}</ThemeContext>;
}

/** It has its own file because Fast Refresh keeps state only in modules that export components. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <SystemThemeProvider>
        <ExpoRoot context={routes} />
      </SystemThemeProvider>
    </ServicesContext>
  );
}

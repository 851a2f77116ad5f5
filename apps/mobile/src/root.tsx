import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from './services';
import { ThemeContext, useSystemTheme } from './ui/theme';

const routes = require.context('./app');

/** It has its own file because Fast Refresh keeps state only in modules that export components. */
export function Root({ services }: { services: Services }) {
  const theme = useSystemTheme();
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <ExpoRoot context={routes} />
      </ThemeContext>
    </ServicesContext>
  );
}

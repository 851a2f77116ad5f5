import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from './services';
import { AppearanceProvider } from './ui/appearance-provider';

const routes = require.context('./app');

/**
 * It must have no state, because ExpoRoot remounts the whole app whenever it renders again. It has
 * its own file because Fast Refresh keeps state only in modules that export components.
 */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <AppearanceProvider>
        <ExpoRoot context={routes} />
      </AppearanceProvider>
    </ServicesContext>
  );
}

import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from './services';

const routes = require.context('./app');

/** It has its own file because Fast Refresh keeps state only in modules that export components. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

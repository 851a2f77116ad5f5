export { RootLayout as default } from '../startup/root-layout';
export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen';

/** Screens suspend only for a local read. In development, the default would say "Bundling". */
export function SuspenseFallback() {
  return null;
}

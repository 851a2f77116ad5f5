export { RootLayout as default } from '../startup/root-layout';
export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen';

import type { Monitoring } from '@fsf/mobile/services';

/** Downloads Sentry at the first error, so a visit without one never pays for its size. */
export function createLazyMonitoring(dsn: string | undefined): Monitoring {
  const earlyListeners = new AbortController();
  let sentry: Monitoring | undefined;

  function captureError(error: unknown, tags?: Record<string, string>) {
    if (!dsn) return;
    import('../sentry').then(
      ({ startSentry }) => {
        sentry ??= startSentry(dsn);
        // Sentry's own global handlers report later errors.
        earlyListeners.abort();
        sentry.captureError(error, tags);
      },
      () => console.warn('An error report was dropped because Sentry could not be loaded'),
    );
  }

  const { signal } = earlyListeners;
  addEventListener('error', (event) => captureError(event.error), { signal });
  addEventListener('unhandledrejection', (event) => captureError(event.reason), { signal });
  return { captureError };
}

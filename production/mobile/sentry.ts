import type { Monitoring } from '@fsf/mobile/services';
import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';

function redactException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  // The stack parser can mistake a line of a multi-line message for a frame.
  const frames = stacktrace?.frames?.filter(
    ({ lineno, colno }) =>
      lineno !== undefined && colno !== undefined && !value.includes(`:${lineno}:`),
  );
  return {
    type,
    value: '[redacted]',
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: { frames },
  };
}

/** An allow-list: messages, breadcrumbs, URLs and extra data can all quote what a seeker typed. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Also installs Sentry's handlers for uncaught JavaScript errors and unhandled rejections. */
export function startSentry(dsn: string): Monitoring {
  init({
    dsn,
    // Native reports bypass `beforeSend`. Those of crashes quote exception messages and, on iOS,
    // strings found in memory. Those of hangs hold no text as long as there are no breadcrumbs.
    enableNativeCrashHandling: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });

  return {
    captureError(error, tags) {
      captureException(error, { tags });
    },
  };
}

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

/** Also installs Sentry's handlers for crashes and unhandled rejections. */
export function startSentry(dsn: string): Monitoring {
  init({
    dsn,
    // Native crashes bypass beforeSend, so the native SDKs must collect no breadcrumbs either.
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

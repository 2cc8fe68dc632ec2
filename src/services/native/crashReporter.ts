import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../device';

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b[a-z]{1,10}:\/\/[^\s"']+/gi, '[url]'],
  [/[^\s"'<>(),;:=@]{1,64}(?:@|%40)[^\s"'<>(),;]+/g, '[email]'],
  [/\bBearer\s+\S+|\beyJ[\w.-]+|\b[0-9a-f]{32,}\b/gi, '[token]'],
  [/-?\b\d{1,3}\.\d{3,}/g, '[coordinate]'],
];

/** Without a `dsn`, Sentry is never started and nothing leaves the phone. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { setUserId() {}, captureError() {} };
  }

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs, and those of a native crash never pass through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    enableCaptureFailedRequests: false,
    beforeSend: redactEvent,
  });

  return {
    setUserId: userId => Sentry.setUser(userId === null ? null : { id: userId }),
    captureError(error) {
      Sentry.captureException(error);
    },
  };
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: event.user && { id: event.user.id },
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
  };
}

function redactText(text: string | undefined): string | undefined {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result?.replace(pattern, replacement),
    text,
  );
}

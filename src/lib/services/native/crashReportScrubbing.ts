import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const REDACTED = '[redacted]';

const sensitivePatterns = {
  queryString: /\?[^\s"']+/g,
  emailAddress: /[^\s"'<>@]+@[^\s"'<>@]+\.\w+/g,
  jsonWebToken: /eyJ[\w-]+\.[\w-]+\.[\w-]+/g,
  coordinate: /-?\b\d{1,3}\.\d{2,}\b/g,
};

function scrubText(text: string | undefined): string | undefined {
  return Object.values(sensitivePatterns).reduce(
    (scrubbedText, pattern) => scrubbedText?.replace(pattern, REDACTED),
    text,
  );
}

/** Drops console output, and all breadcrumb data except a request's method, path and status. */
export function scrubBreadcrumb({ data, message, ...breadcrumb }: Breadcrumb): Breadcrumb | null {
  if (breadcrumb.category === 'console') {
    return null;
  }
  const requestData =
    breadcrumb.type === 'http' && data
      ? { method: data.method, url: scrubText(data.url), status_code: data.status_code }
      : undefined;
  return { ...breadcrumb, message: scrubText(message), data: requestData };
}

/** Removes coordinates, tokens and e-mail addresses, and the fields that hold arbitrary values. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: scrubText(exception.value),
      })),
    },
    // The native SDK's breadcrumbs are merged in without passing `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
  };
}

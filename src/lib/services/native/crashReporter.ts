import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';
import { scrubBreadcrumb, scrubEvent } from './crashReportScrubbing';

/** Starts Sentry. Without `dsn` it stays off and `reportError` does nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // The iOS SDK records request URLs itself, and the callbacks below never see its breadcrumbs.
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    Sentry.captureException(error);
  },
};

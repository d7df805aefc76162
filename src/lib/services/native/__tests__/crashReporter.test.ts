import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from '../crashReporter';
import { scrubBreadcrumb, scrubEvent } from '../crashReportScrubbing';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('stays off without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('starts with every filter for personal data', () => {
  startCrashReporting('https://key@sentry.example.com/1');

  expect(Sentry.init).toHaveBeenCalledWith({
    dsn: 'https://key@sentry.example.com/1',
    sendDefaultPii: false,
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
});

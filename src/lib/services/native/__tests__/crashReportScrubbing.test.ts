import { scrubBreadcrumb, scrubEvent } from '../crashReportScrubbing';

test.each([
  ['GET /clubs?lat=52.5&lng=13.4 failed', 'GET /clubs[redacted] failed'],
  ['no account for mara+club@example.com', 'no account for [redacted]'],
  ['Bearer eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln-_A', 'Bearer [redacted]'],
  ['invalid region 52.5111,-0.12', 'invalid region [redacted],[redacted]'],
  ['Request failed with status code 500', 'Request failed with status code 500'],
])('reports the error "%s" as "%s"', (value, expected) => {
  const event = scrubEvent({ type: undefined, exception: { values: [{ value }] } });

  expect(event.exception?.values).toEqual([{ value: expected }]);
});

test('removes the fields of an event that hold arbitrary values', () => {
  const event = scrubEvent({
    type: undefined,
    release: '1.0.0',
    user: { email: 'mara@example.com' },
    request: { headers: { Authorization: 'Bearer token' } },
    extra: { __serialized__: { password: 'secret' } },
  });

  expect(event).toEqual({ release: '1.0.0' });
});

test('scrubs the breadcrumbs that are attached to an event', () => {
  const event = scrubEvent({
    type: undefined,
    breadcrumbs: [{ message: 'nightpin://sign-in?token=secret' }],
  });

  expect(event.breadcrumbs).toEqual([{ message: 'nightpin://sign-in[redacted]' }]);
});

test('keeps only the method, path and status of a request', () => {
  const breadcrumb = scrubBreadcrumb({
    type: 'http',
    data: { method: 'GET', url: '/clubs?lat=52.5', status_code: 200, 'http.query': 'lat=52.5' },
  });

  expect(breadcrumb?.data).toEqual({ method: 'GET', url: '/clubs[redacted]', status_code: 200 });
});

test('drops console output', () => {
  expect(scrubBreadcrumb({ category: 'console', message: 'password' })).toBeNull();
});

import type { FakeContext, FakeResource } from './context';
import { getTimestamp } from './factories';

export function createFakeReports(context: FakeContext): FakeResource<'reports'> {
  const { database } = context;

  return {
    createReport(input) {
      const reporterId = context.requireUser().id;
      const report = {
        ...input,
        id: database.createId(),
        reporterId,
        status: 'open' as const,
        createdAt: getTimestamp(),
      };
      database.reports.push(report);
      return report;
    },
  };
}

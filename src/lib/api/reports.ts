import type { HttpClient } from './httpClient';
import type { ReportInput } from './schema';

export function createReportsApi({ request }: HttpClient) {
  return {
    createReport: (body: ReportInput) => request('post', '/reports', { body }),
  };
}

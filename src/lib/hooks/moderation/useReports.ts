import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { ReportInput } from '@/lib/api/schema';
import { useWrite } from '@/lib/hooks/useWrite';
import { CONTENT_DEPENDENT_KEYS, moderationKeys } from '@/lib/query/keys';
import { showToast } from '@/lib/utils/toast';

export function useCreateReport() {
  const { api } = useServices();
  const { t } = useTranslation('reports');

  return useWrite({
    write: (input: ReportInput) => api.reports.createReport(input),
    // The third report hides a rating or a photo.
    invalidates: [...CONTENT_DEPENDENT_KEYS, moderationKeys.all],
    onSuccess: () => showToast('success', t('sent')),
  });
}

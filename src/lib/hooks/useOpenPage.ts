import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/lib/utils/toast';

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenPage(): (page: 'terms' | 'privacy' | 'account-deletion') => void {
  const { api, links } = useServices();
  const { t } = useTranslation('auth');

  return (page) => {
    links
      .openUrl(`${api.connection.baseUrl}/${page}`)
      .catch(() => showToast('error', t('legal.openFailed')));
  };
}

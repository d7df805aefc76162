import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/lib/utils/toast';

export function useBrowser() {
  const { api, links } = useServices();
  const { t } = useTranslation('auth');

  function openUrl(url: string) {
    links.openUrl(url).catch(() => showToast('error', t('legal.openFailed')));
  }

  function openServerPage(page: 'terms' | 'privacy' | 'account-deletion') {
    openUrl(`${api.connection.baseUrl}/${page}`);
  }

  return { openUrl, openServerPage };
}

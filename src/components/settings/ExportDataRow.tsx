import { useTranslation } from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';

import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useExportUserData } from '@/lib/hooks/account/useAccount';

export function ExportDataRow() {
  const { t } = useTranslation('settings');
  const { mutate: exportUserData, isPending } = useExportUserData();

  return (
    <ListRow
      icon={ArrowDownTrayIcon}
      label={t('export.label')}
      description={t('export.description')}
      trailing={isPending ? <Spinner /> : null}
      onPress={isPending ? undefined : () => exportUserData()}
    />
  );
}

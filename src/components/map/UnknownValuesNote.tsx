import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';

/** Renders nothing unless an active filter needs a value that imported clubs often lack. */
export function UnknownValuesNote() {
  const { t } = useTranslation('map');
  const { openNow, openTonight, genres, dressCodes } = useDiscovery().filters;

  if (![openNow, openTonight, genres, dressCodes].some(Boolean)) {
    return null;
  }
  return (
    <Text variant="detail" color="textMuted" align="center" style={styles.note}>
      {t('list.unknownValues')}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md },
});

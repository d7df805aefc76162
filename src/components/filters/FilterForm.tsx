import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useDiscovery } from '@/contexts/DiscoveryContext';
import { useFilterResultCount } from '@/lib/hooks/discovery/useFilterResultCount';
import { mergeFilters } from '@/lib/utils/filters';

import { FilterFields } from './FilterFields';

interface FilterFormProps {
  searchText: string;
  onClose: () => void;
}

/** Edits a draft of the filters, which takes effect on Apply. Reset takes effect at once. */
export function FilterForm({ searchText, onClose }: FilterFormProps) {
  const { filters, setFilters } = useDiscovery();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation(['filters', 'common']);
  const [draft, setDraft] = useState(filters);
  const { count, isAtLimit } = useFilterResultCount(draft, searchText);
  const countLabelKey = isAtLimit ? 'applyAtLimit' : 'applyWithCount';

  function resetFilters() {
    setDraft({});
    setFilters({});
  }

  function applyDraft() {
    setFilters(draft);
    onClose();
  }

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.fill, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.fill}>
          {t('title')}
        </Text>
        <TextButton variant="bodyStrong" label={t('reset')} onPress={resetFilters} />
        <IconButton
          icon={XMarkIcon}
          accessibilityLabel={t('common:actions.close')}
          onPress={onClose}
        />
      </View>
      <ScrollView contentContainerStyle={styles.fields}>
        <FilterFields
          filters={draft}
          onChange={(changes) => setDraft((current) => mergeFilters(current, changes))}
        />
      </ScrollView>
      <Divider />
      <Button
        label={count === undefined ? t('apply') : t(countLabelKey, { count })}
        onPress={applyDraft}
        style={styles.apply}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.sm,
  },
  fields: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
  apply: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.md },
});

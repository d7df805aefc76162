import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MoonIcon from 'react-native-heroicons/outline/MoonIcon';

import type { IconComponent } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioChips } from '@/components/ui/RadioChips';
import { spacing } from '@/constants/theme';
import {
  useSettingsStore,
  type DistanceUnit,
  type ThemePreference,
} from '@/lib/stores/settingsStore';

const THEMES: ThemePreference[] = ['dark', 'light', 'system'];
const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];

const { setState: updateSettings } = useSettingsStore;

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const settings = useSettingsStore();

  return (
    <ListGroup title={t('groups.display')}>
      <OptionRow
        icon={MoonIcon}
        label={t('theme.label')}
        options={THEMES}
        value={settings.theme}
        getLabel={(theme) => t(`theme.${theme}`)}
        onChange={(theme) => updateSettings({ theme })}
      />
      <OptionRow
        icon={MapIcon}
        label={t('distanceUnit.label')}
        options={DISTANCE_UNITS}
        value={settings.distanceUnit}
        getLabel={(distanceUnit) => t(`distanceUnit.${distanceUnit}`)}
        onChange={(distanceUnit) => updateSettings({ distanceUnit })}
      />
    </ListGroup>
  );
}

interface OptionRowProps<Option extends string> {
  icon: IconComponent;
  label: string;
  options: Option[];
  value: Option;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

function OptionRow<Option extends string>({ icon, label, ...chipProps }: OptionRowProps<Option>) {
  return (
    <View>
      <ListRow icon={icon} label={label} />
      <View style={styles.chips}>
        <RadioChips accessibilityLabel={label} {...chipProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

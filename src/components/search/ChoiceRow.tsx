import { StyleSheet, View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { spacing, type ColorName } from '@/constants/theme';
import type { SearchChoice } from '@/lib/stores/recentSearchesStore';
import { joinDetails } from '@/lib/utils/text';

interface ChoiceRowProps {
  choice: SearchChoice;
  icon: IconComponent;
  iconColor?: ColorName;
  detail?: string;
  onChoose: (choice: SearchChoice) => void;
}

/** A city among the results, or a recent search. */
export function ChoiceRow({ choice, icon, iconColor, detail, onChoose }: ChoiceRowProps) {
  return (
    <PressableSurface
      shape="row"
      accessibilityLabel={joinDetails([choice.name, choice.description, detail], ', ')}
      onPress={() => onChoose(choice)}
      style={styles.row}
    >
      <IconCircle icon={icon} color={iconColor} />
      <View style={styles.labels}>
        <Text variant="name" numberOfLines={1}>
          {choice.name}
        </Text>
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          {choice.description}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      )}
      <Icon icon={ChevronRightIcon} size={16} color="textMuted" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  labels: { flex: 1 },
});

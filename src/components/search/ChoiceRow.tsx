import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Text } from '@/components/ui/Text';
import { type ColorName } from '@/constants/theme';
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
    >
      <SummaryRow
        picture={<IconCircle icon={icon} color={iconColor} />}
        title={choice.name}
        titleVariant="name"
        maxTitleLines={2}
        detail={choice.description}
        trailing={
          <>
            {detail !== undefined && (
              <Text variant="detail" color="textMuted">
                {detail}
              </Text>
            )}
            <Icon icon={ChevronRightIcon} size={16} color="textMuted" />
          </>
        }
      />
    </PressableSurface>
  );
}

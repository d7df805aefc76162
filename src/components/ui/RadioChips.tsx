import { View } from 'react-native';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface RadioChipsProps<Option extends string> {
  options: readonly Option[];
  value: Option;
  accessibilityLabel: string;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

/** One line of chips, of which exactly one is selected. */
export function RadioChips<Option extends string>({
  options,
  value,
  accessibilityLabel,
  getLabel,
  onChange,
}: RadioChipsProps<Option>) {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel}>
      <ChipGroup layout="scroll">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

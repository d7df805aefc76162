import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';

interface OptionalChipsProps<Option> {
  options: readonly Option[];
  value: string | number | null;
  getLabel: (option: Option) => string;
  onChange: (option: Option | null) => void;
}

/** Wrapping chips, of which at most one is selected. A second tap clears it. */
export function OptionalChips<Option extends string | number>({
  options,
  value,
  getLabel,
  onChange,
}: OptionalChipsProps<Option>) {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option === value ? null : option)}
        />
      ))}
    </ChipGroup>
  );
}

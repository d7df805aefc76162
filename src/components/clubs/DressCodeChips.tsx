import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { dressCodeValues, type DressCode } from '@/lib/api/schema';

interface DressCodeChipsProps {
  /** Null is unknown, which differs from the dress code `none`. */
  value: DressCode | null;
  onChange: (dressCode: DressCode | null) => void;
}

/** Selects one dress code; a second tap clears it. Put it in a `Field`. */
export function DressCodeChips({ value, onChange }: DressCodeChipsProps) {
  const { t } = useTranslation('clubs');

  return (
    <ChipGroup>
      {dressCodeValues.map((dressCode) => (
        <Chip
          key={dressCode}
          role="radio"
          label={t(`dressCodes.${dressCode}`)}
          isSelected={dressCode === value}
          onPress={() => onChange(dressCode === value ? null : dressCode)}
        />
      ))}
    </ChipGroup>
  );
}

import { useTranslation } from 'react-i18next';

import { OptionalChips } from '@/components/ui/OptionalChips';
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
    <OptionalChips
      options={dressCodeValues}
      value={value}
      getLabel={(dressCode) => t(`dressCodes.${dressCode}`)}
      onChange={onChange}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { genreValues, type Genre } from '@/lib/api/schema';
import { toggleValue } from '@/lib/utils/filters';
import { showToast } from '@/lib/utils/toast';

interface GenreChipsProps {
  value: Genre[];
  maxCount: number;
  layout?: 'wrap' | 'scroll';
  onChange: (genres: Genre[]) => void;
}

/** Selects up to `maxCount` genres. Put it in a `Field`. */
export function GenreChips({ value, maxCount, layout, onChange }: GenreChipsProps) {
  const { t } = useTranslation(['clubs', 'ratings']);
  // A saved genre comes first, where a scrolling row shows it. Toggling does not reorder the chips.
  const [orderedGenres] = useState(() => [...new Set([...value, ...genreValues])]);

  function toggleGenre(genre: Genre) {
    if (value.includes(genre) || value.length < maxCount) {
      onChange(toggleValue(value, genre));
    } else {
      showToast('error', t('ratings:genreLimit', { count: maxCount }));
    }
  }

  return (
    <ChipGroup layout={layout}>
      {orderedGenres.map((genre) => (
        <Chip
          key={genre}
          label={t(`genres.${genre}`)}
          isSelected={value.includes(genre)}
          onPress={() => toggleGenre(genre)}
        />
      ))}
    </ChipGroup>
  );
}

import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DressCodeChips } from '@/components/clubs/DressCodeChips';
import { GenreChips } from '@/components/clubs/GenreChips';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import type { Club } from '@/lib/api/schema';
import type { ClubFormValues } from '@/lib/utils/clubForm';
import { formatGenres } from '@/lib/utils/clubText';

const MAX_GENRE_COUNT = 5;
const PRICE_LEVELS = [1, 2, 3, 4] as const;

interface AttributeFieldsProps {
  control: Control<ClubFormValues>;
  /** The club being edited. What its ratings supply is shown as a hint, not as a selection. */
  club?: Club;
}

/** Genres, dress code and price level. */
export function AttributeFields({ control, club }: AttributeFieldsProps) {
  const { t } = useTranslation(['clubForm', 'clubs']);
  const { field: genres } = useController({ control, name: 'genres' });
  const { field: dressCode } = useController({ control, name: 'dressCode' });
  const { field: priceLevel } = useController({ control, name: 'priceLevel' });
  const genresHint = club?.areGenresFromMembers
    ? t('fromMembers', { value: formatGenres(club.genres) })
    : t('genres.hint', { count: MAX_GENRE_COUNT });
  const dressCodeHint =
    club?.isDressCodeFromMembers && club.dressCode
      ? t('fromMembers', { value: t(`clubs:dressCodes.${club.dressCode}`) })
      : undefined;

  return (
    <>
      <Field label={t('genres.label')} hint={genresHint}>
        <GenreChips value={genres.value} maxCount={MAX_GENRE_COUNT} onChange={genres.onChange} />
      </Field>
      <Field label={t('dressCode')} hint={dressCodeHint}>
        <DressCodeChips value={dressCode.value} onChange={dressCode.onChange} />
      </Field>
      <Field label={t('price.label')}>
        <ChipGroup>
          {PRICE_LEVELS.map((level) => (
            <Chip
              key={level}
              role="radio"
              label={t(`price.levels.${level}`)}
              isSelected={level === priceLevel.value}
              onPress={() => priceLevel.onChange(level === priceLevel.value ? null : level)}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  );
}

import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DressCodeChips } from '@/components/clubs/DressCodeChips';
import { GenreChips } from '@/components/clubs/GenreChips';
import { Field } from '@/components/ui/Field';
import { OptionalChips } from '@/components/ui/OptionalChips';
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
        <OptionalChips
          options={PRICE_LEVELS}
          value={priceLevel.value}
          getLabel={(level) => t(`price.levels.${level}`)}
          onChange={(level) => priceLevel.onChange(level)}
        />
      </Field>
    </>
  );
}

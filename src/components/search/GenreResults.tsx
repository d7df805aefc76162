import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import MusicalNoteIcon from 'react-native-heroicons/solid/MusicalNoteIcon';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SummaryRow } from '@/components/ui/SummaryRow';
import type { Genre } from '@/lib/api/schema';

interface GenreResultsProps {
  genres: Genre[];
  onChoose: (genre: Genre) => void;
}

export function GenreResults({ genres, onChoose }: GenreResultsProps) {
  const { t } = useTranslation(['search', 'clubs']);

  function renderGenre(genre: Genre) {
    const title = t('genres.title', { genre: t(`clubs:genres.${genre}`) });
    return (
      <PressableSurface
        key={genre}
        shape="row"
        accessibilityLabel={title}
        accessibilityHint={t('genres.description')}
        onPress={() => onChoose(genre)}
      >
        <SummaryRow
          picture={<IconCircle icon={MusicalNoteIcon} color="accentText" />}
          title={title}
          titleVariant="name"
          detail={t('genres.description')}
          trailing={<Icon icon={ChevronRightIcon} size={16} color="textMuted" />}
        />
      </PressableSurface>
    );
  }

  return (
    <Field label={t('genres.label')}>
      <View>{genres.map(renderGenre)}</View>
    </Field>
  );
}

import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { StarInput } from '@/components/ui/Stars';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { dressCodeValues, genreValues } from '@/lib/api/schema';
import { useFormatDistance } from '@/lib/hooks/location/useDistance';
import { formatAverage } from '@/lib/utils/clubText';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, toggleValue, type Filters } from '@/lib/utils/filters';

import { CheckboxChip } from './CheckboxChip';
import { useToggleFilters } from './useToggleFilters';

const COMMON_GENRE_COUNT = 5;

interface FilterFieldsProps {
  filters: Filters;
  onChange: (changes: Filters) => void;
}

export function FilterFields({ filters, onChange }: FilterFieldsProps) {
  const { genres = [], dressCodes = [], minRating = 0, radius = MAX_RADIUS_KM } = filters;
  const { colors } = useTheme();
  const toggleFilters = useToggleFilters();
  const formatDistance = useFormatDistance();
  const { t } = useTranslation(['filters', 'clubs']);
  const [showsAllGenres, setShowsAllGenres] = useState(() =>
    genres.some((genre) => genreValues.indexOf(genre) >= COMMON_GENRE_COUNT),
  );

  return (
    <>
      <ListGroup>
        {toggleFilters.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            label={t(name)}
            isOn={filters[name] ?? false}
            onChange={(isOn) => onChange({ [name]: isOn })}
          />
        ))}
      </ListGroup>

      <Field label={t('genres')}>
        <View style={styles.checkboxes}>
          {genreValues.slice(0, showsAllGenres ? undefined : COMMON_GENRE_COUNT).map((genre) => (
            <CheckboxChip
              key={genre}
              label={t(`clubs:genres.${genre}`)}
              isChecked={genres.includes(genre)}
              onPress={() => onChange({ genres: toggleValue(genres, genre) })}
            />
          ))}
          {!showsAllGenres && (
            <Button
              size="small"
              variant="plain"
              label={t('moreGenres')}
              onPress={() => setShowsAllGenres(true)}
            />
          )}
        </View>
      </Field>

      <Field label={t('dressCodes')}>
        <View style={styles.checkboxes}>
          {dressCodeValues.map((dressCode) => (
            <CheckboxChip
              key={dressCode}
              label={t(`clubs:dressCodes.${dressCode}`)}
              isChecked={dressCodes.includes(dressCode)}
              onPress={() => onChange({ dressCodes: toggleValue(dressCodes, dressCode) })}
            />
          ))}
        </View>
      </Field>

      <Field
        label={t('minRating')}
        valueLabel={
          minRating > 0 ? t('ratingAndUp', { average: formatAverage(minRating) }) : t('anyRating')
        }
      >
        <View style={styles.stars}>
          <StarInput
            value={minRating}
            accessibilityLabel={t('minRating')}
            onChange={(stars) => onChange({ minRating: stars })}
          />
          {minRating > 0 && (
            <IconButton
              variant="plain"
              color="textMuted"
              icon={XCircleIcon}
              accessibilityLabel={t('clearRating')}
              onPress={() => onChange({ minRating: 0 })}
            />
          )}
        </View>
      </Field>

      <Field label={t('radius')} valueLabel={formatDistance(radius)}>
        <Slider
          accessibilityLabel={t('radius')}
          aria-valuenow={radius}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          tapToSeek
          value={radius}
          onValueChange={(radiusKm) => onChange({ radius: radiusKm })}
          minimumTrackTintColor={colors.accentGraphic}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  checkboxes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_TARGET },
});

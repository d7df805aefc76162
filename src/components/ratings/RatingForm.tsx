import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Controller, useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import { DressCodeChips } from '@/components/clubs/DressCodeChips';
import { GenreChips } from '@/components/clubs/GenreChips';
import { FormScreen } from '@/components/layout/FormScreen';
import { PointsTag } from '@/components/points/PointsTag';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { textRules } from '@/constants/textRules';
import { spacing } from '@/constants/theme';
import type { Club, Rating, RatingInput } from '@/lib/api/schema';
import { useDeleteRating, useSaveRating } from '@/lib/hooks/clubs/useRatings';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { applyFieldErrors } from '@/lib/utils/formErrors';

import { RatingFormHeading } from './RatingFormHeading';
import { StarsField } from './StarsField';

/** The limit of `RatingInput.genresHeard`. */
const MAX_GENRE_COUNT = 3;

type RatingValues = Required<RatingInput>;

export function RatingForm({ club }: { club: Club }) {
  const navigation = useNavigation();
  const { t } = useTranslation(['ratings', 'common']);
  const scrollRef = useRef<ScrollView>(null);
  const form = useForm<RatingValues>({ defaultValues: getDefaultValues(club.ownRating) });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { mutate: saveRating, isPending: isSaving } = useSaveRating(club.id);
  const { deleteRating, isPending: isDeleting } = useDeleteRating();

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  function submitRating(values: RatingValues) {
    saveRating(values, { onSuccess: closeForm, onError: (error) => applyFieldErrors(form, error) });
  }

  function scrollToStarsError(errors: FieldErrors<RatingValues>) {
    if (errors.stars) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  const footer = (
    <View style={styles.buttons}>
      {club.ownRating && (
        <Button
          variant="destructive"
          label={t('common:actions.delete')}
          isLoading={isDeleting}
          isDisabled={isSaving}
          onPress={() => deleteRating(club, closeForm)}
        />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={isSaving}
        isDisabled={isDeleting}
        onPress={() => form.handleSubmit(submitRating, scrollToStarsError)()}
        style={styles.save}
      />
    </View>
  );

  return (
    <FormScreen
      header={{ trailing: <PointsTag points={club.availablePoints?.rate} /> }}
      footer={footer}
      scrollRef={scrollRef}
    >
      {club.isOwnRatingRemoved && (
        <Notice icon={NoSymbolIcon} iconColor="danger" message={t('form.removed')} />
      )}
      <RatingFormHeading club={club}>
        <Controller
          control={control}
          name="stars"
          rules={{ min: { value: 1, message: t('form.starsRequired') } }}
          render={({ field: { value, onChange }, fieldState }) => (
            <StarsField value={value} error={fieldState.error?.message} onChange={onChange} />
          )}
        />
      </RatingFormHeading>
      <Controller
        control={control}
        name="dressCodeSeen"
        render={({ field: { value, onChange } }) => (
          <Field label={t('form.dressCode')}>
            <DressCodeChips value={value} onChange={onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="genresHeard"
        render={({ field: { value, onChange } }) => (
          <Field
            label={t('form.genres')}
            valueLabel={t('form.genreCount', { count: value.length, maxCount: MAX_GENRE_COUNT })}
          >
            <GenreChips
              layout="scroll"
              value={value}
              maxCount={MAX_GENRE_COUNT}
              onChange={onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        rule={textRules.ratingText}
        label={t('form.text')}
        placeholder={t('form.textPlaceholder')}
      />
    </FormScreen>
  );
}

function getDefaultValues(rating: Partial<Rating> = {}): RatingValues {
  const { stars = 0, dressCodeSeen = null, genresHeard = [], text = '' } = rating;
  return { stars, dressCodeSeen, genresHeard, text };
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  save: { flex: 1 },
});

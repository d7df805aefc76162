import type { UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Text } from '@/components/ui/Text';
import { textRules } from '@/constants/textRules';
import type { Club, ClubInput, ClubSummary, Coordinates } from '@/lib/api/schema';
import { useDuplicateCheck } from '@/lib/hooks/clubs/useClubWrites';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { convertToClubInput, needsDuplicateCheck, type ClubFormValues } from '@/lib/utils/clubForm';
import { applyFieldErrors } from '@/lib/utils/formErrors';
import { showToast } from '@/lib/utils/toast';

import { AttributeFields } from './AttributeFields';
import { DuplicateSheet } from './DuplicateSheet';
import { HoursField } from './HoursField';
import { LocationFields } from './LocationFields';

interface ClubFormProps {
  /** The club being edited. Without it the form adds one. */
  club?: Club;
  defaultValues: ClubFormValues;
  searchCentre?: Coordinates;
  placedPin?: Coordinates;
  saveMutation: UseMutationResult<Club, Error, ClubInput>;
  onSaved: (club: Club) => void;
}

export function ClubForm({
  club,
  defaultValues,
  searchCentre,
  placedPin,
  saveMutation,
  onSaved,
}: ClubFormProps) {
  const { t } = useTranslation('clubForm');
  const scrollRef = useRef<ScrollView>(null);
  const [locationOffset, setLocationOffset] = useState(0);
  const form = useForm({ defaultValues });
  const { control, handleSubmit } = form;
  const { allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);
  const duplicateCheck = useDuplicateCheck(club?.id);
  const [duplicates, setDuplicates] = useState<ClubSummary[]>([]);
  const mode = club ? 'edit' : 'add';

  function saveClub(values: ClubFormValues) {
    setDuplicates([]);
    saveMutation.mutate(convertToClubInput(values), {
      onSuccess: (savedClub) => {
        allowLeaving();
        onSaved(savedClub);
      },
      onError: (error) => applyFieldErrors(form, error),
    });
  }

  function saveUnlessDuplicate(values: ClubFormValues) {
    const input = convertToClubInput(values);
    if (!needsDuplicateCheck(input, club)) {
      return saveClub(values);
    }
    duplicateCheck.mutate(input, {
      onSuccess: (clubs) => (clubs.length > 0 ? setDuplicates(clubs) : saveClub(values)),
    });
  }

  function scrollToLocation() {
    scrollRef.current?.scrollTo({ y: locationOffset });
  }

  function revealErrors(errors: FieldErrors<ClubFormValues>) {
    if (errors.name) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.address || errors.position) {
      scrollToLocation();
    } else if (errors.hours?.message) {
      showToast('error', errors.hours.message);
    }
  }

  return (
    <FormScreen
      header={{ title: t(`${mode}.title`) }}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t(`${mode}.submit`)}
          isLoading={duplicateCheck.isPending || saveMutation.isPending}
          onPress={() => handleSubmit(saveUnlessDuplicate, revealErrors)()}
        />
      }
    >
      {!club && (
        <Field hint={t('add.introduction')}>
          <Text variant="title" role="heading">
            {t('add.heading')}
          </Text>
        </Field>
      )}
      <FormTextField
        control={control}
        name="name"
        rule={textRules.clubName}
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <LocationFields
        control={control}
        // An imported club can lack an address, which must not block other edits.
        isAddressRequired={club?.address !== ''}
        searchCentre={searchCentre}
        placedPin={placedPin}
        onLayout={({ nativeEvent }) => setLocationOffset(nativeEvent.layout.y)}
        // Leaves room for the suggestions above the keyboard.
        onAddressFocus={scrollToLocation}
      />
      <HoursField control={control} note={club?.hoursNote} />
      <AttributeFields control={control} club={club} />
      <FormTextField
        control={control}
        name="website"
        rule={textRules.clubWebsite}
        label={t('website.label')}
        placeholder={t('website.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {duplicates.length > 0 && (
        <DuplicateSheet
          clubs={duplicates}
          overrideLabel={t(`${mode}.override`)}
          onOverride={handleSubmit(saveClub)}
          onClose={() => setDuplicates([])}
        />
      )}
    </FormScreen>
  );
}

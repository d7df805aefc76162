import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import HandRaisedIcon from 'react-native-heroicons/outline/HandRaisedIcon';

import { FormScreen } from '@/components/layout/FormScreen';
import { PickActions, UploadActions } from '@/components/photos/AddPhotoActions';
import { PhotoDraftList } from '@/components/photos/PhotoDraftList';
import { PhotoPreview } from '@/components/photos/PhotoPreview';
import { PointsTag } from '@/components/points/PointsTag';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { textRules } from '@/constants/textRules';
import { useCachedClubSummary, useClub } from '@/lib/hooks/clubs/useClub';
import { useClubImagePick } from '@/lib/hooks/photos/useClubImagePick';
import { useActiveUpload, useUploadDraft } from '@/lib/hooks/photos/usePhotoDrafts';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { usePhotoDraftStore } from '@/lib/photos/drafts';
import type { ImageOrigin } from '@/lib/services/types';
import { applyFieldErrors } from '@/lib/utils/formErrors';
import type { ScreenProps } from '@/navigation/types';

export function AddPhotoScreen({ navigation, route }: ScreenProps<'AddPhoto'>) {
  const { clubId } = route.params;
  const { t } = useTranslation('photos');
  const cachedClub = useCachedClubSummary(clubId);
  const { data: club } = useClub(clubId);
  const clubName = (club ?? cachedClub)?.name ?? '';
  const { image, isPreparing, startPick, initialCaption } = useClubImagePick(clubId);
  const form = useForm({ defaultValues: { caption: initialCaption } });
  const caption = useWatch({ control: form.control, name: 'caption' }).trim();
  const { mutate: uploadDraft, isPending } = useUploadDraft();
  const activeUpload = useActiveUpload(image?.draftId);
  const savedDraft = usePhotoDraftStore().drafts.find(({ id }) => id === image?.draftId);
  const { allowLeaving } = useDiscardGuard(image !== undefined && savedDraft?.caption !== caption);

  const submitForm = form.handleSubmit(() => {
    if (!image || isPending) {
      return;
    }
    uploadDraft(
      { draft: { id: image.draftId, clubId, clubName, caption }, imageUri: image.uri },
      {
        onSuccess: () => {
          allowLeaving();
          navigation.goBack();
        },
        onError: (error) => applyFieldErrors(form, error),
      },
    );
  });

  function pickFrom(origin: ImageOrigin) {
    void startPick(origin, caption);
  }

  return (
    <FormScreen
      header={{ trailing: !savedDraft && <PointsTag points={club?.availablePoints?.photo} /> }}
      footer={
        image && !isPreparing ? (
          <UploadActions
            activeUpload={activeUpload}
            hasDraft={savedDraft !== undefined && !isPending}
            onPost={submitForm}
          />
        ) : (
          <PickActions isDisabled={isPreparing} onPick={pickFrom} />
        )
      }
    >
      <View>
        <Text variant="title" role="heading">
          {t('add.title')}
        </Text>
        <Text color="textMuted" numberOfLines={1}>
          {clubName}
        </Text>
      </View>
      <PhotoPreview
        clubName={clubName}
        imageUri={image?.uri}
        isPreparing={isPreparing}
        onPick={isPending ? undefined : pickFrom}
      />
      {image ? (
        <FormTextField
          control={form.control}
          name="caption"
          rule={textRules.photoCaption}
          label={t('add.caption')}
          placeholder={t('add.captionPlaceholder')}
          multiline
          readOnly={isPending}
        />
      ) : (
        <Notice icon={HandRaisedIcon} message={t('add.etiquette')} />
      )}
      <PhotoDraftList excludedDraftId={image?.draftId} />
    </FormScreen>
  );
}

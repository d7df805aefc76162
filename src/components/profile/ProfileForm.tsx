import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { FormScreen } from '@/components/layout/FormScreen';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { textRules } from '@/constants/textRules';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { User } from '@/lib/api/schema';
import { useSaveProfile } from '@/lib/hooks/account/useAccount';
import { usePickImage } from '@/lib/hooks/photos/usePickImage';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import type { ImageOrigin } from '@/lib/services/types';
import { findInterruptedProfilePick } from '@/lib/stores/openPickStore';
import { applyFieldErrors } from '@/lib/utils/formErrors';
import { showErrorToast } from '@/lib/utils/toast';

import { LevelRingAvatar } from './LevelRingAvatar';

const AVATAR_SIZE = 132;

interface ProfileValues {
  displayName: string;
  /** The saved picture's URL, a picked file's URI, or null for no picture. */
  pictureUri: string | null;
}

export function ProfileForm({ user }: { user: User }) {
  const navigation = useNavigation();
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const [interruptedPick] = useState(findInterruptedProfilePick);
  const form = useForm<ProfileValues>({
    defaultValues: {
      displayName: interruptedPick?.displayName ?? user.displayName,
      pictureUri: user.photoUrl ?? null,
    },
  });
  const { control } = form;
  const displayName = useWatch({ control, name: 'displayName' });
  const { value: pictureUri, onChange: setPictureUri } = useController({
    control,
    name: 'pictureUri',
  }).field;
  const { isDirty, defaultValues } = useFormState({ control });
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { pickImage, isPreparing } = usePickImage({
    cropToSquare: true,
    recoveredUri: interruptedPick?.recoveredUri,
    onPicked: setPictureUri,
  });
  const { mutate: saveProfile, isPending } = useSaveProfile(user);

  function pickPicture(origin: ImageOrigin) {
    void pickImage(origin, { displayName });
  }

  function showFailure(error: Error) {
    if (error instanceof ApiError && error.fields.displayName) {
      applyFieldErrors(form, error);
    } else if (!hasErrorCode(error, 'offline')) {
      showErrorToast(error);
    }
  }

  function submitValues(values: ProfileValues) {
    saveProfile(
      {
        displayName: values.displayName.trim(),
        pictureUri: values.pictureUri === defaultValues?.pictureUri ? undefined : values.pictureUri,
      },
      {
        onSuccess: () => {
          allowLeaving();
          navigation.goBack();
        },
        onError: showFailure,
      },
    );
  }

  return (
    <FormScreen
      header={{ title: t('edit.title') }}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isPending || isPreparing}
          onPress={form.handleSubmit(submitValues)}
        />
      }
    >
      <View style={styles.avatar}>
        <LevelRingAvatar
          user={{ ...user, displayName, photoUrl: pictureUri ?? undefined }}
          size={AVATAR_SIZE}
        />
      </View>
      <FormTextField
        control={control}
        name="displayName"
        rule={textRules.displayName}
        label={t('auth:displayName.label')}
        hint={t('edit.nameHint')}
        icon={UserIcon}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ListGroup title={t('edit.picture')}>
        <ListRow icon={CameraIcon} label={t('edit.camera')} onPress={() => pickPicture('camera')} />
        <ListRow
          icon={PhotoIcon}
          label={t('edit.library')}
          onPress={() => pickPicture('library')}
        />
        {pictureUri !== null && (
          <ListRow
            isDestructive
            icon={TrashIcon}
            label={t('edit.removePicture')}
            onPress={() => setPictureUri(null)}
          />
        )}
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});

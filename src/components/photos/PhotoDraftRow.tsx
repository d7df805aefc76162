import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import {
  useActiveUpload,
  useDiscardDraft,
  useDraftImageUri,
  useUploadDraft,
} from '@/lib/hooks/photos/usePhotoDrafts';
import type { PhotoDraft } from '@/lib/photos/drafts';

import { UploadProgress } from './UploadProgress';

const THUMBNAIL_SIZE = 56;

export function PhotoDraftRow({ draft }: { draft: PhotoDraft }) {
  const { colors } = useTheme();
  const { t } = useTranslation('photos');
  const imageUri = useDraftImageUri(draft.id);
  const activeUpload = useActiveUpload(draft.id);
  const { mutate: uploadDraft } = useUploadDraft();
  const discardDraft = useDiscardDraft();

  return (
    <View style={styles.row}>
      <Image
        source={imageUri}
        cachePolicy="none"
        accessibilityLabel=""
        style={[styles.thumbnail, { backgroundColor: colors.controlBackground }]}
      />
      <View style={styles.details}>
        <Text variant="name" numberOfLines={1}>
          {draft.clubName}
        </Text>
        {activeUpload ? (
          <UploadProgress fraction={activeUpload.fraction} />
        ) : (
          <Text variant="detail" color="textMuted" numberOfLines={2}>
            {draft.caption || t('drafts.noCaption')}
          </Text>
        )}
      </View>
      {activeUpload ? (
        <IconButton
          icon={XMarkIcon}
          accessibilityLabel={t('upload.cancel')}
          onPress={activeUpload.cancel}
        />
      ) : (
        <View style={styles.actions}>
          <IconButton
            variant="plain"
            icon={TrashIcon}
            color="textMuted"
            accessibilityLabel={t('drafts.discard', { name: draft.clubName })}
            onPress={() => discardDraft(draft)}
          />
          <IconButton
            icon={ArrowPathIcon}
            color="accentText"
            accessibilityLabel={t('drafts.retry', { name: draft.clubName })}
            onPress={() => uploadDraft({ draft })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
  details: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: -spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PencilIcon from 'react-native-heroicons/solid/PencilIcon';

import { useIsSmallPhone } from '@/components/layout/useIsSmallPhone';
import { IconCircle } from '@/components/ui/IconCircle';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { User } from '@/lib/api/schema';
import { formatMonth } from '@/lib/utils/pointHistory';
import { countCharacters } from '@/lib/utils/text';

import { LevelRingAvatar } from './LevelRingAvatar';

const REGULAR_LAYOUT = { avatarSize: 80, editIconSize: 26, longNameVariant: 'heading' } as const;
const SMALL_PHONE_LAYOUT = { avatarSize: 58, editIconSize: 20, longNameVariant: 'name' } as const;
/** A longer name is set in smaller type, so that it does not break within a word. */
const MAX_LARGE_NAME_LENGTH = 10;
const NO_BREAK_SPACE = '\u00A0';

export function MemberIdentity({ user }: { user: User }) {
  const navigation = useNavigation();
  const { t } = useTranslation('profile');
  const { avatarSize, editIconSize, longNameVariant } = useIsSmallPhone()
    ? SMALL_PHONE_LAYOUT
    : REGULAR_LAYOUT;
  const isNameLong = countCharacters(user.displayName) > MAX_LARGE_NAME_LENGTH;
  const month = formatMonth(user.createdAt).replace(' ', NO_BREAK_SPACE);

  return (
    <View style={styles.identity}>
      <PressableSurface
        shape="chip"
        accessibilityLabel={t('edit.title')}
        onPress={() => navigation.navigate('EditProfile')}
        style={styles.avatar}
      >
        <LevelRingAvatar user={user} size={avatarSize} />
        <View style={styles.editIcon}>
          <IconCircle icon={PencilIcon} size={editIconSize} color="background" background="text" />
        </View>
      </PressableSurface>
      <View style={styles.labels}>
        <Text variant={isNameLong ? longNameVariant : 'title'} role="heading" numberOfLines={3}>
          {user.displayName}
        </Text>
        <Text variant="detail" color="textMuted">
          {t('memberSince', { month })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
  avatar: { borderRadius: radii.md },
  editIcon: { position: 'absolute', right: 0, bottom: 0 },
  labels: { flex: 1, gap: spacing.xxs },
});

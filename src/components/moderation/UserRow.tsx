import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/constants/theme';
import type { PublicUser } from '@/lib/api/schema';

const AVATAR_SIZE = 40;

interface UserRowProps {
  user: PublicUser;
  /** Replaces the user's level. */
  detail?: string;
  accessory?: ReactNode;
}

export function UserRow({ user, detail, accessory }: UserRowProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Avatar user={user} size={AVATAR_SIZE} />
      <View style={styles.lines}>
        <Text variant="bodyStrong">{user.displayName}</Text>
        <Text variant="detail" color="textMuted">
          {detail ?? t(`levels.${user.level}`)}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

export function UserRowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.capsule} />
      <Skeleton width="45%" height={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});

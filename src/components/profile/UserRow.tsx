import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/components/layout/useIsTextLarge';
import { Avatar } from '@/components/ui/Avatar';
import { SummaryRow, SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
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
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.container}>
      <SummaryRow
        isStandalone
        picture={<Avatar user={user} size={AVATAR_SIZE} />}
        title={user.displayName}
        detail={detail ?? t(`levels.${user.level}`)}
        trailing={!isTextLarge && accessory}
      />
      {isTextLarge && accessory}
    </View>
  );
}

export function UserRowSkeleton() {
  return <SummaryRowsSkeleton isStandalone pictureSize={AVATAR_SIZE} />;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});

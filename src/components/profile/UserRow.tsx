import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { SummaryRow, SummaryRowsSkeleton } from '@/components/ui/SummaryRow';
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
    <SummaryRow
      isStandalone
      picture={<Avatar user={user} size={AVATAR_SIZE} />}
      title={user.displayName}
      detail={detail ?? t(`levels.${user.level}`)}
      trailing={accessory}
    />
  );
}

export function UserRowSkeleton() {
  return <SummaryRowsSkeleton isStandalone pictureSize={AVATAR_SIZE} />;
}

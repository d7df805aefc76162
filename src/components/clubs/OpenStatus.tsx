import { Text } from '@/components/ui/Text';
import type { ClubSummary } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { getOpenStatus } from '@/lib/utils/openStatus';

const STATUS_COLORS = {
  approved: 'textMuted',
  pending: 'warning',
  rejected: 'danger',
  closed: 'danger',
} as const;

/** "Open until 06:00", or why the club is not open. It can be nested in a line of text. */
export function OpenStatus({ club }: { club: Pick<ClubSummary, 'status' | 'openingIntervals'> }) {
  const { isOpen, label } = getOpenStatus(club, useNow());

  return (
    <Text
      variant={isOpen ? 'detailStrong' : 'detail'}
      color={isOpen ? 'success' : STATUS_COLORS[club.status]}
    >
      {label}
    </Text>
  );
}

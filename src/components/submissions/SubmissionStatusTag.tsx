import { useTranslation } from 'react-i18next';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ClockIcon from 'react-native-heroicons/solid/ClockIcon';
import LockClosedIcon from 'react-native-heroicons/solid/LockClosedIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';

import { Tag } from '@/components/ui/Tag';
import type { ClubStatus } from '@/lib/api/schema';

const STATUS_APPEARANCE = {
  pending: { icon: ClockIcon, color: 'warning' },
  approved: { icon: CheckCircleIcon, color: 'success' },
  rejected: { icon: XCircleIcon, color: 'danger' },
  closed: { icon: LockClosedIcon, color: 'textMuted' },
} as const;

export function SubmissionStatusTag({ status }: { status: ClubStatus }) {
  const { t } = useTranslation(['claims', 'clubs']);
  const label = status === 'approved' ? t('submissions.approved') : t(`clubs:status.${status}`);

  return <Tag label={label} {...STATUS_APPEARANCE[status]} />;
}

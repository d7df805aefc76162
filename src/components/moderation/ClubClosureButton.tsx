import { useTranslation } from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import LockOpenIcon from 'react-native-heroicons/outline/LockOpenIcon';

import { Button } from '@/components/ui/Button';
import type { ClubSummary } from '@/lib/api/schema';
import { useSetClubClosed } from '@/lib/hooks/clubs/useClubWrites';
import { useConfirmWrite } from '@/lib/hooks/useConfirm';

/** Closes an approved club, or reopens a closed one. */
export function ClubClosureButton({ club }: { club: ClubSummary }) {
  const { t } = useTranslation('moderation');
  const confirmWrite = useConfirmWrite();
  const { mutate: setClubClosed, isPending } = useSetClubClosed(club.id);

  async function confirmClosure() {
    const isConfirmed = await confirmWrite({
      title: t('club.closeTitle', { name: club.name }),
      message: t('club.closeMessage'),
      confirmLabel: t('club.closeConfirm'),
    });
    if (isConfirmed) {
      setClubClosed(true);
    }
  }

  return club.status === 'closed' ? (
    <Button
      icon={LockOpenIcon}
      label={t('club.reopen')}
      isLoading={isPending}
      onPress={() => setClubClosed(false)}
    />
  ) : (
    <Button
      variant="destructive"
      icon={LockClosedIcon}
      label={t('club.close')}
      isLoading={isPending}
      onPress={confirmClosure}
    />
  );
}

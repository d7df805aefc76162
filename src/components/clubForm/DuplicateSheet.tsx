import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ClubSummary } from '@/lib/api/schema';

import { DuplicateClubRows } from './DuplicateClubRows';

interface DuplicateSheetProps {
  clubs: ClubSummary[];
  overrideLabel: string;
  onOverride: () => void;
  onClose: () => void;
}

export function DuplicateSheet({ clubs, overrideLabel, onOverride, onClose }: DuplicateSheetProps) {
  const navigation = useNavigation();
  const { t } = useTranslation('clubForm');

  function openClub(clubId: string) {
    onClose();
    navigation.navigate('ClubDetail', { clubId });
  }

  return (
    <Sheet title={t('duplicates.title')} onClose={onClose}>
      <Text color="textMuted">{t('duplicates.message', { count: clubs.length })}</Text>
      <DuplicateClubRows clubs={clubs} onOpenClub={openClub} />
      <Button variant="secondary" label={overrideLabel} onPress={onOverride} />
    </Sheet>
  );
}

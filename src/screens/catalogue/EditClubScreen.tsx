import { useTranslation } from 'react-i18next';

import { ClubForm } from '@/components/clubForm/ClubForm';
import { ClubFormFallback } from '@/components/clubForm/ClubFormFallback';
import { useClubSnapshot } from '@/lib/hooks/clubs/useClubSnapshot';
import { useUpdateClub } from '@/lib/hooks/clubs/useClubWrites';
import { convertToClubValues } from '@/lib/utils/clubForm';
import type { ScreenProps } from '@/navigation/types';

export function EditClubScreen({ navigation, route }: ScreenProps<'EditClub'>) {
  const { clubId, placedPin } = route.params;
  const { t } = useTranslation('clubForm');
  const { club, query } = useClubSnapshot(clubId);
  const updateClub = useUpdateClub(clubId);

  if (!club) {
    return <ClubFormFallback title={t('edit.title')} query={query} />;
  }
  return (
    <ClubForm
      club={club}
      defaultValues={convertToClubValues(club)}
      placedPin={placedPin}
      saveMutation={updateClub}
      onSaved={() => navigation.goBack()}
    />
  );
}

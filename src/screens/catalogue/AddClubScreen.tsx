import { ClubForm } from '@/components/clubForm/ClubForm';
import { useCreateClub } from '@/lib/hooks/clubs/useClubWrites';
import { createBlankClubValues } from '@/lib/utils/clubForm';
import type { ScreenProps } from '@/navigation/types';

export function AddClubScreen({ navigation, route }: ScreenProps<'AddClub'>) {
  const { name, position, placedPin } = route.params ?? {};
  const createClub = useCreateClub();

  return (
    <ClubForm
      defaultValues={createBlankClubValues(name)}
      searchCentre={position}
      placedPin={placedPin}
      saveMutation={createClub}
      onSaved={(club) => navigation.replace('SubmissionSent', { kind: 'clubs', club })}
    />
  );
}

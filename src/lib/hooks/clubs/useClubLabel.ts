import type { ClubSummary } from '@/lib/api/schema';
import { useCityIfDistant } from '@/lib/hooks/location/useDistance';
import { joinDetails } from '@/lib/utils/text';

/** Returns "Sol Negro, Ibiza", or only the name of a club near the device. */
export function useClubLabel(club: ClubSummary): string {
  return joinDetails([club.name, useCityIfDistant(club)], ', ');
}

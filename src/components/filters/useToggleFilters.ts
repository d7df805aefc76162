import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import HeartIcon from 'react-native-heroicons/outline/HeartIcon';
import MoonIcon from 'react-native-heroicons/outline/MoonIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import { useSession } from '@/contexts/SessionContext';

const TOGGLE_FILTERS = [
  { name: 'openNow', icon: ClockIcon, needsMember: false },
  { name: 'openTonight', icon: MoonIcon, needsMember: false },
  { name: 'hasPromotion', icon: TicketIcon, needsMember: false },
  { name: 'favouritesOnly', icon: HeartIcon, needsMember: true },
] as const;

/** The on-or-off filters: chips above the map's list, and switches in the filter sheet. */
export function useToggleFilters() {
  const { isSignedIn } = useSession();
  return TOGGLE_FILTERS.filter(({ needsMember }) => isSignedIn || !needsMember);
}

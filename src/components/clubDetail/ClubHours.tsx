import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OpeningHoursCard } from '@/components/clubs/OpeningHoursCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Club } from '@/lib/api/schema';
import { useNow } from '@/lib/hooks/useNow';
import { findCurrentWeekday } from '@/lib/utils/openingHours';

export function ClubHours({ club }: { club: Club }) {
  const { t } = useTranslation('clubDetail');
  const nowMs = useNow();

  return (
    <View>
      <SectionHeader
        title={t('hours.title')}
        detail={club.hours.length > 0 ? t('hours.clubTime', { city: club.city }) : undefined}
      />
      <OpeningHoursCard
        hours={club.hours}
        note={club.hoursNote}
        currentWeekday={findCurrentWeekday(club.openingIntervals, nowMs)}
      />
    </View>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import FireIcon from 'react-native-heroicons/solid/FireIcon';

import { ClubRow } from '@/components/clubs/ClubRow';
import { Field } from '@/components/ui/Field';
import { TextButton } from '@/components/ui/TextButton';
import type { City, ClubSummary } from '@/lib/api/schema';
import type { SearchChoice } from '@/lib/stores/recentSearchesStore';
import { joinDetails } from '@/lib/utils/text';

import { ChoiceRow } from './ChoiceRow';

const COLLAPSED_CLUB_COUNT = 3;

interface ClubResultsProps {
  title: string;
  clubs: ClubSummary[];
  /** Shows only the first clubs, so that the cities below stay within reach. */
  isCollapsible: boolean;
  onChoose: (choice: SearchChoice) => void;
}

export function ClubResults({ title, clubs, isCollapsible, onChoose }: ClubResultsProps) {
  const { t } = useTranslation('search');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded && clubs.length > COLLAPSED_CLUB_COUNT + 1;

  function chooseClub({ id, name, city, lat, lng }: ClubSummary) {
    onChoose({ clubId: id, name, description: city, lat, lng });
  }

  return (
    <Field label={title}>
      <View>
        {clubs.slice(0, isCollapsed ? COLLAPSED_CLUB_COUNT : undefined).map((club) => (
          <ClubRow key={club.id} club={club} onPress={() => chooseClub(club)} />
        ))}
        {isCollapsed && (
          <TextButton
            label={t('showAll', { count: clubs.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
}

interface CityResultsProps {
  cities: City[];
  onChoose: (choice: SearchChoice) => void;
}

export function CityResults({ cities, onChoose }: CityResultsProps) {
  const { t } = useTranslation(['search', 'map']);

  return (
    <Field label={t('cities')}>
      <View>
        {cities.map(({ name, region, countryName, lat, lng, isHotspot, clubCount }) => (
          <ChoiceRow
            key={[name, lat, lng].join()}
            choice={{
              name,
              lat,
              lng,
              description: joinDetails(
                [!isHotspot && region !== name && region, countryName],
                ', ',
              ),
            }}
            icon={isHotspot ? FireIcon : MapPinIcon}
            iconColor={isHotspot ? 'accentText' : 'text'}
            detail={clubCount ? t('map:clubCount', { count: clubCount }) : undefined}
            onChoose={onChoose}
          />
        ))}
      </View>
    </Field>
  );
}

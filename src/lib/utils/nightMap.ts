import type { NightMapClub } from '@/lib/api/schema';
import { framePoints, type MapFrame } from '@/lib/map/geometry';
import type { MapRegion } from '@/lib/services/mapTypes';

/** Shows the neighbourhood around a city's only club. */
const MIN_CITY_WIDTH_KM = 3;

export interface CityGroup {
  city: string;
  clubs: NightMapClub[];
}

/** The city with the most clubs comes first. Ties keep the order of `clubs`. */
export function groupClubsByCity(clubs: NightMapClub[]): CityGroup[] {
  return [...new Set(clubs.map((club) => club.city))]
    .map((city) => ({ city, clubs: clubs.filter((club) => club.city === city) }))
    .sort((a, b) => b.clubs.length - a.clubs.length);
}

export function frameCity({ clubs }: CityGroup, frame: MapFrame): MapRegion {
  return framePoints(clubs, frame, MIN_CITY_WIDTH_KM);
}

import type { Club, ClubInput, Coordinates, DressCode, Genre } from '@/lib/api/schema';

import { convertToHours, convertToRanges, type HoursRange } from './hoursRanges';

export interface ClubPosition extends Coordinates {
  /** True while the coordinates are only those of the area. */
  isApproximate: boolean;
  /** The city and country of the suggestion that set the coordinates. */
  area?: string;
}

export interface ClubFormValues {
  name: string;
  address: string;
  position: ClubPosition | null;
  hours: HoursRange[];
  removeHoursNote: boolean;
  genres: Genre[];
  dressCode: DressCode | null;
  priceLevel: number | null;
  website: string;
}

export function createBlankClubValues(name = ''): ClubFormValues {
  return {
    name: name.trim(),
    address: '',
    position: null,
    hours: convertToRanges([]),
    removeHoursNote: false,
    genres: [],
    dressCode: null,
    priceLevel: null,
    website: '',
  };
}

/** Leaves out what ratings supply, because saving it would turn it into a stated value. */
export function convertToClubValues(club: Club): ClubFormValues {
  return {
    name: club.name,
    address: club.address,
    position: { lat: club.lat, lng: club.lng, isApproximate: false },
    hours: convertToRanges(club.hours),
    removeHoursNote: false,
    genres: club.areGenresFromMembers ? [] : club.genres,
    dressCode: club.isDressCodeFromMembers ? null : club.dressCode,
    priceLevel: club.priceLevel,
    website: club.website,
  };
}

export function convertToClubInput({ position, ...values }: ClubFormValues): ClubInput {
  if (!position) {
    throw new Error('convertToClubInput needs validated values, but position is null');
  }
  return {
    ...values,
    name: values.name.trim(),
    address: values.address.trim(),
    lat: position.lat,
    lng: position.lng,
    hours: convertToHours(values.hours),
    website: values.website.trim(),
  };
}

/** An edit can only create a duplicate by renaming or moving the club. */
export function needsDuplicateCheck(input: ClubInput, club: Club | undefined): boolean {
  return !club || input.name !== club.name || input.lat !== club.lat || input.lng !== club.lng;
}

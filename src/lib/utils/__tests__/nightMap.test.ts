import type { NightMapClub } from '@/lib/api/schema';

import { groupClubsByCity } from '../nightMap';

function buildClub(name: string, city: string): NightMapClub {
  return { id: name, name, city, lat: 0, lng: 0, averageRating: null };
}

test('the city with the most clubs comes first', () => {
  const ibizaClubs = [buildClub('Sol Negro', 'Ibiza')];
  const berlinClubs = [buildClub('Kesselraum', 'Berlin'), buildClub('Prisma', 'Berlin')];

  expect(groupClubsByCity([...ibizaClubs, ...berlinClubs])).toEqual([
    { city: 'Berlin', clubs: berlinClubs },
    { city: 'Ibiza', clubs: ibizaClubs },
  ]);
});

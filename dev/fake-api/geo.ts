import type { FakeContext, FakeResource } from './context';

/** The hotspots are the only cities. */
export function createFakeGeo({ database }: FakeContext): FakeResource<'geo'> {
  return {
    listHotspots: () => ({ items: database.hotspots }),
    searchCities: (text) => ({
      items: database.hotspots
        .filter(({ city }) => city.toLowerCase().startsWith(text.toLowerCase()))
        .map(({ city, country, countryName, lat, lng, clubCount }) => ({
          name: city,
          region: '',
          country,
          countryName,
          lat,
          lng,
          isHotspot: true,
          clubCount,
        })),
    }),
    searchAddresses: ({ q }) => ({
      items: database.hotspots
        .filter(({ city }) => q.includes(city))
        .map(({ city, country, countryName, lat, lng }) => ({
          address: q.replace(city, '').replace(/[, ]+$/, ''),
          city,
          country,
          countryName,
          lat,
          lng,
          isApproximate: true,
        })),
    }),
  };
}

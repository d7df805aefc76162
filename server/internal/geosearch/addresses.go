package geosearch

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/searchtext"
)

const (
	// clubAddressLimit leaves room for the approximate suggestions, which a new club needs.
	clubAddressLimit = 5

	// A candidate is a club whose extract_street_key starts with that of the query. Worldwide, a
	// key such as "main" has thousands.
	cityCandidateLimit  = 1000
	worldCandidateLimit = 50
)

// SearchAddresses suggests the matching addresses of approved clubs, and then the typed street in
// each city that the query may name and in the city at params.Lat and params.Lng.
func (s *Service) SearchAddresses(ctx context.Context, params api.SearchAddressesParams) (api.AddressList, error) {
	if searchtext.Normalize(params.Q) == "" {
		return api.AddressList{Items: []api.Address{}}, nil
	}
	hotspots, err := s.loadHotspots(ctx)
	if err != nil {
		return api.AddressList{}, err
	}
	var origin *api.Coordinates
	if params.Lat != nil && params.Lng != nil {
		origin = &api.Coordinates{Lat: *params.Lat, Lng: *params.Lng}
	}
	query := parseAddress(params.Q, cityFinder{table: s.cities, hotspotIDs: listGeoNamesIDs(hotspots), origin: origin})

	street, centre := query.text, origin
	if query.isCityCertain {
		street, centre = query.street, &query.cities[0].Position
	}
	addresses, err := s.searchClubAddresses(ctx, street, centre)
	if err != nil {
		return api.AddressList{}, err
	}
	addresses = append(addresses, s.listApproximateAddresses(query, origin, resultLimit-len(addresses))...)
	return api.AddressList{Items: removeDuplicateAddresses(addresses)}, nil
}

// searchClubAddresses searches within geocoder.CityRadiusKm of centre, or everywhere if centre is nil.
func (s *Service) searchClubAddresses(ctx context.Context, street string, centre *api.Coordinates) ([]api.Address, error) {
	searchStreet := searchtext.Normalize(removeDistrict(street))
	if searchStreet == "" {
		return nil, nil
	}
	box, candidateLimit := geo.WorldBox, worldCandidateLimit
	if centre != nil {
		box, candidateLimit = geo.ComputeBoundingBox(*centre, geocoder.CityRadiusKm), cityCandidateLimit
	}
	rows, err := s.store.SearchClubAddresses(ctx, db.SearchClubAddressesParams{
		Street:           searchStreet,
		WordPatterns:     lo.Map(strings.Fields(searchStreet), func(word string, _ int) string { return "% " + word + "%" }),
		SouthWestGeohash: geo.EncodeGeohash(box.SouthWest),
		NorthEastGeohash: geo.EncodeGeohash(box.NorthEast),
		South:            box.SouthWest.Lat,
		West:             box.SouthWest.Lng,
		North:            box.NorthEast.Lat,
		East:             box.NorthEast.Lng,
		CandidateLimit:   int32(candidateLimit),
		RowLimit:         clubAddressLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("search club addresses: %w", err)
	}
	return lo.Map(rows, func(row db.SearchClubAddressesRow, _ int) api.Address {
		return api.Address{
			Address: row.Address, City: row.City, Country: row.Country, CountryName: geocoder.GetCountryName(row.Country),
			Lat: row.Lat, Lng: row.Lng,
		}
	}), nil
}

// removeDistrict cuts "Rua Augusta, 765, Consolação" down to the street and its number.
func removeDistrict(street string) string {
	parts := strings.Split(street, ",")
	hasName := func(part string) bool { return slices.ContainsFunc(strings.Fields(part), isStreetWord) }
	nameIndex := slices.IndexFunc(parts, hasName)
	return strings.Join(lo.Filter(parts, func(part string, index int) bool { return index == nameIndex || !hasName(part) }), " ")
}

// listApproximateAddresses returns at most limit addresses, of which one is in the city at origin
// unless origin is nil. That one is first unless the query certainly names a city.
func (s *Service) listApproximateAddresses(query addressQuery, origin *api.Coordinates, limit int) []api.Address {
	addresses := lo.Map(query.cities, func(city geocoder.Match, _ int) api.Address {
		return newApproximateAddress(query.street, city.Name, city.Country, city.Position)
	})
	addresses = removeDuplicateAddresses(addresses)
	if origin == nil {
		return lo.Slice(addresses, 0, limit)
	}
	addresses = lo.Slice(addresses, 0, limit-1)

	location := s.cities.Locate(*origin)
	atOrigin := newApproximateAddress(query.text, location.City, location.Country, *origin)
	if !query.isCityCertain {
		return slices.Insert(addresses, 0, atOrigin)
	}
	if query.cities[0].IsNear(*origin) {
		atOrigin.Address = query.street
	}
	return append(addresses, atOrigin)
}

// removeDuplicateAddresses keeps the first of the entries that read the same. An Address has no region
// to tell them apart.
func removeDuplicateAddresses(addresses []api.Address) []api.Address {
	return lo.UniqBy(addresses, func(address api.Address) [3]string {
		return [3]string{searchtext.Normalize(address.Address), address.City, address.Country}
	})
}

func newApproximateAddress(street, city, country string, position api.Coordinates) api.Address {
	return api.Address{
		Address: street, City: city, Country: country, CountryName: geocoder.GetCountryName(country),
		Lat: position.Lat, Lng: position.Lng, IsApproximate: true,
	}
}

package geosearch

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
)

const resultLimit = 8

// ListHotspots returns every hotspot, by sort order.
func (s *Service) ListHotspots(ctx context.Context) (api.HotspotList, error) {
	hotspots, err := s.loadHotspots(ctx)
	return api.HotspotList{Items: lo.Map(hotspots, func(hotspot db.Hotspot, _ int) api.Hotspot {
		return api.Hotspot{
			ID: hotspot.ID, City: hotspot.City, Country: hotspot.Country, CountryName: geocoder.GetCountryName(hotspot.Country),
			Lat: hotspot.Lat, Lng: hotspot.Lng, SortOrder: hotspot.SortOrder, ClubCount: hotspot.ClubCount,
		}
	})}, err
}

// SearchCities returns the cities that match query: hotspots first, then by population.
func (s *Service) SearchCities(ctx context.Context, query string) (api.CityList, error) {
	hotspots, err := s.loadHotspots(ctx)
	if err != nil {
		return api.CityList{}, err
	}
	finder := cityFinder{table: s.cities, hotspotIDs: listGeoNamesIDs(hotspots)}
	matches := s.cities.SearchCities(query, finder.hotspotIDs, resultLimit)
	if len(matches) == 0 {
		matches = findMentionedCity(query, finder)
	}
	return api.CityList{Items: lo.Map(matches, func(match geocoder.Match, _ int) api.City {
		return newCity(match, hotspots)
	})}, nil
}

func (s *Service) loadHotspots(ctx context.Context) ([]db.Hotspot, error) {
	hotspots, err := s.store.ListHotspots(ctx)
	if err != nil {
		return nil, fmt.Errorf("list hotspots: %w", err)
	}
	return hotspots, nil
}

func listGeoNamesIDs(hotspots []db.Hotspot) []int {
	return lo.Map(hotspots, func(hotspot db.Hotspot, _ int) int { return hotspot.GeonamesID })
}

// newCity gives a hotspot its own coordinates, so that its chip and its search result show one map.
func newCity(match geocoder.Match, hotspots []db.Hotspot) api.City {
	city := api.City{
		Name: match.Name, Region: match.Region, Country: match.Country, CountryName: geocoder.GetCountryName(match.Country),
		Lat: match.Position.Lat, Lng: match.Position.Lng,
	}
	if hotspot, ok := lo.Find(hotspots, func(hotspot db.Hotspot) bool { return hotspot.GeonamesID == match.GeoNamesID }); ok {
		city.IsHotspot, city.ClubCount, city.Lat, city.Lng = true, &hotspot.ClubCount, hotspot.Lat, hotspot.Lng
	}
	return city
}

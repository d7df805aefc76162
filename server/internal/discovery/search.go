package discovery

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/searchtext"
)

// NameQuery selects the clubs whose name matches Text and that pass Filters.
type NameQuery struct {
	// Text may also name the club's city.
	Text string
	// Centre is nil when the position is unknown.
	Centre *api.Coordinates
	// RadiusKm applies only with Centre. Without it the search covers the world.
	RadiusKm *float64
	Filters  Filters
}

// SearchClubs returns up to 20 clubs that are approved, or pending and the actor's own: by match
// quality, then distance, then name.
func (s *Service) SearchClubs(ctx context.Context, actor access.Actor, query NameQuery) (api.ClubList, error) {
	words := strings.Fields(searchtext.Normalize(query.Text))
	if len(words) == 0 {
		return api.ClubList{Items: []api.ClubSummary{}}, nil
	}
	filters, err := encodeFilters(query.Filters)
	if err != nil {
		return api.ClubList{}, err
	}
	params := db.SearchClubIDsParams{RowLimit: maxListLength, Filters: filters, ViewerID: actor.UserID, Now: s.now()}
	if query.Centre != nil {
		params.Lat, params.Lng, params.RadiusKm = &query.Centre.Lat, &query.Centre.Lng, query.RadiusKm
	}
	clubIDs, err := s.searchClubIDs(ctx, params, buildMatchTiers(words))
	if err != nil {
		return api.ClubList{}, err
	}
	if len(clubIDs) < maxListLength {
		cityClubIDs, err := s.searchNamedCity(ctx, params, words, query.Centre, len(clubIDs) == 0)
		if err != nil {
			return api.ClubList{}, err
		}
		clubIDs = lo.Slice(lo.Union(clubIDs, cityClubIDs), 0, maxListLength)
	}
	list, err := s.loadClubList(ctx, actor, params.Now, clubIDs, query.Centre)
	// The clubs of a named city have passed only that city's radius.
	list.Items = slices.DeleteFunc(list.Items, func(club api.ClubSummary) bool {
		return params.RadiusKm != nil && *club.DistanceKm > *params.RadiusKm
	})
	return list, err
}

// searchNamedCity reads words as a club's name and a city, and returns the matches in the first city that
// has any. Only with isFallback does it allow a typo, an incomplete city, or a city before the name.
func (s *Service) searchNamedCity(
	ctx context.Context, params db.SearchClubIDsParams, words []string, centre *api.Coordinates, isFallback bool,
) ([]uuid.UUID, error) {
	listSplits := listWholeCitySplits
	if isFallback {
		listSplits = listPartialCitySplits
	}
	for _, split := range listSplits(words, s.cities, centre) {
		tiers := slices.DeleteFunc(buildMatchTiers(split.nameWords), func(tier matchTier) bool {
			// Within a city, a tier for the region equals the one after it.
			return tier.RadiusKm > 0 || (tier.IsFallback && !isFallback)
		})
		params.Lat, params.Lng, params.RadiusKm = &split.city.Position.Lat, &split.city.Position.Lng, new(float64(geocoder.CityRadiusKm))
		if clubIDs, err := s.searchClubIDs(ctx, params, tiers); err != nil || len(clubIDs) > 0 {
			return clubIDs, err
		}
	}
	return nil, nil
}

func (s *Service) searchClubIDs(ctx context.Context, params db.SearchClubIDsParams, tiers []matchTier) (clubIDs []uuid.UUID, err error) {
	if params.Tiers, err = json.Marshal(tiers); err != nil {
		return nil, fmt.Errorf("encode match tiers: %w", err)
	}
	if clubIDs, err = s.store.SearchClubIDs(ctx, params); err != nil {
		return nil, fmt.Errorf("search clubs by name: %w", err)
	}
	return clubIDs, nil
}

package discovery

import (
	"context"
	"encoding/json"
	"fmt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/searchtext"
)

// NameQuery selects the clubs whose name matches Text and that pass Filters.
type NameQuery struct {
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
	filters, err := encodeFilters(query.Filters)
	if err != nil {
		return api.ClubList{}, err
	}
	tiers, err := json.Marshal(buildMatchTiers(searchtext.Normalize(query.Text)))
	if err != nil {
		return api.ClubList{}, fmt.Errorf("encode match tiers: %w", err)
	}
	now := s.now()
	params := db.SearchClubIDsParams{Tiers: tiers, RowLimit: maxListLength, Filters: filters, ViewerID: actor.UserID, Now: now}
	if query.Centre != nil {
		params.Lat, params.Lng, params.RadiusKm = &query.Centre.Lat, &query.Centre.Lng, query.RadiusKm
	}
	clubIDs, err := s.store.SearchClubIDs(ctx, params)
	if err != nil {
		return api.ClubList{}, fmt.Errorf("search clubs by name: %w", err)
	}
	return s.loadClubList(ctx, actor, now, clubIDs, query.Centre)
}

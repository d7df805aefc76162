package clubs

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/decisions"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/searchtext"
)

// UpdateClub replaces the details of a club. Its managers and moderators may call it; a moderator's
// edit is recorded as a decision.
func (s *Service) UpdateClub(ctx context.Context, actor access.Actor, clubID uuid.UUID, input api.ClubInput) error {
	input, err := cleanInput(input)
	if err != nil {
		return err
	}
	var club db.Club
	err = s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if club, err = LockVisibleClub(ctx, queries, actor, clubID); err != nil {
			return err
		}
		if actor.IsModerator {
			err = decisions.Record(ctx, queries, decisions.Decision{
				ModeratorID: actor.UserID, Action: decisions.EditClub, TargetID: clubID, CreatedAt: s.now(),
			})
		} else {
			err = CheckManager(ctx, queries, actor, clubID)
		}
		if err != nil {
			return err
		}
		return queries.UpdateClubDetails(ctx, s.buildUpdate(club, input))
	})
	if err != nil {
		return fmt.Errorf("update club %s: %w", clubID, err)
	}
	if IsPublic(club.Status) {
		s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicClub, ClubID: clubID})
	}
	return nil
}

func (s *Service) buildUpdate(club db.Club, input api.ClubInput) db.UpdateClubDetailsParams {
	position := api.Coordinates{Lat: input.Lat, Lng: input.Lng}
	location := s.cities.Locate(position)
	// An import can state a city that the table lacks. Correcting the pin within that area keeps it.
	if location == s.cities.Locate(api.Coordinates{Lat: club.Lat, Lng: club.Lng}) {
		location.City, location.Country = club.City, club.Country
	}
	hoursNote := club.HoursNote
	// A note without hours stands in for them. One beside hours is about public holidays, and stays.
	isNoteReplaced := len(club.Hours) == 0 && len(input.Hours) > 0
	if input.RemoveHoursNote || isNoteReplaced {
		hoursNote = ""
	}
	return db.UpdateClubDetailsParams{
		ID:              club.ID,
		Name:            input.Name,
		SearchName:      searchtext.Normalize(input.Name),
		Address:         input.Address,
		SearchAddress:   searchtext.Normalize(input.Address),
		Lat:             input.Lat,
		Lng:             input.Lng,
		Geohash:         geo.EncodeGeohash(position),
		City:            location.City,
		Country:         location.Country,
		TimeZone:        location.TimeZone,
		Website:         input.Website,
		StatedGenres:    input.Genres,
		StatedDressCode: input.DressCode,
		PriceLevel:      input.PriceLevel,
		Hours:           input.Hours,
		HoursNote:       hoursNote,
		OpenMinutes:     db.NewOpenMinutes(input.Hours),
		EditedAt:        s.now(),
	}
}

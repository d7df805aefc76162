package seed

import (
	"context"
	"fmt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
)

// clubDetails are the fields of the Add club form.
type clubDetails struct {
	Name       string
	Address    string
	Position   api.Coordinates
	Genres     []api.Genre
	DressCode  *api.DressCode `yaml:"dressCode"`
	PriceLevel *int           `yaml:"priceLevel"`
	Hours      []opening
	Website    string
}

type opening struct {
	Days []weekday
	Open string
	// Close is nil for an open end.
	Close *string
}

// club is an entry of a file in clubs/.
type club struct {
	clubDetails        `yaml:",inline"`
	RatingCountByStars map[int]int `yaml:"ratingCountByStars"`
	// Photos are newest first, so the first one is the cover.
	Photos  []string
	Manager string
	Events  []eventSeries
	// IsDescribedByMembers leaves the genres and the dress code to the ratings, as on an imported club.
	IsDescribedByMembers bool `yaml:"isDescribedByMembers"`
	IsClosed             bool `yaml:"isClosed"`
}

func (d clubDetails) buildInput() api.ClubInput {
	input := api.ClubInput{
		Name: d.Name, Address: d.Address, Lat: d.Position.Lat, Lng: d.Position.Lng,
		Genres: d.Genres, DressCode: d.DressCode, PriceLevel: d.PriceLevel, Website: d.Website,
	}
	for _, opening := range d.Hours {
		for _, day := range opening.Days {
			input.Hours = append(input.Hours, api.OpeningHours{Weekday: int(day), Open: opening.Open, Close: opening.Close})
		}
	}
	return input
}

// createClubs has the regulars submit the clubs in turn, and the moderator approve them.
func (l *loader) createClubs(ctx context.Context) error {
	l.setClock(historyDayCount)
	regulars := l.data.users.Regulars
	for index, club := range l.data.clubs {
		if err := l.createClub(ctx, l.actorsByName[regulars[index%len(regulars)]], club); err != nil {
			return fmt.Errorf("create club %q: %w", club.Name, err)
		}
	}
	return nil
}

func (l *loader) createClub(ctx context.Context, creator access.Actor, club club) error {
	input := club.buildInput()
	if club.IsDescribedByMembers {
		input.Genres, input.DressCode = nil, nil
	}
	clubID, err := l.services.Clubs.CreateClub(ctx, creator, input)
	if err != nil {
		return err
	}
	l.clubIDsByName[club.Name] = clubID
	if err := l.services.Moderation.ApproveClub(ctx, l.moderator, clubID); err != nil {
		return err
	}
	if club.Manager == "" {
		return nil
	}
	claim, err := l.services.Claims.CreateClaim(ctx, l.actorsByName[club.Manager], api.ClaimInput{
		ClubID: clubID, Note: "I handle the bookings at " + club.Name + ".",
	})
	if err != nil {
		return err
	}
	return l.services.Claims.ApproveClaim(ctx, l.moderator, claim.ID)
}

// closeClubs runs last, because a closed club takes no ratings or favourites.
func (l *loader) closeClubs(ctx context.Context) error {
	l.setClock(0)
	for _, club := range l.data.clubs {
		if !club.IsClosed {
			continue
		}
		if err := l.services.Moderation.CloseClub(ctx, l.moderator, l.clubIDsByName[club.Name]); err != nil {
			return fmt.Errorf("close club %q: %w", club.Name, err)
		}
	}
	return nil
}

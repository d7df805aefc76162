package seed

import (
	"context"
	"fmt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
)

// listIntervalDays is the time between two of the member's favourites, and between two follows.
const listIntervalDays = 16

// memberFile is member.yaml.
type memberFile struct {
	Name       string
	Favourites []string
	Follows    []string
	Visits     []visit
}

type visit struct {
	Club    string
	DaysAgo float64 `yaml:"daysAgo"`
	// Stars is 0 for a visit without a rating.
	Stars         int
	Text          string
	Photos        []string
	IsRecommended bool `yaml:"isRecommended"`
}

func (l *loader) addMemberActivity(ctx context.Context) error {
	member := l.actorsByName[l.data.member.Name]
	for index, clubName := range l.data.member.Favourites {
		l.setClock(float64(index+1) * listIntervalDays)
		if err := l.services.ClubLists.AddFavourite(ctx, member, l.clubIDsByName[clubName]); err != nil {
			return fmt.Errorf("favourite club %q: %w", clubName, err)
		}
	}
	for index, clubName := range l.data.member.Follows {
		l.setClock(float64(index+1) * listIntervalDays)
		if _, err := l.services.ClubLists.AddFollow(ctx, member, l.clubIDsByName[clubName]); err != nil {
			return fmt.Errorf("follow club %q: %w", clubName, err)
		}
	}
	for _, visit := range l.data.member.Visits {
		if err := l.addVisit(ctx, member, visit); err != nil {
			return fmt.Errorf("add visit to club %q: %w", visit.Club, err)
		}
	}
	return nil
}

func (l *loader) addVisit(ctx context.Context, member access.Actor, visit visit) error {
	l.setClock(visit.DaysAgo)
	clubID := l.clubIDsByName[visit.Club]
	if visit.Stars > 0 {
		if _, err := l.services.Ratings.SaveRating(ctx, member, clubID, api.RatingInput{Stars: visit.Stars, Text: visit.Text}); err != nil {
			return err
		}
	}
	for _, photoName := range visit.Photos {
		if _, err := l.uploadPhoto(ctx, member, clubID, photoName, l.data.texts.CaptionsByPhotoName[photoName]); err != nil {
			return err
		}
	}
	if visit.IsRecommended {
		_, err := l.services.Points.RecommendClub(ctx, member, clubID)
		return err
	}
	return nil
}

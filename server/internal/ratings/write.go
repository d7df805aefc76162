package ratings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/points"
	"nightpin.app/server/internal/usertext"
)

// SaveRating creates or replaces the actor's rating of an approved club. A hidden rating stays hidden,
// and one that a moderator removed neither counts nor earns points, even if it was deleted in between.
func (s *Service) SaveRating(ctx context.Context, actor access.Actor, clubID uuid.UUID, input api.RatingInput) (api.SavedRating, error) {
	input.Text = usertext.CleanParagraphs(input.Text)
	if err := usertext.CheckLanguage("text", input.Text); err != nil {
		return api.SavedRating{}, err
	}
	var saved api.SavedRating
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		club, err := clubs.LockForContribution(ctx, queries, actor, clubID)
		if err != nil {
			return err
		}
		if saved.PointsAwarded, err = s.writeRating(ctx, queries, actor.UserID, club, input); err != nil {
			return err
		}
		// Read after the award, which can raise the author's level.
		rating, err := FindOwnRating(ctx, queries, actor, clubID)
		saved.Rating = lo.FromPtr(rating)
		return err
	})
	if err != nil {
		return api.SavedRating{}, fmt.Errorf("save rating of club %s: %w", clubID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicRatings, ClubID: clubID})
	return saved, nil
}

// DeleteRating deletes the actor's rating of a club, with its stars and points. It is idempotent.
func (s *Service) DeleteRating(ctx context.Context, actor access.Actor, clubID uuid.UUID) error {
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		if err := clubs.LockForRemoval(ctx, queries, actor, clubID); err != nil {
			return err
		}
		deleted, err := queries.DeleteRating(ctx, db.DeleteRatingParams{UserID: actor.UserID, ClubID: clubID})
		if err != nil {
			return err
		}
		if err := updateAggregates(ctx, queries, clubID, deleted, db.Rating{}); err != nil {
			return err
		}
		return points.RevokePoints(ctx, queries, deleted.ID)
	})
	if db.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("delete rating of club %s: %w", clubID, err)
	}
	s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopicRatings, ClubID: clubID})
	return nil
}

// DeriveID returns the id of a user's rating of a club. A reposted rating gets the same id, so its
// reports still apply.
func DeriveID(clubID, userID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(clubID, userID[:])
}

func (s *Service) writeRating(ctx context.Context, queries *db.Queries, userID uuid.UUID, club db.Club, input api.RatingInput) (pointsAwarded int, err error) {
	previous, err := queries.GetOwnRating(ctx, db.GetOwnRatingParams{UserID: userID, ClubID: club.ID})
	isNew := db.IsNotFound(err)
	if err != nil && !isNew {
		return 0, err
	}
	current, err := queries.UpsertRating(ctx, db.UpsertRatingParams{
		ID:            DeriveID(club.ID, userID),
		ClubID:        club.ID,
		UserID:        userID,
		Stars:         input.Stars,
		DressCodeSeen: input.DressCodeSeen,
		GenresHeard:   lo.Uniq(input.GenresHeard),
		Text:          input.Text,
		SavedAt:       s.now(),
	})
	if err != nil {
		return 0, err
	}
	if err := updateAggregates(ctx, queries, club.ID, previous.Rating, current); err != nil {
		return 0, err
	}
	if !isNew || current.IsRemoved {
		return 0, nil
	}
	return points.AwardPoints(ctx, queries, points.Contribution{
		Rule: points.RateRule, UserID: userID, Club: club, SourceID: &current.ID, CreatedAt: current.CreatedAt,
	})
}

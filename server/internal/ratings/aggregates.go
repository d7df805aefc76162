package ratings

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
)

// countedValues is what one rating contributes to its club. The zero value contributes nothing.
type countedValues struct {
	stars     int
	genres    []api.Genre
	dressCode api.DressCode
}

func getCountedValues(rating db.Rating) countedValues {
	switch {
	case rating.IsRemoved:
		return countedValues{}
	case rating.Hidden:
		// The stars still count, so that reports alone cannot move an average.
		return countedValues{stars: rating.Stars}
	default:
		return countedValues{stars: rating.Stars, genres: rating.GenresHeard, dressCode: lo.FromPtr(rating.DressCodeSeen)}
	}
}

// updateAggregates updates the locked club for a rating that changed from previous to current. The
// zero db.Rating stands for a rating that does not exist.
func updateAggregates(ctx context.Context, queries *db.Queries, clubID uuid.UUID, previous, current db.Rating) error {
	subtracted, added := getCountedValues(previous), getCountedValues(current)
	if subtracted.stars != added.stars {
		if err := adjustCounters(ctx, queries, clubID, subtracted.stars, -1); err != nil {
			return err
		}
		if err := adjustCounters(ctx, queries, clubID, added.stars, 1); err != nil {
			return err
		}
	}
	if subtracted.dressCode != added.dressCode || !slices.Equal(subtracted.genres, added.genres) {
		if err := queries.RefreshMemberValues(ctx, []uuid.UUID{clubID}); err != nil {
			return fmt.Errorf("refresh member values of club %s: %w", clubID, err)
		}
	}
	return nil
}

func adjustCounters(ctx context.Context, queries *db.Queries, clubID uuid.UUID, stars, countDelta int) error {
	if stars == 0 {
		return nil
	}
	err := queries.AdjustRatingCounters(ctx, db.AdjustRatingCountersParams{ClubID: clubID, Stars: stars, CountDelta: countDelta})
	if err != nil {
		return fmt.Errorf("adjust rating counters of club %s: %w", clubID, err)
	}
	return nil
}

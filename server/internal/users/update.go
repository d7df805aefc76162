package users

import (
	"context"
	"fmt"
	"math"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/usertext"
)

const minDisplayNameLength = 2

// UpdateUser changes the fields that input sets. A location is stored only while background
// location is on, and is erased when it is turned off.
func (s *Service) UpdateUser(ctx context.Context, actor access.Actor, input api.UserInput) (api.User, error) {
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) error {
		user, err := LockUser(ctx, queries, actor.UserID)
		if err != nil {
			return err
		}
		profile, err := mergeProfile(user, input)
		if err != nil {
			return err
		}
		return queries.UpdateUserProfile(ctx, profile)
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", actor.UserID, err)
	}
	return s.GetUser(ctx, actor)
}

// ClearNameAndPicture removes the user's display name and picture. The caller discards
// unusedFileKeys after the commit.
func ClearNameAndPicture(ctx context.Context, queries *db.Queries, userID uuid.UUID) (unusedFileKeys []string, err error) {
	user, err := queries.LockUser(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("lock user %s: %w", userID, err)
	}
	if err := queries.ClearNameAndPicture(ctx, userID); err != nil {
		return nil, fmt.Errorf("clear name and picture of user %s: %w", userID, err)
	}
	if user.PictureID == nil {
		return nil, nil
	}
	return []string{media.BuildPictureKey(*user.PictureID)}, nil
}

func mergeProfile(user db.User, input api.UserInput) (db.UpdateUserProfileParams, error) {
	profile := db.UpdateUserProfileParams{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		BgLocation:  lo.FromPtrOr(input.BgLocation, user.BgLocation),
		LastLat:     user.LastLat,
		LastLng:     user.LastLng,
	}
	if input.DisplayName != nil {
		displayName := usertext.CleanLine(*input.DisplayName)
		if err := checkDisplayName(displayName); err != nil {
			return db.UpdateUserProfileParams{}, err
		}
		profile.DisplayName = &displayName
	}
	if location := input.LastLocation; location != nil {
		profile.LastLat, profile.LastLng = new(roundDegrees(location.Lat)), new(roundDegrees(location.Lng))
	}
	if !profile.BgLocation {
		profile.LastLat, profile.LastLng = nil, nil
	}
	return profile, nil
}

func checkDisplayName(displayName string) error {
	if err := usertext.CheckNotBlank("displayName", displayName); err != nil {
		return err
	}
	if utf8.RuneCountInString(displayName) < minDisplayNameLength {
		return apperror.NewInvalidField("displayName", fmt.Sprintf("Use at least %d characters.", minDisplayNameLength))
	}
	return usertext.CheckLanguage("displayName", displayName)
}

// roundDegrees rounds to two decimals, which locates a user to about one kilometre.
func roundDegrees(degrees float64) float64 {
	return math.Round(degrees*100) / 100
}

package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/levels"
)

// GetUser returns the actor as they see themselves.
func (s *Service) GetUser(ctx context.Context, actor access.Actor) (api.User, error) {
	return LoadUser(ctx, s.store.Queries, actor.UserID)
}

// LoadUser returns the user as they see themselves, with their e-mail address and location. It
// returns apperror.ErrUnauthenticated if the account was deleted during the request.
func LoadUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) (api.User, error) {
	row, err := queries.GetUserProfile(ctx, userID)
	if db.IsNotFound(err) {
		return api.User{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return api.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	levelStatus := levels.ComputeStatus(row.User.Points)
	user := api.User{
		PublicUser:       NewPublicUser(ctx, row.User),
		Email:            row.User.Email,
		Role:             deriveRole(row),
		Points:           row.User.Points,
		LevelProgress:    levelStatus.Progress,
		NextLevel:        levelStatus.Next,
		NeedsDisplayName: row.User.DisplayName == nil,
		HasPassword:      row.User.PasswordHash != nil,
		BgLocation:       row.User.BgLocation,
		ManagedClubIDs:   row.ManagedClubIds,
		FavouriteClubIDs: row.FavouriteClubIds,
		FollowedClubIDs:  row.FollowedClubIds,
		OpenClaimClubIDs: row.OpenClaimClubIds,
		PendingClubCount: row.PendingClubCount,
		CreatedAt:        row.User.CreatedAt,
	}
	if row.User.LastLat != nil {
		user.LastLocation = &api.Coordinates{Lat: *row.User.LastLat, Lng: *row.User.LastLng}
	}
	return user, nil
}

func deriveRole(row db.GetUserProfileRow) api.Role {
	switch {
	case row.User.IsModerator:
		return api.RoleModerator
	case len(row.ManagedClubIds) > 0:
		return api.RoleManager
	default:
		return api.RoleMember
	}
}

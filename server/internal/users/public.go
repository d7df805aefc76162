package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/levels"
	"nightpin.app/server/internal/media"
)

// defaultDisplayName is shown for a user who has not chosen a name, or whose name a moderator cleared.
const defaultDisplayName = "New member"

// ErrNotFound answers a request about another user who does not exist.
var ErrNotFound = apperror.New(api.ErrorCodeNotFound, "We couldn’t find that member.")

// NewPublicUser returns what other users can see of user. A suspension hides the picture.
func NewPublicUser(ctx context.Context, user db.User) api.PublicUser {
	publicUser := api.PublicUser{
		ID:          user.ID,
		DisplayName: lo.FromPtrOr(user.DisplayName, defaultDisplayName),
		Level:       levels.ComputeStatus(user.Points).Level,
	}
	if user.PictureID != nil && user.SuspendedAt == nil {
		publicUser.PhotoURL = new(media.BuildPictureURL(ctx, *user.PictureID))
	}
	return publicUser
}

// NewPublicUsers applies NewPublicUser to each of rows.
func NewPublicUsers(ctx context.Context, rows []db.User) []api.PublicUser {
	return lo.Map(rows, func(user db.User, _ int) api.PublicUser { return NewPublicUser(ctx, user) })
}

// LoadPublicUsersByID returns the users with userIDs, without those who have deleted their account.
func LoadPublicUsersByID(ctx context.Context, queries *db.Queries, userIDs []uuid.UUID) (map[uuid.UUID]api.PublicUser, error) {
	rows, err := queries.ListUsersByID(ctx, userIDs)
	if err != nil {
		return nil, fmt.Errorf("load %d users: %w", len(userIDs), err)
	}
	return lo.SliceToMap(rows, func(user db.User) (uuid.UUID, api.PublicUser) {
		return user.ID, NewPublicUser(ctx, user)
	}), nil
}

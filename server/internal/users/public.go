package users

import (
	"context"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/levels"
	"nightpin.app/server/internal/media"
)

// defaultDisplayName is shown until the user has chosen a name.
const defaultDisplayName = "New member"

// NewPublicUser returns what other users can see of user.
func NewPublicUser(ctx context.Context, user db.User) api.PublicUser {
	publicUser := api.PublicUser{
		ID:          user.ID,
		DisplayName: lo.FromPtrOr(user.DisplayName, defaultDisplayName),
		Level:       levels.ComputeStanding(user.Points).Level,
	}
	if user.PictureID != nil {
		publicUser.PhotoURL = new(media.BuildPictureURL(ctx, *user.PictureID))
	}
	return publicUser
}

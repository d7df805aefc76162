package httpapi

import (
	"nightpin.app/server/internal/accounts"
	"nightpin.app/server/internal/activity"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/blocks"
	"nightpin.app/server/internal/claims"
	"nightpin.app/server/internal/clubdetail"
	"nightpin.app/server/internal/clublists"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/discovery"
	"nightpin.app/server/internal/events"
	"nightpin.app/server/internal/geosearch"
	"nightpin.app/server/internal/moderation"
	"nightpin.app/server/internal/photos"
	"nightpin.app/server/internal/pictures"
	"nightpin.app/server/internal/points"
	"nightpin.app/server/internal/ratings"
	"nightpin.app/server/internal/reports"
	"nightpin.app/server/internal/users"
)

// Services are the features that the handlers call.
type Services struct {
	Sessions   *auth.Sessions
	Accounts   *accounts.Service
	Activity   *activity.Service
	Auth       *auth.Service
	Blocks     *blocks.Service
	Claims     *claims.Service
	ClubDetail *clubdetail.Service
	ClubLists  *clublists.Service
	Clubs      *clubs.Service
	Discovery  *discovery.Service
	Events     *events.Service
	GeoSearch  *geosearch.Service
	Moderation *moderation.Service
	Photos     *photos.Service
	Pictures   *pictures.Service
	Points     *points.Service
	Ratings    *ratings.Service
	Reports    *reports.Service
	Users      *users.Service
}

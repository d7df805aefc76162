package app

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
	"nightpin.app/server/internal/httpapi"
	"nightpin.app/server/internal/jobs"
	"nightpin.app/server/internal/live"
	"nightpin.app/server/internal/moderation"
	"nightpin.app/server/internal/photos"
	"nightpin.app/server/internal/pictures"
	"nightpin.app/server/internal/points"
	"nightpin.app/server/internal/ratings"
	"nightpin.app/server/internal/reports"
	"nightpin.app/server/internal/users"
)

// NewServices builds the feature services, which publish their changes to publisher.
func NewServices(dependencies Dependencies, publisher live.Publisher) httpapi.Services {
	store, bucket, cities := dependencies.Store, dependencies.Bucket, dependencies.Cities
	logger, now := dependencies.Logger, dependencies.Now
	sessions := auth.NewSessions(store, dependencies.Config.JWTSecret, now)
	mailQueue := jobs.NewQueue(dependencies.Redis, dependencies.Config.RedisNamespace)

	return httpapi.Services{
		Sessions:   sessions,
		Accounts:   accounts.NewService(store, bucket, publisher, logger),
		Activity:   activity.NewService(store),
		Auth:       auth.NewService(store, sessions, mailQueue, dependencies.Mailer, dependencies.Config, dependencies.BcryptCost, now),
		Blocks:     blocks.NewService(store, now),
		Claims:     claims.NewService(store, publisher, now),
		ClubDetail: clubdetail.NewService(store, now),
		ClubLists:  clublists.NewService(store, publisher, now),
		Clubs:      clubs.NewService(store, cities, publisher, now),
		Discovery:  discovery.NewService(store, cities, now),
		Events:     events.NewService(store, publisher, now),
		GeoSearch:  geosearch.NewService(store, cities),
		Moderation: moderation.NewService(store, publisher, now),
		Photos:     photos.NewService(store, bucket, publisher, logger, now),
		Pictures:   pictures.NewService(store, bucket, logger),
		Points:     points.NewService(store, now),
		Ratings:    ratings.NewService(store, publisher, now),
		Reports:    reports.NewService(store, bucket, publisher, logger, now),
		Users:      users.NewService(store),
	}
}

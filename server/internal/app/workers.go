package app

import (
	"context"

	"golang.org/x/sync/errgroup"

	"nightpin.app/server/internal/counters"
	"nightpin.app/server/internal/jobs"
	"nightpin.app/server/internal/media"
)

// RunWorkers runs the jobs and relays live updates until ctx is done, and then closes the WebSockets.
func (a *App) RunWorkers(ctx context.Context) error {
	defer a.hub.Close()
	worker := jobs.Worker{
		RedisURL:          a.dependencies.Config.RedisURL,
		QueueName:         a.dependencies.Config.RedisNamespace,
		DeliverSignInMail: a.Services.Auth.DeliverSignInMail,
		PeriodicJobs:      a.listPeriodicJobs(),
		ObserveJob:        a.Metrics.ObserveJob,
		Logger:            a.dependencies.Logger,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return worker.Run(ctx) })
	a.relay.Run(ctx)
	return group.Wait()
}

// The daily jobs run at 10:00 UTC, when the clubs of most hotspots are closed.
func (a *App) listPeriodicJobs() []jobs.PeriodicJob {
	store, bucket, now := a.dependencies.Store, a.dependencies.Bucket, a.dependencies.Now
	return []jobs.PeriodicJob{
		{Name: "delete_expired_sign_ins", Schedule: "15 * * * *", Run: a.Services.Auth.DeleteExpiredRecords},
		{Name: "repair_counters", Schedule: "0 10 * * *", Run: func(ctx context.Context) (int, error) {
			return counters.Repair(ctx, store)
		}},
		{Name: "delete_orphaned_files", Schedule: "0 10 * * *", Run: func(ctx context.Context) (int, error) {
			return media.DeleteOrphanedFiles(ctx, store, bucket, now())
		}},
	}
}

package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	periodicJobTimeout       = 30 * time.Minute
	maxPeriodicJobRetryCount = 3
)

// PeriodicJob is maintenance that runs on a schedule.
type PeriodicJob struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	// Run returns the number of rows or files that it changed.
	Run func(ctx context.Context) (int, error)
}

func (w Worker) registerPeriodicJob(scheduler *asynq.Scheduler, mux *asynq.ServeMux, job PeriodicJob) error {
	mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
		changedCount, err := job.Run(ctx)
		if err != nil {
			return err
		}
		w.Logger.Info("job finished", "job", job.Name, "changedCount", changedCount)
		return nil
	})
	// Every server's scheduler enqueues the job. Unique drops the copies while one is queued or running.
	_, err := scheduler.Register(job.Schedule, asynq.NewTask(job.Name, nil),
		asynq.Queue(w.QueueName), asynq.Unique(periodicJobTimeout),
		asynq.Timeout(periodicJobTimeout), asynq.MaxRetry(maxPeriodicJobRetryCount))
	if err != nil {
		return fmt.Errorf("schedule job %s at %q: %w", job.Name, job.Schedule, err)
	}
	return nil
}

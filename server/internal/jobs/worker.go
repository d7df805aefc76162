package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"nightpin.app/server/internal/auth"
)

const (
	workerConcurrency = 8
	// A user is waiting for the mail, so both intervals are a fraction of asynq's defaults.
	taskCheckInterval  = 200 * time.Millisecond
	retryCheckInterval = time.Second
	maxRetryDelay      = 30 * time.Second
)

// Worker runs the queued tasks and schedules the periodic jobs.
type Worker struct {
	RedisURL          string
	QueueName         string
	DeliverSignInMail func(ctx context.Context, codeID uuid.UUID) error
	PeriodicJobs      []PeriodicJob
	// ObserveJob is called after each run, with its error or nil.
	ObserveJob func(name string, err error)
	Logger     *slog.Logger
}

// Run works until ctx is done, and then lets the running tasks finish. It reconnects to Redis.
func (w Worker) Run(ctx context.Context) error {
	redisOptions, err := redis.ParseURL(w.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	connector, logger := redisConnector{*redisOptions}, asynqLogger{w.Logger}

	mux := asynq.NewServeMux()
	mux.Use(w.observeTasks)
	mux.HandleFunc(signInMailTaskType, w.handleSignInMail)
	scheduler := asynq.NewScheduler(connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	for _, job := range w.PeriodicJobs {
		if err := w.registerPeriodicJob(scheduler, mux, job); err != nil {
			return err
		}
	}

	server := asynq.NewServer(connector, asynq.Config{
		Queues:                   map[string]int{w.QueueName: 1},
		Concurrency:              workerConcurrency,
		TaskCheckInterval:        taskCheckInterval,
		DelayedTaskCheckInterval: retryCheckInterval,
		RetryDelayFunc:           computeRetryDelay,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

func (w Worker) handleSignInMail(ctx context.Context, task *asynq.Task) error {
	codeID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse sign-in code id: %w: %w", err, asynq.SkipRetry)
	}
	err = w.DeliverSignInMail(ctx, codeID)
	if errors.Is(err, auth.ErrRecipientRejected) {
		return fmt.Errorf("%w: %w", err, asynq.SkipRetry)
	}
	return err
}

func (w Worker) observeTasks(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		err := next.ProcessTask(ctx, task)
		if err != nil {
			w.Logger.Error("job failed", "job", task.Type(), "error", err)
		}
		w.ObserveJob(task.Type(), err)
		return err
	})
}

// computeRetryDelay returns 1, 2, 5, 10, 17 and 26 seconds, and then maxRetryDelay.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Duration(1+retryCount*retryCount)*time.Second, maxRetryDelay)
}

// redisConnector gives asynq clients of its own. Its scheduler reports an error when it shuts down
// on a shared one.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

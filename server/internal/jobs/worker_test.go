package jobs_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apitest/redistest"
	"nightpin.app/server/internal/auth"
	"nightpin.app/server/internal/jobs"
)

// startWorker runs worker until the test ends. It returns the worker's queue and the result of each job.
func startWorker(t *testing.T, worker jobs.Worker) (*jobs.Queue, <-chan error) {
	t.Helper()
	redisServer, jobResults, runErrors := redistest.NewServer(t), make(chan error, 100), make(chan error)
	worker.RedisURL, worker.QueueName = redisServer.URL, redisServer.Namespace
	worker.ObserveJob = func(_ string, err error) { jobResults <- err }
	worker.Logger = slog.New(slog.DiscardHandler)
	go func() { runErrors <- worker.Run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-runErrors) })
	return jobs.NewQueue(redisServer.Client, redisServer.Namespace), jobResults
}

func TestFailedMailIsRetriedWithTheSameCodeID(t *testing.T) {
	t.Parallel()
	expected, codeIDs := uuid.New(), make(chan uuid.UUID, 100)
	queue, _ := startWorker(t, jobs.Worker{DeliverSignInMail: func(_ context.Context, codeID uuid.UUID) error {
		codeIDs <- codeID
		return assert.AnError
	}})

	require.NoError(t, queue.EnqueueSignInMail(t.Context(), expected))

	apitest.ReceiveValue(t, codeIDs)
	assert.Equal(t, expected, apitest.ReceiveValue(t, codeIDs))
}

func TestMailToARejectedRecipientIsNotRetried(t *testing.T) {
	t.Parallel()
	queue, jobResults := startWorker(t, jobs.Worker{DeliverSignInMail: func(context.Context, uuid.UUID) error {
		return auth.ErrRecipientRejected
	}})

	require.NoError(t, queue.EnqueueSignInMail(t.Context(), uuid.New()))

	assert.ErrorIs(t, apitest.ReceiveValue(t, jobResults), asynq.SkipRetry)
}

func TestPeriodicJobRunsAndItsResultIsObserved(t *testing.T) {
	t.Parallel()
	job := jobs.PeriodicJob{Name: "fail", Schedule: "@every 1s", Run: func(context.Context) (int, error) { return 0, assert.AnError }}

	_, jobResults := startWorker(t, jobs.Worker{PeriodicJobs: []jobs.PeriodicJob{job}})

	assert.ErrorIs(t, apitest.ReceiveValue(t, jobResults), assert.AnError)
}

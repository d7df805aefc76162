// Package jobs runs background work through asynq. Delivery is at least once, so every job is safe
// to run twice.
package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	signInMailTaskType = "send_sign_in_mail"
	// enqueueTimeout bounds how long a request waits for an unreachable Redis.
	enqueueTimeout = 2 * time.Second
	mailTimeout    = time.Minute
	// maxMailRetryCount lasts, at computeRetryDelay, beyond the time in which a mail is still sent.
	maxMailRetryCount = 40
)

// Queue adds tasks for the worker of any server. It implements auth.MailQueue.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns the queue with the given name.
func NewQueue(redisClient *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), name: name}
}

// EnqueueSignInMail queues the delivery of a mail. Redis sees only codeID.
func (q *Queue) EnqueueSignInMail(ctx context.Context, codeID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(signInMailTaskType, []byte(codeID.String()))
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(maxMailRetryCount), asynq.Timeout(mailTimeout))
	if err != nil {
		return fmt.Errorf("enqueue mail of sign-in code %s: %w", codeID, err)
	}
	return nil
}

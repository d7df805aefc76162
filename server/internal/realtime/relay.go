package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"nightpin.app/server/api"
)

const (
	outboxCapacity     = 4096
	publishTimeout     = 2 * time.Second
	failureLogInterval = time.Minute
)

// relayMessage is what servers exchange through Redis.
type relayMessage struct {
	SenderID uuid.UUID      `json:"senderId"`
	Update   api.LiveUpdate `json:"update"`
}

// Relay is the live.Publisher of a server.
type Relay struct {
	id          uuid.UUID
	hub         *Hub
	redisClient *redis.Client
	channelName string
	outbox      chan api.LiveUpdate
	logger      *slog.Logger
}

// NewRelay returns a relay between hub and the hubs of the other servers in namespace.
func NewRelay(hub *Hub, redisClient *redis.Client, namespace string, logger *slog.Logger) *Relay {
	return &Relay{
		id: uuid.New(), hub: hub, redisClient: redisClient, channelName: namespace + ":live",
		outbox: make(chan api.LiveUpdate, outboxCapacity), logger: logger,
	}
}

// Publish gives update to this server's clients directly, so they get it even while Redis is down.
func (r *Relay) Publish(update api.LiveUpdate) {
	r.hub.Broadcast(update)
	select {
	case r.outbox <- update:
	default: // Redis is down or slow. The other servers' clients see the change when they next load.
	}
}

// Run exchanges updates with the other servers until ctx is done. It reconnects to Redis.
func (r *Relay) Run(ctx context.Context) {
	var goroutines sync.WaitGroup
	goroutines.Go(func() { r.sendUpdates(ctx) })
	goroutines.Go(func() { r.receiveUpdates(ctx) })
	goroutines.Wait()
}

func (r *Relay) sendUpdates(ctx context.Context) {
	failureLog := rate.Sometimes{Interval: failureLogInterval}
	for {
		select {
		case update := <-r.outbox:
			if err := r.sendUpdate(ctx, update); err != nil && ctx.Err() == nil {
				failureLog.Do(func() { r.logger.Warn("live updates do not reach other servers", "error", err) })
			}
		case <-ctx.Done():
			return
		}
	}
}

func (r *Relay) sendUpdate(ctx context.Context, update api.LiveUpdate) error {
	payload, err := json.Marshal(relayMessage{SenderID: r.id, Update: update})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return r.redisClient.Publish(ctx, r.channelName, payload).Err()
}

func (r *Relay) receiveUpdates(ctx context.Context) {
	subscription := r.redisClient.Subscribe(ctx, r.channelName)
	// go-redis reconnects and resubscribes by itself. Only Close ends the loop.
	redisMessages := subscription.Channel()
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for redisMessage := range redisMessages {
		var message relayMessage
		if err := json.Unmarshal([]byte(redisMessage.Payload), &message); err != nil {
			r.logger.Warn("ignoring a malformed live update", "channel", r.channelName, "error", err)
		} else if message.SenderID != r.id {
			r.hub.Broadcast(message.Update)
		}
	}
}

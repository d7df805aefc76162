// Package app wires the server's packages together. The production entry, the development entry
// and the tests differ only in the Dependencies that they hand in.
package app

import (
	"cmp"
	"net/http"

	"nightpin.app/server/internal/httpapi"
	"nightpin.app/server/internal/live"
	"nightpin.app/server/internal/realtime"
	"nightpin.app/server/internal/telemetry"
)

// App is one server.
type App struct {
	Handler  http.Handler
	Services httpapi.Services
	Metrics  *telemetry.Metrics

	dependencies Dependencies
	hub          *realtime.Hub
	relay        *realtime.Relay
}

// New builds the services and the HTTP handler. It starts no goroutine and opens no connection.
func New(dependencies Dependencies) (*App, error) {
	dependencies.Logger = telemetry.AddRequestIDs(dependencies.Logger)
	hub := realtime.NewHub(dependencies.Config.AllowedOrigins)
	relay := realtime.NewRelay(hub, dependencies.Redis, dependencies.Config.RedisNamespace, dependencies.Logger)
	metrics := telemetry.NewMetrics(dependencies.Store.Pool, hub.CountClients)
	services := NewServices(dependencies, cmp.Or[live.Publisher](dependencies.Publisher, relay))

	handler, err := httpapi.NewRouter(httpapi.Options{
		Config:      dependencies.Config,
		Services:    services,
		Store:       dependencies.Store,
		LiveHandler: hub,
		Metrics:     metrics,
		Logger:      dependencies.Logger,
	})
	if err != nil {
		return nil, err
	}
	return &App{Handler: handler, Services: services, Metrics: metrics, dependencies: dependencies, hub: hub, relay: relay}, nil
}

// Package app wires the server's packages together. The production entry, the development entry
// and the tests differ only in the Dependencies that they hand in.
package app

import (
	"log/slog"
	"net/http"
	"time"

	"gocloud.dev/blob"

	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/httpapi"
	"nightpin.app/server/internal/live"
)

// Dependencies are what an entry point provides. It also closes them.
type Dependencies struct {
	Config    config.Config
	Store     *db.Store
	Bucket    *blob.Bucket
	Cities    *geocoder.Table
	Publisher live.Publisher
	Logger    *slog.Logger
	Now       func() time.Time
}

// App is one server.
type App struct {
	Handler  http.Handler
	Services httpapi.Services
}

// New builds the services and the HTTP handler.
func New(dependencies Dependencies) (*App, error) {
	services := newServices(dependencies, dependencies.Publisher)
	handler, err := httpapi.NewRouter(httpapi.Options{
		Config:   dependencies.Config,
		Services: services,
		Store:    dependencies.Store,
		Logger:   dependencies.Logger,
	})
	if err != nil {
		return nil, err
	}
	return &App{Handler: handler, Services: services}, nil
}

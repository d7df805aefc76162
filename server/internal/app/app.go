// Package app wires the server's packages together. The production entry, the development entry
// and the tests differ only in the Dependencies that they hand in.
package app

import (
	"net/http"

	"nightpin.app/server/internal/httpapi"
)

// App is one server.
type App struct {
	Handler  http.Handler
	Services httpapi.Services

	dependencies Dependencies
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
	return &App{Handler: handler, Services: services, dependencies: dependencies}, nil
}

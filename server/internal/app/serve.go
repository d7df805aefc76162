package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"nightpin.app/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32_000
)

// Serve answers requests on listener, serves the metrics and runs the workers until ctx is done.
// It then lets running requests and jobs finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	if address := a.dependencies.Config.MetricsAddress; address != "" {
		metricsListener, err := net.Listen("tcp", address)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return a.serveHTTP(ctx, metricsListener, a.Metrics.NewHandler()) })
	}
	// The workers stop after the last request, whose live update and mail they still handle.
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error { return a.RunWorkers(workerCtx) })
	group.Go(func() error {
		defer stopWorkers()
		return a.serveHTTP(ctx, listener, a.Handler)
	})
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	logger := a.dependencies.Logger
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.TransferTimeout,
		WriteTimeout:      httpapi.TransferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		logger.Warn("closing connections with unfinished requests", "error", err)
		return server.Close()
	}
	return nil
}

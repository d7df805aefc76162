// Command dev runs the server for development. It creates, migrates and seeds its own database,
// and hands in stand-ins for Redis and SMTP unless REDIS_URL or SMTP_URL is set.
//
// It expects server/ as the working directory: go -C server run ./dev
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"nightpin.app/server/dev/seed"
	"nightpin.app/server/internal/app"
)

const seedDirectory = "../dev/seed"

const startMessage = `
Nightpin is running on the database %s.
  API              %s
  Browser preview  http://localhost:8082
  Metro (phones)   http://localhost:8081
The test logins are in dev/README.md.

`

type options struct {
	databaseName            string
	shouldReset, shouldSeed bool
}

func main() {
	var options options
	flag.StringVar(&options.databaseName, "database", "nightpin_dev", "`name` of the database to create on the server at DATABASE_URL")
	flag.BoolVar(&options.shouldReset, "reset", false, "recreate the database and its media directory")
	flag.BoolVar(&options.shouldSeed, "seed", true, "load the demo data")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx, options); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options options) error {
	settings, err := loadSettings(options.databaseName)
	if err != nil {
		return err
	}
	// Listening first stops a second server before it can reset the database of the first.
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	defer listener.Close()
	apiURL := cmp.Or(settings.PublicURL, fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port))
	mailer, err := newMailer(settings, apiURL)
	if err != nil {
		return err
	}

	store, err := prepareDatabase(ctx, settings.DatabaseURL, options)
	if err != nil {
		return err
	}
	defer store.Close()
	if options.shouldReset {
		if err := os.RemoveAll(getMediaDirectory(options.databaseName)); err != nil {
			return fmt.Errorf("reset media directory: %w", err)
		}
	}
	if settings.RedisURL == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		settings.RedisURL = "redis://" + redisServer.Addr()
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	dependencies, closeDependencies, err := app.OpenDependencies(ctx, settings, store, mailer, logger)
	if err != nil {
		return err
	}
	defer closeDependencies()
	if options.shouldSeed {
		fmt.Println("Loading the demo data.")
		if err := seed.Load(ctx, dependencies, seedDirectory); err != nil {
			return err
		}
	}

	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	fmt.Printf(startMessage, options.databaseName, apiURL)
	return application.Serve(ctx, listener)
}

package main

import (
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/mail"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE:  runServe,
	}
}

func runServe(command *cobra.Command, _ []string) error {
	ctx := command.Context()
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(command.OutOrStdout(), &slog.HandlerOptions{Level: settings.LogLevel}))
	mailer, err := mail.NewSMTPMailer(settings)
	if err != nil {
		return err
	}
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()
	dependencies, closeDependencies, err := app.OpenDependencies(ctx, settings, store, mailer, logger)
	if err != nil {
		return err
	}
	defer closeDependencies()

	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

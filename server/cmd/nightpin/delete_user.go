package main

import (
	"fmt"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/accounts"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/live"
	"nightpin.app/server/internal/media"
)

func newDeleteUserCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "delete-user EMAIL",
		Short: "Delete an account and its files, as Delete account in the app does",
		Args:  cobra.ExactArgs(1),
		RunE:  runDeleteUser,
	}
}

func runDeleteUser(command *cobra.Command, arguments []string) error {
	ctx, email := command.Context(), arguments[0]
	bucketURL, err := config.LoadVariable(env.ToMap(os.Environ()), "MEDIA_BUCKET_URL")
	if err != nil {
		return err
	}
	bucket, err := media.OpenBucket(ctx, bucketURL)
	if err != nil {
		return err
	}
	defer bucket.Close()
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()

	userID, err := findUserID(ctx, store, email)
	if err != nil {
		return err
	}
	service := accounts.NewService(store, bucket, live.Discard, slog.Default())
	if err := service.DeleteUser(ctx, access.Actor{UserID: userID}); err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "The account of %s is deleted.\n", email)
	return err
}

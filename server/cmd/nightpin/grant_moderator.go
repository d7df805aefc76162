package main

import (
	"fmt"

	"github.com/spf13/cobra"
)

func newGrantModeratorCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "grant-moderator EMAIL",
		Short: "Make the user with this e-mail address a moderator",
		Args:  cobra.ExactArgs(1),
		RunE:  runGrantModerator,
	}
}

func runGrantModerator(command *cobra.Command, arguments []string) error {
	ctx, email := command.Context(), arguments[0]
	store, err := openStore(ctx)
	if err != nil {
		return err
	}
	defer store.Close()

	userID, err := findUserID(ctx, store, email)
	if err != nil {
		return err
	}
	if err := store.GrantModerator(ctx, userID); err != nil {
		return fmt.Errorf("grant moderator role to user %s: %w", userID, err)
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "%s is a moderator.\n", email)
	return err
}

package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"nightpin.app/server/internal/auth"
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
	email, err := auth.NormalizeEmail(arguments[0])
	if err != nil {
		return fmt.Errorf("EMAIL %q is not an e-mail address", arguments[0])
	}
	store, err := openStore(command.Context())
	if err != nil {
		return err
	}
	defer store.Close()

	updatedRowCount, err := store.GrantModerator(command.Context(), email)
	if err != nil {
		return fmt.Errorf("grant moderator role to %s: %w", email, err)
	}
	// Creating the account here would give the role to whoever owns a mistyped address.
	if updatedRowCount == 0 {
		return fmt.Errorf("no user has the address %s; sign in with it once, then run this command again", email)
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "%s is a moderator.\n", email)
	return err
}

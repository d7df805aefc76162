// Command nightpin is the production server and its administration commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// With the default handlers restored, a second signal ends a slow shutdown.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:               "nightpin",
		Short:             "The Nightpin server",
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
		// Usage is printed for wrong arguments, but not for errors of a running command.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	root.AddCommand(newMigrateCommand(), newServeCommand(), newImportClubsCommand(), newGrantModeratorCommand(), newDeleteUserCommand())
	return root
}

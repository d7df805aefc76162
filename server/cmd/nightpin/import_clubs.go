package main

import (
	"fmt"
	"io"
	"os"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/importer"
)

func newImportClubsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-clubs FILE",
		Short: "Import approved clubs from an OpenStreetMap export or a spreadsheet",
		Long: `Import approved clubs from GeoJSON, Overpass JSON, CSV or TSV, in one transaction.

A spreadsheet needs the columns name, lat and lng. A record updates the club with its
OpenStreetMap id, or else the club of the same name within 100 m, unless a person has edited it.`,
		Args: cobra.ExactArgs(1),
		RunE: runImportClubs,
	}
}

func runImportClubs(command *cobra.Command, arguments []string) error {
	path := arguments[0]
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	cities, err := geocoder.Load()
	if err != nil {
		return err
	}
	store, err := openStore(command.Context())
	if err != nil {
		return err
	}
	defer store.Close()

	service := importer.NewService(store, cities, time.Now)
	report, err := service.ImportClubs(command.Context(), content, newProgressBar(command.ErrOrStderr()))
	if err != nil {
		return fmt.Errorf("import %s: %w", path, err)
	}
	_, err = fmt.Fprint(command.OutOrStdout(), report)
	return err
}

func newProgressBar(output io.Writer) importer.ProgressFunc {
	bar := progressbar.NewOptions(1,
		progressbar.OptionSetWriter(output),
		progressbar.OptionSetDescription("Importing"),
		progressbar.OptionShowCount(),
		progressbar.OptionOnCompletion(func() { fmt.Fprintln(output) }),
	)
	return func(completedCount, totalCount int) {
		bar.ChangeMax(totalCount)
		_ = bar.Set(completedCount) // A failure to draw must not end the import.
	}
}

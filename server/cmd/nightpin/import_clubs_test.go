package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db/dbtest"
)

func importClubsFile(t *testing.T, content string) (stdout, stderr string, err error) {
	t.Helper()
	t.Setenv("DATABASE_URL", dbtest.CreateDatabase(t))
	path := filepath.Join(t.TempDir(), "clubs.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))

	var output, errorOutput strings.Builder
	command := newImportClubsCommand()
	command.SetArgs([]string{path})
	command.SetOut(&output)
	command.SetErr(&errorOutput)
	err = command.ExecuteContext(t.Context())
	return output.String(), errorOutput.String(), err
}

func TestImportClubsPrintsTheReportApartFromTheProgress(t *testing.T) {
	stdout, stderr, err := importClubsFile(t, "name,lat,lng\nA,52.5,13.4\nB,52.5,13.4\n")

	require.NoError(t, err)
	assert.Equal(t, "2 created, 0 updated, 0 unchanged, 0 skipped\n", stdout)
	assert.Contains(t, stderr, "(2/2)")
}

func TestImportClubsNamesTheMalformedFile(t *testing.T) {
	_, _, err := importClubsFile(t, "name,city\nA,Berlin\n")

	assert.ErrorContains(t, err, "clubs.csv: found no header row")
}

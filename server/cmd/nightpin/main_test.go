package main

import (
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

// runMainVariable makes the test binary act as nightpin, which saves linking a second one.
const runMainVariable = "NIGHTPIN_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	dbtest.RunTests(m)
}

// newProcess returns a nightpin process that has no other variables than environment.
func newProcess(t *testing.T, environment []string, arguments ...string) *exec.Cmd {
	t.Helper()
	executable, err := os.Executable()
	require.NoError(t, err)
	process := exec.CommandContext(t.Context(), executable, arguments...)
	process.Env = append([]string{runMainVariable + "=1"}, environment...)
	process.Dir = t.TempDir() // The binary must not depend on the checkout.
	return process
}

func runOnDatabase(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	output, err := newProcess(t, []string{"DATABASE_URL=" + databaseURL}, arguments...).CombinedOutput()
	return string(output), err
}

func TestBinaryLinksNoDevelopmentCode(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	require.Contains(t, string(output), "nightpin.app/server/internal/app\n")
	for importPath := range strings.FieldsSeq(string(output)) {
		assert.NotRegexp(t, `^nightpin\.app/server/(dev|.*test$)|miniredis|testify|pgtestdb`, importPath)
	}
}

func TestMigrateCanRunTwiceWithOnlyTheDatabaseURL(t *testing.T) {
	t.Parallel()
	databaseURL := dbtest.CreateEmptyDatabase(t)

	for range 2 {
		output, err := runOnDatabase(t, databaseURL, "migrate")
		require.NoError(t, err, output)
	}

	store, err := db.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	defer store.Close()
	assert.NoError(t, store.CheckMigrated(t.Context()))
}

func TestGrantModeratorAcceptsTheAddressInAnyCase(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	dbtest.CreateUser(t, store, dbtest.User{Email: "mia@example.com"})
	dbtest.CreateUser(t, store, dbtest.User{Email: "ben@example.com"})

	output, err := runOnDatabase(t, store.Pool.Config().ConnString(), "grant-moderator", "Mia@Example.com")

	require.NoError(t, err, output)
	actual := dbtest.QueryValue[[]string](t, store, `SELECT array_agg(email) FROM users WHERE is_moderator`)
	assert.Equal(t, []string{"mia@example.com"}, actual)
}

func TestGrantModeratorRefusesAnUnknownAddress(t *testing.T) {
	t.Parallel()
	output, err := runOnDatabase(t, dbtest.CreateDatabase(t), "grant-moderator", "mia@example.com")

	require.Error(t, err)
	assert.Contains(t, output, "no user has the address mia@example.com")
}

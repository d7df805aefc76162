package main

import (
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

package discovery_test

import (
	"testing"

	"nightpin.app/server/internal/db/dbtest"
)

func TestMain(m *testing.M) {
	dbtest.RunTests(m)
}

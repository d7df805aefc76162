package db_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/db/dbtest"
)

const testUUID = "01234567-89ab-4def-8123-456789abcdef"

func TestUUIDsAreWrittenUnchanged(t *testing.T) {
	t.Parallel()
	id := uuid.MustParse(testUUID)

	actual := dbtest.QueryValue[[]string](t, dbtest.NewStore(t), `SELECT ($1::uuid || $2::uuid[])::text[]`, id, []uuid.UUID{uuid.Nil, id})

	assert.Equal(t, []string{testUUID, uuid.Nil.String(), testUUID}, actual)
}

func TestUUIDsAreReadUnchanged(t *testing.T) {
	t.Parallel()
	actual := dbtest.QueryValue[[]uuid.UUID](t, dbtest.NewStore(t), `SELECT ARRAY[$1::text::uuid]`, testUUID)

	assert.Equal(t, []uuid.UUID{uuid.MustParse(testUUID)}, actual)
}

func TestNullIsReadAsTheZeroValueOfAUUIDOrItsPointer(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)

	assert.Zero(t, dbtest.QueryValue[uuid.UUID](t, store, `SELECT NULL::uuid`))
	assert.Nil(t, dbtest.QueryValue[*uuid.UUID](t, store, `SELECT NULL::uuid`))
}

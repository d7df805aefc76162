package httpapi_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/paging"
)

func TestClubQueueHoldsPendingClubsOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateClub(dbtest.Club{})
	expected := lo.Times(paging.PageSize+1, func(int) uuid.UUID {
		server.Clock.Advance(time.Minute)
		return submitClub(server.SignInAsMember(), newClubInput("Lichthof")).ID
	})

	assert.Equal(t, expected, listIDsOfAllPages(server.SignInAsModerator(), "/moderation/clubs"))
}

func TestPendingClubNamesItsCreator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitClub(server.SignInAs(dbtest.User{DisplayName: "Mara K."}), newClubInput("Lichthof"))

	queue := apitest.Decode[api.PendingClubList](server.SignInAsModerator().Get("/moderation/clubs")).Items

	assert.Equal(t, "Mara K.", queue[0].Creator.DisplayName)
}

func TestEachPendingClubComesWithItsOwnDuplicates(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, existingID := server.SignInAsMember(), server.CreateClub(dbtest.Club{Name: "Tresor", Position: moveNorthOfBerlin(0.03)})
	submitClub(member, newClubInput("Lichthof"))
	server.Clock.Advance(time.Minute)
	submitClub(member, newClubInput("Tresor Club"))

	queue := apitest.Decode[api.PendingClubList](server.SignInAsModerator().Get("/moderation/clubs")).Items

	assert.Empty(t, queue[0].Duplicates)
	require.Len(t, queue[1].Duplicates, 1)
	assert.Equal(t, existingID, queue[1].Duplicates[0].ID)
	assert.InDelta(t, 0.03, *queue[1].Duplicates[0].DistanceKm, 0.001)
}

func TestClubQueueRunsAsManyQueriesForTenClubsAsForOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.SignInAsModerator()
	countQueriesAfterAdding := func(clubCount int) int64 {
		for range clubCount {
			submitClub(server.SignInAsMember(), newClubInput("Lichthof"))
		}
		// Outside a transaction, each query acquires a connection.
		initialCount := server.Store.Pool.Stat().AcquireCount()
		moderator.Get("/moderation/clubs").RequireSuccess()
		return server.Store.Pool.Stat().AcquireCount() - initialCount
	}

	expected := countQueriesAfterAdding(1)

	assert.Equal(t, expected, countQueriesAfterAdding(9))
}

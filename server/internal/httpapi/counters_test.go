package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/counters"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media/mediatest"
)

// inconsistencyQueries each count the rows that break one invariant. They are written apart from the
// server's own audit, so that they check it too.
var inconsistencyQueries = map[string]string{
	"favCount":      `SELECT count(*) FROM clubs WHERE fav_count <> (SELECT count(*) FROM favourites WHERE club_id = clubs.id)`,
	"followerCount": `SELECT count(*) FROM clubs WHERE follower_count <> (SELECT count(*) FROM follows WHERE club_id = clubs.id)`,
	"ratingSum and ratingCount": `SELECT count(*) FROM clubs WHERE (rating_sum, rating_count) <> (
		SELECT coalesce(sum(stars), 0), count(*) FROM ratings WHERE club_id = clubs.id AND NOT is_removed)`,
	"ratingHistogram": `SELECT count(*) FROM clubs, generate_series(1, 5) AS bin WHERE rating_histogram[bin] <> (
		SELECT count(*) FROM ratings WHERE club_id = clubs.id AND stars = bin AND NOT is_removed)`,
	"point total": `SELECT count(*) FROM users WHERE points <> (
		SELECT coalesce(sum(points), 0) FROM point_entries WHERE user_id = users.id)`,
	"rating points": `SELECT count(*) FROM ratings WHERE is_removed = EXISTS (SELECT FROM point_entries WHERE source_id = ratings.id)`,
	"point source": `SELECT count(*) FROM point_entries
		WHERE source_id IS NOT NULL AND source_id NOT IN (SELECT id FROM ratings UNION SELECT id FROM photos)`,
	"hidden": `SELECT count(*) FROM (SELECT id, hidden FROM ratings UNION SELECT id, hidden FROM photos) AS content
		WHERE hidden <> is_content_hidden(id)`,
}

func assertCountersEqualRows(t *testing.T, server *apitest.Server) {
	t.Helper()
	for name, query := range inconsistencyQueries {
		assert.Zero(t, dbtest.QueryValue[int](t, server.Store, query), "rows with a wrong %s", name)
	}
	assert.Len(t, mediatest.ListKeys(t, server.Bucket), 2*dbtest.QueryValue[int](t, server.Store, `SELECT count(*) FROM photos`))
	assert.Zero(t, repairCounters(t, server))
}

func repairCounters(t *testing.T, server *apitest.Server) int {
	t.Helper()
	repairedCount, err := counters.Repair(t.Context(), server.Store)
	require.NoError(t, err)
	return repairedCount
}

func TestRepairCorrectsEachClubCounter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	signInAsContributor(server, clubID)
	expected := getClub(server.NewGuest(), clubID)

	for _, assignment := range []string{
		"rating_sum = 1", "rating_count = 7", "rating_histogram[1] = 7", "fav_count = 7", "follower_count = 7",
		"member_genres = '{rock}'", "member_dress_code = 'themed'",
	} {
		dbtest.Execute(t, server.Store, "UPDATE clubs SET "+assignment)

		assert.Equal(t, 1, repairCounters(t, server), assignment)
		assert.Equal(t, expected, getClub(server.NewGuest(), clubID), assignment)
	}
}

func TestRepairCorrectsAPointTotal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	rateClub(member, clubID, 4)
	dbtest.Execute(t, server.Store, `UPDATE users SET points = 999`)

	assert.Equal(t, 1, repairCounters(t, server))
	assert.Equal(t, 10, getPointTotal(member))
}

func TestRepairLosesNoConcurrentWrite(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members, clubID := signInAsMembers(server, concurrentRequestCount), server.CreateClub(dbtest.Club{})
	dbtest.Execute(t, server.Store, `UPDATE clubs SET fav_count = 1000`)

	apitest.RunConcurrently(len(members), func(index int) {
		addFavourite(members[index], clubID).RequireSuccess()
		repairCounters(t, server)
	})

	assert.Equal(t, concurrentRequestCount, getClub(server.NewGuest(), clubID).FavCount)
}

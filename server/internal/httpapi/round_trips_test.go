package httpapi_test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

// queryCounter is a pgx.QueryTracer.
type queryCounter struct{ atomic.Int64 }

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.Add(1)
	return ctx
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func startServerWithTracer(t *testing.T, tracer pgx.QueryTracer) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(dependencies *app.Dependencies) {
		poolConfig := dependencies.Store.Pool.Config()
		poolConfig.ConnConfig.Tracer = tracer
		pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
		require.NoError(t, err)
		t.Cleanup(pool.Close)
		dependencies.Store = &db.Store{Queries: db.New(pool), Pool: pool}
	})
}

// addRowToEveryList uses a new club and a new user, so that no list can reuse one that it has loaded.
func addRowToEveryList(t *testing.T, server *apitest.Server, moderator *apitest.Client, viewedClubID uuid.UUID) {
	t.Helper()
	clubID := server.CreateClub(dbtest.Club{Name: "Lichthof", Address: "Main Street " + uuid.NewString()})
	addFavourite(moderator, clubID).RequireSuccess()
	addFollow(moderator, clubID).RequireSuccess()
	createClaim(moderator, clubID)
	addReports(server, api.ReportTargetTypeRating, rateClub(moderator, clubID, 4).ID, 1)
	addReports(server, api.ReportTargetTypePhoto, addPhoto(moderator, clubID).ID, 1)
	dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})
	dbtest.Execute(t, server.Store, `INSERT INTO club_managers VALUES ($1, $2, $3)`, moderator.UserID, clubID, dbtest.StartTime)
	server.CreateClub(dbtest.Club{Status: api.ClubStatusPending, CreatedBy: moderator.UserID})

	manager := server.SignInAsManager(viewedClubID)
	rateClub(manager, viewedClubID, 5)
	addPhoto(manager, viewedClubID)
	dbtest.CreateEvent(t, server.Store, viewedClubID, dbtest.Event{})

	suspendedID := server.SignInAsMember().UserID
	addBlock(moderator, suspendedID).RequireSuccess()
	postDecision(moderator, "users", suspendedID, "suspend").RequireSuccess()
}

func TestRoundTripsOfAListDoNotDependOnItsRowCount(t *testing.T) {
	t.Parallel()
	counter := &queryCounter{}
	server := startServerWithTracer(t, counter)
	moderator, clubID := server.SignInAsModerator(), server.CreateClub(dbtest.Club{})
	clubPath := "/clubs/" + clubID.String()
	paths := []string{
		"/clubs?" + berlinQuery, "/clubs/pins?" + berlinQuery, "/clubs/search?q=licht", "/recommended?" + berlinQuery,
		"/clubs/duplicates?name=Lichthof&" + berlinQuery, "/geo/address?q=main&" + berlinQuery,
		clubPath, clubPath + "/ratings", clubPath + "/photos", clubPath + "/events",
		"/feed", "/favourites", "/follows", "/blocks",
		"/me", "/me/activity", "/me/points", "/me/ratings", "/me/photos", "/me/clubs", "/me/claims", "/me/managed-clubs", "/me/export",
		"/moderation/clubs", "/moderation/claims", "/moderation/reports", "/moderation/users", "/moderation" + clubPath + "/managers",
	}
	queryCounts, bodyLengths := map[string]int64{}, map[string]int{}
	countQueries := func(path string) (queryCount int64, bodyLength int) {
		counter.Store(0)
		response := moderator.Get(path).RequireSuccess()
		return counter.Load(), len(response.Body)
	}
	addRowToEveryList(t, server, moderator, clubID)
	for _, path := range paths {
		queryCounts[path], bodyLengths[path] = countQueries(path)
		require.Positive(t, queryCounts[path], path)
	}

	for range 3 {
		addRowToEveryList(t, server, moderator, clubID)
	}

	for _, path := range paths {
		queryCount, bodyLength := countQueries(path)
		require.Greater(t, bodyLength, bodyLengths[path], "%s has no more rows than before", path)
		assert.Equal(t, queryCounts[path], queryCount, path)
	}
}

package discovery_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/discovery"
)

// createPromotion inserts a promotion that starts dayOffset days after dbtest.StartTime.
func createPromotion(t *testing.T, store *db.Store, clubID uuid.UUID, dayOffset int) uuid.UUID {
	t.Helper()
	return dbtest.CreateEvent(t, store, clubID, dbtest.Event{Kind: api.EventKindPromotion, StartsAt: dbtest.StartTime.AddDate(0, 0, dayOffset)})
}

// assertHasPromotion checks the summary and the pin of the only club at dbtest.StartTime.
func assertHasPromotion(t *testing.T, store *db.Store, expected bool) {
	t.Helper()
	service, query := newService(t, store), discovery.AreaQuery{Centre: dbtest.Berlin}
	list, err := service.ListNearbyClubs(t.Context(), access.Actor{}, query)
	require.NoError(t, err)
	pins, err := service.ListPins(t.Context(), access.Actor{}, query)
	require.NoError(t, err)

	assert.Equal(t, expected, list.Items[0].HasPromotion, "summary")
	assert.Equal(t, expected, pins.Items[0].HasPromotion, "pin")
}

func TestPromotionStaysActiveWhenOthersAreAdded(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	clubID := dbtest.CreateClub(t, store, dbtest.Club{})
	createPromotion(t, store, clubID, 0)

	createPromotion(t, store, clubID, 7)
	assertHasPromotion(t, store, true)

	createPromotion(t, store, clubID, -7)
	assertHasPromotion(t, store, true)
}

func TestClubHasNoPromotionBetweenTwoOfThem(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	clubID := dbtest.CreateClub(t, store, dbtest.Club{})

	createPromotion(t, store, clubID, -7)
	createPromotion(t, store, clubID, 7)

	assertHasPromotion(t, store, false)
}

func TestPromotionThatIsMovedToNowIsActive(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	eventID := createPromotion(t, store, dbtest.CreateClub(t, store, dbtest.Club{}), 7)

	dbtest.Execute(t, store, `UPDATE events SET starts_at = $1 WHERE id = $2`, dbtest.StartTime, eventID)

	assertHasPromotion(t, store, true)
}

func TestPartyThatBecomesAPromotionIsActive(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	eventID := dbtest.CreateEvent(t, store, dbtest.CreateClub(t, store, dbtest.Club{}), dbtest.Event{StartsAt: dbtest.StartTime})

	dbtest.Execute(t, store, `UPDATE events SET kind = 'promotion' WHERE id = $1`, eventID)

	assertHasPromotion(t, store, true)
}

func TestDeletedPromotionIsNotActive(t *testing.T) {
	t.Parallel()
	store := dbtest.NewStore(t)
	eventID := createPromotion(t, store, dbtest.CreateClub(t, store, dbtest.Club{}), 0)

	dbtest.Execute(t, store, `DELETE FROM events WHERE id = $1`, eventID)

	assertHasPromotion(t, store, false)
}

package dbtest

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/searchtext"
)

var (
	// StartTime is Friday 20:00 in Berlin. Test clocks start there.
	StartTime = time.Date(2027, time.January, 8, 19, 0, 0, 0, time.UTC)
	// Berlin is the default position of a test club.
	Berlin = api.Coordinates{Lat: 52.52, Lng: 13.405}
)

// Club describes a test club. The zero value is an approved club in Berlin, without details.
type Club struct {
	Name      string
	Address   string
	Position  api.Coordinates
	City      string
	Country   string
	TimeZone  string
	Status    api.ClubStatus
	Genres    []api.Genre
	DressCode api.DressCode
	Hours     []api.OpeningHours
	CreatedBy uuid.UUID
	// RatingSum and RatingCount set the counters without creating ratings.
	RatingSum, RatingCount int
}

// CreateClub inserts club and returns its id.
func CreateClub(t testing.TB, store *db.Store, club Club) uuid.UUID {
	t.Helper()
	name, position := cmp.Or(club.Name, "Test Club"), cmp.Or(club.Position, Berlin)
	return QueryValue[uuid.UUID](t, store, `
		INSERT INTO clubs (
			name, search_name, address, search_address, lat, lng, geohash, city, country, time_zone, status,
			stated_genres, stated_dress_code, hours, open_minutes, created_by, rating_sum, rating_count, created_at
		) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
		RETURNING id`,
		name, searchtext.Normalize(name), club.Address, searchtext.Normalize(club.Address),
		position.Lat, position.Lng, geo.EncodeGeohash(position),
		cmp.Or(club.City, "Berlin"), cmp.Or(club.Country, "DE"), cmp.Or(club.TimeZone, "Europe/Berlin"),
		cmp.Or(club.Status, api.ClubStatusApproved),
		lo.CoalesceSliceOrEmpty(club.Genres), lo.EmptyableToPtr(club.DressCode),
		lo.CoalesceSliceOrEmpty(club.Hours), db.NewOpenMinutes(club.Hours),
		lo.EmptyableToPtr(club.CreatedBy), club.RatingSum, club.RatingCount, StartTime,
	)
}

// User describes a test user. The zero value is a member with a unique e-mail address.
type User struct {
	Email       string
	DisplayName string
	IsModerator bool
}

// CreateUser inserts user and returns its id.
func CreateUser(t testing.TB, store *db.Store, user User) uuid.UUID {
	t.Helper()
	return QueryValue[uuid.UUID](t, store,
		`INSERT INTO users (email, display_name, is_moderator, created_at) VALUES ($1, $2, $3, $4) RETURNING id`,
		cmp.Or(user.Email, uuid.NewString()+"@example.com"), cmp.Or(user.DisplayName, "Test Member"), user.IsModerator, StartTime,
	)
}

// Event describes a test event. The zero value is a party that lasts from 3 to 10 hours after StartTime.
type Event struct {
	Kind             api.EventKind
	Title            string
	StartsAt, EndsAt time.Time
}

// CreateEvent inserts an event of the club and returns its id.
func CreateEvent(t testing.TB, store *db.Store, clubID uuid.UUID, event Event) uuid.UUID {
	t.Helper()
	startsAt := cmp.Or(event.StartsAt, StartTime.Add(3*time.Hour))
	return QueryValue[uuid.UUID](t, store,
		`INSERT INTO events (club_id, kind, title, starts_at, ends_at) VALUES ($1, $2, $3, $4, $5) RETURNING id`,
		clubID, cmp.Or(event.Kind, api.EventKindParty), cmp.Or(event.Title, "Test Party"),
		startsAt, cmp.Or(event.EndsAt, startsAt.Add(7*time.Hour)),
	)
}

// Execute runs a statement.
func Execute(t testing.TB, store *db.Store, statement string, arguments ...any) {
	t.Helper()
	_, err := store.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// QueryValue returns the single value that query selects.
func QueryValue[Value any](t testing.TB, store *db.Store, query string, arguments ...any) Value {
	t.Helper()
	var value Value
	require.NoError(t, store.Pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}

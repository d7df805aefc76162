package discovery_test

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/discovery"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/geocoder"
)

const (
	randomClubCount = 400
	probeCount      = 200
)

var (
	// A city, the antimeridian, a latitude where planar order is far from great-circle order, and a pole.
	clusterCentres = []api.Coordinates{dbtest.Berlin, {Lat: -16.8, Lng: 180}, {Lat: 78.2, Lng: 15.6}, {Lat: -89.9, Lng: 0}}
	testGenres     = []api.Genre{api.GenreTechno, api.GenreHouse, api.GenreDisco, api.GenrePop, api.GenreRock, api.GenreLatin}
	nameWords      = []string{"club", "clubhouse", "cave", "bar", "bass", "base"}
)

type storedClub struct {
	dbtest.Club
	ID uuid.UUID
}

// fixture is a service on a database of seeded random clubs.
type fixture struct {
	random  *rand.Rand
	store   *db.Store
	service *discovery.Service
	clubs   []storedClub
}

func newService(t *testing.T, store *db.Store) *discovery.Service {
	t.Helper()
	cities, err := geocoder.Load()
	require.NoError(t, err)
	return discovery.NewService(store, cities, func() time.Time { return dbtest.StartTime })
}

func newFixture(t *testing.T, seed uint64) *fixture {
	t.Helper()
	f := &fixture{random: rand.New(rand.NewPCG(seed, 0)), store: dbtest.NewStore(t)}
	f.service = newService(t, f.store)
	for index := range randomClubCount {
		club := dbtest.Club{Name: f.drawName(), Position: f.drawPosition(), Genres: f.drawGenres(), RatingCount: f.random.IntN(5)}
		club.RatingSum = club.RatingCount + f.random.IntN(4*club.RatingCount+1)
		if index%10 == 9 {
			club.Name, club.Position = f.clubs[index-1].Name, f.clubs[index-1].Position // A tie.
		}
		f.clubs = append(f.clubs, storedClub{Club: club, ID: dbtest.CreateClub(t, f.store, club)})
	}
	return f
}

func (f *fixture) drawPosition() api.Coordinates {
	centre := lo.SampleBy(clusterCentres, f.random.IntN)
	lat := math.Abs(centre.Lat+0.1*f.random.NormFloat64()+90) - 90 // Mirrored at the pole.
	lng := centre.Lng + 0.1*f.random.NormFloat64()/math.Cos(centre.Lat*math.Pi/180)
	return api.Coordinates{Lat: lat, Lng: math.Remainder(lng, 360)}
}

func (f *fixture) drawGenres() []api.Genre {
	return lo.SamplesBy(testGenres, f.random.IntN(4), f.random.IntN)
}

func (f *fixture) drawName() string {
	return strings.Join(lo.SamplesBy(nameWords, 1+f.random.IntN(3), f.random.IntN), " ")
}

// rankClubs returns the ids of the first 20 clubs within radiusKm that computeScore accepts, by
// descending score, then distance, then id.
func (f *fixture) rankClubs(centre api.Coordinates, radiusKm float64, computeScore func(club storedClub, distanceKm float64) (float64, bool)) []uuid.UUID {
	type candidate struct {
		id                uuid.UUID
		score, distanceKm float64
	}
	candidates := lo.FilterMap(f.clubs, func(club storedClub, _ int) (candidate, bool) {
		distanceKm := geo.ComputeDistanceKm(centre, club.Position)
		score, isAccepted := computeScore(club, distanceKm)
		return candidate{club.ID, score, distanceKm}, isAccepted && distanceKm <= radiusKm
	})
	slices.SortFunc(candidates, func(a, b candidate) int {
		return cmp.Or(cmp.Compare(b.score, a.score), cmp.Compare(a.distanceKm, b.distanceKm), slices.Compare(a.id[:], b.id[:]))
	})
	return lo.Map(lo.Slice(candidates, 0, 20), func(ranked candidate, _ int) uuid.UUID { return ranked.id })
}

func listIDs(list api.ClubList) []uuid.UUID {
	return lo.Map(list.Items, func(club api.ClubSummary, _ int) uuid.UUID { return club.ID })
}

func TestNearbyEqualsABruteForceSearch(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 1)

	for range probeCount {
		query := discovery.AreaQuery{
			Centre: f.drawPosition(), RadiusKm: 1 + 49*f.random.Float64(), Filters: discovery.Filters{Genres: f.drawGenres()},
		}
		expected := f.rankClubs(query.Centre, query.RadiusKm, func(club storedClub, _ float64) (float64, bool) {
			return 0, len(query.Filters.Genres) == 0 || lo.Some(club.Genres, query.Filters.Genres)
		})

		actual, err := f.service.ListNearbyClubs(t.Context(), access.Actor{}, query)

		require.NoError(t, err)
		require.Equal(t, expected, listIDs(actual), "query: %+v", query)
	}
}

func TestRecommendedEqualsABruteForceRanking(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 2)

	for range probeCount {
		actor, centre := access.Actor{UserID: dbtest.CreateUser(t, f.store, dbtest.User{})}, f.drawPosition()
		var likedGenres []api.Genre
		for _, club := range lo.SamplesBy(f.clubs, f.random.IntN(3), f.random.IntN) {
			dbtest.Execute(t, f.store, `INSERT INTO follows VALUES ($1, $2, $3)`, actor.UserID, club.ID, dbtest.StartTime)
			likedGenres = append(likedGenres, club.Genres...)
		}
		expected := f.rankClubs(centre, 25, func(club storedClub, distanceKm float64) (float64, bool) {
			average := math.Round(10*float64(club.RatingSum)/float64(max(club.RatingCount, 1))) / 10
			genreMatch := float64(len(lo.Intersect(club.Genres, likedGenres))) / float64(max(len(club.Genres), 1))
			score := 0.5*(average/5) + 0.3*genreMatch + 0.2*(1-distanceKm/25)
			return math.Round(score * 1e12), true // Scores that differ by a rounding error are a tie.
		})

		list, err := f.service.ListRecommendedClubs(t.Context(), actor, discovery.RecommendationQuery{Centre: centre})

		require.NoError(t, err)
		actual := lo.Map(list.Items, func(club api.RecommendedClub, _ int) uuid.UUID { return club.ID })
		require.Equal(t, expected, actual, "centre: %+v, liked genres: %v", centre, likedGenres)
	}
}

func TestNameSearchEqualsABruteForceRanking(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 3)

	for range probeCount {
		name, centre := lo.SampleBy(f.clubs, f.random.IntN).Name, f.drawPosition()
		text := strings.TrimSpace(name[:1+f.random.IntN(len(name))])
		bareName := strings.Join(lo.Without(strings.Fields(text), "club", "bar"), " ")
		expected := f.rankClubs(centre, math.Inf(1), func(club storedClub, _ float64) (float64, bool) {
			hasEveryWord := lo.EveryBy(strings.Fields(text), func(word string) bool { return strings.Contains(" "+club.Name, " "+word) })
			quality := lo.Count([]bool{club.Name == text, strings.HasPrefix(club.Name, text), hasEveryWord}, true)
			return float64(quality), hasEveryWord || strings.HasPrefix(club.Name+" ", bareName+" ")
		})

		actual, err := f.service.SearchClubs(t.Context(), access.Actor{}, discovery.NameQuery{Text: text, Centre: &centre})

		require.NoError(t, err)
		require.Equal(t, expected, listIDs(actual), "text: %q, centre: %+v", text, centre)
	}
}

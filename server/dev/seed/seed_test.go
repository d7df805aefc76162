package seed_test

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/dev/seed"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/media/mediatest"
)

const (
	seedDirectory = "../../../dev/seed"
	berlinQuery   = "?lat=52.51&lng=13.42"
)

// startServer returns a server without demo data, and the dependencies to load it with.
func startServer(t *testing.T) (server *apitest.Server, dependencies app.Dependencies) {
	t.Helper()
	server = apitest.NewServer(t, func(serverDependencies *app.Dependencies) { dependencies = *serverDependencies })
	return server, dependencies
}

func listPhotoPaths(t *testing.T) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(seedDirectory, "photos", "*.jpg"))
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	return paths
}

func copySeedWithoutPhotos(t *testing.T) (directory string) {
	t.Helper()
	directory = t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(seedDirectory)))
	for _, path := range listPhotoPaths(t) {
		require.NoError(t, os.Remove(filepath.Join(directory, "photos", filepath.Base(path))))
	}
	return directory
}

// addSmallPhotos writes a small file for each demo photo, whose conversion takes most of a load.
func addSmallPhotos(t *testing.T, directory string) {
	t.Helper()
	for _, path := range listPhotoPaths(t) {
		require.NoError(t, os.WriteFile(filepath.Join(directory, "photos", filepath.Base(path)), mediatest.NewJPEG(8, 8), 0o600))
	}
}

func signIn(server *apitest.Server, email string) *apitest.Client {
	return server.NewClient(apitest.Decode[api.Session](server.SignInWithPassword(email, "nightpin-demo")).Token)
}

func listPins(server *apitest.Server, query string) []api.ClubPin {
	return apitest.Decode[api.ClubPinList](server.NewGuest().Get("/clubs/pins" + query)).Items
}

func countRows(t *testing.T, server *apitest.Server, source string) int {
	t.Helper()
	return dbtest.QueryValue[int](t, server.Store, "SELECT count(*) FROM "+source)
}

// A load takes seconds, so the subtests share one. Those that move the clock come last.
func TestLoadedDemoData(t *testing.T) {
	t.Parallel()
	server, dependencies := startServer(t)
	directory := copySeedWithoutPhotos(t)
	addSmallPhotos(t, directory)
	require.NoError(t, seed.Load(t.Context(), dependencies, directory))

	t.Run("club counters agree with their rows", func(t *testing.T) {
		require.Positive(t, countRows(t, server, "ratings"))
		assert.Zero(t, countRows(t, server, `clubs
			WHERE rating_count <> (SELECT count(*) FROM ratings WHERE club_id = clubs.id)
			   OR rating_sum <> (SELECT coalesce(sum(stars), 0) FROM ratings WHERE club_id = clubs.id)
			   OR fav_count <> (SELECT count(*) FROM favourites WHERE club_id = clubs.id)
			   OR follower_count <> (SELECT count(*) FROM follows WHERE club_id = clubs.id)`))
	})

	t.Run("point totals agree with their ledgers", func(t *testing.T) {
		require.Positive(t, countRows(t, server, "point_entries"))
		assert.Zero(t, countRows(t, server, `users
			WHERE points <> (SELECT coalesce(sum(points), 0) FROM point_entries WHERE user_id = users.id)`))
	})

	t.Run("each login has its role", func(t *testing.T) {
		for _, expected := range []api.Role{api.RoleMember, api.RoleManager, api.RoleModerator} {
			client := signIn(server, string(expected)+"@nightpin.test")
			assert.Equal(t, expected, apitest.Decode[api.User](client.Get("/me")).Role)
		}
	})

	t.Run("every hotspot has several clubs", func(t *testing.T) {
		hotspots := apitest.Decode[api.HotspotList](server.NewGuest().Get("/hotspots")).Items
		require.NotEmpty(t, hotspots)
		for _, hotspot := range hotspots {
			assert.GreaterOrEqual(t, hotspot.ClubCount, 3, hotspot.City)
		}
	})

	t.Run("Berlin has every pin colour", func(t *testing.T) {
		lowerBounds := lo.UniqMap(listPins(server, berlinQuery), func(pin api.ClubPin, _ int) float64 {
			return lo.FindOrElse([]float64{4.5, 4, 3, 1}, 0, func(bound float64) bool { return lo.FromPtr(pin.AverageRating) >= bound })
		})
		assert.ElementsMatch(t, []float64{4.5, 4, 3, 1, 0}, lowerBounds)
	})

	t.Run("the moderation queue has every report target type", func(t *testing.T) {
		items := apitest.Decode[api.ReportedItemList](signIn(server, "moderator@nightpin.test").Get("/moderation/reports")).Items
		actual := lo.UniqMap(items, func(item api.ReportedItem, _ int) api.ReportTargetType { return item.TargetType })
		assert.ElementsMatch(t, []api.ReportTargetType{"rating", "photo", "club", "user"}, actual)
	})

	t.Run("loading again adds nothing", func(t *testing.T) {
		const allRows = `(SELECT id FROM clubs UNION SELECT id FROM photos UNION SELECT id FROM events) AS ids`
		expected := countRows(t, server, allRows)

		require.NoError(t, seed.Load(t.Context(), dependencies, directory))

		assert.Equal(t, expected, countRows(t, server, allRows))
	})

	for _, filter := range []string{"openNow", "hasPromotion"} {
		t.Run(filter+" matches in Berlin at every hour of the week", func(t *testing.T) {
			for hour := range 7 * 24 {
				server.Clock.Set(dbtest.StartTime.Add(time.Duration(hour) * time.Hour))
				require.NotEmpty(t, listPins(server, berlinQuery+"&"+filter+"=true"), server.Clock.Now())
			}
		})
	}

	t.Run("loading months later adds upcoming events", func(t *testing.T) {
		server.Clock.Set(dbtest.StartTime.AddDate(0, 0, 75))
		member := signIn(server, "member@nightpin.test")
		require.Empty(t, apitest.Decode[api.FeedEventList](member.Get("/feed")).Items)

		require.NoError(t, seed.Load(t.Context(), dependencies, directory))

		assert.NotEmpty(t, apitest.Decode[api.FeedEventList](member.Get("/feed")).Items)
	})
}

func TestInterruptedLoadIsReplacedByTheNextOne(t *testing.T) {
	t.Parallel()
	server, dependencies := startServer(t)
	server.CreateClub(dbtest.Club{Name: "Imported"})
	directory := copySeedWithoutPhotos(t)
	require.ErrorIs(t, seed.Load(t.Context(), dependencies, directory), os.ErrNotExist)
	addSmallPhotos(t, directory)

	require.NoError(t, seed.Load(t.Context(), dependencies, directory))

	assert.Equal(t, 1, countRows(t, server, `clubs WHERE name = 'Kesselraum'`))
	assert.Equal(t, 8, countRows(t, server, `photos JOIN clubs ON clubs.id = club_id WHERE name = 'Kesselraum'`))
	assert.Equal(t, 1, countRows(t, server, `clubs WHERE name = 'Imported'`))
}

func TestEveryDemoPhotoIsAValidUpload(t *testing.T) {
	t.Parallel()
	for _, path := range listPhotoPaths(t) {
		content, err := os.ReadFile(path)
		require.NoError(t, err)

		_, err = media.ConvertPhoto(t.Context(), content)

		assert.NoError(t, err, path)
	}
}

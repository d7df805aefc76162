package httpapi_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db/dbtest"
)

func TestResponsesAreEncodedAsByTheStandardLibrary(t *testing.T) {
	t.Parallel()
	opensAt := dbtest.StartTime.In(time.FixedZone("CET", 3600))
	summary := api.ClubSummary{
		ID: uuid.New(), Name: `Hï <"Ibiza"> & 東京`, Lat: 52.5111234, Lng: -0.0000001, AverageRating: new(4.4),
		Genres: []api.Genre{}, OpeningIntervals: []api.OpeningInterval{{OpensAt: opensAt, ClosesAt: opensAt.Add(time.Hour)}},
	}
	response := api.RecommendedClubList{Items: []api.RecommendedClub{{ClubSummary: summary, Score: 1.0 / 3}, {}}}

	actual, err := runtime.JSONMarshal(response)

	require.NoError(t, err)
	assert.Equal(t, string(lo.Must(json.Marshal(response))), string(actual))
}

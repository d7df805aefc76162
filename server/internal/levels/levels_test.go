package levels_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/levels"
)

func TestLevelsChangeAt100And500Points(t *testing.T) {
	t.Parallel()
	for points, expected := range map[int]api.Level{
		0: api.LevelNewcomer, 99: api.LevelNewcomer, 100: api.LevelClubber, 499: api.LevelClubber, 500: api.LevelClubExpert,
	} {
		assert.Equal(t, expected, levels.ComputeStatus(points).Level, "%d points", points)
	}
}

func TestProgressRunsFromTheStartOfTheLevelToTheNext(t *testing.T) {
	t.Parallel()
	expected := levels.Status{Level: api.LevelClubber, Progress: 0.25, Next: &api.LevelRule{Level: api.LevelClubExpert, MinPoints: 500}}

	assert.Equal(t, expected, levels.ComputeStatus(200))
}

func TestTopLevelIsComplete(t *testing.T) {
	t.Parallel()
	assert.Equal(t, levels.Status{Level: api.LevelClubExpert, Progress: 1}, levels.ComputeStatus(9000))
}

// Package levels derives a user's level from their points.
package levels

import "nightpin.app/server/api"

// Rules lists the levels in ascending order.
var Rules = []api.LevelRule{
	{Level: api.LevelNewcomer, MinPoints: 0},
	{Level: api.LevelClubber, MinPoints: 100},
	{Level: api.LevelClubExpert, MinPoints: 500},
}

// Standing is a position on the scale of levels.
type Standing struct {
	Level api.Level
	// Progress runs from 0 at the start of Level to 1 at Next. It is 1 on the top level.
	Progress float64
	// Next is nil on the top level.
	Next *api.LevelRule
}

// ComputeStanding returns the standing of a user who has points.
func ComputeStanding(points int) Standing {
	current := Rules[0]
	for _, next := range Rules[1:] {
		if points < next.MinPoints {
			progress := float64(points-current.MinPoints) / float64(next.MinPoints-current.MinPoints)
			return Standing{Level: current.Level, Progress: progress, Next: &next}
		}
		current = next
	}
	return Standing{Level: current.Level, Progress: 1}
}

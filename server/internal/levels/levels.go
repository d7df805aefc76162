// Package levels derives a user's level from their points.
package levels

import "nightpin.app/server/api"

// Rules lists the levels in ascending order.
var Rules = []api.LevelRule{
	{Level: api.LevelNewcomer, MinPoints: 0},
	{Level: api.LevelClubber, MinPoints: 100},
	{Level: api.LevelClubExpert, MinPoints: 500},
}

// Status is a user's level and their progress towards the next one.
type Status struct {
	Level api.Level
	// Progress runs from 0 at the start of Level to 1 at Next. It is 1 on the top level.
	Progress float64
	// Next is nil on the top level.
	Next *api.LevelRule
}

// ComputeStatus returns the status of a user who has points.
func ComputeStatus(points int) Status {
	current := Rules[0]
	for _, next := range Rules[1:] {
		if points < next.MinPoints {
			progress := float64(points-current.MinPoints) / float64(next.MinPoints-current.MinPoints)
			return Status{Level: current.Level, Progress: progress, Next: &next}
		}
		current = next
	}
	return Status{Level: current.Level, Progress: 1}
}

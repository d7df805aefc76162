package moderation

import (
	"context"
	"fmt"

	"nightpin.app/server/api"
)

// GetModerationCounts returns the length of each moderation queue.
func (s *Service) GetModerationCounts(ctx context.Context) (api.ModerationCounts, error) {
	counts, err := s.store.GetModerationCounts(ctx)
	if err != nil {
		return api.ModerationCounts{}, fmt.Errorf("count moderation queues: %w", err)
	}
	return api.ModerationCounts{Clubs: counts.ClubCount, Claims: counts.ClaimCount, Reports: counts.ReportedItemCount}, nil
}

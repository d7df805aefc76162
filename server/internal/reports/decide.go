package reports

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/decisions"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/users"
)

// UpholdReport upholds every open report of the item. A rating or photo stays hidden permanently and
// loses its stars and points. A user loses their display name and picture. Closing a club and
// suspending a user are separate decisions.
func (s *Service) UpholdReport(ctx context.Context, moderator access.Actor, reportID uuid.UUID) error {
	return s.decideReport(ctx, moderator, reportID, api.ReportStatusUpheld, decisions.UpholdReport)
}

// DismissReport dismisses every open report of the item, and restores a hidden rating or photo.
func (s *Service) DismissReport(ctx context.Context, moderator access.Actor, reportID uuid.UUID) error {
	return s.decideReport(ctx, moderator, reportID, api.ReportStatusDismissed, decisions.DismissReport)
}

func (s *Service) decideReport(ctx context.Context, moderator access.Actor, reportID uuid.UUID, status api.ReportStatus, action decisions.Action) error {
	var report db.Report
	var unusedFileKeys []string
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if report, err = lockOpenReport(ctx, queries, moderator, reportID); err != nil {
			return err
		}
		if err := queries.CloseOpenReports(ctx, db.CloseOpenReportsParams{TargetID: report.TargetID, Status: status}); err != nil {
			return err
		}
		// The decision comes first, because it is what marks a rating or photo as removed.
		decision := decisions.Decision{ModeratorID: moderator.UserID, Action: action, TargetID: report.TargetID, CreatedAt: s.now()}
		if err := decisions.Record(ctx, queries, decision); err != nil {
			return err
		}
		if report.TargetType == api.ReportTargetTypeUser && status == api.ReportStatusUpheld {
			unusedFileKeys, err = users.ClearNameAndPicture(ctx, queries, report.TargetID)
			return err
		}
		_, err = refreshVisibility(ctx, queries, report)
		return err
	})
	if err != nil {
		return fmt.Errorf("apply %s to report %s: %w", action, reportID, err)
	}
	s.publishVisibility(report)
	media.DiscardFiles(ctx, s.bucket, s.logger, unusedFileKeys...)
	return nil
}

func lockOpenReport(ctx context.Context, queries *db.Queries, moderator access.Actor, reportID uuid.UUID) (db.Report, error) {
	report, err := getOpenReport(ctx, queries, reportID)
	if err != nil {
		return db.Report{}, err
	}
	if err := lockTargetOwners(ctx, queries, moderator, targetOwners{authorID: report.AuthorID, clubID: report.ClubID}); err != nil {
		return db.Report{}, err
	}
	// Another moderator may have decided before the locks were granted.
	return getOpenReport(ctx, queries, reportID)
}

func getOpenReport(ctx context.Context, queries *db.Queries, reportID uuid.UUID) (db.Report, error) {
	report, err := queries.GetReport(ctx, reportID)
	if db.IsNotFound(err) {
		return db.Report{}, errTargetNotFound
	}
	if err != nil {
		return db.Report{}, err
	}
	if report.Status != api.ReportStatusOpen {
		return db.Report{}, decisions.ErrAlreadyDecided
	}
	return report, nil
}

package reports

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/usertext"
)

var (
	errOwnTarget       = apperror.New(api.ErrorCodeForbidden, "You can’t report yourself or something that you posted.")
	errAlreadyReported = apperror.New(api.ErrorCodeConflict, "You’ve already reported this.")
)

// CreateReport records the actor's only report of an item, and hides a rating or photo that now has
// three open reports. The language of the reason is not checked, because it may quote the item.
func (s *Service) CreateReport(ctx context.Context, actor access.Actor, input api.ReportInput) (api.Report, error) {
	input.Reason = usertext.CleanParagraphs(input.Reason)
	if err := usertext.CheckNotBlank("reason", input.Reason); err != nil {
		return api.Report{}, err
	}
	var report db.Report
	var isHidden bool
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		if report, err = s.insertReport(ctx, queries, actor, input); err != nil {
			return err
		}
		isHidden, err = refreshVisibility(ctx, queries, report)
		return err
	})
	if err != nil {
		return api.Report{}, fmt.Errorf("report %s %s: %w", input.TargetType, input.TargetID, err)
	}
	if isHidden {
		s.publishVisibility(report)
	}
	return api.Report{ReportInput: input, ID: report.ID, Status: report.Status, CreatedAt: report.CreatedAt}, nil
}

func (s *Service) insertReport(ctx context.Context, queries *db.Queries, actor access.Actor, input api.ReportInput) (db.Report, error) {
	owners, err := getTargetOwners(ctx, queries, input.TargetType, input.TargetID)
	if err != nil {
		return db.Report{}, err
	}
	if lo.FromPtr(owners.authorID) == actor.UserID {
		return db.Report{}, errOwnTarget
	}
	if err := lockTargetOwners(ctx, queries, actor, owners); err != nil {
		return db.Report{}, err
	}
	// The item may have been deleted or removed before the locks were granted.
	if _, err := getTargetOwners(ctx, queries, input.TargetType, input.TargetID); err != nil {
		return db.Report{}, err
	}
	report, err := queries.InsertReport(ctx, db.InsertReportParams{
		TargetType: input.TargetType, TargetID: input.TargetID, AuthorID: owners.authorID, ClubID: owners.clubID,
		ReporterID: actor.UserID, Reason: input.Reason, CreatedAt: s.now(),
	})
	if db.IsNotFound(err) {
		return db.Report{}, errAlreadyReported
	}
	return report, err
}

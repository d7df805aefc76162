package reports

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/apperror"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/photos"
	"nightpin.app/server/internal/ratings"
	"nightpin.app/server/internal/users"
)

var (
	errTargetNotFound = apperror.New(api.ErrorCodeNotFound, "That isn’t there any more.")
	errClubNotListed  = apperror.New(api.ErrorCodeForbidden, "This club isn’t listed, so it can’t be reported.")
)

// liveTopicByTargetType has the target types that reports can hide.
var liveTopicByTargetType = map[api.ReportTargetType]api.LiveTopic{
	api.ReportTargetTypeRating: api.LiveTopicRatings,
	api.ReportTargetTypePhoto:  api.LiveTopicPhotos,
}

// targetOwners are the rows that a reported item belongs to. A club has no author, and a user no club.
type targetOwners struct {
	authorID, clubID *uuid.UUID
}

// getTargetOwners returns errTargetNotFound for a rating or photo that was deleted or removed. Whether
// a club or user exists is checked by lockTargetOwners.
func getTargetOwners(ctx context.Context, queries *db.Queries, targetType api.ReportTargetType, targetID uuid.UUID) (targetOwners, error) {
	switch targetType {
	case api.ReportTargetTypeClub:
		return targetOwners{clubID: &targetID}, nil
	case api.ReportTargetTypeUser:
		return targetOwners{authorID: &targetID}, nil
	}
	content, err := queries.GetReportableContent(ctx, db.GetReportableContentParams{TargetType: string(targetType), TargetID: targetID})
	if db.IsNotFound(err) {
		return targetOwners{}, errTargetNotFound
	}
	if err != nil {
		return targetOwners{}, fmt.Errorf("load %s %s: %w", targetType, targetID, err)
	}
	return targetOwners{authorID: &content.UserID, clubID: &content.ClubID}, nil
}

// lockTargetOwners locks the actor and the author, then the club. This serialises the item's reports
// and decisions with its author's edits and deletions.
func lockTargetOwners(ctx context.Context, queries *db.Queries, actor access.Actor, owners targetOwners) error {
	authorExists, err := users.LockUserPair(ctx, queries, actor.UserID, lo.FromPtrOr(owners.authorID, actor.UserID))
	if err != nil {
		return err
	}
	if !authorExists {
		return errTargetNotFound
	}
	if owners.clubID == nil {
		return nil
	}
	club, err := clubs.LockVisibleClub(ctx, queries, actor, *owners.clubID)
	if err != nil {
		return err
	}
	if !clubs.IsPublic(club.Status) {
		return errClubNotListed
	}
	return nil
}

// refreshVisibility applies the item's reports to it. A club or user is never hidden.
func refreshVisibility(ctx context.Context, queries *db.Queries, report db.Report) (isHidden bool, err error) {
	switch report.TargetType {
	case api.ReportTargetTypeRating:
		return ratings.RefreshVisibility(ctx, queries, report.TargetID)
	case api.ReportTargetTypePhoto:
		return photos.RefreshVisibility(ctx, queries, report.TargetID)
	default:
		return false, nil
	}
}

func (s *Service) publishVisibility(report db.Report) {
	if topic, canBeHidden := liveTopicByTargetType[report.TargetType]; canBeHidden {
		s.publisher.Publish(api.LiveUpdate{Topic: topic, ClubID: *report.ClubID})
	}
}

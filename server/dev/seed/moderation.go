package seed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"nightpin.app/server/api"
)

const (
	reportedContentAgeDays = 6
	firstReportAgeDays     = 2
)

// moderationFile is moderation.yaml.
type moderationFile struct {
	Clubs           []submittedClub
	Claims          []claim
	ReportedRatings []reportedRating `yaml:"reportedRatings"`
	ReportedPhotos  []reportedPhoto  `yaml:"reportedPhotos"`
	ReportedClubs   []reportedName   `yaml:"reportedClubs"`
	ReportedUsers   []reportedName   `yaml:"reportedUsers"`
	Suspensions     []suspension
}

type submittedClub struct {
	clubDetails     `yaml:",inline"`
	Creator         string
	DaysAgo         float64 `yaml:"daysAgo"`
	RejectionReason string  `yaml:"rejectionReason"`
}

type claim struct {
	Club, Claimant, Note string
	DaysAgo              float64 `yaml:"daysAgo"`
	RejectionReason      string  `yaml:"rejectionReason"`
}

type reportedRating struct {
	Club, Author, Text string
	Stars              int
	Reports            []report
}

type reportedPhoto struct {
	Club, Author, Photo, Caption string
	Reports                      []report
}

// reportedName is a reported club or user.
type reportedName struct {
	Name    string
	Reports []report
}

type report struct{ Reporter, Reason string }

type suspension struct{ Name, Reason string }

func (l *loader) fillModerationQueue(ctx context.Context) error {
	queue := l.data.moderation
	return errors.Join(
		loadEntries(ctx, "clubs", queue.Clubs, l.submitClub),
		loadEntries(ctx, "claims", queue.Claims, l.submitClaim),
		loadEntries(ctx, "reportedRatings", queue.ReportedRatings, l.addReportedRating),
		loadEntries(ctx, "reportedPhotos", queue.ReportedPhotos, l.addReportedPhoto),
		loadEntries(ctx, "reportedClubs", queue.ReportedClubs, l.reportClub),
		loadEntries(ctx, "reportedUsers", queue.ReportedUsers, l.reportUser),
		loadEntries(ctx, "suspensions", queue.Suspensions, l.suspendUser),
	)
}

func loadEntries[Entry any](ctx context.Context, key string, entries []Entry, loadEntry func(context.Context, Entry) error) error {
	for index, entry := range entries {
		if err := loadEntry(ctx, entry); err != nil {
			return fmt.Errorf("load %s[%d] of moderation.yaml: %w", key, index, err)
		}
	}
	return nil
}

func (l *loader) submitClub(ctx context.Context, club submittedClub) error {
	l.setClock(club.DaysAgo)
	clubID, err := l.services.Clubs.CreateClub(ctx, l.actorsByName[club.Creator], club.buildInput())
	if err != nil || club.RejectionReason == "" {
		return err
	}
	return l.services.Moderation.RejectClub(ctx, l.moderator, clubID, club.RejectionReason)
}

func (l *loader) submitClaim(ctx context.Context, claim claim) error {
	l.setClock(claim.DaysAgo)
	input := api.ClaimInput{ClubID: l.clubIDsByName[claim.Club], Note: claim.Note}
	created, err := l.services.Claims.CreateClaim(ctx, l.actorsByName[claim.Claimant], input)
	if err != nil || claim.RejectionReason == "" {
		return err
	}
	return l.services.Claims.RejectClaim(ctx, l.moderator, created.ID, claim.RejectionReason)
}

func (l *loader) addReportedRating(ctx context.Context, rating reportedRating) error {
	l.setClock(reportedContentAgeDays)
	input := api.RatingInput{Stars: rating.Stars, Text: rating.Text}
	saved, err := l.services.Ratings.SaveRating(ctx, l.actorsByName[rating.Author], l.clubIDsByName[rating.Club], input)
	if err != nil {
		return err
	}
	return l.createReports(ctx, api.ReportTargetTypeRating, saved.ID, rating.Reports)
}

func (l *loader) addReportedPhoto(ctx context.Context, photo reportedPhoto) error {
	l.setClock(reportedContentAgeDays)
	saved, err := l.uploadPhoto(ctx, l.actorsByName[photo.Author], l.clubIDsByName[photo.Club], photo.Photo, photo.Caption)
	if err != nil {
		return err
	}
	return l.createReports(ctx, api.ReportTargetTypePhoto, saved.ID, photo.Reports)
}

func (l *loader) reportClub(ctx context.Context, club reportedName) error {
	return l.createReports(ctx, api.ReportTargetTypeClub, l.clubIDsByName[club.Name], club.Reports)
}

func (l *loader) reportUser(ctx context.Context, user reportedName) error {
	return l.createReports(ctx, api.ReportTargetTypeUser, l.actorsByName[user.Name].UserID, user.Reports)
}

func (l *loader) createReports(ctx context.Context, targetType api.ReportTargetType, targetID uuid.UUID, reports []report) error {
	for index, report := range reports {
		l.setClock(firstReportAgeDays / float64(index+1))
		input := api.ReportInput{TargetType: targetType, TargetID: targetID, Reason: report.Reason}
		if _, err := l.services.Reports.CreateReport(ctx, l.actorsByName[report.Reporter], input); err != nil {
			return err
		}
	}
	return nil
}

func (l *loader) suspendUser(ctx context.Context, user suspension) error {
	l.setClock(0)
	return l.services.Moderation.SuspendUser(ctx, l.moderator, l.actorsByName[user.Name].UserID, user.Reason)
}

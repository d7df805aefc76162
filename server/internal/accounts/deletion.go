package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/clubs"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/media"
	"nightpin.app/server/internal/users"
)

// deletionResult is what remains to be done after the commit.
type deletionResult struct {
	affectedClubs []db.ListClubsAffectedByUserRow
	fileKeys      []string
}

// DeleteUser deletes the actor's account with its rows and files, and corrects the counters of every
// club. The actor's approved clubs and their events stay, without an author.
func (s *Service) DeleteUser(ctx context.Context, actor access.Actor) error {
	var result deletionResult
	err := s.store.RunInTransaction(ctx, func(queries *db.Queries) (err error) {
		result, err = deleteAccount(ctx, queries, actor.UserID)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", actor.UserID, err)
	}
	for _, club := range result.affectedClubs {
		if clubs.IsPublic(club.Status) {
			s.publisher.Publish(api.LiveUpdate{Topic: api.LiveTopic(club.Topic), ClubID: club.ID})
		}
	}
	media.DiscardFiles(ctx, s.bucket, s.logger, result.fileKeys...)
	return nil
}

func deleteAccount(ctx context.Context, queries *db.Queries, userID uuid.UUID) (deletionResult, error) {
	if err := queries.LockAccountDeletion(ctx); err != nil {
		return deletionResult{}, fmt.Errorf("lock account deletion: %w", err)
	}
	// A sign-in locks its code before the user, so the same order applies here.
	if err := queries.DeleteSignInRecordsOfUser(ctx, userID); err != nil {
		return deletionResult{}, fmt.Errorf("delete sign-in records: %w", err)
	}
	user, err := users.LockUser(ctx, queries, userID)
	if err != nil {
		return deletionResult{}, err
	}
	affectedClubs, err := queries.ListClubsAffectedByUser(ctx, userID)
	if err != nil {
		return deletionResult{}, fmt.Errorf("list affected clubs: %w", err)
	}
	clubIDs := lo.UniqMap(affectedClubs, func(club db.ListClubsAffectedByUserRow, _ int) uuid.UUID { return club.ID })
	if err := queries.LockClubsInOrder(ctx, clubIDs); err != nil {
		return deletionResult{}, fmt.Errorf("lock affected clubs: %w", err)
	}
	if err := subtractCounters(ctx, queries, userID); err != nil {
		return deletionResult{}, err
	}
	memberValueClubIDs, err := queries.ListMemberValueClubIDsOfUser(ctx, userID)
	if err != nil {
		return deletionResult{}, fmt.Errorf("list clubs with member values: %w", err)
	}
	if err := deleteOpenReports(ctx, queries, userID); err != nil {
		return deletionResult{}, err
	}
	fileKeys, err := deleteRows(ctx, queries, user)
	if err != nil {
		return deletionResult{}, err
	}
	if err := queries.RefreshMemberValues(ctx, memberValueClubIDs); err != nil {
		return deletionResult{}, fmt.Errorf("refresh member values: %w", err)
	}
	return deletionResult{affectedClubs: affectedClubs, fileKeys: fileKeys}, nil
}

// subtractCounters takes the user's ratings, favourites and follows out of the locked clubs' counters.
func subtractCounters(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	if err := queries.SubtractRatingsOfUser(ctx, userID); err != nil {
		return fmt.Errorf("subtract ratings: %w", err)
	}
	if err := queries.SubtractFavouritesOfUser(ctx, userID); err != nil {
		return fmt.Errorf("subtract favourites: %w", err)
	}
	if err := queries.SubtractFollowsOfUser(ctx, userID); err != nil {
		return fmt.Errorf("subtract follows: %w", err)
	}
	return nil
}

// deleteOpenReports deletes the user's open reports, and restores the content that then has too few
// to be hidden.
func deleteOpenReports(ctx context.Context, queries *db.Queries, userID uuid.UUID) error {
	targetIDs, err := queries.DeleteOpenReportsOfUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("delete open reports: %w", err)
	}
	if err := queries.RestoreUnreportedContent(ctx, targetIDs); err != nil {
		return fmt.Errorf("restore reported content: %w", err)
	}
	return nil
}

// deleteRows deletes user and everything that belongs to them, and returns the keys of their files.
func deleteRows(ctx context.Context, queries *db.Queries, user db.User) (fileKeys []string, err error) {
	storageKeys, err := queries.DeletePhotosOfUser(ctx, user.ID)
	if err != nil {
		return nil, fmt.Errorf("delete photos: %w", err)
	}
	if err := queries.DeleteSubmissionsOfUser(ctx, user.ID); err != nil {
		return nil, fmt.Errorf("delete submissions: %w", err)
	}
	if err := queries.DeleteUser(ctx, user.ID); err != nil {
		return nil, fmt.Errorf("delete user row: %w", err)
	}
	for _, storageKey := range storageKeys {
		fileKeys = append(fileKeys, media.ListPhotoKeys(storageKey)...)
	}
	if user.PictureID != nil {
		fileKeys = append(fileKeys, media.BuildPictureKey(*user.PictureID))
	}
	return fileKeys, nil
}

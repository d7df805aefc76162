package importer

import (
	"cmp"
	"context"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
)

const batchSize = 1000

// clubWriter holds the state of an import's transaction.
type clubWriter struct {
	queries *db.Queries
	report  *Report
	now     time.Time
}

func (w clubWriter) writeEntries(ctx context.Context, entries []*entry, reportProgress ProgressFunc) error {
	if err := w.queries.LockImports(ctx); err != nil {
		return fmt.Errorf("wait for other imports: %w", err)
	}
	knownClubs, err := w.queries.ListClubImportKeys(ctx)
	if err != nil {
		return fmt.Errorf("list known clubs: %w", err)
	}
	matches := matchEntries(entries, knownClubs, w.report)

	// Every club is locked before the first write locks a hotspot, which is the order of other
	// transactions too.
	knownIDs := lo.FilterMap(matches, func(match match, _ int) (uuid.UUID, bool) { return match.clubID, !match.isNew })
	storedClubs, err := w.queries.LockClubsForImport(ctx, knownIDs)
	if err != nil {
		return fmt.Errorf("lock %d clubs: %w", len(knownIDs), err)
	}
	storedByID := lo.KeyBy(storedClubs, func(club storedClub) uuid.UUID { return club.ID })

	inserts, updates := w.planWrites(matches, storedByID)
	// In this order neighbouring clubs share a page of the table, so a search by position reads fewer pages.
	slices.SortFunc(inserts, func(a, b db.InsertImportedClubsParams) int { return cmp.Compare(a.Geohash, b.Geohash) })
	if err := w.writeClubs(ctx, inserts, updates, reportProgress); err != nil {
		return err
	}
	if err := w.queries.SaveClubImportKeys(ctx, buildImportKeys(matches)); err != nil {
		return fmt.Errorf("save import keys: %w", err)
	}
	if err := w.queries.AnalyzeClubs(ctx); err != nil {
		return fmt.Errorf("analyze clubs: %w", err)
	}
	return nil
}

func (w clubWriter) writeClubs(
	ctx context.Context, inserts []db.InsertImportedClubsParams, updates []db.UpdateImportedClubsParams, reportProgress ProgressFunc,
) error {
	completedCount, totalCount := 0, len(inserts)+len(updates)
	for batch := range slices.Chunk(inserts, batchSize) {
		if _, err := w.queries.InsertImportedClubs(ctx, batch); err != nil {
			return fmt.Errorf("insert %d clubs: %w", len(batch), err)
		}
		completedCount += len(batch)
		reportProgress(completedCount, totalCount)
	}
	for batch := range slices.Chunk(updates, batchSize) {
		// Close reads every result, and returns the first error.
		if err := w.queries.UpdateImportedClubs(ctx, batch).Close(); err != nil {
			return fmt.Errorf("update %d clubs: %w", len(batch), err)
		}
		completedCount += len(batch)
		reportProgress(completedCount, totalCount)
	}
	return nil
}

// planWrites decides what happens to each match, and adds that to the report.
func (w clubWriter) planWrites(
	matches []match, storedByID map[uuid.UUID]storedClub,
) (inserts []db.InsertImportedClubsParams, updates []db.UpdateImportedClubsParams) {
	for _, match := range matches {
		stored := lo.ValueOr(storedByID, match.clubID, storedClub{ID: match.clubID, Status: api.ClubStatusApproved, CreatedAt: w.now})
		if stored.Status != api.ClubStatusApproved {
			w.report.addSkipped(match.entry, SkipNotApproved, "it is "+string(stored.Status))
			continue
		}
		if stored.EditedAt != nil {
			w.report.addSkipped(match.entry, SkipEdited, "")
			continue
		}
		w.report.addValueWarnings(match.entry)

		switch merged := mergeEntry(stored, match.entry); {
		case !lo.HasKey(storedByID, match.clubID):
			w.report.CreatedCount++
			inserts = append(inserts, buildRow(merged))
		case reflect.DeepEqual(merged, stored):
			w.report.UnchangedCount++
		default:
			w.report.UpdatedCount++
			updates = append(updates, db.UpdateImportedClubsParams(buildRow(merged)))
		}
	}
	return inserts, updates
}

func buildImportKeys(matches []match) db.SaveClubImportKeysParams {
	var keys db.SaveClubImportKeysParams
	for _, match := range matches {
		keys.ClubIDs = append(keys.ClubIDs, match.clubID)
		keys.Names = append(keys.Names, match.name)
		keys.Lats = append(keys.Lats, match.position.Lat)
		keys.Lngs = append(keys.Lngs, match.position.Lng)
	}
	return keys
}

package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gocloud.dev/blob"

	"nightpin.app/server/internal/db"
)

// OrphanGracePeriod protects the files of an upload whose row is not committed yet.
const OrphanGracePeriod = 24 * time.Hour

// DeleteOrphanedFiles deletes the photos and pictures that no row names and that are older than
// OrphanGracePeriod. It ignores any other file in the bucket, and is safe to run twice at once.
func DeleteOrphanedFiles(ctx context.Context, store *db.Store, bucket *blob.Bucket, now time.Time) (deletedCount int, err error) {
	for _, directory := range []string{photoDirectory, pictureDirectory} {
		for shard := range math.MaxUint8 + 1 {
			keys, err := listOrphanedKeys(ctx, store, bucket, buildShardPrefix(directory, byte(shard)), now.Add(-OrphanGracePeriod))
			if err != nil {
				return deletedCount, err
			}
			for _, key := range keys {
				if err := deleteFile(ctx, bucket, key); err != nil {
					return deletedCount, err
				}
				deletedCount++
			}
		}
	}
	return deletedCount, nil
}

func listOrphanedKeys(ctx context.Context, store *db.Store, bucket *blob.Bucket, prefix string, writtenBefore time.Time) ([]string, error) {
	keysByImageID, err := listKeysByImageID(ctx, bucket, prefix, writtenBefore)
	if err != nil || len(keysByImageID) == 0 {
		return nil, err
	}
	usedIDs, err := store.ListUsedImageIDs(ctx, lo.Keys(keysByImageID))
	if err != nil {
		return nil, fmt.Errorf("list used images under %s: %w", prefix, err)
	}
	return lo.Flatten(lo.Values(lo.OmitByKeys(keysByImageID, usedIDs))), nil
}

func listKeysByImageID(ctx context.Context, bucket *blob.Bucket, prefix string, writtenBefore time.Time) (map[uuid.UUID][]string, error) {
	keysByImageID := map[uuid.UUID][]string{}
	files := bucket.List(&blob.ListOptions{Prefix: prefix})
	for {
		file, err := files.Next(ctx)
		if errors.Is(err, io.EOF) {
			return keysByImageID, nil
		}
		if err != nil {
			return nil, fmt.Errorf("list files under %s: %w", prefix, err)
		}
		baseName, _, _ := strings.Cut(strings.TrimPrefix(file.Key, prefix), ".")
		if imageID, err := uuid.Parse(baseName); err == nil && file.ModTime.Before(writtenBefore) {
			keysByImageID[imageID] = append(keysByImageID[imageID], file.Key)
		}
	}
}

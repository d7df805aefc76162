-- name: InsertPhoto :exec
INSERT INTO photos (id, club_id, user_id, storage_key, caption, width, height, idempotency_key, created_at)
VALUES (
    sqlc.arg(id), sqlc.arg(club_id), sqlc.arg(user_id), sqlc.arg(storage_key), sqlc.arg(caption),
    sqlc.arg(width), sqlc.arg(height), sqlc.arg(idempotency_key)::text, sqlc.arg(created_at)
);

-- name: GetUploadedPhoto :one
SELECT sqlc.embed(photos), sqlc.embed(users), coalesce(point_entries.points, 0)::integer AS points_awarded
FROM photos
JOIN users ON users.id = photos.user_id
LEFT JOIN point_entries ON point_entries.source_id = photos.id
WHERE photos.user_id = sqlc.arg(user_id) AND photos.idempotency_key = sqlc.arg(idempotency_key)::text;

-- name: GetVisiblePhoto :one
-- A moderator's own blocks do not apply, because the moderation queue shows every reported photo.
SELECT photos.*
FROM photos
JOIN clubs ON clubs.id = photos.club_id
WHERE photos.id = sqlc.arg(id)
  AND (
      photos.user_id = sqlc.arg(viewer_id) OR sqlc.arg(is_moderator)::boolean OR (
          NOT photos.hidden AND clubs.status IN ('approved', 'closed')
          AND photos.user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = sqlc.arg(viewer_id))
      )
  );

-- name: DeletePhoto :exec
WITH deleted_reports AS (DELETE FROM reports WHERE target_id = sqlc.arg(id))
DELETE FROM photos WHERE photos.id = sqlc.arg(id);

-- name: RefreshPhotoVisibility :one
UPDATE photos SET hidden = is_content_hidden(id)
WHERE id = sqlc.arg(id)
RETURNING hidden, is_content_removed(id) AS is_removed;

-- name: ListPhotosByID :many
SELECT sqlc.embed(photos), sqlc.embed(users)
FROM photos
JOIN users ON users.id = photos.user_id
WHERE photos.id = ANY (sqlc.arg(ids)::uuid[]);

-- name: ListClubPhotos :many
SELECT sqlc.embed(photos), sqlc.embed(users)
FROM photos
JOIN users ON users.id = photos.user_id
WHERE photos.club_id = sqlc.arg(club_id)
  AND (NOT photos.hidden OR photos.user_id = sqlc.arg(viewer_id) OR sqlc.arg(is_moderator)::boolean)
  AND NOT (photos.hidden AND is_content_removed(photos.id))
  AND photos.user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = sqlc.arg(viewer_id))
  AND (photos.created_at, photos.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY photos.created_at DESC, photos.id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListOwnPhotos :many
SELECT sqlc.embed(photos), sqlc.embed(users)
FROM photos
JOIN users ON users.id = photos.user_id
WHERE photos.user_id = sqlc.arg(user_id)
  AND (photos.created_at, photos.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY photos.created_at DESC, photos.id DESC
LIMIT sqlc.arg(row_limit);

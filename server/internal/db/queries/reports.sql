-- name: GetReportableContent :one
SELECT ratings.user_id, ratings.club_id FROM ratings
WHERE sqlc.arg(target_type)::text = 'rating' AND ratings.id = sqlc.arg(target_id) AND NOT ratings.is_removed
UNION ALL
SELECT photos.user_id, photos.club_id FROM photos
WHERE sqlc.arg(target_type)::text = 'photo' AND photos.id = sqlc.arg(target_id) AND NOT is_content_removed(photos.id);

-- name: InsertReport :one
-- Returns no row when the reporter has reported the item before. Only a decided report of a user is
-- replaced, because that user can choose another name or picture afterwards.
INSERT INTO reports (target_type, target_id, author_id, club_id, reporter_id, reason, created_at)
VALUES (
    sqlc.arg(target_type), sqlc.arg(target_id), sqlc.narg(author_id), sqlc.narg(club_id),
    sqlc.arg(reporter_id), sqlc.arg(reason), sqlc.arg(created_at)
)
ON CONFLICT (target_id, reporter_id) DO UPDATE
SET id = excluded.id, reason = excluded.reason, status = excluded.status, created_at = excluded.created_at
WHERE reports.target_type = 'user' AND reports.status <> 'open'
RETURNING *;

-- name: GetReport :one
SELECT * FROM reports WHERE id = sqlc.arg(id);

-- name: CloseOpenReports :exec
UPDATE reports SET status = sqlc.arg(status) WHERE target_id = sqlc.arg(target_id) AND status = 'open';

-- name: ListReportedItems :many
SELECT * FROM reported_items
WHERE (queue_rank, first_reported_at, id)
      > (sqlc.arg(cursor_rank)::integer, sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY queue_rank, first_reported_at, id
LIMIT sqlc.arg(row_limit);

-- name: ListReportReasons :many
-- The reason_limit most frequent reasons in the open reports of each item.
WITH reasons AS (
    SELECT target_id, reason, count(*)::integer AS report_count,
           row_number() OVER (PARTITION BY target_id ORDER BY count(*) DESC, min(created_at), reason) AS reason_rank
    FROM reports
    WHERE target_id = ANY (sqlc.arg(ids)::uuid[]) AND status = 'open'
    GROUP BY target_id, reason
)
SELECT target_id, reason, report_count FROM reasons
WHERE reason_rank <= sqlc.arg(reason_limit)::integer
ORDER BY reason_rank;

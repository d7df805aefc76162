-- name: ListPendingClubs :many
SELECT * FROM clubs
WHERE status = 'pending'
  AND (created_at, id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at, id
LIMIT sqlc.arg(row_limit);

-- name: UpdateClubStatus :exec
UPDATE clubs SET status = sqlc.arg(status), rejection_reason = sqlc.narg(rejection_reason)
WHERE id = sqlc.arg(id);

-- name: SuspendUser :exec
-- Deletes the sessions, so that reinstating the user does not make their old tokens valid again.
WITH deleted_sessions AS (
    DELETE FROM sessions WHERE user_id = sqlc.arg(id)
)
UPDATE users SET suspended_at = sqlc.arg(suspended_at)::timestamptz WHERE users.id = sqlc.arg(id);

-- name: ReinstateUser :exec
UPDATE users SET suspended_at = NULL WHERE id = sqlc.arg(id);

-- name: ListSuspendedUsers :many
SELECT * FROM users
WHERE suspended_at IS NOT NULL
  AND (suspended_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY suspended_at DESC, id DESC
LIMIT sqlc.arg(row_limit);

-- name: GetModerationCounts :one
SELECT (SELECT count(*) FROM clubs WHERE status = 'pending')::integer AS club_count,
       (SELECT count(*) FROM claims WHERE status = 'open')::integer AS claim_count,
       (SELECT count(*) FROM reported_items)::integer AS reported_item_count;

-- name: InsertClaim :one
-- Returns no row when the user has an open claim of the club.
INSERT INTO claims (club_id, user_id, note, created_at)
VALUES (sqlc.arg(club_id), sqlc.arg(user_id), sqlc.arg(note), sqlc.arg(created_at))
ON CONFLICT DO NOTHING
RETURNING *;

-- name: GetClaim :one
SELECT * FROM claims WHERE id = sqlc.arg(id);

-- name: CountOpenClaimsOfUser :one
SELECT count(*) FROM claims WHERE user_id = sqlc.arg(user_id) AND status = 'open';

-- name: DecideClaim :execrows
-- Affects no row when the claim has been decided.
UPDATE claims SET status = sqlc.arg(status), rejection_reason = sqlc.narg(rejection_reason)
WHERE id = sqlc.arg(id) AND status = 'open';

-- name: ListOwnClaims :many
SELECT * FROM claims
WHERE user_id = sqlc.arg(user_id)
  AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListOpenClaims :many
SELECT * FROM claims
WHERE status = 'open'
  AND (created_at, id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at, id
LIMIT sqlc.arg(row_limit);

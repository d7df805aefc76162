-- name: InsertBlock :exec
INSERT INTO blocks (blocker_id, blocked_id, created_at)
VALUES (sqlc.arg(blocker_id), sqlc.arg(blocked_id), sqlc.arg(created_at))
ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE blocker_id = sqlc.arg(blocker_id) AND blocked_id = sqlc.arg(blocked_id);

-- name: ListBlockedUsers :many
SELECT sqlc.embed(users), blocks.created_at AS blocked_at
FROM blocks
JOIN users ON users.id = blocks.blocked_id
WHERE blocks.blocker_id = sqlc.arg(blocker_id)
  AND (blocks.created_at, blocks.blocked_id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY blocks.created_at DESC, blocks.blocked_id DESC
LIMIT sqlc.arg(row_limit);

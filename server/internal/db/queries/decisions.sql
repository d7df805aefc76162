-- name: InsertDecision :exec
INSERT INTO decisions (moderator_id, action, target_id, note, created_at)
VALUES (sqlc.arg(moderator_id)::uuid, sqlc.arg(action), sqlc.arg(target_id), sqlc.arg(note), sqlc.arg(created_at));

-- name: InsertSession :one
INSERT INTO sessions (user_id, created_at, expires_at)
VALUES (sqlc.arg(user_id), sqlc.arg(created_at), sqlc.arg(expires_at))
RETURNING id;

-- name: GetSessionUser :one
SELECT users.id, users.is_moderator
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.id = sqlc.arg(id) AND users.suspended_at IS NULL;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = sqlc.arg(id);

-- name: RevokeSessions :exec
DELETE FROM sessions WHERE user_id = sqlc.arg(user_id);

-- name: DeleteExpiredSessions :execrows
DELETE FROM sessions WHERE expires_at <= sqlc.arg(now);

-- name: InsertSession :one
INSERT INTO sessions (user_id, created_at, expires_at)
VALUES (sqlc.arg(user_id), sqlc.arg(created_at), sqlc.arg(expires_at))
RETURNING id;

-- name: GetSessionUser :one
SELECT users.id, users.is_moderator
FROM sessions
JOIN users ON users.id = sessions.user_id
WHERE sessions.id = sqlc.arg(id) AND users.suspended_at IS NULL;

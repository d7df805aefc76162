-- name: GetUserIDByEmail :one
SELECT id FROM users WHERE email = sqlc.arg(email);

-- name: GrantModerator :exec
UPDATE users SET is_moderator = true WHERE id = sqlc.arg(id);

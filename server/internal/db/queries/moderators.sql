-- name: GrantModerator :execrows
UPDATE users SET is_moderator = true WHERE email = sqlc.arg(email);

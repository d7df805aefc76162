-- name: LockUser :one
SELECT * FROM users WHERE id = sqlc.arg(id) FOR NO KEY UPDATE;

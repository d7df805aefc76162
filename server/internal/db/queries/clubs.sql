-- name: GetClub :one
SELECT * FROM clubs WHERE id = sqlc.arg(id);

-- name: LockClub :one
SELECT * FROM clubs WHERE id = sqlc.arg(id) FOR NO KEY UPDATE;

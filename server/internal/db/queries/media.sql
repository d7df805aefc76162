-- name: ListUsedImageIDs :many
SELECT photos.id FROM photos WHERE photos.id = ANY (sqlc.arg(ids)::uuid[])
UNION ALL
SELECT users.picture_id FROM users WHERE users.picture_id = ANY (sqlc.arg(ids)::uuid[]);

-- name: SetPictureID :exec
UPDATE users SET picture_id = sqlc.narg(picture_id) WHERE id = sqlc.arg(user_id);

-- name: IsCurrentPicture :one
SELECT EXISTS (SELECT FROM users WHERE picture_id = sqlc.arg(picture_id)::uuid AND suspended_at IS NULL);

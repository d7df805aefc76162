-- name: LockUser :one
SELECT * FROM users WHERE id = sqlc.arg(id) FOR NO KEY UPDATE;

-- name: LockUsersInOrder :many
SELECT id FROM users WHERE id = ANY (sqlc.arg(ids)::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: GetUserIDByEmail :one
SELECT id FROM users WHERE email = sqlc.arg(email);

-- name: GetUserProfile :one
SELECT sqlc.embed(users),
       ARRAY(SELECT club_id FROM club_managers WHERE user_id = users.id ORDER BY club_id)::uuid[] AS managed_club_ids,
       ARRAY(SELECT club_id FROM favourites WHERE user_id = users.id ORDER BY club_id)::uuid[] AS favourite_club_ids,
       ARRAY(SELECT club_id FROM follows WHERE user_id = users.id ORDER BY club_id)::uuid[] AS followed_club_ids,
       ARRAY(SELECT club_id FROM claims WHERE user_id = users.id AND status = 'open' ORDER BY club_id)::uuid[] AS open_claim_club_ids,
       (SELECT count(*) FROM clubs WHERE created_by = users.id AND status = 'pending')::integer AS pending_club_count
FROM users
WHERE users.id = sqlc.arg(id);

-- name: UpdateUserProfile :exec
UPDATE users
SET display_name = sqlc.narg(display_name), bg_location = sqlc.arg(bg_location),
    last_lat = sqlc.narg(last_lat), last_lng = sqlc.narg(last_lng)
WHERE id = sqlc.arg(id);

-- name: ClearNameAndPicture :exec
UPDATE users SET display_name = NULL, picture_id = NULL WHERE id = sqlc.arg(id);

-- name: ListUsersByID :many
SELECT * FROM users WHERE id = ANY (sqlc.arg(ids)::uuid[]);

-- name: GrantModerator :exec
UPDATE users SET is_moderator = true WHERE id = sqlc.arg(id);

-- name: GetRating :one
SELECT * FROM ratings WHERE id = sqlc.arg(id);

-- name: GetOwnRating :one
SELECT sqlc.embed(ratings), sqlc.embed(users)
FROM ratings
JOIN users ON users.id = ratings.user_id
WHERE ratings.user_id = sqlc.arg(user_id) AND ratings.club_id = sqlc.arg(club_id);

-- name: UpsertRating :one
INSERT INTO ratings (
    id, club_id, user_id, stars, dress_code_seen, genres_heard, text, created_at, updated_at, hidden, is_removed
) VALUES (
    sqlc.arg(id), sqlc.arg(club_id), sqlc.arg(user_id), sqlc.arg(stars), sqlc.narg(dress_code_seen),
    sqlc.arg(genres_heard), sqlc.arg(text), sqlc.arg(saved_at), sqlc.arg(saved_at),
    is_content_hidden(sqlc.arg(id)), is_content_removed(sqlc.arg(id))
)
ON CONFLICT (user_id, club_id) DO UPDATE
SET stars = excluded.stars, dress_code_seen = excluded.dress_code_seen, genres_heard = excluded.genres_heard,
    text = excluded.text, updated_at = excluded.updated_at
RETURNING *;

-- name: DeleteRating :one
DELETE FROM ratings WHERE user_id = sqlc.arg(user_id) AND club_id = sqlc.arg(club_id) RETURNING *;

-- name: RefreshRatingVisibility :one
UPDATE ratings SET hidden = is_content_hidden(id), is_removed = is_content_removed(id)
WHERE id = sqlc.arg(id)
RETURNING *;

-- name: AdjustRatingCounters :exec
-- count_delta is 1 to add a rating of stars, and -1 to subtract one.
UPDATE clubs
SET rating_sum = rating_sum + change.stars * change.count_delta,
    rating_count = rating_count + change.count_delta,
    rating_histogram[change.stars] = rating_histogram[change.stars] + change.count_delta
FROM (SELECT sqlc.arg(stars)::integer AS stars, sqlc.arg(count_delta)::integer AS count_delta) AS change
WHERE clubs.id = sqlc.arg(club_id);

-- name: ListRatingsByID :many
SELECT sqlc.embed(ratings), sqlc.embed(users)
FROM ratings
JOIN users ON users.id = ratings.user_id
WHERE ratings.id = ANY (sqlc.arg(ids)::uuid[]);

-- name: ListClubRatings :many
SELECT sqlc.embed(ratings), sqlc.embed(users)
FROM ratings
JOIN users ON users.id = ratings.user_id
WHERE ratings.club_id = sqlc.arg(club_id)
  AND (NOT ratings.hidden OR ratings.user_id = sqlc.arg(viewer_id) OR (sqlc.arg(is_moderator)::boolean AND NOT ratings.is_removed))
  AND ratings.user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = sqlc.arg(viewer_id))
  AND (ratings.created_at, ratings.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY ratings.created_at DESC, ratings.id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListOwnRatings :many
SELECT sqlc.embed(ratings), sqlc.embed(users)
FROM ratings
JOIN users ON users.id = ratings.user_id
WHERE ratings.user_id = sqlc.arg(user_id)
  AND (ratings.created_at, ratings.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY ratings.created_at DESC, ratings.id DESC
LIMIT sqlc.arg(row_limit);

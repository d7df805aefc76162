-- The functions that these queries call are in migrations 0006 and 0008.

-- name: ListNearestClubPins :many
-- average_tenths is 0 without ratings, because sqlc cannot type a nullable column of a function.
SELECT nearest.id::uuid AS id, nearest.name::text AS name, nearest.lat::float8 AS lat, nearest.lng::float8 AS lng,
       coalesce(nearest.average_tenths, 0)::integer AS average_tenths, nearest.has_promotion::boolean AS has_promotion
FROM list_nearest_pins(
    sqlc.arg(lat), sqlc.arg(lng), sqlc.arg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
) AS nearest;

-- name: SearchClubIDs :one
SELECT search_clubs(
    sqlc.arg(tiers), sqlc.narg(lat), sqlc.narg(lng), sqlc.narg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
)::uuid[];

-- name: GetUserPreferences :one
WITH liked AS (
    SELECT club_id FROM follows WHERE follows.user_id = sqlc.arg(user_id)
    UNION
    SELECT club_id FROM favourites WHERE favourites.user_id = sqlc.arg(user_id)
)
SELECT ARRAY(
           SELECT DISTINCT unnest(clubs.genres) FROM liked JOIN clubs ON clubs.id = liked.club_id
       )::text[] AS liked_genres,
       ARRAY(
           SELECT club_id FROM liked
           UNION
           SELECT club_id FROM ratings WHERE ratings.user_id = sqlc.arg(user_id)
       )::uuid[] AS known_clubs;

-- name: RankClubsByScore :many
SELECT ranked.id::uuid AS id, ranked.score::float8 AS score
FROM rank_clubs_by_score(
    sqlc.arg(liked_genres)::text[], sqlc.arg(excluded_clubs)::uuid[],
    sqlc.arg(lat), sqlc.arg(lng), sqlc.arg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
) AS ranked;

-- The functions that these queries call are in migrations/0006_discovery.up.sql.

-- name: ListNearestClubIDs :many
SELECT nearest.id::uuid AS id
FROM list_nearest_clubs(
    sqlc.arg(lat), sqlc.arg(lng), sqlc.arg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
) AS nearest;

-- name: ListNearestClubPins :many
-- average_tenths is 0 without ratings, because sqlc cannot type a nullable column of a function.
SELECT nearest.id::uuid AS id, nearest.name::text AS name, nearest.lat::float8 AS lat, nearest.lng::float8 AS lng,
       coalesce(nearest.average_tenths, 0)::integer AS average_tenths,
       EXISTS (
           SELECT FROM list_active_promotions(sqlc.arg(now)) AS promotions WHERE promotions.club_id = nearest.id
       ) AS has_promotion
FROM list_nearest_clubs(
    sqlc.arg(lat), sqlc.arg(lng), sqlc.arg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
) AS nearest;

-- name: SearchClubIDs :one
SELECT search_clubs(
    sqlc.arg(tiers), sqlc.narg(lat), sqlc.narg(lng), sqlc.narg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
)::uuid[];

-- name: GetUserTaste :one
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
-- The score is 0.5 * average / 5 + 0.3 * genre match + 0.2 * (1 - distance / radius). It is summed
-- in hundredths, where the first two terms are exact, so that rounding does not break a tie.
SELECT candidates.id,
       ((
           coalesce(candidates.average_tenths, 0)
           + CASE WHEN candidates.genres && sqlc.arg(liked_genres)::text[] THEN (
                 SELECT 30 * count(*)::float8 / cardinality(candidates.genres)
                 FROM unnest(candidates.genres) AS genre WHERE genre = ANY (sqlc.arg(liked_genres)::text[])
             ) ELSE 0 END
           + 20 * (1 - candidates.distance_km / sqlc.arg(radius_km)::float8)
       ) / 100)::float8 AS score
FROM (
    SELECT clubs.id, clubs.average_tenths, clubs.genres,
           compute_distance_km(sqlc.arg(lat), sqlc.arg(lng), clubs.lat, clubs.lng) AS distance_km
    FROM filter_clubs(sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)) AS clubs
    WHERE clubs.status = 'approved' AND clubs.id <> ALL (sqlc.arg(excluded_clubs)::uuid[])
      AND point(clubs.lng, clubs.lat) <@ ANY (compute_bounding_boxes(sqlc.arg(lat), sqlc.arg(lng), sqlc.arg(radius_km)))
) AS candidates
WHERE candidates.distance_km <= sqlc.arg(radius_km)::float8
ORDER BY score DESC, candidates.distance_km, candidates.id
LIMIT sqlc.arg(row_limit)::integer;

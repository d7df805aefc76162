-- name: GetActivityCounts :one
WITH visible_ratings AS (
    SELECT ratings.text, clubs.city, clubs.country, clubs.genres
    FROM ratings
    JOIN clubs ON clubs.id = ratings.club_id
    WHERE ratings.user_id = sqlc.arg(user_id)::uuid AND NOT ratings.hidden
), own_photos AS (
    SELECT hidden FROM photos WHERE photos.user_id = sqlc.arg(user_id)::uuid
)
SELECT (SELECT count(*) FROM ratings WHERE ratings.user_id = sqlc.arg(user_id)::uuid)::integer AS rating_count,
       (SELECT count(*) FROM visible_ratings)::integer AS visible_rating_count,
       (
           SELECT count(*) FROM visible_ratings WHERE char_length(text) >= sqlc.arg(long_rating_length)::integer
       )::integer AS long_rating_count,
       (SELECT count(DISTINCT (city, country)) FROM visible_ratings)::integer AS rated_city_count,
       (SELECT count(DISTINCT country) FROM visible_ratings)::integer AS rated_country_count,
       (SELECT count(DISTINCT genre) FROM visible_ratings, unnest(genres) AS genre)::integer AS rated_genre_count,
       (SELECT count(*) FROM own_photos)::integer AS photo_count,
       (SELECT count(*) FROM own_photos WHERE NOT hidden)::integer AS visible_photo_count,
       (SELECT count(*) FROM favourites WHERE favourites.user_id = sqlc.arg(user_id)::uuid)::integer AS favourite_count,
       (
           SELECT count(*) FROM point_entries
           WHERE point_entries.user_id = sqlc.arg(user_id)::uuid AND action = 'recommend'
       )::integer AS recommendation_count,
       (
           SELECT count(*) FROM clubs
           WHERE created_by = sqlc.arg(user_id)::uuid AND status IN ('approved', 'closed')
       )::integer AS approved_club_count;

-- name: ListNightMapClubs :many
-- The clubs that the user rated or favourited, latest first.
WITH interactions AS (
    SELECT club_id, created_at FROM ratings WHERE ratings.user_id = sqlc.arg(user_id)::uuid
    UNION ALL
    SELECT club_id, created_at FROM favourites WHERE favourites.user_id = sqlc.arg(user_id)::uuid
), latest_interactions AS (
    SELECT club_id, max(created_at) AS created_at FROM interactions GROUP BY club_id
)
SELECT clubs.id, clubs.name, clubs.lat, clubs.lng, clubs.city, clubs.country, clubs.genres,
       clubs.average_tenths, ratings.stars AS own_stars
FROM latest_interactions
JOIN clubs ON clubs.id = latest_interactions.club_id
LEFT JOIN ratings ON ratings.club_id = clubs.id AND ratings.user_id = sqlc.arg(user_id)::uuid
ORDER BY latest_interactions.created_at DESC, clubs.id
LIMIT sqlc.arg(row_limit);

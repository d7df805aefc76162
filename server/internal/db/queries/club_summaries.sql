-- name: ListClubSummaries :many
-- The subquery hides the number of ids from PostgreSQL, which would plan every short list again.
SELECT clubs.id, clubs.name, clubs.address, clubs.city, clubs.country, clubs.lat, clubs.lng,
       clubs.status, clubs.genres, clubs.dress_code, clubs.price_level, clubs.average_tenths,
       clubs.rating_count, clubs.fav_count, clubs.follower_count, clubs.time_zone, clubs.hours,
       EXISTS (
           SELECT FROM list_promotions_in_period(clubs.id, clubs.promotions_start_at, clubs.promotions_end_at, sqlc.arg(now))
       ) AS has_promotion,
       (SELECT cover.id FROM find_cover_photo(clubs.id, sqlc.arg(viewer_id)) AS cover)::uuid AS cover_photo_id
FROM clubs
WHERE clubs.id = ANY (ARRAY(SELECT unnest(sqlc.arg(ids)::uuid[])));

-- name: ListNearestClubSummaries :many
-- The caller converts each row to a ListClubSummariesRow, so the compiler keeps the columns equal.
SELECT clubs.id, clubs.name, clubs.address, clubs.city, clubs.country, clubs.lat, clubs.lng,
       clubs.status, clubs.genres, clubs.dress_code, clubs.price_level, clubs.average_tenths,
       clubs.rating_count, clubs.fav_count, clubs.follower_count, clubs.time_zone, clubs.hours,
       EXISTS (
           SELECT FROM list_promotions_in_period(clubs.id, clubs.promotions_start_at, clubs.promotions_end_at, sqlc.arg(now))
       ) AS has_promotion,
       (SELECT cover.id FROM find_cover_photo(clubs.id, sqlc.arg(viewer_id)) AS cover)::uuid AS cover_photo_id
FROM list_nearest_clubs(
    sqlc.arg(lat), sqlc.arg(lng), sqlc.arg(radius_km), sqlc.arg(row_limit),
    sqlc.arg(filters), sqlc.arg(viewer_id), sqlc.arg(now)
) AS clubs;

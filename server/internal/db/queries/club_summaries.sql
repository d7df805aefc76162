-- name: ListClubSummaries :many
-- The cover is the newest photo that the viewer can see.
-- The subquery hides the number of ids from PostgreSQL, which would plan every short list again.
SELECT clubs.id, clubs.name, clubs.address, clubs.city, clubs.country, clubs.lat, clubs.lng,
       clubs.status, clubs.genres, clubs.dress_code, clubs.price_level, clubs.average_tenths,
       clubs.rating_count, clubs.fav_count, clubs.follower_count, clubs.time_zone, clubs.hours,
       EXISTS (SELECT FROM list_active_promotions(clubs.id, sqlc.arg(now))) AS has_promotion,
       (
           SELECT photos.id FROM photos
           WHERE photos.club_id = clubs.id AND NOT photos.hidden
             AND photos.user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = sqlc.arg(viewer_id))
           ORDER BY photos.created_at DESC, photos.id DESC
           LIMIT 1
       ) AS cover_photo_id
FROM clubs
WHERE clubs.id = ANY (ARRAY(SELECT unnest(sqlc.arg(ids)::uuid[])));

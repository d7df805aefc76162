-- name: GetClub :one
SELECT * FROM clubs WHERE id = sqlc.arg(id);

-- name: LockClub :one
SELECT * FROM clubs WHERE id = sqlc.arg(id) FOR NO KEY UPDATE;

-- name: LockClubsInOrder :exec
SELECT id FROM clubs WHERE id = ANY (sqlc.arg(ids)::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: InsertSubmittedClub :one
INSERT INTO clubs (
    name, search_name, address, search_address, lat, lng, geohash, city, country, time_zone, website,
    stated_genres, stated_dress_code, price_level, hours, open_minutes, status, created_by, created_at, edited_at
) VALUES (
    sqlc.arg(name), sqlc.arg(search_name), sqlc.arg(address), sqlc.arg(search_address), sqlc.arg(lat),
    sqlc.arg(lng), sqlc.arg(geohash), sqlc.arg(city), sqlc.arg(country), sqlc.arg(time_zone), sqlc.arg(website),
    sqlc.arg(stated_genres), sqlc.narg(stated_dress_code), sqlc.narg(price_level), sqlc.arg(hours),
    sqlc.arg(open_minutes), 'pending', sqlc.arg(created_by)::uuid, sqlc.arg(created_at), sqlc.arg(created_at)
)
RETURNING id;

-- name: UpdateClubDetails :exec
UPDATE clubs
SET name = sqlc.arg(name), search_name = sqlc.arg(search_name),
    address = sqlc.arg(address), search_address = sqlc.arg(search_address),
    lat = sqlc.arg(lat), lng = sqlc.arg(lng), geohash = sqlc.arg(geohash),
    city = sqlc.arg(city), country = sqlc.arg(country), time_zone = sqlc.arg(time_zone),
    website = sqlc.arg(website), stated_genres = sqlc.arg(stated_genres),
    stated_dress_code = sqlc.narg(stated_dress_code), price_level = sqlc.narg(price_level),
    hours = sqlc.arg(hours), hours_note = sqlc.arg(hours_note), open_minutes = sqlc.arg(open_minutes),
    edited_at = sqlc.arg(edited_at)::timestamptz
WHERE id = sqlc.arg(id);

-- name: CountPendingClubsOfCreator :one
SELECT count(*) FROM clubs WHERE created_by = sqlc.arg(created_by)::uuid AND status = 'pending';

-- name: ListSubmittedClubs :many
SELECT id, rejection_reason, created_at FROM clubs
WHERE created_by = sqlc.arg(created_by)::uuid
  AND (created_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListDuplicateCandidates :many
-- The clubs within radius_km of each position, nearest first. position_index counts the positions from 0.
SELECT (positions.number - 1)::integer AS position_index, nearby.distance_km::float8 AS distance_km,
       clubs.id, clubs.search_name, clubs.status, clubs.created_by
FROM generate_subscripts(sqlc.arg(lats)::float8[], 1) AS positions (number)
CROSS JOIN list_clubs_within(
    (sqlc.arg(lats)::float8[])[positions.number], (sqlc.arg(lngs)::float8[])[positions.number], sqlc.arg(radius_km)
) AS nearby
JOIN clubs ON clubs.id = nearby.club_id
WHERE clubs.status <> 'rejected'
ORDER BY distance_km, clubs.id;

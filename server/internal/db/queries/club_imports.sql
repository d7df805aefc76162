-- name: LockImports :exec
-- Two simultaneous imports of one file would each create its clubs.
SELECT pg_advisory_xact_lock(hashtext('import-clubs'));

-- name: ListClubImportKeys :many
-- A member's rejected submission must not keep the real club out.
SELECT id, osm_id, name, lat, lng FROM clubs WHERE status <> 'rejected' OR osm_id IS NOT NULL
UNION ALL
SELECT keys.club_id, NULL, keys.name, keys.lat, keys.lng
FROM club_import_keys AS keys JOIN clubs ON clubs.id = keys.club_id
WHERE clubs.status <> 'rejected';

-- name: LockClubsForImport :many
SELECT id, osm_id, name, address, lat, lng, city, country, time_zone, website, stated_genres, stated_dress_code,
       price_level, hours, hours_note, status, created_at, edited_at
FROM clubs WHERE id = ANY (sqlc.arg(ids)::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: InsertImportedClubs :copyfrom
INSERT INTO clubs (
    id, osm_id, name, search_name, address, search_address, lat, lng, geohash, city, country, time_zone, website,
    stated_genres, stated_dress_code, price_level, hours, hours_note, open_minutes, status, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21);

-- name: UpdateImportedClubs :batchexec
-- The parameters are those of InsertImportedClubs, so that one Go struct converts to the other.
UPDATE clubs
SET osm_id = $2, name = $3, search_name = $4, address = $5, search_address = $6, lat = $7, lng = $8, geohash = $9,
    city = $10, country = $11, time_zone = $12, website = $13, stated_genres = $14, stated_dress_code = $15,
    price_level = $16, hours = $17, hours_note = $18, open_minutes = $19, status = $20, created_at = $21
WHERE id = $1;

-- name: SaveClubImportKeys :exec
INSERT INTO club_import_keys (club_id, name, lat, lng)
SELECT unnest(sqlc.arg(club_ids)::uuid[]), unnest(sqlc.arg(names)::text[]),
       unnest(sqlc.arg(lats)::float8[]), unnest(sqlc.arg(lngs)::float8[])
ON CONFLICT (club_id) DO UPDATE SET name = excluded.name, lat = excluded.lat, lng = excluded.lng
WHERE club_import_keys.* <> excluded.*;

-- name: AnalyzeClubs :exec
-- Until autovacuum did this, a running server would keep the plans that it made for the smaller tables.
ANALYZE clubs, club_search_keys;

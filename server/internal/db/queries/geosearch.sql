-- name: ListHotspots :many
SELECT * FROM hotspots ORDER BY sort_order;

-- name: SearchClubAddresses :many
-- The geohash of any point in a box lies between those of its south-west and north-east corners.
SELECT address, city, country, lat, lng FROM (
    SELECT address, search_address, city, country, lat, lng FROM clubs
    WHERE status = 'approved' AND search_address <> ''
      AND extract_street_key(search_address) COLLATE "C" >= extract_street_key(sqlc.arg(street)::text)
      AND extract_street_key(search_address) COLLATE "C" < extract_street_key(sqlc.arg(street)::text) || U&'\+10FFFF'
      AND left(geohash, 3) COLLATE "C" >= left(sqlc.arg(south_west_geohash)::text, 3)
      AND left(geohash, 3) COLLATE "C" <= left(sqlc.arg(north_east_geohash)::text, 3)
      AND clubs.lat >= sqlc.arg(south) AND clubs.lat <= sqlc.arg(north)
      AND clubs.lng >= sqlc.arg(west) AND clubs.lng <= sqlc.arg(east)
    ORDER BY extract_street_key(search_address) COLLATE "C"
    LIMIT sqlc.arg(candidate_limit)
) AS candidates
WHERE ' ' || search_address LIKE ALL (sqlc.arg(word_patterns)::text[])
LIMIT sqlc.arg(row_limit);

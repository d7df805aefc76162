-- name: RecountClubs :exec
-- The caller has locked the clubs.
UPDATE clubs
SET rating_sum = expected.rating_sum, rating_count = expected.rating_count,
    rating_histogram = expected.rating_histogram,
    fav_count = expected.fav_count, follower_count = expected.follower_count
FROM expected_club_counters AS expected
WHERE expected.club_id = clubs.id AND expected.club_id = ANY (sqlc.arg(club_ids)::uuid[]);

-- name: RefreshMemberValues :exec
-- The caller has locked the clubs.
UPDATE clubs
SET member_genres = expected.member_genres, member_dress_code = expected.member_dress_code
FROM expected_member_values AS expected
WHERE expected.club_id = clubs.id AND expected.club_id = ANY (sqlc.arg(club_ids)::uuid[]);

-- name: ListMiscountedClubIDs :many
-- One statement reads one snapshot, so a concurrent write never appears as a difference.
SELECT clubs.id
FROM clubs
JOIN expected_club_counters AS counters ON counters.club_id = clubs.id
JOIN expected_member_values AS member_values ON member_values.club_id = clubs.id
WHERE clubs.rating_sum <> counters.rating_sum
   OR clubs.rating_count <> counters.rating_count
   OR clubs.rating_histogram <> counters.rating_histogram
   OR clubs.fav_count <> counters.fav_count
   OR clubs.follower_count <> counters.follower_count
   OR clubs.member_genres <> member_values.member_genres
   OR clubs.member_dress_code IS DISTINCT FROM member_values.member_dress_code;

-- name: ListMiscountedUserIDs :many
SELECT users.id
FROM users
LEFT JOIN point_entries ON point_entries.user_id = users.id
GROUP BY users.id
HAVING users.points <> coalesce(sum(point_entries.points), 0);

-- name: RecountUserPoints :exec
-- The caller has locked the users.
UPDATE users
SET points = (SELECT coalesce(sum(point_entries.points), 0) FROM point_entries WHERE point_entries.user_id = users.id)
WHERE users.id = ANY (sqlc.arg(user_ids)::uuid[]);

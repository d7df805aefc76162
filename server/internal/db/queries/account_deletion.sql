-- name: LockAccountDeletion :exec
-- Two deletions could otherwise deadlock on the blocks and reports that their users share.
SELECT pg_advisory_xact_lock(hashtext('account_deletion'));

-- name: DeleteSignInRecordsOfUser :exec
WITH account AS (SELECT email FROM users WHERE users.id = sqlc.arg(user_id)),
     deleted_codes AS (DELETE FROM sign_in_codes WHERE sign_in_codes.email IN (SELECT email FROM account))
DELETE FROM sign_in_attempts WHERE sign_in_attempts.email IN (SELECT email FROM account);

-- name: ListClubsAffectedByUser :many
-- Each club that changes when the user is deleted, with the live topic of each change.
WITH changes AS (
    SELECT ratings.club_id, 'ratings'::text AS topic FROM ratings WHERE ratings.user_id = sqlc.arg(user_id)
    UNION SELECT photos.club_id, 'photos' FROM photos WHERE photos.user_id = sqlc.arg(user_id)
    UNION SELECT favourites.club_id, 'club' FROM favourites WHERE favourites.user_id = sqlc.arg(user_id)
    UNION SELECT follows.club_id, 'club' FROM follows WHERE follows.user_id = sqlc.arg(user_id)
    UNION SELECT club_managers.club_id, 'club' FROM club_managers WHERE club_managers.user_id = sqlc.arg(user_id)
    UNION SELECT clubs.id, 'club' FROM clubs WHERE clubs.created_by = sqlc.arg(user_id)
    UNION SELECT reports.club_id, CASE reports.target_type WHEN 'rating' THEN 'ratings' ELSE 'photos' END
          FROM reports
          WHERE reports.reporter_id = sqlc.arg(user_id) AND reports.status = 'open'
            AND reports.target_type IN ('rating', 'photo')
)
SELECT clubs.id, clubs.status, changes.topic FROM changes JOIN clubs ON clubs.id = changes.club_id;

-- name: SubtractRatingsOfUser :exec
UPDATE clubs
SET rating_sum = rating_sum - ratings.stars, rating_count = rating_count - 1,
    rating_histogram[ratings.stars] = rating_histogram[ratings.stars] - 1
FROM ratings
WHERE ratings.user_id = sqlc.arg(user_id) AND NOT ratings.is_removed AND clubs.id = ratings.club_id;

-- name: SubtractFavouritesOfUser :exec
UPDATE clubs SET fav_count = fav_count - 1
WHERE id IN (SELECT club_id FROM favourites WHERE user_id = sqlc.arg(user_id));

-- name: SubtractFollowsOfUser :exec
UPDATE clubs SET follower_count = follower_count - 1
WHERE id IN (SELECT club_id FROM follows WHERE user_id = sqlc.arg(user_id));

-- name: ListMemberValueClubIDsOfUser :many
-- The clubs whose member values depend on the user: through a rating, or a report that may hide one.
SELECT ratings.club_id FROM ratings
WHERE ratings.user_id = sqlc.arg(user_id) AND (genres_heard <> '{}' OR dress_code_seen IS NOT NULL)
UNION
SELECT reports.club_id FROM reports
WHERE reporter_id = sqlc.arg(user_id) AND status = 'open' AND target_type = 'rating';

-- name: DeletePhotosOfUser :many
DELETE FROM photos WHERE user_id = sqlc.arg(user_id) RETURNING storage_key;

-- name: DeleteOpenReportsOfUser :many
DELETE FROM reports WHERE reporter_id = sqlc.arg(user_id) AND status = 'open' RETURNING target_id;

-- name: RestoreUnreportedContent :exec
-- Restores those of the ratings and photos that no longer have enough reports to be hidden.
WITH restored_ratings AS (
    UPDATE ratings SET hidden = false
    WHERE ratings.id = ANY (sqlc.arg(ids)::uuid[]) AND ratings.hidden AND NOT is_content_hidden(ratings.id)
)
UPDATE photos SET hidden = false
WHERE photos.id = ANY (sqlc.arg(ids)::uuid[]) AND photos.hidden AND NOT is_content_hidden(photos.id);

-- name: DeleteSubmissionsOfUser :exec
-- Deletes the user's unapproved clubs, and the decisions whose notes are about the user.
WITH deleted_clubs AS (
    DELETE FROM clubs WHERE created_by = sqlc.arg(user_id)::uuid AND status IN ('pending', 'rejected') RETURNING id
)
DELETE FROM decisions
WHERE decisions.target_id IN (
    SELECT deleted_clubs.id FROM deleted_clubs
    UNION ALL SELECT claims.id FROM claims WHERE claims.user_id = sqlc.arg(user_id)::uuid
    UNION ALL SELECT sqlc.arg(user_id)::uuid
);

-- name: DeleteUser :exec
-- Foreign keys delete the user's other rows, and leave their clubs and events without an author.
DELETE FROM users WHERE id = sqlc.arg(id);

-- name: InsertFollow :execrows
-- Affects no row when the follow exists.
WITH inserted AS (
    INSERT INTO follows (user_id, club_id, created_at)
    VALUES (sqlc.arg(user_id), sqlc.arg(club_id), sqlc.arg(created_at))
    ON CONFLICT DO NOTHING
    RETURNING club_id
)
UPDATE clubs SET follower_count = follower_count + 1 WHERE id IN (SELECT club_id FROM inserted);

-- name: DeleteFollow :execrows
WITH deleted AS (
    DELETE FROM follows
    WHERE user_id = sqlc.arg(user_id) AND club_id = sqlc.arg(club_id)
    RETURNING club_id
)
UPDATE clubs SET follower_count = follower_count - 1 WHERE id IN (SELECT club_id FROM deleted);

-- name: ListFollows :many
SELECT * FROM follows
WHERE user_id = sqlc.arg(user_id)
  AND (created_at, club_id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY created_at DESC, club_id DESC
LIMIT sqlc.arg(row_limit);

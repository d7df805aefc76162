-- name: InsertPointEntry :execrows
-- Affects no row once the limit is reached. A NULL daily_limit allows one entry for each club.
WITH inserted AS (
    INSERT INTO point_entries (user_id, club_id, action, points, source_id, club_date, created_at)
    SELECT sqlc.arg(user_id), sqlc.arg(club_id), sqlc.arg(action), sqlc.arg(points),
           sqlc.narg(source_id), sqlc.arg(club_date), sqlc.arg(created_at)
    WHERE coalesce(sqlc.narg(daily_limit)::integer, 1) > (
        SELECT count(*) FROM point_entries AS earlier
        WHERE earlier.club_id = sqlc.arg(club_id) AND earlier.user_id = sqlc.arg(user_id)
          AND earlier.action = sqlc.arg(action)
          AND (sqlc.narg(daily_limit)::integer IS NULL OR earlier.club_date = sqlc.arg(club_date))
    )
    RETURNING user_id, points
)
UPDATE users SET points = users.points + inserted.points FROM inserted WHERE users.id = inserted.user_id;

-- name: DeletePointEntry :exec
WITH deleted AS (
    DELETE FROM point_entries WHERE source_id = sqlc.arg(source_id)::uuid RETURNING user_id, points
)
UPDATE users SET points = users.points - deleted.points FROM deleted WHERE users.id = deleted.user_id;

-- name: ListPointEntries :many
SELECT point_entries.*, clubs.name AS club_name
FROM point_entries
JOIN clubs ON clubs.id = point_entries.club_id
WHERE point_entries.user_id = sqlc.arg(user_id)
  AND (point_entries.created_at, point_entries.id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY point_entries.created_at DESC, point_entries.id DESC
LIMIT sqlc.arg(row_limit);

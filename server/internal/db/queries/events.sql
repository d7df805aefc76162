-- name: InsertEvents :many
-- Inserts one event for each pair of start_times and end_times.
INSERT INTO events (club_id, kind, title, description, created_by, starts_at, ends_at)
SELECT sqlc.arg(club_id), sqlc.arg(kind), sqlc.arg(title), sqlc.arg(description), sqlc.arg(created_by)::uuid,
       unnest(sqlc.arg(start_times)::timestamptz[]), unnest(sqlc.arg(end_times)::timestamptz[])
RETURNING *;

-- name: GetEventClubID :one
SELECT club_id FROM events WHERE id = sqlc.arg(id);

-- name: UpdateEvent :one
UPDATE events
SET kind = sqlc.arg(kind), title = sqlc.arg(title), description = sqlc.arg(description),
    starts_at = sqlc.arg(starts_at), ends_at = sqlc.arg(ends_at)
WHERE id = sqlc.arg(id)
RETURNING *;

-- name: DeleteEvent :exec
DELETE FROM events WHERE id = sqlc.arg(id);

-- name: ListUpcomingEvents :many
SELECT * FROM events
WHERE club_id = sqlc.arg(club_id) AND ends_at > sqlc.arg(now)
  AND (starts_at, id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY starts_at, id
LIMIT sqlc.arg(row_limit);

-- name: ListPastEvents :many
SELECT * FROM events
WHERE club_id = sqlc.arg(club_id) AND ends_at <= sqlc.arg(now)
  AND (starts_at, id) < (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY starts_at DESC, id DESC
LIMIT sqlc.arg(row_limit);

-- name: ListFeedEvents :many
SELECT sqlc.embed(events), clubs.time_zone
FROM follows
JOIN clubs ON clubs.id = follows.club_id AND clubs.status = 'approved'
JOIN events ON events.club_id = follows.club_id AND events.ends_at > sqlc.arg(now)
WHERE follows.user_id = sqlc.arg(user_id)
  AND (sqlc.narg(kind)::text IS NULL OR events.kind = sqlc.narg(kind)::text)
  AND (events.starts_at, events.id) > (sqlc.arg(cursor_time)::timestamptz, sqlc.arg(cursor_id)::uuid)
ORDER BY events.starts_at, events.id
LIMIT sqlc.arg(row_limit);

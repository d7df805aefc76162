-- name: InsertEvents :many
-- Inserts one event for each pair of start_times and end_times.
INSERT INTO events (club_id, kind, title, description, created_by, series_id, week_index, starts_at, ends_at)
SELECT sqlc.arg(club_id), sqlc.arg(kind), sqlc.arg(title), sqlc.arg(description), sqlc.arg(created_by)::uuid,
       sqlc.narg(series_id), generate_subscripts(sqlc.arg(start_times)::timestamptz[], 1) - 1,
       unnest(sqlc.arg(start_times)::timestamptz[]), unnest(sqlc.arg(end_times)::timestamptz[])
RETURNING *;

-- name: GetEvent :one
SELECT * FROM events WHERE id = sqlc.arg(id);

-- name: UpdateEvents :many
-- Updates the event id, and the events of series_id after week_index, if series_id is not NULL.
-- start_times and end_times have an element for each week from week_index on. NULL keeps a value.
UPDATE events
SET kind = coalesce(sqlc.narg(kind)::text, kind),
    title = coalesce(sqlc.narg(title), title),
    description = coalesce(sqlc.narg(description), description),
    starts_at = coalesce((sqlc.arg(start_times)::timestamptz[])[week_index - sqlc.arg(week_index) + 1], starts_at),
    ends_at = coalesce((sqlc.arg(end_times)::timestamptz[])[week_index - sqlc.arg(week_index) + 1], ends_at)
WHERE club_id = sqlc.arg(club_id)
  AND (id = sqlc.arg(id) OR (series_id = sqlc.narg(series_id) AND week_index > sqlc.arg(week_index)))
RETURNING *;

-- name: DeleteEvents :exec
-- Selects events as UpdateEvents does.
DELETE FROM events
WHERE club_id = sqlc.arg(club_id)
  AND (id = sqlc.arg(id) OR (series_id = sqlc.narg(series_id) AND week_index > sqlc.arg(week_index)));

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

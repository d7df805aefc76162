-- The weekly events that one request created share series_id, which is NULL for a single event.
-- week_index is an event's position in its series, from 0. It stays when the event is moved.
ALTER TABLE events ADD COLUMN series_id uuid, ADD COLUMN week_index integer NOT NULL DEFAULT 0;

ALTER TABLE events DROP COLUMN series_id, DROP COLUMN week_index;

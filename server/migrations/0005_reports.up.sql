CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_type text NOT NULL CHECK (target_type IN ('rating', 'photo', 'club', 'user')),
    target_id   uuid NOT NULL,
    -- The reported user, or the author of the reported rating or photo.
    author_id   uuid REFERENCES users ON DELETE CASCADE,
    -- The reported club, or the club of the reported rating or photo.
    club_id     uuid REFERENCES clubs ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 500),
    status      text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'upheld', 'dismissed')),
    created_at  timestamptz NOT NULL,
    UNIQUE (target_id, reporter_id)
);
CREATE INDEX reports_open_idx ON reports (target_id, created_at) WHERE status = 'open';
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_author_idx ON reports (author_id);
CREATE INDEX reports_club_idx ON reports (club_id);

-- Reads decisions, because upheld reports are deleted with their reporters' accounts.
CREATE FUNCTION is_content_removed(content_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM decisions WHERE target_id = content_id AND action = 'uphold_report')
$$;

-- The value of ratings.hidden and photos.hidden: three open reports hide, and so does an upheld one.
CREATE FUNCTION is_content_hidden(content_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT count(*) >= 3 OR is_content_removed(content_id)
    FROM reports
    WHERE target_id = content_id AND status = 'open'
$$;

-- The moderation queue: the oldest open report of each item. The reports of a deleted rating are
-- kept in case it is posted again, and are left out until then.
CREATE VIEW reported_items AS
SELECT DISTINCT ON (reports.target_id)
       reports.id, reports.target_type, reports.target_id, reports.author_id, reports.club_id,
       reports.created_at AS first_reported_at,
       (count(*) OVER (PARTITION BY reports.target_id))::integer AS report_count,
       coalesce(ratings.hidden, photos.hidden, false)::boolean AS hidden,
       -- Hidden items come first.
       (CASE WHEN ratings.hidden OR photos.hidden THEN 0 ELSE 1 END)::integer AS queue_rank
FROM reports
LEFT JOIN ratings ON ratings.id = reports.target_id
LEFT JOIN photos ON photos.id = reports.target_id
WHERE reports.status = 'open' AND (reports.target_type <> 'rating' OR ratings.id IS NOT NULL)
ORDER BY reports.target_id, reports.created_at, reports.id;

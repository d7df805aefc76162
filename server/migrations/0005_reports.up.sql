CREATE TABLE reports (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_type text NOT NULL CHECK (target_type IN ('rating', 'photo', 'club', 'user')),
    target_id   uuid NOT NULL,
    -- The reported user, or the author of the reported rating or photo.
    author_id   uuid REFERENCES users ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 500),
    status      text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'upheld', 'dismissed')),
    created_at  timestamptz NOT NULL,
    UNIQUE (target_id, reporter_id)
);
CREATE INDEX reports_open_idx ON reports (target_id, created_at) WHERE status = 'open';
CREATE INDEX reports_reporter_idx ON reports (reporter_id);
CREATE INDEX reports_author_idx ON reports (author_id);

CREATE TABLE ratings (
    -- Derived from user_id and club_id, so that reports still apply after a delete and a repost.
    id              uuid PRIMARY KEY,
    club_id         uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stars           integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    dress_code_seen text,
    genres_heard    text[] NOT NULL DEFAULT '{}',
    text            text NOT NULL DEFAULT '' CHECK (char_length(text) <= 1000),
    hidden          boolean NOT NULL DEFAULT false,
    -- A moderator upheld a report: the rating stays hidden and its stars do not count.
    is_removed      boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    UNIQUE (user_id, club_id),
    CHECK (hidden OR NOT is_removed)
);
CREATE INDEX ratings_club_idx ON ratings (club_id, created_at, id);
CREATE INDEX ratings_user_idx ON ratings (user_id, created_at, id);

CREATE TABLE photos (
    id              uuid PRIMARY KEY,
    club_id         uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    storage_key     text NOT NULL,
    caption         text NOT NULL DEFAULT '' CHECK (char_length(caption) <= 200),
    width           integer NOT NULL,
    height          integer NOT NULL,
    hidden          boolean NOT NULL DEFAULT false,
    idempotency_key text,
    created_at      timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key)
);
CREATE INDEX photos_club_idx ON photos (club_id, created_at, id) INCLUDE (user_id, hidden);
CREATE INDEX photos_user_idx ON photos (user_id, created_at, id);

CREATE TABLE favourites (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    club_id    uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, club_id)
);
CREATE INDEX favourites_club_idx ON favourites (club_id);

CREATE TABLE follows (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    club_id    uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, club_id)
);
CREATE INDEX follows_club_idx ON follows (club_id);

CREATE TABLE point_entries (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    club_id    uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    action     text NOT NULL CHECK (action IN ('rate', 'photo', 'follow', 'recommend')),
    points     integer NOT NULL CHECK (points > 0),
    -- The rating or photo that earned the entry.
    source_id  uuid UNIQUE,
    -- The date in the club's time zone, which the daily limits count by.
    club_date  date NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX point_entries_limit_idx ON point_entries (club_id, user_id, action);
CREATE INDEX point_entries_user_idx ON point_entries (user_id, created_at, id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_idx ON blocks (blocked_id);

-- What the counters of each club must equal.
CREATE VIEW expected_club_counters AS
SELECT clubs.id AS club_id, counted.rating_sum, counted.rating_count, counted.rating_histogram,
       (SELECT count(*) FROM favourites WHERE favourites.club_id = clubs.id)::integer AS fav_count,
       (SELECT count(*) FROM follows WHERE follows.club_id = clubs.id)::integer AS follower_count
FROM clubs
CROSS JOIN LATERAL (
    SELECT coalesce(sum(stars), 0)::integer AS rating_sum,
           count(*)::integer AS rating_count,
           ARRAY[
               count(*) FILTER (WHERE stars = 1), count(*) FILTER (WHERE stars = 2),
               count(*) FILTER (WHERE stars = 3), count(*) FILTER (WHERE stars = 4),
               count(*) FILTER (WHERE stars = 5)
           ]::integer[] AS rating_histogram
    FROM ratings
    WHERE ratings.club_id = clubs.id AND NOT ratings.is_removed
) AS counted;

-- The three most reported genres and the most reported dress code in each club's visible ratings.
CREATE VIEW expected_member_values AS
SELECT clubs.id AS club_id,
       ARRAY(
           SELECT genre FROM ratings, unnest(ratings.genres_heard) AS genre
           WHERE ratings.club_id = clubs.id AND NOT ratings.hidden
           GROUP BY genre
           ORDER BY count(*) DESC, genre
           LIMIT 3
       )::text[] AS member_genres,
       (
           SELECT dress_code_seen FROM ratings
           WHERE ratings.club_id = clubs.id AND NOT ratings.hidden AND dress_code_seen IS NOT NULL
           GROUP BY dress_code_seen
           ORDER BY count(*) DESC, dress_code_seen
           LIMIT 1
       ) AS member_dress_code
FROM clubs;

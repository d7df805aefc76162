CREATE TABLE clubs (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name              text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    -- searchtext.Normalize(name).
    search_name       text NOT NULL,
    address           text NOT NULL DEFAULT '',
    -- searchtext.Normalize(address).
    search_address    text NOT NULL DEFAULT '',
    lat               double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng               double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    geohash           text NOT NULL,
    city              text NOT NULL,
    country           text NOT NULL,
    time_zone         text NOT NULL,
    website           text NOT NULL DEFAULT '',

    -- Stated values come from a person or an import; member values from the visible ratings.
    stated_genres     text[] NOT NULL DEFAULT '{}',
    member_genres     text[] NOT NULL DEFAULT '{}',
    genres            text[] NOT NULL GENERATED ALWAYS AS (
                          CASE WHEN cardinality(stated_genres) > 0 THEN stated_genres ELSE member_genres END
                      ) STORED,
    stated_dress_code text,
    member_dress_code text,
    dress_code        text GENERATED ALWAYS AS (coalesce(stated_dress_code, member_dress_code)) STORED,
    price_level       integer CHECK (price_level BETWEEN 1 AND 4),

    hours             jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(hours) = 'array'),
    hours_note        text NOT NULL DEFAULT '',
    -- The minutes of the week that hours covers; minute 0 is Sunday 00:00.
    open_minutes      int4multirange NOT NULL DEFAULT '{}',

    rating_sum        integer NOT NULL DEFAULT 0,
    rating_count      integer NOT NULL DEFAULT 0,
    -- The number of ratings with 1 to 5 stars.
    rating_histogram  integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
    -- The average in tenths of a star, rounded half up. NULL without ratings.
    average_tenths    integer GENERATED ALWAYS AS (
                          (20 * rating_sum + rating_count) / nullif(2 * rating_count, 0)
                      ) STORED,
    fav_count         integer NOT NULL DEFAULT 0,
    follower_count    integer NOT NULL DEFAULT 0,

    status            text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'closed')),
    rejection_reason  text,
    -- Such as node/123.
    osm_id            text UNIQUE,
    created_by        uuid REFERENCES users ON DELETE SET NULL,
    created_at        timestamptz NOT NULL,
    -- When a person last wrote the details. An import leaves such a club alone.
    edited_at         timestamptz
)
-- With free space in its page, a row stays there when its counters change, and no index is written.
WITH (fillfactor = 90);
CREATE INDEX clubs_creator_idx ON clubs (created_by, created_at, id) WHERE created_by IS NOT NULL;
CREATE INDEX clubs_pending_idx ON clubs (created_at, id) WHERE status = 'pending';

CREATE TABLE club_managers (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    club_id    uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, club_id)
);
CREATE INDEX club_managers_club_idx ON club_managers (club_id);

CREATE TABLE claims (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id          uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note             text NOT NULL CHECK (char_length(note) <= 500),
    status           text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'approved', 'rejected')),
    rejection_reason text,
    created_at       timestamptz NOT NULL
);
CREATE UNIQUE INDEX claims_one_open_idx ON claims (club_id, user_id) WHERE status = 'open';
CREATE INDEX claims_queue_idx ON claims (created_at, id) WHERE status = 'open';
CREATE INDEX claims_user_idx ON claims (user_id, created_at, id);

CREATE TABLE events (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    club_id     uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
    kind        text NOT NULL CHECK (kind IN ('party', 'promotion')),
    title       text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
    description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 500),
    starts_at   timestamptz NOT NULL,
    ends_at     timestamptz NOT NULL,
    created_by  uuid REFERENCES users ON DELETE SET NULL,
    CHECK (ends_at > starts_at)
);
CREATE INDEX events_club_idx ON events (club_id, ends_at);
CREATE INDEX events_promotion_idx ON events (club_id, ends_at) INCLUDE (starts_at) WHERE kind = 'promotion';
CREATE INDEX events_creator_idx ON events (created_by) WHERE created_by IS NOT NULL;

-- The audit trail of moderators' decisions.
CREATE TABLE decisions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    action       text NOT NULL,
    -- The club, claim, reported item or user that the action names.
    target_id    uuid NOT NULL,
    note         text NOT NULL DEFAULT '',
    created_at   timestamptz NOT NULL
);
CREATE INDEX decisions_moderator_idx ON decisions (moderator_id);
CREATE INDEX decisions_target_idx ON decisions (target_id);

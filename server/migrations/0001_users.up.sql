CREATE TABLE users (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email         text NOT NULL UNIQUE,
    password_hash text,
    -- NULL until the user has chosen a name.
    display_name  text CHECK (char_length(display_name) BETWEEN 2 AND 30),
    picture_id    uuid UNIQUE,
    -- The role is derived: moderator, else manager with a row in club_managers, else member.
    is_moderator  boolean NOT NULL DEFAULT false,
    points        integer NOT NULL DEFAULT 0,
    bg_location   boolean NOT NULL DEFAULT false,
    last_lat      double precision,
    last_lng      double precision,
    suspended_at  timestamptz,
    created_at    timestamptz NOT NULL,
    CHECK ((last_lat IS NULL) = (last_lng IS NULL)),
    CHECK (bg_location OR last_lat IS NULL)
);
CREATE INDEX users_suspended_idx ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

-- One row for each requested mail. The mail job sets the hashes.
CREATE TABLE sign_in_codes (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email             text NOT NULL,
    code_hash         bytea,
    token_hash        bytea UNIQUE,
    wrong_guess_count integer NOT NULL DEFAULT 0,
    created_at        timestamptz NOT NULL,
    expires_at        timestamptz NOT NULL,
    consumed_at       timestamptz
);
CREATE INDEX sign_in_codes_email_idx ON sign_in_codes (email, created_at);

-- What the limits per e-mail address count.
CREATE TABLE sign_in_attempts (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email      text NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('mail', 'wrong_code', 'wrong_password')),
    created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_attempts_email_idx ON sign_in_attempts (email, kind, created_at);

-- name: LockEmailAddress :exec
-- An address may have no row to lock, so the lock is an advisory one.
SELECT pg_advisory_xact_lock(hashtextextended(sqlc.arg(email)::text, 0));

-- name: CountSignInAttempts :one
SELECT count(*)::integer FROM sign_in_attempts
WHERE email = sqlc.arg(email) AND kind = sqlc.arg(kind) AND created_at > sqlc.arg(window_start);

-- name: InsertSignInAttempt :one
INSERT INTO sign_in_attempts (email, kind, created_at)
VALUES (sqlc.arg(email), sqlc.arg(kind), sqlc.arg(created_at))
RETURNING id;

-- name: DeleteOldSignInAttempts :execrows
DELETE FROM sign_in_attempts WHERE created_at <= sqlc.arg(window_start);

-- name: InsertSignInCode :one
INSERT INTO sign_in_codes (email, created_at, expires_at)
VALUES (sqlc.arg(email), sqlc.arg(created_at), sqlc.arg(expires_at))
RETURNING id;

-- name: CancelSignInMail :exec
WITH deleted_attempt AS (DELETE FROM sign_in_attempts WHERE sign_in_attempts.id = sqlc.arg(attempt_id))
DELETE FROM sign_in_codes WHERE sign_in_codes.id = sqlc.arg(code_id);

-- name: SetSignInCodeHashes :one
UPDATE sign_in_codes
SET code_hash = sqlc.arg(code_hash), token_hash = sqlc.arg(token_hash), expires_at = sqlc.arg(expires_at)
WHERE id = sqlc.arg(id) AND consumed_at IS NULL AND created_at > sqlc.arg(requested_after)
RETURNING email;

-- name: ConsumeSignInToken :one
UPDATE sign_in_codes SET consumed_at = sqlc.arg(now)::timestamptz
WHERE token_hash = sqlc.arg(token_hash) AND consumed_at IS NULL AND expires_at > sqlc.arg(now)::timestamptz
RETURNING email;

-- name: GuessSignInCode :many
-- Compares a guess with each usable code of the address, and returns whether it matched. A match
-- consumes the code, and a mismatch counts against it.
UPDATE sign_in_codes
SET consumed_at = CASE WHEN code_hash = sqlc.arg(code_hash) THEN sqlc.arg(now)::timestamptz END,
    wrong_guess_count = wrong_guess_count + (code_hash <> sqlc.arg(code_hash))::integer
WHERE email = sqlc.arg(email)
  AND code_hash IS NOT NULL
  AND consumed_at IS NULL
  AND expires_at > sqlc.arg(now)::timestamptz
  AND wrong_guess_count < sqlc.arg(max_wrong_guess_count)
RETURNING (consumed_at IS NOT NULL)::boolean AS is_match;

-- name: DeleteExpiredSignInCodes :execrows
DELETE FROM sign_in_codes WHERE expires_at <= sqlc.arg(now);

-- name: UpsertVerifiedUser :one
INSERT INTO users (email, password_hash, created_at)
VALUES (sqlc.arg(email), sqlc.narg(password_hash), sqlc.arg(created_at))
ON CONFLICT (email) DO UPDATE SET password_hash = coalesce(excluded.password_hash, users.password_hash)
RETURNING *;

-- name: GetPasswordHash :one
SELECT password_hash FROM users WHERE email = sqlc.arg(email);

-- name: LockUserByCredentials :one
SELECT * FROM users WHERE email = sqlc.arg(email) AND password_hash = sqlc.arg(password_hash) FOR NO KEY UPDATE;

-- name: ExportUserRecords :one
-- One JSON array for each kind of record. Columns are listed by name, which leaves out every hash.
SELECT jsonb_build_object(
    'ratings', ARRAY(
        SELECT jsonb_build_object(
            'clubId', clubs.id, 'clubName', clubs.name, 'stars', stars, 'dressCodeSeen', dress_code_seen,
            'genresHeard', genres_heard, 'text', text, 'hidden', hidden,
            'createdAt', ratings.created_at, 'updatedAt', ratings.updated_at)
        FROM ratings JOIN clubs ON clubs.id = ratings.club_id
        WHERE ratings.user_id = users.id ORDER BY ratings.created_at),
    'favourites', ARRAY(
        SELECT jsonb_build_object('clubId', clubs.id, 'clubName', clubs.name, 'createdAt', favourites.created_at)
        FROM favourites JOIN clubs ON clubs.id = favourites.club_id
        WHERE favourites.user_id = users.id ORDER BY favourites.created_at),
    'follows', ARRAY(
        SELECT jsonb_build_object('clubId', clubs.id, 'clubName', clubs.name, 'createdAt', follows.created_at)
        FROM follows JOIN clubs ON clubs.id = follows.club_id
        WHERE follows.user_id = users.id ORDER BY follows.created_at),
    'pointEntries', ARRAY(
        SELECT jsonb_build_object('clubId', club_id, 'action', action, 'points', point_entries.points,
                                  'createdAt', point_entries.created_at)
        FROM point_entries WHERE point_entries.user_id = users.id ORDER BY point_entries.created_at),
    'clubs', ARRAY(
        SELECT jsonb_build_object(
            'id', clubs.id, 'name', name, 'address', address, 'city', city, 'lat', lat, 'lng', lng,
            'status', status, 'rejectionReason', rejection_reason, 'createdAt', clubs.created_at)
        FROM clubs WHERE clubs.created_by = users.id ORDER BY clubs.created_at),
    'claims', ARRAY(
        SELECT jsonb_build_object('clubId', club_id, 'note', note, 'status', status,
                                  'rejectionReason', rejection_reason, 'createdAt', claims.created_at)
        FROM claims WHERE claims.user_id = users.id ORDER BY claims.created_at),
    'events', ARRAY(
        SELECT jsonb_build_object('clubId', club_id, 'kind', kind, 'title', title, 'description', description,
                                  'startsAt', starts_at, 'endsAt', ends_at)
        FROM events WHERE events.created_by = users.id ORDER BY starts_at),
    'reports', ARRAY(
        SELECT jsonb_build_object('targetType', target_type, 'targetId', target_id, 'reason', reason,
                                  'status', status, 'createdAt', reports.created_at)
        FROM reports WHERE reporter_id = users.id ORDER BY reports.created_at),
    'blocks', ARRAY(
        SELECT jsonb_build_object('userId', blocked_id, 'createdAt', blocks.created_at)
        FROM blocks WHERE blocker_id = users.id ORDER BY blocks.created_at),
    'decisions', ARRAY(
        SELECT jsonb_build_object('action', action, 'targetId', target_id, 'note', note,
                                  'createdAt', decisions.created_at)
        FROM decisions WHERE moderator_id = users.id OR target_id = users.id ORDER BY decisions.created_at),
    'sessions', ARRAY(
        SELECT jsonb_build_object('createdAt', sessions.created_at, 'expiresAt', expires_at)
        FROM sessions WHERE sessions.user_id = users.id ORDER BY sessions.created_at),
    'signInAttempts', ARRAY(
        SELECT jsonb_build_object('kind', kind, 'createdAt', sign_in_attempts.created_at)
        FROM sign_in_attempts WHERE sign_in_attempts.email = users.email ORDER BY sign_in_attempts.created_at)
)::jsonb
FROM users
WHERE users.id = sqlc.arg(id);

-- name: ExportUserPhotos :many
SELECT photos.id, photos.club_id, clubs.name AS club_name, photos.caption, photos.hidden, photos.created_at
FROM photos
JOIN clubs ON clubs.id = photos.club_id
WHERE photos.user_id = sqlc.arg(user_id)
ORDER BY photos.created_at;

-- name: GetClubOverview :one
-- photo_count counts the rows of ListClubPhotos.
SELECT (
           SELECT count(*) FROM photos
           WHERE photos.club_id = sqlc.arg(club_id)
             AND (NOT photos.hidden OR photos.user_id = sqlc.arg(viewer_id) OR sqlc.arg(is_moderator)::boolean)
             AND NOT (photos.hidden AND is_content_removed(photos.id))
             AND photos.user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = sqlc.arg(viewer_id))
       )::integer AS photo_count,
       EXISTS (SELECT FROM club_managers WHERE club_managers.club_id = sqlc.arg(club_id)) AS has_manager,
       (
           SELECT count(*) FROM point_entries
           WHERE point_entries.club_id = sqlc.arg(club_id) AND point_entries.user_id = sqlc.arg(viewer_id)
             AND point_entries.action = 'photo' AND point_entries.club_date = sqlc.arg(club_date)
       )::integer AS daily_photo_award_count,
       is_content_removed(sqlc.arg(own_rating_id)) AS is_own_rating_removed;

-- name: ListClubDetailEvents :many
-- The active promotions, and the next party_limit parties that have not ended.
SELECT * FROM events
WHERE events.club_id = sqlc.arg(club_id) AND events.ends_at > sqlc.arg(now)
  AND (
      (events.kind = 'promotion' AND events.starts_at <= sqlc.arg(now))
      OR events.id IN (
          SELECT parties.id FROM events AS parties
          WHERE parties.club_id = sqlc.arg(club_id) AND parties.kind = 'party' AND parties.ends_at > sqlc.arg(now)
          ORDER BY parties.starts_at, parties.id
          LIMIT sqlc.arg(party_limit)
      )
  )
ORDER BY events.starts_at, events.id;

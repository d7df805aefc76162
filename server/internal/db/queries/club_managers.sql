-- name: IsClubManager :one
SELECT EXISTS (SELECT FROM club_managers WHERE user_id = sqlc.arg(user_id) AND club_id = sqlc.arg(club_id));

-- name: InsertClubManager :exec
INSERT INTO club_managers (user_id, club_id, created_at)
VALUES (sqlc.arg(user_id), sqlc.arg(club_id), sqlc.arg(created_at));

-- name: DeleteClubManager :execrows
DELETE FROM club_managers WHERE user_id = sqlc.arg(user_id) AND club_id = sqlc.arg(club_id);

-- name: ListClubManagers :many
SELECT club_managers.club_id, sqlc.embed(users) FROM club_managers
JOIN users ON users.id = club_managers.user_id
WHERE club_managers.club_id = ANY (sqlc.arg(club_ids)::uuid[])
ORDER BY club_managers.created_at, users.id;

-- name: ListManagedClubIDs :many
SELECT clubs.id FROM club_managers
JOIN clubs ON clubs.id = club_managers.club_id
WHERE club_managers.user_id = sqlc.arg(user_id)
ORDER BY clubs.search_name, clubs.id;

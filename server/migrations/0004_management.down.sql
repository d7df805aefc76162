DROP INDEX clubs_geohash_cell_idx;
DROP TABLE decisions, events, claims, club_managers;

DROP TABLE club_import_keys;
DROP INDEX clubs_street_idx;
DROP FUNCTION extract_street_key;
DROP TRIGGER delete_hotspot_counts ON clubs;
DROP TRIGGER update_hotspot_counts ON clubs;
DROP TRIGGER insert_hotspot_counts ON clubs;
DROP FUNCTION recount_hotspot_club, count_inserted_hotspot_clubs, is_hotspot_club;
DROP TABLE hotspots;

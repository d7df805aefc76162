DROP VIEW expected_member_values, expected_club_counters;
DROP TABLE blocks, point_entries, follows, favourites, photos, ratings;

DROP TRIGGER insert_search_keys ON clubs;
DROP TRIGGER update_search_keys ON clubs;
DROP TRIGGER delete_search_keys ON clubs;
DROP TABLE club_search_keys;
DROP INDEX clubs_position_idx;
DROP FUNCTION search_clubs, replace_club_search_keys, insert_club_search_keys, list_search_keys,
    rank_clubs_by_score, compute_recommendation_score,
    list_nearest_clubs, narrow_radius_km, list_clubs_within, compute_bounding_boxes, compute_distance_km,
    filter_clubs, compute_tonight_minutes, list_night_minutes, compute_week_minute, list_active_promotions;

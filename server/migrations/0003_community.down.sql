DROP TABLE blocks, point_entries, follows, favourites, photos, ratings;

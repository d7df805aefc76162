DROP VIEW reported_items;
DROP FUNCTION is_content_hidden, is_content_removed;
DROP TABLE reports;

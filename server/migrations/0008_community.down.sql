DROP TABLE notifications, reports, xp_events, blocks, follows, comments, ratings, hidden_tracks, publications, privacy_zones;
DROP INDEX routes_discover_index;
DROP FUNCTION to_filter_point, to_unit_vector;
DELETE FROM routes WHERE is_public;

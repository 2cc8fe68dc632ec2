DROP TABLE analysis_requests, analysis_jobs, hazards, analyses, route_tracks, routes, route_lists;
DROP FUNCTION set_route_updated_at, fold_name;

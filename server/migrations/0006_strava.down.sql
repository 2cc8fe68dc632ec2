DROP TABLE strava_authorizations, strava_links;

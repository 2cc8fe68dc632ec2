CREATE EXTENSION IF NOT EXISTS cube;

-- The distance between two unit vectors grows with the great-circle distance, so it gives the same order. Unlike that
-- of a geography, an index computes it exactly, and so reads few rows even from a faraway origin.
CREATE FUNCTION to_unit_vector(lat double precision, lon double precision) RETURNS cube LANGUAGE sql IMMUTABLE
RETURN cube(ARRAY[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)]);

-- Gives each filter of Discover a dimension, so that any combination of filters is one containment test. An unknown
-- gain or score lies below every known one.
CREATE FUNCTION to_filter_point(
    lat double precision, lon double precision, distance_m double precision, gain_m double precision, score integer, bike_type text
) RETURNS cube LANGUAGE sql IMMUTABLE
RETURN cube(ARRAY[distance_m, coalesce(gain_m, -1), coalesce(score, 0), (bike_type = 'gravel')::integer, lat, lon]);

-- The first column gives the routes nearest first. The second rejects a route without reading its row.
CREATE INDEX routes_discover_index ON routes
USING gist (to_unit_vector(start_lat, start_lon), to_filter_point(start_lat, start_lon, distance_m, gain_m, score, bike_type))
WHERE is_public;

CREATE TABLE privacy_zones (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    lat     double precision NOT NULL,
    lon     double precision NOT NULL,
    PRIMARY KEY (user_id, lat, lon)
);

-- One row for each public copy in routes.
CREATE TABLE publications (
    route_id           uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
    description        text NOT NULL CHECK (char_length(description) <= 1000),
    hides_ends         boolean NOT NULL,
    -- The fingerprint of the source route's track as it was imported, before any detour or trimming.
    import_fingerprint bytea NOT NULL,
    is_hidden          boolean NOT NULL DEFAULT false
);

CREATE INDEX publications_hidden_index ON publications (route_id) WHERE is_hidden;

-- The tracks of the routes that a moderator hid. They outlive the routes, so that a new import cannot restore one.
CREATE TABLE hidden_tracks (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    fingerprint bytea NOT NULL,
    PRIMARY KEY (user_id, fingerprint)
);

CREATE TABLE ratings (
    route_id uuid NOT NULL REFERENCES publications ON DELETE CASCADE,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stars    integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    PRIMARY KEY (route_id, user_id) INCLUDE (stars)
);

CREATE INDEX ratings_user_index ON ratings (user_id);

CREATE TABLE comments (
    id              uuid PRIMARY KEY,
    route_id        uuid NOT NULL REFERENCES publications ON DELETE CASCADE,
    user_id         uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text,
    text            text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    -- A moderator's decision. Hiding by the number of open reports is derived on read.
    is_hidden       boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL
);

CREATE INDEX comments_route_index ON comments (route_id, created_at, id);
CREATE UNIQUE INDEX comments_user_index ON comments (user_id, route_id, idempotency_key);

CREATE TABLE follows (
    follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (followee_id <> follower_id),
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (follower_id, followee_id)
);

CREATE INDEX follows_followee_index ON follows (followee_id, created_at, follower_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX blocks_blocked_index ON blocks (blocked_id);

-- The target is a route's author and import fingerprint, or a follower and an empty fingerprint. It is not a route id,
-- which changes when the same track is published or imported again.
CREATE TABLE xp_events (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind               text NOT NULL CHECK (kind IN ('publish', 'rate', 'comment', 'followed')),
    target_user_id     uuid REFERENCES users ON DELETE SET NULL,
    target_fingerprint bytea NOT NULL,
    points             integer NOT NULL,
    created_at         timestamptz NOT NULL,
    UNIQUE (user_id, kind, target_user_id, target_fingerprint)
);

CREATE INDEX xp_events_target_index ON xp_events (target_user_id);

-- A decided report stays, so that its reporter cannot report the same item again.
CREATE TABLE reports (
    route_id    uuid NOT NULL REFERENCES publications ON DELETE CASCADE,
    -- Null when the route itself is reported.
    comment_id  uuid REFERENCES comments ON DELETE CASCADE,
    target_id   uuid NOT NULL GENERATED ALWAYS AS (coalesce(comment_id, route_id)) STORED,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason      text NOT NULL CHECK (reason IN ('spam', 'offensive', 'dangerous', 'privacy', 'other')),
    -- Null while the report is open.
    decision    text CHECK (decision IN ('hide', 'dismiss')),
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (target_id, reporter_id)
);

CREATE INDEX reports_open_index ON reports (target_id) WHERE decision IS NULL;
CREATE INDEX reports_route_index ON reports (route_id);
CREATE INDEX reports_comment_index ON reports (comment_id);
CREATE INDEX reports_reporter_index ON reports (reporter_id);

CREATE TABLE notifications (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type text NOT NULL CHECK (target_type IN ('comment', 'route')),
    route_name  text NOT NULL,
    text        text NOT NULL,
    created_at  timestamptz NOT NULL
);

CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);

-- Removes what search and sorting ignore: case, accents, the style of apostrophes and the dot of the Catalan "l·l".
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql STABLE
RETURN lower(unaccent(replace(name, '·', '')));

CREATE TABLE route_lists (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
    sort_order integer NOT NULL
);

CREATE INDEX route_lists_owner_index ON route_lists (owner_id);

CREATE TABLE routes (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Set on a public copy: the route that it was published from.
    source_route_id  uuid UNIQUE REFERENCES routes ON DELETE CASCADE,
    is_public        boolean NOT NULL GENERATED ALWAYS AS (source_route_id IS NOT NULL) STORED,
    name             text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    -- fold_name(name). It cannot be a generated column, because unaccent is not immutable.
    folded_name      text COLLATE "C" NOT NULL,
    bike_type        text NOT NULL CHECK (bike_type IN ('road', 'gravel')),
    source           text NOT NULL CHECK (source IN ('gpx', 'strava', 'wikiloc', 'copy')),
    list_id          uuid REFERENCES route_lists ON DELETE SET NULL,
    status           text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'analysing', 'analysed', 'failed')),
    planned_start_at timestamptz,
    idempotency_key  text,
    track_id         uuid NOT NULL,
    analysis_id      uuid,
    -- Copied from the current track and analysis, so that lists sort and filter without a join.
    distance_m       double precision NOT NULL,
    gain_m           double precision,
    score            integer CHECK (score BETWEEN 1 AND 5),
    start_lat        double precision NOT NULL,
    start_lon        double precision NOT NULL,
    geohash          text COLLATE "C" NOT NULL
                     GENERATED ALWAYS AS (ST_GeoHash(ST_MakePoint(start_lon, start_lat), 9)) STORED,
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (owner_id, idempotency_key)
);

CREATE INDEX routes_library_index ON routes (owner_id, is_public, created_at, id);
CREATE INDEX routes_list_index ON routes (list_id);
CREATE INDEX routes_track_index ON routes (track_id);
CREATE INDEX routes_analysis_index ON routes (analysis_id);

-- Phones compare updated_at with their cached copy, so every update must change it, cascades included.
CREATE FUNCTION set_route_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.updated_at = greatest(clock_timestamp(), OLD.updated_at + interval '1 millisecond');
    RETURN NEW;
END
$$;

CREATE TRIGGER routes_updated_at BEFORE UPDATE ON routes FOR EACH ROW EXECUTE FUNCTION set_route_updated_at();

-- Immutable versions of a route's track.
CREATE TABLE route_tracks (
    id                uuid PRIMARY KEY,
    route_id          uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    -- Set on a detour: the version that undoing it restores.
    previous_track_id uuid REFERENCES route_tracks,
    points            bytea NOT NULL,
    fingerprint       bytea NOT NULL,
    outlines          text[] NOT NULL
);

CREATE INDEX route_tracks_route_index ON route_tracks (route_id);
CREATE INDEX route_tracks_previous_index ON route_tracks (previous_track_id);
CREATE INDEX route_tracks_fingerprint_index ON route_tracks (fingerprint);

-- Immutable.
CREATE TABLE analyses (
    id         uuid PRIMARY KEY,
    route_id   uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    -- The user whose history lists the analysis. Null on a public copy.
    owner_id   uuid REFERENCES users ON DELETE CASCADE,
    track_id   uuid NOT NULL REFERENCES route_tracks ON DELETE CASCADE,
    summary    json NOT NULL,
    result     json NOT NULL,
    -- The differences from the analysis that this one replaced.
    changes    json,
    created_at timestamptz NOT NULL
);

CREATE INDEX analyses_route_index ON analyses (route_id, created_at, id);
CREATE INDEX analyses_owner_index ON analyses (owner_id, created_at, id);
CREATE INDEX analyses_track_index ON analyses (track_id);

ALTER TABLE routes
    ADD FOREIGN KEY (track_id) REFERENCES route_tracks DEFERRABLE INITIALLY DEFERRED,
    ADD FOREIGN KEY (analysis_id) REFERENCES analyses DEFERRABLE INITIALLY DEFERRED;

-- Gives an id to each hazard in analyses.result.
CREATE TABLE hazards (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    analysis_id  uuid NOT NULL REFERENCES analyses ON DELETE CASCADE,
    hazard_index integer NOT NULL,
    UNIQUE (analysis_id, hazard_index)
);

-- A row exists exactly while its route's status is 'analysing'.
CREATE TABLE analysis_jobs (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    route_id         uuid NOT NULL UNIQUE REFERENCES routes ON DELETE CASCADE,
    owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    bike_type        text NOT NULL,
    planned_start_at timestamptz,
    -- The month whose quota was reserved. Empty when the analysis was not charged.
    quota_month_key  text NOT NULL,
    -- The status of each source that the current attempt has finished.
    source_statuses  jsonb NOT NULL DEFAULT '{}',
    attempt_count    integer NOT NULL DEFAULT 0,
    -- When a worker may claim the job: the time of the request, the end of a lease or the time of a retry.
    available_at     timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX analysis_jobs_available_index ON analysis_jobs (available_at);

-- The Idempotency-Key of each accepted request for an analysis.
CREATE TABLE analysis_requests (
    route_id        uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    idempotency_key text NOT NULL,
    PRIMARY KEY (route_id, idempotency_key)
);

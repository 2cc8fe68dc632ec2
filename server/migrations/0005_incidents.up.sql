-- A feed has a row once it has been read. A failed fetch changes nothing here, so the row ages.
CREATE TABLE incident_feeds (
    name         text PRIMARY KEY,
    attribution  text NOT NULL,
    -- NULL when the operator supplied no polygon.
    coverage     geometry(Geometry, 4326),
    read_at      timestamptz NOT NULL,
    published_at timestamptz NOT NULL
);

CREATE TABLE incidents (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- NULL for an incident that an operator added.
    feed_name        text REFERENCES incident_feeds ON DELETE CASCADE,
    shared_reference text NOT NULL,
    cause            text NOT NULL,
    starts_at        timestamptz,
    ends_at          timestamptz,
    location         jsonb NOT NULL,
    -- road_key and bounds derive from location. An incident without coordinates has no bounds.
    road_key         text NOT NULL,
    bounds           geometry(Polygon, 4326)
);

CREATE INDEX incidents_feed_name_index ON incidents (feed_name);
CREATE INDEX incidents_bounds_index ON incidents USING gist (bounds);

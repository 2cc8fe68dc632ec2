CREATE TABLE road_regions (
    id          bigint PRIMARY KEY,
    name        text NOT NULL CHECK (name <> ''),
    -- NULL when the extract carries no timestamp.
    data_at     timestamptz,
    imported_at timestamptz NOT NULL DEFAULT now(),
    way_count   bigint NOT NULL,
    bounds      geometry(Geometry, 4326) NOT NULL
);

-- Replacing a region gives it a higher id, which is how running servers notice an import.
CREATE SEQUENCE road_region_ids OWNED BY road_regions.id;

CREATE UNIQUE INDEX road_regions_name_index ON road_regions (lower(name));

-- A row holds the edges of one OSM way: geom, cut at junction_indexes. Where regions overlap, each keeps its own row,
-- so that removing one leaves the other whole. Readers use the newest row with the junctions of all of them.
CREATE TABLE road_ways (
    -- No foreign key: its check per row would dominate the import time.
    region_id        bigint NOT NULL,
    osm_way_id       bigint NOT NULL,
    tags             jsonb NOT NULL,
    geom             geometry(LineString, 4326) NOT NULL,
    -- Zero-based indexes into the points of geom.
    junction_indexes integer[],
    ford_indexes     integer[],
    PRIMARY KEY (region_id, osm_way_id)
);

CREATE INDEX road_ways_geom_index ON road_ways USING gist (geom);

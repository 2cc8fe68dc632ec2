-- The detours offered for a hazard. An expired row keeps only its ids, so that a late Apply is told why it fails.
CREATE TABLE alternatives (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    hazard_id   uuid NOT NULL REFERENCES hazards ON DELETE CASCADE,
    sort_order  integer NOT NULL,
    analysed_at timestamptz NOT NULL,
    detour      json,
    -- The whole new track and its analysis.
    points      bytea,
    result      json,
    UNIQUE (hazard_id, sort_order)
);

CREATE INDEX alternatives_expiry_index ON alternatives (analysed_at) WHERE result IS NOT NULL;

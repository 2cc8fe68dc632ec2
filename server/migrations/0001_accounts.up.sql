CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE users (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email               text NOT NULL UNIQUE,
    display_name        text NOT NULL DEFAULT '',
    avatar_url          text,
    language            text NOT NULL CHECK (language IN ('es', 'ca', 'en')),
    units               text NOT NULL DEFAULT 'metric' CHECK (units IN ('metric', 'imperial')),
    road_speed_kmh      double precision NOT NULL CHECK (road_speed_kmh > 0),
    gravel_speed_kmh    double precision NOT NULL CHECK (gravel_speed_kmh > 0),
    trial_started_at    timestamptz NOT NULL,
    analyses_this_month integer NOT NULL DEFAULT 0 CHECK (analyses_this_month >= 0),
    month_key           text NOT NULL DEFAULT '',
    xp                  integer NOT NULL DEFAULT 0 CHECK (xp >= 0),
    role                text NOT NULL DEFAULT 'rider' CHECK (role IN ('rider', 'moderator')),
    created_at          timestamptz NOT NULL
);

-- purchase_id is the same for every renewal of a purchase, so the key binds its receipts to one account.
CREATE TABLE subscriptions (
    purchase_id text PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    plan        text NOT NULL CHECK (plan IN ('monthly', 'annual', 'granted')),
    expires_at  timestamptz NOT NULL
);
CREATE INDEX subscriptions_user_index ON subscriptions (user_id, expires_at DESC);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    language      text NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

-- The sign-in rate limits count these rows. They hold keyed hashes, never an email or IP address.
CREATE TABLE sign_in_events (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind        text NOT NULL CHECK (kind IN ('code_request', 'failed_verification')),
    email_hash  bytea, -- Null once the event counts only against the client.
    client_hash bytea NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX sign_in_events_email_index ON sign_in_events (email_hash, created_at);
CREATE INDEX sign_in_events_client_index ON sign_in_events (client_hash, created_at);

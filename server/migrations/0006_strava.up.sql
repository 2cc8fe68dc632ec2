-- Strava keeps one refresh token per athlete, so an athlete is linked to at most one user.
CREATE TABLE strava_links (
    user_id           uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    athlete_id        bigint NOT NULL UNIQUE,
    encrypted_tokens  bytea NOT NULL,
    has_private_scope boolean NOT NULL,
    linked_at         timestamptz NOT NULL
);

CREATE TABLE strava_authorizations (
    state_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX strava_authorizations_user_index ON strava_authorizations (user_id);

-- One row holds the hourly forecast of a grid cell and elevation band, and serves every route that passes there.
-- Element n of each array applies to first_hour_at plus n - 1 hours. NaN marks a value that the source omitted.
CREATE TABLE forecasts (
    lat_index                  integer     NOT NULL,
    lon_index                  integer     NOT NULL,
    elevation_band             integer     NOT NULL,
    fetched_at                 timestamptz NOT NULL,
    used_at                    timestamptz NOT NULL,
    first_hour_at              timestamptz NOT NULL,
    temp_c                     real[]      NOT NULL,
    feels_like_c               real[]      NOT NULL,
    precip_mm                  real[]      NOT NULL,
    precip_probability_percent real[]      NOT NULL,
    wind_kmh                   real[]      NOT NULL,
    gust_kmh                   real[]      NOT NULL,
    wind_from_deg              real[]      NOT NULL,
    code                       real[]      NOT NULL,
    -- The credit that is shown with the values. Rows of a previously configured source are not served.
    attribution                text        NOT NULL,
    PRIMARY KEY (lat_index, lon_index, elevation_band)
);

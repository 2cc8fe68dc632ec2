package weather

import (
	"cmp"
	"errors"
	"fmt"
	"time"

	"voral/server/internal/httpurl"
)

const defaultTimeout = 5 * time.Second

// Config names the forecast source. Without a URL, every ride is hazard.StatusUnchecked.
type Config struct {
	// URL is the address of a server that speaks the Open-Meteo protocol. Its path defaults to /v1/forecast.
	URL            string `env:"FORECAST_URL"`
	APIKey         string `env:"FORECAST_API_KEY"`
	Attribution    string `env:"FORECAST_ATTRIBUTION" envDefault:"Open-Meteo"`
	AttributionURL string `env:"FORECAST_ATTRIBUTION_URL"`
	// Timeout limits one request. Zero selects 5 seconds.
	Timeout time.Duration `env:"FORECAST_TIMEOUT"`
}

// Validate returns an error that names each invalid setting.
func (c Config) Validate() error {
	err := errors.Join(validateURL("FORECAST_URL", c.URL), validateURL("FORECAST_ATTRIBUTION_URL", c.AttributionURL))
	if c.Timeout < 0 {
		return errors.Join(err, fmt.Errorf("FORECAST_TIMEOUT=%s must not be negative", c.Timeout))
	}
	return err
}

func validateURL(settingName, value string) error {
	if value != "" && !httpurl.IsValid(value) {
		return fmt.Errorf("%s must be an absolute http or https URL", settingName)
	}
	return nil
}

func (c Config) getTimeout() time.Duration {
	return cmp.Or(c.Timeout, defaultTimeout)
}

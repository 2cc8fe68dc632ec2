package strava_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/dev/samplestrava"
)

func TestValidateNamesInvalidVariable(t *testing.T) {
	config := samplestrava.NewConfig("https://strava.test", "voral.test")

	assert.EqualError(t, config.Validate(), "with STRAVA_CLIENT_ID set, STRAVA_CALLBACK_URL must be an http or https URL")
}

package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database/databasetest"
	"voral/server/internal/roadstore"
	"voral/server/internal/roadtest"
)

func TestIncidentCommands(t *testing.T) {
	pool := databasetest.Open(t)
	t.Setenv("DATABASE_URL", pool.Config().ConnString())
	road := roadtest.NewWay("highway=secondary ref=N-1", roadtest.At(0, 0), roadtest.At(2000, 0))
	_, err := roadstore.New(pool).ReplaceRegion(t.Context(), "Test", nil, roadtest.IterateWays(road))
	require.NoError(t, err)
	runLine := func(line string) string {
		var output strings.Builder
		if err := runCommand(t.Context(), strings.Fields(line), &output); err != nil {
			return err.Error()
		}
		return output.String()
	}

	t.Run("an added incident is listed until it is ended", func(t *testing.T) {
		require.Equal(t, "Added incident 1.\n", runLine("add-incident -cause road_closed -road N-1 -from 41.5,1.505 -to 41.5,1.51"))
		assert.Contains(t, runLine("list-incidents"), "1   road_closed  N-1   41.50000,1.50500 to 41.50000,1.51000")
		require.Equal(t, "Ended incident 1.\n", runLine("end-incident 1"))
		assert.Equal(t, "ID  CAUSE  ROAD  POSITION  STARTS  ENDS\n", runLine("list-incidents"))
	})

	t.Run("an error names the fault", func(t *testing.T) {
		for line, expected := range map[string]string{
			"add-incident -cause works -from 1.505,41.5":      "no imported road runs through 1.50500,41.50000",
			"add-incident -cause works -from north":           "expected LAT,LON",
			"add-incident -cause works -road N-1 -ends today": "expected a time such as",
			"add-incident -road N-1":                          `cause "" is not one of`,
			"end-incident 99":                                 "no incident added by an operator has id=99",
		} {
			assert.Contains(t, runLine(line), expected)
		}
	})
}

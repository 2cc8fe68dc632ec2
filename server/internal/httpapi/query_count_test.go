package httpapi_test

import (
	"context"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/apifixture"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
)

// unstoredListOperationIDs are the lists whose items come from Strava or from a search of the road graph.
var unstoredListOperationIDs = []string{"listStravaRoutes", "listAlternatives"}

// queryCounter is a pgx.QueryTracer that counts the queries of HTTP requests, and not those of workers.
type queryCounter struct{ atomic.Int64 }

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	if ctx.Value(http.ServerContextKey) != nil {
		c.Add(1)
	}
	return ctx
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func isStoredList(operation apifixture.Operation) bool {
	response := operation.Responses.Status(http.StatusOK)
	if response == nil || slices.Contains(unstoredListOperationIDs, operation.OperationID) {
		return false
	}
	content := response.Value.Content["application/json"]
	return content != nil && content.Schema.Value.Properties["items"] != nil
}

func TestNoListMakesQueryPerRow(t *testing.T) {
	t.Parallel()
	var counter queryCounter
	fixture := apifixture.Start(t, apifixture.Small, func(options *app.Options) {
		config := options.Pool.Config()
		config.ConnConfig.Tracer = &counter
		var err error
		options.Pool, err = pgxpool.NewWithConfig(t.Context(), config)
		require.NoError(t, err)
		t.Cleanup(options.Pool.Close)
	})
	type measurement struct{ rowCount, queryCount int }
	measureLists := func() map[string]measurement {
		measurements := map[string]measurement{}
		for _, operation := range apifixture.ListOperations(t) {
			if isStoredList(operation) {
				request := fixture.PrepareRequest(t, operation)
				counter.Store(0)
				page := apitest.Decode[struct{ Items []any }](t, operation.Send(t, request), http.StatusOK)
				measurements[operation.OperationID] = measurement{len(page.Items), int(counter.Load())}
			}
		}
		return measurements
	}
	before := measureLists()

	fixture.AddRows(t, 1)

	require.Len(t, before, 12)
	for operationID, after := range measureLists() {
		require.Greater(t, after.rowCount, before[operationID].rowCount, operationID)
		require.Positive(t, after.queryCount, operationID)
		assert.Equal(t, before[operationID].queryCount, after.queryCount, operationID)
	}
}

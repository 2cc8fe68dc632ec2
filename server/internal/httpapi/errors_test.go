package httpapi

import (
	"context"
	"fmt"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestClassifyError(t *testing.T) {
	for name, testCase := range map[string]struct {
		cause        error
		expectedCode string
	}{
		"text that PostgreSQL cannot store": {&pgconn.PgError{Code: pgerrcode.CharacterNotInRepertoire}, "invalid_request"},
		"reference to a deleted row":        {&pgconn.PgError{Code: pgerrcode.ForeignKeyViolation}, "not_found"},
		"deadlock":                          {&pgconn.PgError{Code: pgerrcode.DeadlockDetected}, "service_unavailable"},
		"timeout":                           {context.DeadlineExceeded, "service_unavailable"},
		"invalid SQL":                       {&pgconn.PgError{Code: pgerrcode.SyntaxError}, "internal_error"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, classifyError(fmt.Errorf("store comment: %w", testCase.cause)).Code)
		})
	}
}

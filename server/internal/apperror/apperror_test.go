package apperror

import (
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/locale"
)

func TestErrorWithValuesAndCauseMatchesItsVariable(t *testing.T) {
	err := fmt.Errorf("load route: %w", ErrNotFound.WithCause("cause.first").WithValues(locale.Values{"Count": 1}))

	assert.ErrorIs(t, err, ErrNotFound)
}

func TestErrorDoesNotMatchAnotherCause(t *testing.T) {
	assert.NotErrorIs(t, ErrNotFound.WithCause("cause.first"), ErrNotFound.WithCause("cause.second"))
}

func TestEveryErrorCodeInTheSourceHasAMessage(t *testing.T) {
	declarationPattern := regexp.MustCompile(`apperror\.New\(apperror\.\w+, "(\w+)"\)`)
	paths, err := filepath.Glob("../*/*.go")
	require.NoError(t, err)

	var codes []string
	for _, path := range paths {
		source, err := os.ReadFile(path)
		require.NoError(t, err)
		for _, match := range declarationPattern.FindAllSubmatch(source, -1) {
			codes = append(codes, string(match[1]))
		}
	}

	require.Contains(t, codes, "quota_exceeded")
	for _, code := range codes {
		assert.NotEmpty(t, locale.Locale{}.Translate("error."+code, nil), "code %s", code)
	}
}

package config

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/caarlos0/env/v11"
)

// nameUnparsableVariable replaces an env.ParseError, which names a Go field, with an error that names the variable. It
// finds the variable by parsing each on its own.
func nameUnparsableVariable(err error, environment map[string]string) error {
	for _, name := range slices.Sorted(maps.Keys(environment)) {
		_, variableErr := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: environment[name]}})
		if parseError, isParseError := errors.AsType[env.ParseError](variableErr); isParseError {
			return fmt.Errorf("%s: %w", name, parseError.Err)
		}
	}
	return err
}

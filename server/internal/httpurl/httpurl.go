// Package httpurl checks the addresses of outside services and keeps them out of errors.
package httpurl

import (
	"errors"
	"net/url"
)

// IsValid reports whether address is an absolute http or https URL.
func IsValid(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// RemoveFromError returns err without the URL that it quotes, which can hold an API key or a rider's coordinates.
func RemoveFromError(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}

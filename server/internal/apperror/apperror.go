// Package apperror defines the errors that are shown to riders. Any other error is internal.
package apperror

import (
	"maps"

	"voral/server/internal/locale"
)

// Kind is the class of an Error. The HTTP API maps each to one status.
type Kind int

// Error kinds.
const (
	Internal Kind = iota
	Invalid
	Unauthenticated
	PaymentRequired
	Forbidden
	NotFound
	MethodNotAllowed
	Conflict
	TooLarge
	Unprocessable
	RateLimited
	Unavailable
)

// Errors that several subjects return.
var (
	ErrInvalidRequest = New(Invalid, "invalid_request")
	ErrNotFound       = New(NotFound, "not_found")
)

// Error is a failure with a text for the rider: the catalogue message "error." + Code.
type Error struct {
	Kind Kind
	// Code is the stable snake_case identifier that clients see.
	Code string
	// Values fills the templates of the message and the cause.
	Values locale.Values
	// CauseID is the catalogue message that fills {{.Cause}}, for a code with several causes.
	CauseID string
}

// New returns an Error, usually for a package-level variable.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// WithValues returns a copy with template values.
func (e *Error) WithValues(values locale.Values) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Values: values, CauseID: e.CauseID}
}

// WithCause returns a copy whose cause is the catalogue message causeID.
func (e *Error) WithCause(causeID string) *Error {
	return &Error{Kind: e.Kind, Code: e.Code, Values: e.Values, CauseID: causeID}
}

func (e *Error) Error() string {
	if e.CauseID == "" {
		return e.Code
	}
	return e.Code + ": " + e.CauseID
}

// Is matches a target with the same code and, when the target has a cause, the same cause.
func (e *Error) Is(target error) bool {
	other, isAppError := target.(*Error)
	return isAppError && other.Code == e.Code && (other.CauseID == "" || other.CauseID == e.CauseID)
}

// Translate returns the texts for the rider. cause is empty when the error has none.
func (e *Error) Translate(readerLocale locale.Locale) (message, cause string) {
	if e.CauseID != "" {
		cause = readerLocale.Translate(e.CauseID, e.Values)
	}
	values := locale.Values{"Cause": cause}
	maps.Copy(values, e.Values)
	return readerLocale.Translate("error."+e.Code, values), cause
}

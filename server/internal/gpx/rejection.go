package gpx

import "fmt"

// Cause is the reason why a file is rejected.
type Cause string

// Causes of a RejectionError.
const (
	CauseNoPoints          Cause = "no_points"
	CauseSinglePoint       Cause = "single_point"
	CauseTooLarge          Cause = "too_large"
	CauseTooManyPoints     Cause = "too_many_points"
	CauseTooDeep           Cause = "too_deep"
	CauseNotGPX            Cause = "not_gpx"
	CauseTruncated         Cause = "truncated"
	CauseMalformed         Cause = "malformed"
	CauseEncoding          Cause = "encoding"
	CauseInvalidCoordinate Cause = "invalid_coordinate"
)

// RejectionError reports a file from which no route can be imported.
type RejectionError struct {
	Cause Cause
	// Line is the 1-based line of the fault, or 0 when the cause concerns the whole file.
	Line int
}

func (e *RejectionError) Error() string {
	return fmt.Sprintf("reject GPX: cause=%s line=%d", e.Cause, e.Line)
}

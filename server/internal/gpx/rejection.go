package gpx

import "voral/server/internal/apperror"

// Reasons why no route can be imported from a file. They share one code and differ in their cause.
var (
	ErrNoPoints          = newRejection(apperror.Unprocessable, "no_points")
	ErrSinglePoint       = newRejection(apperror.Unprocessable, "single_point")
	ErrTooLarge          = newRejection(apperror.TooLarge, "too_large")
	ErrTooManyPoints     = newRejection(apperror.Unprocessable, "too_many_points")
	ErrTooComplex        = newRejection(apperror.Unprocessable, "too_complex")
	ErrNotGPX            = newRejection(apperror.Unprocessable, "not_gpx")
	ErrTruncated         = newRejection(apperror.Unprocessable, "truncated")
	ErrMalformed         = newRejection(apperror.Unprocessable, "malformed")
	ErrEncoding          = newRejection(apperror.Unprocessable, "encoding")
	ErrInvalidCoordinate = newRejection(apperror.Unprocessable, "invalid_coordinate")
)

func newRejection(kind apperror.Kind, cause string) *apperror.Error {
	return apperror.New(kind, "file_not_recognised").WithCause("import." + cause)
}

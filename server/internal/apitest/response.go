package apitest

import (
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"voral/server/api"
)

// Response is a reply that was read to its end.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// Decode requires expectedStatus and returns the JSON body.
func Decode[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test, showing the body, unless the status is expectedStatus.
func (r Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.StatusCode, "body: %.500s", r.Body)
}

// RequireError stops the test unless the response is the error expectedCode with expectedStatus.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, Decode[api.Error](t, r, expectedStatus).Code)
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadSpecRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if errors.Is(err, routers.ErrPathNotFound) || errors.Is(err, routers.ErrMethodNotAllowed) {
		return
	}
	require.NoError(t, err)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.Header.Get("Content-Type") != "application/json"},
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
}

package httpapi

import (
	"cmp"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxUploadBodyBytes exceeds the limit of a file, so that the file's own error reaches the rider.
	maxUploadBodyBytes = 12 << 20

	defaultOperationTimeout = 20 * time.Second
	socketOperationTimeout  = 10 * time.Minute
	// UploadTimeout is the longest time that a request other than a WebSocket may take.
	UploadTimeout = 2 * time.Minute
)

// operationPolicy is what the OpenAPI file implies for the requests of one operation.
type operationPolicy struct {
	route         *routers.Route
	requiresToken bool
	isUpload      bool
	maxBodyBytes  int64
	timeout       time.Duration
}

func describeOperation(spec *openapi3.T, pattern string) operationPolicy {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := spec.Paths.Value(path)
	operation := *pathItem.GetOperation(method)
	policy := operationPolicy{
		route:         &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: &operation},
		requiresToken: len(*cmp.Or(operation.Security, &spec.Security)) > 0,
		isUpload:      operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil,
		maxBodyBytes:  maxJSONBodyBytes,
		timeout:       defaultOperationTimeout,
	}
	// The router authenticates instead of the validator, whose security check buffers the whole body.
	operation.Security = openapi3.NewSecurityRequirements()

	if policy.isUpload {
		policy.maxBodyBytes, policy.timeout = maxUploadBodyBytes, UploadTimeout
	}
	if operation.Responses.Status(http.StatusSwitchingProtocols) != nil {
		policy.timeout = socketOperationTimeout
	}
	return policy
}

// validateRequest checks r against the operation's schemas and fills in their defaults. It leaves an upload's body
// unread, for the handler to stream and check.
func (p operationPolicy) validateRequest(r *http.Request) error {
	if !p.isUpload && r.ContentLength > p.maxBodyBytes {
		return &http.MaxBytesError{Limit: p.maxBodyBytes}
	}
	pathParameters := map[string]string{}
	for _, parameter := range p.route.Operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInPath {
			pathParameters[parameter.Value.Name] = r.PathValue(parameter.Value.Name)
		}
	}
	return openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    r,
		PathParams: pathParameters,
		Route:      p.route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: p.isUpload, KeepValidatedValue: true},
	})
}

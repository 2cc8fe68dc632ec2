package apifixture

import (
	"cmp"
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// Operation is an operation of the OpenAPI file.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path has at most one parameter.
	Path string
}

// Request holds the arguments of an Operation.
type Request struct {
	Client    *apitest.Client
	PathValue any
	Query     map[string]string
	Header    map[string]string
	// Body is sent as by apitest.Client.Send, unless it is an Upload.
	Body any
}

// Upload is a multipart body.
type Upload struct {
	FileName string
	Content  []byte
	Fields   map[string]string
}

// ListOperations returns every operation, ordered by id.
func ListOperations(t testing.TB) []Operation {
	t.Helper()
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	require.NoError(t, err)
	var operations []Operation
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations, Operation{operation, method, path})
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}

// PrepareRequest returns a request that succeeds whatever requests came before it, and creates what it consumes.
func (f *Fixture) PrepareRequest(t testing.TB, operation Operation) Request {
	t.Helper()
	// An analysis that an earlier request queued would make alternatives stale.
	f.Rider.WaitForAnalysis(t, f.RouteID)
	for _, prepare := range []func(testing.TB, string) *Request{
		f.prepareAccountRequest, f.prepareLibraryRequest, f.prepareAnalysisRequest, f.prepareStravaRequest, f.prepareCommunityRequest,
	} {
		if request := prepare(t, operation.OperationID); request != nil {
			request.Client = cmp.Or(request.Client, f.Rider)
			return *request
		}
	}
	t.Fatalf("operationId=%s has no request: add one to dev/apifixture/requests.go", operation.OperationID)
	return Request{}
}

// Send sends request to the operation.
func (o Operation) Send(t testing.TB, request Request) apitest.Response {
	t.Helper()
	client, query := request.Client, url.Values{}
	for name, value := range request.Header {
		client = client.WithHeader(name, value)
	}
	for name, value := range request.Query {
		query.Set(name, value)
	}
	path := pathParameterPattern.ReplaceAllLiteralString(o.Path, url.PathEscape(fmt.Sprint(request.PathValue))) + "?" + query.Encode()
	if upload, isUpload := request.Body.(Upload); isUpload {
		return client.UploadFile(t, path, upload.FileName, upload.Content, upload.Fields)
	}
	return client.Send(t, o.Method, path, request.Body)
}

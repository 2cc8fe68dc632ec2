package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
)

// Client sends requests to a Server. A response that does not match the OpenAPI file fails the test.
type Client struct {
	Token string
	// User is the account as it was at sign-in.
	User            account.User
	baseURL         string
	header          http.Header
	skipsValidation bool
}

// WithHeader returns a copy that sends a header with every request.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = http.Header{}
	maps.Copy(copied.header, c.header)
	copied.header.Set(name, value)
	return &copied
}

// WithoutValidation returns a copy that spends no time on checking responses against the OpenAPI file.
func (c *Client) WithoutValidation() *Client {
	copied := *c
	copied.skipsValidation = true
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request. See Send for body.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, body)
}

// Put sends a PUT request. See Send for body.
func (c *Client) Put(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPut, path, body)
}

// Patch sends a PATCH request. See Send for body.
func (c *Client) Patch(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// UploadFile posts a multipart form with content in the part "file", followed by fields.
func (c *Client) UploadFile(t testing.TB, path, fileName string, content []byte, fields map[string]string) Response {
	t.Helper()
	contentType, body := EncodeUpload(t, fileName, content, fields)
	return c.WithHeader("Content-Type", contentType).Post(t, path, body)
}

// EncodeUpload returns the form that UploadFile posts.
func EncodeUpload(t testing.TB, fileName string, content []byte, fields map[string]string) (contentType string, encoded []byte) {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	require.NoError(t, form.Close())
	return form.FormDataContentType(), body.Bytes()
}

// Send sends body as JSON. A []byte is sent unchanged, and nil means no body.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.baseURL+path, bytes.NewReader(encodeBody(t, body)))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)

	httpResponse, err := http.DefaultTransport.RoundTrip(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: content}
	if !c.skipsValidation {
		validateResponse(t, request, response)
	}
	return response
}

func encodeBody(t testing.TB, body any) []byte {
	t.Helper()
	if content, isBytes := body.([]byte); isBytes || body == nil {
		return content
	}
	content, err := json.Marshal(body)
	require.NoError(t, err)
	return content
}

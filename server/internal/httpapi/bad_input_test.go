package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/apifixture"
	"voral/server/internal/apitest"
)

var valuesPerInput = flag.Int("values-per-input", 5, "number of bad values that each parameter and body member gets")

var badValues = []string{
	"", " ", "\t\n", "\u00a0\u200b", "\u202e", "\x00", "a\x00b", "\xff\xfe", "a\xc3", `\ud800`, "%", "'", "<a>&",
	strings.Repeat("🚲", 40), strings.Repeat("\ufb2c", 40), strings.Repeat("\ufb2c", 120), strings.Repeat("\ufb2c", 500),
	"0", "-1", "0.5", "2147483648", "9223372036854775807", "99999999999999999999", "1e308", "-1e308", "5e-324", "1e999",
	"NaN", "Infinity", "-Inf", "null", "true", "[]", "[null]", "{}",
	"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z", "2027-05-13T08:00:00+24:00",
	"00000000-0000-0000-0000-000000000000", "ffffffff-ffff-ffff-ffff-ffffffffffff",
}

// jsonEscaper leaves invalid UTF-8 and lone surrogates as they are, which json.Marshal would repair.
var jsonEscaper = strings.NewReplacer("\x00", `\u0000`, "\t", `\t`, "\n", `\n`)

// input is a parameter, a member of a body or a member of a cursor.
type input struct {
	name     string
	setValue func(request *apifixture.Request, value string)
}

func TestBadInputNeverCausesServerError(t *testing.T) {
	runForEveryOperation(t, func(t *testing.T, fixture *apifixture.Fixture, operation apifixture.Operation) {
		var seed [32]byte
		copy(seed[:], operation.OperationID)
		random := rand.New(rand.NewChaCha8(seed))
		inputs := slices.Concat(listParameterInputs(operation), listBodyInputs(t, operation), listCursorInputs(t, fixture, operation))
		for _, input := range inputs {
			for _, valueIndex := range random.Perm(len(badValues))[:min(*valuesPerInput, len(badValues))] {
				request := fixture.PrepareRequest(t, operation)
				input.setValue(&request, badValues[valueIndex])

				response := operation.Send(t, request)

				assert.Less(t, response.StatusCode, http.StatusInternalServerError, "%s=%.40q", input.name, badValues[valueIndex])
			}
		}
	})
}

func listParameterInputs(operation apifixture.Operation) (inputs []input) {
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		inputs = append(inputs, input{parameter.Name, func(request *apifixture.Request, value string) {
			switch parameter.In {
			case openapi3.ParameterInPath:
				request.PathValue = value
			case openapi3.ParameterInHeader:
				request.Header = map[string]string{parameter.Name: jsonEscaper.Replace(value)}
			default:
				itemCount := max(int(parameter.Schema.Value.MinItems), 1)
				setQuery(request, parameter.Name, strings.Join(slices.Repeat([]string{value}, itemCount), ","))
			}
		}})
	}
	return inputs
}

func listBodyInputs(t *testing.T, operation apifixture.Operation) (inputs []input) {
	if operation.RequestBody == nil {
		return nil
	}
	for _, content := range operation.RequestBody.Value.Content {
		properties := content.Schema.Value.Properties
		for _, name := range slices.Sorted(maps.Keys(properties)) {
			inputs = append(inputs, input{name, func(request *apifixture.Request, value string) {
				switch upload, isUpload := request.Body.(apifixture.Upload); {
				case !isUpload:
					request.Body = replaceMember(t, request.Body, name, value, properties[name].Value.Type.Is(openapi3.TypeString))
				case name == "file":
					// The file's name counts only when its content has none.
					upload.FileName, upload.Content = url.PathEscape(value), []byte(strings.ReplaceAll(string(upload.Content), "Ride", ""))
					request.Body = upload
				default:
					upload.Fields[name] = value
				}
			}})
		}
	}
	return inputs
}

// listCursorInputs returns the members of a real cursor, so that their values pass its decoding and reach the query.
func listCursorInputs(t *testing.T, fixture *apifixture.Fixture, operation apifixture.Operation) (inputs []input) {
	if operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, "limit") == nil {
		return nil
	}
	firstRequest := fixture.PrepareRequest(t, operation)
	setQuery(&firstRequest, "limit", "1")
	firstPage := apitest.Decode[struct{ NextCursor string }](t, operation.Send(t, firstRequest), http.StatusOK)
	content, err := base64.RawURLEncoding.DecodeString(firstPage.NextCursor)
	require.NoError(t, err)
	var key map[string]any
	require.NoError(t, json.Unmarshal(content, &key))
	for _, name := range slices.Sorted(maps.Keys(key)) {
		_, isString := key[name].(string)
		inputs = append(inputs, input{"cursor." + name, func(request *apifixture.Request, value string) {
			setQuery(request, "cursor", base64.RawURLEncoding.EncodeToString(replaceMember(t, key, name, value, isString)))
		}})
	}
	return inputs
}

func setQuery(request *apifixture.Request, name, value string) {
	if request.Query == nil {
		request.Query = map[string]string{}
	}
	request.Query[name] = value
}

// replaceMember returns the JSON of object, which may be nil, with value as the member name. The result can be malformed.
func replaceMember(t *testing.T, object any, name, value string, isString bool) []byte {
	content, err := json.Marshal(object)
	require.NoError(t, err)
	var members map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &members))
	delete(members, name)
	if isString {
		value = `"` + jsonEscaper.Replace(value) + `"`
	}
	content = fmt.Appendf(nil, "{%q:%s", name, value)
	for otherName, otherValue := range members {
		content = fmt.Appendf(content, ",%q:%s", otherName, otherValue)
	}
	return append(content, '}')
}

package conformance_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/contract"
	"foyer/internal/servertest"
)

const unknownID = "7d444840-9dc0-41d1-b245-5ffdce74fad2"

var invalidTexts = []string{
	"", " ", "a\x00b", `'"\%_&|!:*()<`, strings.Repeat("🏠", 40), strings.Repeat("a", 1999), unknownID,
	"-1", "99999999999999999999", "2027-02-30", "0000-01-01", "0000-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00",
	base64.RawURLEncoding.EncodeToString([]byte(`{"Text":"\u0000","Time":"0000-01-01T00:00:00Z","Priority":99999999999}`)),
}

var invalidValues = append(lo.ToAnySlice(invalidTexts),
	nil, true, -1, 1.5, 1<<40, 1e30, map[string]any{}, []any{}, []any{nil}, []any{unknownID, unknownID}, []any{map[string]any{}},
)

// mutation changes the expanded route and body of a valid request.
type mutation func(route, body string) (string, string)

func listMutations(operation *openapi3.Operation) (mutations []mutation) {
	for _, parameter := range operation.Parameters {
		for _, text := range append(invalidTexts, "\xff") {
			if parameter.Value.In == openapi3.ParameterInQuery {
				mutations = append(mutations, replaceParameter(parameter.Value.Name, text))
			}
		}
	}
	if operation.RequestBody == nil {
		return mutations
	}
	for _, body := range []string{"", "{", "null", "[]", "{}", strings.Repeat("[", 20000), filePrefix, filePrefix + "PK\x03\x04", filePrefix + "\xff\xd8\xff"} {
		mutations = append(mutations, func(route, _ string) (string, string) { return route, body })
	}
	if contract.IsUpload(operation) {
		return mutations
	}
	for _, name := range slices.Sorted(maps.Keys(operation.RequestBody.Value.Content["application/json"].Schema.Value.Properties)) {
		for _, value := range invalidValues {
			mutations = append(mutations, replaceProperty(name, value))
		}
	}
	return mutations
}

func replaceParameter(name, value string) mutation {
	return func(route, body string) (string, string) {
		path, rawQuery, _ := strings.Cut(route, "?")
		query := lo.Must(url.ParseQuery(rawQuery))
		query.Set(name, value)
		return path + "?" + query.Encode(), body
	}
}

func replaceProperty(name string, value any) mutation {
	return func(route, body string) (string, string) {
		var properties map[string]any
		lo.Must0(json.Unmarshal([]byte(body), &properties))
		properties[name] = value
		return route, string(lo.Must(json.Marshal(properties)))
	}
}

func TestInvalidRequestsCauseNoServerError(t *testing.T) {
	server := servertest.CreateServer(t)
	for _, row := range operationRows {
		// Ends the rate limit windows of the previous operation.
		server.Clock.Advance(time.Hour)
		building := createTestBuilding(server)
		caller := lo.Ternary(row.expected[resident] == http.StatusOK, resident, propertyManager)
		values := building.createVariables(caller)

		for _, mutate := range listMutations(row.getOperation()) {
			route, body := mutate(values.expandTemplate(row.route), values.expandTemplate(row.body))

			response := sendExpandedRequest(building.members[caller], route, body)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%.300s %.400s", route, body)
		}
	}
}

package servertest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/contract"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Decode returns the JSON body of a successful response, and fails the test for any other.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, string(r.Body))
}

// GetProblem returns the problem document of a refusal, and fails the test for a success.
func (r *Response) GetProblem() api.Problem {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest)
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	return problem
}

// GetFieldErrors returns the reason for each refused field.
func (r *Response) GetFieldErrors() map[string]string {
	r.t.Helper()
	return lo.SliceToMap(r.GetProblem().Errors, func(field api.FieldError) (string, string) { return field.Field, field.Reason })
}

// getOperationMux resolves a request to the pattern of its operation.
var getOperationMux = sync.OnceValue(func() *http.ServeMux {
	mux := http.NewServeMux()
	for path, pathItem := range contract.GetDocument().Paths.Map() {
		for method := range pathItem.Operations() {
			mux.Handle(method+" "+path, http.NotFoundHandler())
		}
	}
	return mux
})

func validateResponse(t testing.TB, request *http.Request, response *Response) {
	_, pattern := getOperationMux().Handler(request)
	method, pathTemplate, isOperation := strings.Cut(pattern, " ")
	if !isOperation {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: contract.MustFindRoute(method, pathTemplate)},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	require.NoError(t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body)), pattern)
}

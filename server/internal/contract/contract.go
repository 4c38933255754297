// Package contract validates requests and socket events against the OpenAPI document, which is
// the only place where their limits are written.
package contract

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	source "foyer/api"
	"foyer/internal/apperr"
)

// Validation of a larger body stops at its first error, which bounds the memory for errors.
const maxFullyValidatedBodyBytes = 32 << 10

// GetDocument returns the parsed OpenAPI document.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", createTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", createTimeValidator(time.RFC3339))
	document, err := openapi3.NewLoader().LoadFromData(source.Document)
	if err != nil {
		panic(fmt.Errorf("parse openapi.yaml: %w", err))
	}
	translateNonBlankPatterns(document)
	return document
})

// translateNonBlankPatterns replaces the pattern \S, which excludes all Unicode white space in
// OpenAPI and only ASCII white space in Go. A handler would trim a text of the former to "".
func translateNonBlankPatterns(document *openapi3.T) {
	for _, schema := range document.Components.Schemas {
		for _, property := range schema.Value.Properties {
			if property.Value.Pattern == nonBlankPattern {
				property.Value.Pattern = unicodeNonBlankPattern
			}
		}
	}
}

// createTimeValidator also limits the year, because a stored instant whose year leaves four digits
// in another time zone could not be encoded again.
func createTimeValidator(layout string) openapi3.StringFormatValidator {
	const minYear, maxYear = 1970, 2999
	return openapi3.NewCallbackValidator(func(text string) error {
		instant, err := time.Parse(layout, text)
		if err == nil && (instant.Year() < minYear || instant.Year() > maxYear) {
			return fmt.Errorf("year %d is not between %d and %d", instant.Year(), minYear, maxYear)
		}
		return err
	})
}

// MustFindRoute returns the operation for a method and a path template such as "/reports/{id}".
func MustFindRoute(method, pathTemplate string) *routers.Route {
	pathItem := GetDocument().Paths.Value(pathTemplate)
	if pathItem == nil || pathItem.GetOperation(method) == nil {
		panic(fmt.Errorf("openapi.yaml has no operation %s %s", method, pathTemplate))
	}
	return &routers.Route{
		Spec:      GetDocument(),
		Path:      pathTemplate,
		PathItem:  pathItem,
		Method:    method,
		Operation: pathItem.GetOperation(method),
	}
}

// IsUpload reports whether the operation takes a multipart body.
func IsUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil
}

// IsDownload reports whether the operation responds with a file.
func IsDownload(operation *openapi3.Operation) bool {
	response := operation.Responses.Status(http.StatusOK)
	return response != nil && response.Value.Content["application/json"] == nil
}

// ValidateRequest checks the parameters and the JSON body of r. It does not read an upload.
func ValidateRequest(r *http.Request, route *routers.Route) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    r,
		Route:      route,
		PathParams: map[string]string{},
	}
	for _, reference := range route.Operation.Parameters {
		parameter := reference.Value
		isInPath := parameter.In == openapi3.ParameterInPath
		if isInPath {
			input.PathParams[parameter.Name] = r.PathValue(parameter.Name)
		}
		err := openapi3filter.ValidateParameter(r.Context(), input, parameter)
		if err != nil && isInPath {
			return apperr.NewNotFound()
		}
		if err != nil {
			return convertValidationError(err, parameter.Name)
		}
	}
	if route.Operation.RequestBody == nil || IsUpload(route.Operation) {
		return nil
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return errors.Join(err, apperr.NewInvalidField("body", "invalid"))
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return validateJSON(route.Operation.RequestBody.Value.Content["application/json"].Schema.Value, body, "body")
}

// ValidateClientEvent checks the data of a socket event against its entry in ClientEvents.
func ValidateClientEvent(eventType string, data json.RawMessage) error {
	schema := GetDocument().Components.Schemas["ClientEvents"].Value.Properties[eventType]
	if schema == nil {
		return apperr.NewInvalidField("type", "invalid")
	}
	return validateJSON(schema.Value, data, "data")
}

func validateJSON(schema *openapi3.Schema, content []byte, rootField string) error {
	var value any
	if err := json.Unmarshal(content, &value); err != nil || hasCaseVariantProperty(schema, value) {
		return apperr.NewInvalidField(rootField, "invalid")
	}
	var options []openapi3.SchemaValidationOption
	if len(content) <= maxFullyValidatedBodyBytes {
		options = append(options, openapi3.MultiErrors())
	}
	if err := schema.VisitJSON(value, options...); err != nil {
		return convertValidationError(err, rootField)
	}
	return nil
}

// hasCaseVariantProperty finds a name such as "TITLE" beside the declared "title". The schema
// would ignore its value, and encoding/json would decode it into the declared field.
func hasCaseVariantProperty(schema *openapi3.Schema, value any) bool {
	if items, ok := value.([]any); ok && schema.Items != nil {
		return slices.ContainsFunc(items, func(item any) bool { return hasCaseVariantProperty(schema.Items.Value, item) })
	}
	object, _ := value.(map[string]any)
	for name, child := range object {
		for declaredName, property := range schema.Properties {
			if strings.EqualFold(name, declaredName) && (name != declaredName || hasCaseVariantProperty(property.Value, child)) {
				return true
			}
		}
	}
	return false
}

package contract

import (
	"cmp"
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
)

const (
	maxFieldErrorCount     = 20
	nonBlankPattern        = `\S`
	unicodeNonBlankPattern = `[^\s\v\x{85}\p{Z}]`
)

// convertValidationError turns a kin-openapi error into field errors. rootField names the value
// that was validated.
func convertValidationError(err error, rootField string) error {
	fields := lo.UniqBy(collectFieldErrors(err, rootField), func(field api.FieldError) string { return field.Field })
	fields = lo.Slice(fields, 0, maxFieldErrorCount)
	summaries := lo.Map(fields, func(field api.FieldError, _ int) string { return field.Field + ": " + field.Reason })

	refusal := apperr.NewInvalid("validation_failed", "invalid fields: "+strings.Join(summaries, ", "))
	refusal.Fields = fields
	return refusal
}

func collectFieldErrors(err error, rootField string) []api.FieldError {
	if causes, ok := errors.AsType[openapi3.MultiError](err); ok {
		return lo.FlatMap(causes, func(cause error, _ int) []api.FieldError {
			return collectFieldErrors(cause, rootField)
		})
	}
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason, limit := describeViolation(violation)
		field := cmp.Or(strings.Join(violation.JSONPointer(), "."), rootField)
		return []api.FieldError{{Field: field, Reason: reason, Limit: limit}}
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return []api.FieldError{{Field: rootField, Reason: "required"}}
	}
	return []api.FieldError{{Field: rootField, Reason: "invalid"}}
}

func describeViolation(violation *openapi3.SchemaError) (reason string, limit *int64) {
	schema := violation.Schema
	switch keyword := violation.SchemaField; {
	case keyword == "required",
		keyword == "minLength" && schema.MinLength == 1,
		keyword == "pattern" && (schema.Pattern == nonBlankPattern || schema.Pattern == unicodeNonBlankPattern):
		return "required", nil
	case keyword == "minLength":
		return "too_short", new(int64(schema.MinLength))
	case keyword == "maxLength":
		return "too_long", new(int64(*schema.MaxLength))
	case keyword == "maxItems":
		return "too_many", new(int64(*schema.MaxItems))
	case keyword == "maximum":
		return "too_large", new(int64(*schema.Max))
	default:
		return "invalid", nil
	}
}

// Package apperr defines the errors that clients may see and converts any error to a problem
// document.
package apperr

import (
	"fmt"
	"net/http"

	"foyer/internal/api"
)

// Error is a refused request. Reason is a stable identifier that the app translates.
type Error struct {
	Status int
	Reason string
	Detail string
	Limit  *int64
	Fields []api.FieldError
}

func (e *Error) Error() string { return e.Reason + ": " + e.Detail }

// WithLimit names the exceeded limit in the error and in its field errors.
func (e *Error) WithLimit(limit int64) *Error {
	e.Limit = &limit
	for index := range e.Fields {
		e.Fields[index].Limit = &limit
	}
	return e
}

// New returns an error with any status. Prefer the constructor for the status.
func New(status int, reason, detail string) *Error {
	return &Error{Status: status, Reason: reason, Detail: detail}
}

// NewUnauthorized refuses missing or wrong credentials.
func NewUnauthorized(reason, detail string) *Error {
	return New(http.StatusUnauthorized, reason, detail)
}

// NewForbidden refuses an action on a record that the caller can see.
func NewForbidden(detail string) *Error {
	return New(http.StatusForbidden, "forbidden", detail)
}

// NewNotFound reports a record that does not exist or that the caller may not see. A handler can
// also return pgx.ErrNoRows, which has the same response.
func NewNotFound() *Error {
	return New(http.StatusNotFound, "not_found", "the record does not exist or is not visible")
}

// NewConflict refuses a request that contradicts the current state of a record.
func NewConflict(reason, detail string) *Error {
	return New(http.StatusConflict, reason, detail)
}

// NewTooLarge refuses content of more than limitBytes.
func NewTooLarge(reason string, limitBytes int64) *Error {
	detail := fmt.Sprintf("content exceeds the limit of %d bytes", limitBytes)
	return New(http.StatusRequestEntityTooLarge, reason, detail).WithLimit(limitBytes)
}

// NewInvalid refuses input that is wrong as a whole.
func NewInvalid(reason, detail string) *Error {
	return New(http.StatusUnprocessableEntity, reason, detail)
}

// NewInvalidField refuses the value of one field. The app shows reason beside that field.
func NewInvalidField(field, reason string) *Error {
	err := NewInvalid(reason, fmt.Sprintf("field %q is invalid: %s", field, reason))
	err.Fields = []api.FieldError{{Field: field, Reason: reason}}
	return err
}

// NewTooManyRequests refuses a request past a rate limit.
func NewTooManyRequests(limit int) *Error {
	detail := fmt.Sprintf("more than %d attempts; retry later", limit)
	return New(http.StatusTooManyRequests, "too_many_attempts", detail).WithLimit(int64(limit))
}

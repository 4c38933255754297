package apperr

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"os"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"foyer/internal/api"
)

// ToProblem converts err to a problem document. An unexpected error is logged, and its text is not
// disclosed.
func ToProblem(ctx context.Context, err error) api.Problem {
	refusal := classifyError(err)
	if refusal.Status == http.StatusInternalServerError {
		slog.ErrorContext(ctx, "request failed", "error", err)
	}
	return api.Problem{
		Title:  http.StatusText(refusal.Status),
		Status: refusal.Status,
		Reason: refusal.Reason,
		Detail: refusal.Detail,
		Limit:  refusal.Limit,
		Errors: refusal.Fields,
	}
}

// WriteProblem responds with the problem document for err.
func WriteProblem(w http.ResponseWriter, r *http.Request, err error) {
	problem := ToProblem(r.Context(), err)
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(problem.Status)
	// A write error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(problem)
}

func classifyError(err error) *Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return NewTooLarge("body_too_large", tooLarge.Limit)
	}
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgerrcode.IsDataException(pgError.Code) {
		return NewInvalid("invalid_value", "a value contains a NUL character or is out of range")
	}
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return NewNotFound()
	case errors.Is(err, context.Canceled),
		errors.Is(err, context.DeadlineExceeded),
		errors.Is(err, os.ErrDeadlineExceeded):
		return New(http.StatusServiceUnavailable, "timeout", "the request was canceled or timed out")
	default:
		return New(http.StatusInternalServerError, "internal", "unexpected server error")
	}
}

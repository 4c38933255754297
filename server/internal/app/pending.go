package app

import (
	"context"
	"net/http"
	"regexp"
	"runtime/debug"

	"foyer/internal/api"
	"foyer/internal/apperr"
)

// pendingOperations supplies the operations that no feature implements yet.
type pendingOperations struct{ pendingInterface }

type pendingInterface struct{ api.StrictServerInterface }

var pendingPanicPattern = regexp.MustCompile(`\npanic\(.*\n.*\nfoyer/internal/app\.\(\*features\)`)

// refusePendingOperation answers a call of pendingInterface with a 404 error.
func refusePendingOperation(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (response any, err error) {
		defer func() {
			if cause := recover(); cause != nil {
				if !pendingPanicPattern.Match(debug.Stack()) {
					panic(cause)
				}
				err = apperr.NewNotFound()
			}
		}()
		return next(ctx, w, r, request)
	}
}

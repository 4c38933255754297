// Package routing registers HTTP handlers behind the guards that the OpenAPI document declares:
// timeouts, authentication, body limits and validation.
package routing

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/klauspost/compress/gzhttp"

	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/contract"
)

const (
	maxJSONBodyBytes = 1 << 20
	// The largest file, and the allowance for the multipart framing around it.
	maxFileBytes         = 50 << 20
	maxFormOverheadBytes = 64 << 10
)

// Authenticator returns the user of an access token, or a 401 error.
type Authenticator func(ctx context.Context, accessToken string) (*authz.Actor, error)

// Router is a ServeMux whose handlers are guarded.
type Router struct {
	mux          *http.ServeMux
	authenticate Authenticator
}

// NewRouter returns a router that answers unknown paths with a 404 problem document.
func NewRouter(authenticate Authenticator) *Router {
	router := &Router{mux: http.NewServeMux(), authenticate: authenticate}
	router.HandlePage("/", func(w http.ResponseWriter, r *http.Request) {
		apperr.WriteProblem(w, r, apperr.NewNotFound())
	})
	return router
}

func (router *Router) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	router.mux.ServeHTTP(w, r)
}

// HandleFunc registers the handler of an OpenAPI operation, such as "GET /media/{key}".
func (router *Router) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	method, pathTemplate, _ := strings.Cut(pattern, " ")
	route := contract.MustFindRoute(method, pathTemplate)
	guarded := router.guardOperation(route, handler)

	switch {
	case route.Operation.Responses.Status(http.StatusSwitchingProtocols) != nil:
		router.mux.Handle(pattern, guarded)
	case contract.IsUpload(route.Operation):
		router.mux.Handle(pattern, limitIdleTime(limitUploadSize(guarded)))
	case contract.IsDownload(route.Operation):
		router.mux.Handle(pattern, limitIdleTime(guarded))
	default:
		router.HandlePage(pattern, guarded)
	}
}

// HandlePage registers a handler that is not in the OpenAPI document. It has the timeout and the
// body limit of an operation, and no authentication.
func (router *Router) HandlePage(pattern string, handler http.HandlerFunc) {
	router.mux.Handle(pattern, limitTotalTime(http.MaxBytesHandler(bufferResponse(gzhttp.GzipHandler(handler)), maxJSONBodyBytes)))
}

// guardOperation authenticates before it validates, because validation buffers the body.
func (router *Router) guardOperation(route *routers.Route, next http.HandlerFunc) http.HandlerFunc {
	requiresSession := route.Operation.Security == nil
	return func(w http.ResponseWriter, r *http.Request) {
		if requiresSession {
			actor, err := router.authenticate(r.Context(), authz.GetClient(r.Context()).BearerToken)
			if err != nil {
				apperr.WriteProblem(w, r, err)
				return
			}
			r = r.WithContext(authz.WithActor(r.Context(), actor))
		}
		if err := contract.ValidateRequest(r, route); err != nil {
			apperr.WriteProblem(w, r, err)
			return
		}
		next(w, r)
	}
}

// limitUploadSize refuses a declared excess before any of the body is read.
func limitUploadSize(next http.Handler) http.Handler {
	const maxBodyBytes = maxFileBytes + maxFormOverheadBytes
	limited := http.MaxBytesHandler(next, maxBodyBytes)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength > maxBodyBytes {
			apperr.WriteProblem(w, r, apperr.NewTooLarge("file_too_large", maxFileBytes))
			return
		}
		limited.ServeHTTP(w, r)
	})
}

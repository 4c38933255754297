package app_test

import (
	"bytes"
	"context"
	"log"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/servertest"
)

func serveRequest(handler http.Handler, path string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Authorization", "Bearer secret-token")
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func TestResponsesHaveSecurityHeaders(t *testing.T) {
	header := servertest.CreateServer(t).CreateAnonymousClient().Get("/unknown").Header

	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.NotEmpty(t, header.Get("Strict-Transport-Security"))
}

func TestRequestLogHasRouteAndNoRequestData(t *testing.T) {
	server := servertest.CreateServer(t)
	var output bytes.Buffer
	log.SetOutput(&output)
	slog.SetLogLoggerLevel(slog.LevelInfo)
	t.Cleanup(func() { log.SetOutput(os.Stderr) })

	serveRequest(server.App.Handler, "/buildings/secret-id/members?q=secret-name")

	assert.Contains(t, output.String(), "GET /buildings/{id}/members")
	assert.NotContains(t, output.String(), "secret")
}

func TestMetricsCountRequestsByRoute(t *testing.T) {
	instance := servertest.CreateServer(t).App
	serveRequest(instance.Handler, "/healthz")

	metrics := serveRequest(instance.MetricsHandler, "/metrics").Body.String()

	assert.Contains(t, metrics, `foyer_http_request_duration_seconds_count{route="GET /healthz",status="200"} 1`)
}

func TestMetricsAreNotPublic(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, servertest.CreateServer(t).CreateAnonymousClient().Get("/metrics").Status)
}

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	server := servertest.CreateServer(t)
	server.Pool.Close()

	assert.Equal(t, http.StatusServiceUnavailable, server.CreateAnonymousClient().Get("/readyz").Status)
}

func TestShutdownLetsRunningRequestFinish(t *testing.T) {
	instance := servertest.CreateServer(t).App
	ctx, requestShutdown := context.WithCancel(t.Context())
	apiHandler := instance.Handler
	instance.Handler = http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestShutdown()
		apiHandler.ServeHTTP(w, r)
	})
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	serveResult := lo.Async(func() error { return instance.Serve(ctx, listener) })

	response, err := http.Get("http://" + listener.Addr().String() + "/readyz")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, <-serveResult)
}

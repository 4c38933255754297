package routing

import (
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// connectionWriter applies read deadlines to a connection, as net/http's ResponseWriter does.
type connectionWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w connectionWriter) SetReadDeadline(deadline time.Time) error {
	return w.connection.SetReadDeadline(deadline)
}

func TestRequestContextEndsAfterTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		handler := limitTotalTime(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() }))

		handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest(http.MethodGet, "/", nil))

		assert.Equal(t, 20*time.Second, time.Since(startedAt))
	})
}

func TestUploadTimesOutOnlyWithoutProgress(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		serverEnd, clientEnd := net.Pipe()
		go func() {
			for range 3 {
				time.Sleep(19 * time.Second)
				_, _ = clientEnd.Write([]byte("x"))
			}
		}()
		var received []byte
		var err error
		handler := limitIdleTime(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) { received, err = io.ReadAll(r.Body) }))

		handler.ServeHTTP(connectionWriter{httptest.NewRecorder(), serverEnd}, httptest.NewRequest(http.MethodPost, "/", serverEnd))

		assert.Equal(t, "xxx", string(received))
		assert.ErrorIs(t, err, os.ErrDeadlineExceeded)
	})
}

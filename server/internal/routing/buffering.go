package routing

import (
	"bytes"
	"net/http"
	"strconv"
	"sync"
)

var responseBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// bufferResponse sends the response of next with a Content-Length. net/http would send a body above
// 2 KB in chunks, which takes one more system call and one more TCP segment.
func bufferResponse(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body := responseBuffers.Get().(*bytes.Buffer)
		defer responseBuffers.Put(body)
		body.Reset()

		buffered := &bufferedWriter{ResponseWriter: w, status: http.StatusOK, body: body}
		next.ServeHTTP(buffered, r)

		if body.Len() > 0 {
			w.Header().Set("Content-Length", strconv.Itoa(body.Len()))
		}
		w.WriteHeader(buffered.status)
		// An error means that the client has closed the connection.
		_, _ = body.WriteTo(w)
	})
}

type bufferedWriter struct {
	http.ResponseWriter
	status int
	body   *bytes.Buffer
}

func (w *bufferedWriter) WriteHeader(status int) { w.status = status }

func (w *bufferedWriter) Write(content []byte) (int, error) { return w.body.Write(content) }

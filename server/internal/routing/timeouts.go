package routing

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"
)

const requestTimeout = 20 * time.Second

// Errors from setting a deadline are ignored in this file: they mean that the connection is
// closed, which the next read or write reports.

// limitTotalTime ends a request after requestTimeout.
func limitTotalTime(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		deadline := time.Now().Add(requestTimeout)
		controller := http.NewResponseController(w)
		_ = controller.SetReadDeadline(deadline)
		// The extra second lets the timeout response reach the client.
		_ = controller.SetWriteDeadline(deadline.Add(time.Second))

		ctx, cancel := context.WithDeadline(r.Context(), deadline)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// limitIdleTime ends a file transfer after requestTimeout without progress.
func limitIdleTime(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		controller := http.NewResponseController(w)
		transfer := r.WithContext(r.Context())
		if r.Body != http.NoBody {
			_ = controller.SetReadDeadline(time.Now().Add(requestTimeout))
			transfer.Body = idleTimeoutReader{r.Body, controller}
		}
		next.ServeHTTP(idleTimeoutWriter{w, controller}, transfer)
	})
}

type idleTimeoutReader struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (r idleTimeoutReader) Read(buffer []byte) (int, error) {
	_ = r.controller.SetReadDeadline(time.Now().Add(requestTimeout))
	byteCount, err := r.ReadCloser.Read(buffer)
	if errors.Is(err, io.EOF) {
		// A read deadline that expires after the body would cancel the request's context.
		_ = r.controller.SetReadDeadline(time.Time{})
	}
	return byteCount, err
}

type idleTimeoutWriter struct {
	http.ResponseWriter
	controller *http.ResponseController
}

func (w idleTimeoutWriter) Write(buffer []byte) (int, error) {
	_ = w.controller.SetWriteDeadline(time.Now().Add(requestTimeout))
	return w.ResponseWriter.Write(buffer)
}

package routing

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// createEchoServer responds with the status 202 and the request's body.
func createEchoServer(t *testing.T) *httptest.Server {
	server := httptest.NewServer(bufferResponse(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.WriteHeader(http.StatusAccepted)
		lo.Must(io.Copy(w, r.Body))
	})))
	t.Cleanup(server.Close)
	return server
}

func postText(t *testing.T, server *httptest.Server, text string) *http.Response {
	response := lo.Must(server.Client().Post(server.URL, "text/plain", strings.NewReader(text)))
	t.Cleanup(func() { response.Body.Close() })
	return response
}

func TestLargeResponseHasContentLength(t *testing.T) {
	response := postText(t, createEchoServer(t), strings.Repeat("a", 100_000))

	assert.EqualValues(t, 100_000, response.ContentLength)
}

func TestBufferedResponseKeepsItsStatus(t *testing.T) {
	assert.Equal(t, http.StatusAccepted, postText(t, createEchoServer(t), "text").StatusCode)
}

func TestBufferedResponseContainsNothingOfAnEarlierOne(t *testing.T) {
	server := createEchoServer(t)
	postText(t, server, "the first response")

	assert.Equal(t, "second", string(lo.Must(io.ReadAll(postText(t, server, "second").Body))))
}

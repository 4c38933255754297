// Package pushtest runs a loopback server in place of APNs, FCM and Google's token endpoint, and
// generates credentials for it.
package pushtest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/samber/lo"

	"foyer/internal/push"
)

// AccessToken is the OAuth token that the server issues.
const AccessToken = "test-access-token"

const tokenPath = "/token"

// The keys are generated once per test process.
var (
	GetAPNsKey           = sync.OnceValue(func() *ecdsa.PrivateKey { return lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader)) })
	GetServiceAccountKey = sync.OnceValue(func() *rsa.PrivateKey { return lo.Must(rsa.GenerateKey(rand.Reader, 2048)) })
)

// Request is a recorded request.
type Request struct {
	Protocol, RemoteAddress, Path, Body string
	Header                              http.Header
}

// Reply is a response that the server will send.
type Reply struct {
	Status int
	Body   string
	Header http.Header
	// IsAborted resets the stream, and IsStalled waits until the client cancels the request.
	IsAborted, IsStalled bool
}

// Server accepts every request for which no reply is enqueued.
type Server struct {
	*httptest.Server
	// Pushes and Tokens are the exchanges with the push endpoints and with the token endpoint.
	Pushes, Tokens Recorder
}

// Recorder records requests and answers them with the enqueued replies, in order.
type Recorder struct {
	mutex       sync.Mutex
	requests    []Request
	replies     []Reply
	defaultBody string
}

// StartServer starts a server with TLS and HTTP/2.
func StartServer(t testing.TB) *Server {
	server := createServer(t)
	server.EnableHTTP2 = true
	server.StartTLS()
	return server
}

// StartPlainServer starts a server without TLS, for a client that trusts only the system's roots.
func StartPlainServer(t testing.TB) *Server {
	server := createServer(t)
	server.Start()
	return server
}

func createServer(t testing.TB) *Server {
	mux := http.NewServeMux()
	server := &Server{Server: httptest.NewUnstartedServer(mux)}
	server.Tokens.defaultBody = `{"access_token": "` + AccessToken + `", "token_type": "Bearer", "expires_in": 3599}`
	mux.Handle("POST /", &server.Pushes)
	mux.Handle("POST "+tokenPath, &server.Tokens)
	t.Cleanup(server.Close)
	return server
}

// GetEndpoint returns the server's address with a client that trusts its certificate.
func (s *Server) GetEndpoint() push.Endpoint {
	return push.Endpoint{BaseURL: s.URL, Client: s.Client()}
}

// CreateFCMCredentials returns a service account of the project "foyer-test" whose token endpoint
// is this server.
func (s *Server) CreateFCMCredentials() push.FCMCredentials {
	return push.FCMCredentials{ServiceAccount: string(lo.Must(json.Marshal(map[string]string{
		"type":         "service_account",
		"project_id":   "foyer-test",
		"client_email": "push@foyer.test",
		"private_key":  encodeKey(GetServiceAccountKey()),
		"token_uri":    s.URL + tokenPath,
	})))}
}

// CreateAPNsCredentials returns credentials with the key of GetAPNsKey.
func CreateAPNsCredentials() push.APNsCredentials {
	return push.APNsCredentials{PrivateKey: encodeKey(GetAPNsKey()), KeyID: "KEY1", TeamID: "TEAM1", BundleID: "test.foyer"}
}

func encodeKey(key any) string {
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(key))}))
}

// EnqueueReplies sets the responses to the next requests.
func (r *Recorder) EnqueueReplies(replies ...Reply) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.replies = append(r.replies, replies...)
}

// ListRequests returns the requests so far, oldest first.
func (r *Recorder) ListRequests() []Request {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.requests)
}

func (r *Recorder) recordRequest(request *http.Request) Reply {
	body := string(lo.Must(io.ReadAll(request.Body)))
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.requests = append(r.requests, Request{
		Protocol: request.Proto, RemoteAddress: request.RemoteAddr, Path: request.URL.EscapedPath(), Body: body, Header: request.Header,
	})

	reply := Reply{Status: http.StatusOK, Body: r.defaultBody}
	if len(r.replies) > 0 {
		reply, r.replies = r.replies[0], r.replies[1:]
	}
	return reply
}

func (r *Recorder) ServeHTTP(w http.ResponseWriter, request *http.Request) {
	reply := r.recordRequest(request)
	if reply.IsAborted {
		panic(http.ErrAbortHandler)
	}
	if reply.IsStalled {
		<-request.Context().Done()
		return
	}
	maps.Copy(w.Header(), reply.Header)
	w.WriteHeader(reply.Status)
	// A write error means that the client has disconnected.
	_, _ = io.WriteString(w, reply.Body)
}

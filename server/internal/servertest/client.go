package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"foyer/dev/fixture"
	"foyer/internal/api"
)

// A client refreshes its tokens after the fake clock has advanced by this much.
const tokenRefreshInterval = 10 * time.Minute

// Client sends requests with the tokens of one session, or with none.
type Client struct {
	server *Server

	mutex    sync.Mutex
	session  api.Session
	issuedAt time.Time
}

// CreateClient returns a client of this instance for a session that was just issued.
func (s *Server) CreateClient(session api.Session) *Client {
	return &Client{server: s, session: session, issuedAt: s.Clock.Now()}
}

// CreateAnonymousClient returns a client without a session.
func (s *Server) CreateAnonymousClient() *Client {
	return s.CreateClient(api.Session{})
}

// SignIn sends a sign-in request.
func (s *Server) SignIn(email, password string) *Response {
	return s.CreateAnonymousClient().Post("/auth/login", api.LoginRequest{Email: email, Password: password})
}

// GetSession returns current tokens, or the last ones when the session has ended.
func (c *Client) GetSession() api.Session {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if now := c.server.Clock.Now(); c.session.RefreshToken != "" && now.Sub(c.issuedAt) > tokenRefreshInterval {
		response := c.server.CreateAnonymousClient().Post("/auth/refresh", api.RefreshRequest{RefreshToken: c.session.RefreshToken})
		if response.Status == http.StatusOK {
			c.session, c.issuedAt = Decode[api.Session](response), now
		}
	}
	return c.session
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request. body may be nil.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request. body may be nil.
func (c *Client) Put(path string, body any) *Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body, unless it is nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return c.SendRequest(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendRequest(method, path, map[string]string{"Content-Type": "application/json"}, bytes.NewReader(encoded))
}

// PostFile sends content as the multipart field "file".
func (c *Client) PostFile(path, fileName string, content []byte) *Response {
	body, contentType := fixture.EncodeFileForm(fileName, content)
	return c.SendRequest(http.MethodPost, path, map[string]string{"Content-Type": contentType}, bytes.NewReader(body))
}

// UploadPhoto returns the key of a new small photo.
func (c *Client) UploadPhoto() uuid.UUID {
	return Decode[api.MediaFile](c.PostFile("/media", "photo.jpg", fixture.CreateJPEG(64, 48))).Key
}

// UploadPDF returns the key of a new PDF.
func (c *Client) UploadPDF(fileName string) uuid.UUID {
	return Decode[api.MediaFile](c.PostFile("/media", fileName, fixture.CreatePDF(fileName, ""))).Key
}

// RegisterDevice binds the push token of an iPhone in Europe/Berlin to the session.
func (c *Client) RegisterDevice(token string) {
	c.Put("/me/device", api.RegisterDeviceRequest{Token: token, Platform: api.DevicePlatformIos, TimeZone: "Europe/Berlin"}).RequireSuccess()
}

// SendRequest sends any request, and fails the test when the response breaks the OpenAPI document.
func (c *Client) SendRequest(method, path string, headers map[string]string, body io.Reader) *Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if token := c.GetSession().AccessToken; token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}

	received, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: content, t: t}
	validateResponse(t, request, response)
	return response
}

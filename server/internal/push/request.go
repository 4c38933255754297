package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const (
	// FCM asks for a timeout of at least 10 s.
	requestTimeout = 15 * time.Second
	// A connection that has been silent for this long is checked with a ping.
	pingInterval     = time.Minute
	maxResponseBytes = 64 << 10
	// JSON needs up to 6 bytes per code point, which keeps a payload below the limit of 4,096 bytes.
	maxTitleLength = 120
	maxBodyLength  = 240
)

// NewHTTPClient returns a client that keeps its HTTP/2 connections open, as APNs requires.
func NewHTTPClient() *http.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.IdleConnTimeout = 0
	transport.HTTP2 = &http.HTTP2Config{SendPingTimeout: pingInterval}
	return &http.Client{Transport: transport, Timeout: requestTimeout}
}

// Endpoint is where a provider sends its requests. It has no default.
type Endpoint struct {
	BaseURL string
	Client  *http.Client
}

// object is a JSON object.
type object = map[string]any

// appData reaches the app as the notification's content.data.
type appData struct {
	EventID    uuid.UUID  `json:"eventId"`
	UserID     uuid.UUID  `json:"userId"`
	Kind       string     `json:"kind"`
	URL        string     `json:"url"`
	TargetID   uuid.UUID  `json:"targetId"`
	BuildingID *uuid.UUID `json:"buildingId,omitempty"`
}

func (m Message) createAppData() appData {
	return appData{EventID: m.EventID, UserID: m.UserID, Kind: m.Kind, URL: m.URL, TargetID: m.TargetID, BuildingID: m.BuildingID}
}

func (m Message) createPreview() object {
	return object{"title": truncateText(m.Title, maxTitleLength), "body": truncateText(m.Body, maxBodyLength)}
}

func truncateText(text string, maxLength int) string {
	if codePoints := []rune(text); len(codePoints) > maxLength {
		return string(codePoints[:maxLength-1]) + "…"
	}
	return text
}

// postJSON decodes the response body into reply, which stays empty when the body is not JSON. Its
// error omits the URL, because that can contain a device token.
func (e Endpoint) postJSON(ctx context.Context, path string, headers map[string]string, body object, reply any) (int, http.Header, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, e.BaseURL+path, bytes.NewReader(lo.Must(json.Marshal(body))))
	if err != nil {
		return 0, nil, stripURL(err)
	}
	request.Header.Set("Content-Type", "application/json")
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	response, err := e.Client.Do(request)
	if err != nil {
		return 0, nil, stripURL(err)
	}
	defer response.Body.Close()
	// Without a JSON body the status alone decides the outcome.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(reply)
	return response.StatusCode, response.Header, nil
}

func stripURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}

// classifyStatus returns the outcome of a reply that says nothing about the device token.
func classifyStatus(status int) Outcome {
	switch {
	case status == http.StatusOK:
		return OutcomeAccepted
	case status == http.StatusUnauthorized, status == http.StatusForbidden:
		return OutcomeUnauthorized
	case status == http.StatusTooManyRequests, status >= http.StatusInternalServerError:
		return OutcomeUnavailable
	default:
		return OutcomeInvalidRequest
	}
}

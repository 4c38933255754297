//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/samber/lo"

	"foyer/dev/process"
	"foyer/internal/realtime"
)

const (
	droppedReplyRate = 0.15
	maxAttemptCount  = 300
	retryDelay       = 50 * time.Millisecond
	attemptTimeout   = 10 * time.Second
)

// retryingClient repeats a write on a random instance until it is acknowledged, as the outbox does.
type retryingClient struct {
	instances   []*process.Server
	accessToken string
	random      *rand.Rand
}

func (c *retryingClient) repeatUntilAcknowledged(ctx context.Context, attempt func(ctx context.Context, address string) ([]byte, error)) (reply []byte, err error) {
	_, _, err = lo.AttemptWithDelay(maxAttemptCount, retryDelay, func(int, time.Duration) (err error) {
		attemptContext, cancel := context.WithTimeout(ctx, attemptTimeout)
		defer cancel()
		reply, err = attempt(attemptContext, c.instances[c.random.IntN(len(c.instances))].Address)
		if c.random.Float64() < droppedReplyRate {
			return errors.New("reply dropped")
		}
		return err
	})
	return reply, err
}

func (c *retryingClient) sendRequest(ctx context.Context, method, path, contentType string, body []byte) ([]byte, error) {
	return c.repeatUntilAcknowledged(ctx, func(ctx context.Context, address string) ([]byte, error) {
		request := lo.Must(http.NewRequestWithContext(ctx, method, "http://"+address+path, bytes.NewReader(body)))
		request.Header.Set("Content-Type", contentType)
		return readSuccessfulResponse(request, c.accessToken)
	})
}

func (c *retryingClient) sendMessage(ctx context.Context, message any) ([]byte, error) {
	return c.repeatUntilAcknowledged(ctx, func(ctx context.Context, address string) ([]byte, error) {
		options := &websocket.DialOptions{Subprotocols: []string{realtime.Subprotocol, c.accessToken}}
		socket, _, err := websocket.Dial(ctx, "ws://"+address+"/ws", options)
		if err != nil {
			return nil, err
		}
		defer socket.CloseNow()

		var frame realtime.Frame
		err = wsjson.Write(ctx, socket, map[string]any{"type": "message:send", "data": message})
		for err == nil && frame.Type != "message:ack" {
			if err = wsjson.Read(ctx, socket, &frame); frame.Type == "error" {
				err = fmt.Errorf("error event: %s", frame.Data)
			}
		}
		return frame.Data, err
	})
}

func readSuccessfulResponse(request *http.Request, accessToken string) ([]byte, error) {
	request.Header.Set("Authorization", "Bearer "+accessToken)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%s %s: status %d: %s", request.Method, request.URL.Path, response.StatusCode, body)
	}
	return body, err
}

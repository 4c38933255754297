package servertest

import (
	"context"
	"encoding/json"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/realtime"
)

// Socket is a client's WebSocket.
type Socket struct {
	Connection *websocket.Conn
	t          testing.TB
}

// OpenSocket connects and waits for the "ready" event.
func (c *Client) OpenSocket() *Socket {
	return DialSocket(c.server.t, c.server.URL, c.GetSession().AccessToken)
}

// DialSocket is OpenSocket for a fuzz target, which must not use the testing.F of its server.
func DialSocket(t testing.TB, serverURL, accessToken string) *Socket {
	options := &websocket.DialOptions{Subprotocols: []string{realtime.Subprotocol, accessToken}}
	connection, _, err := websocket.Dial(t.Context(), serverURL+"/ws", options)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.CloseNow() })

	socket := &Socket{Connection: connection, t: t}
	WaitForEvent[api.EmptyEvent](socket, "ready")
	return socket
}

// SendEvent writes one event.
func (s *Socket) SendEvent(eventType string, data any) {
	require.NoError(s.t, wsjson.Write(s.t.Context(), s.Connection, map[string]any{"type": eventType, "data": data}))
}

// WaitForEvent returns the data of the next event of eventType, and discards the events before it.
func WaitForEvent[Data any](socket *Socket, eventType string) Data {
	socket.t.Helper()
	frames := socket.ReadEventsUntil(eventType)
	var data Data
	require.NoError(socket.t, json.Unmarshal(frames[len(frames)-1].Data, &data))
	return data
}

// DrainEvents returns the events that this instance has queued for the socket so far. It shows the
// absence of an event without a timeout, because the reply to a heartbeat follows them.
func (s *Socket) DrainEvents() []realtime.Frame {
	s.SendEvent("heartbeat", api.EmptyEvent{})
	frames := s.ReadEventsUntil("heartbeat")
	return frames[:len(frames)-1]
}

// WaitForClose returns the status with which the server closes the socket.
func (s *Socket) WaitForClose() websocket.StatusCode {
	for {
		if _, err := s.readFrame(); err != nil {
			return websocket.CloseStatus(err)
		}
	}
}

// ReadEventsUntil returns the events up to and including the next one of eventType.
func (s *Socket) ReadEventsUntil(eventType string) []realtime.Frame {
	s.t.Helper()
	var frames []realtime.Frame
	for {
		frame, err := s.readFrame()
		require.NoError(s.t, err, "waiting for event %q after %s", eventType, frames)
		frames = append(frames, frame)
		if frame.Type == eventType {
			return frames
		}
	}
}

func (s *Socket) readFrame() (frame realtime.Frame, err error) {
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	err = wsjson.Read(ctx, s.Connection, &frame)
	return frame, err
}

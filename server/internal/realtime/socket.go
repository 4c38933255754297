package realtime

import (
	"context"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"foyer/internal/api"
	"foyer/internal/authz"
)

const (
	// Subprotocol precedes the access token in the Sec-WebSocket-Protocol header.
	Subprotocol = "bearer"

	statusAccessChanged websocket.StatusCode = 4401

	// Holds a message of 4,000 code points that are all escaped as surrogate pairs.
	maxFrameBytes   = 64 << 10
	sendQueueSize   = 256
	eventsPerSecond = 20
	eventBurstSize  = 100
	// The app sends a heartbeat every 25 seconds.
	readTimeout  = 75 * time.Second
	writeTimeout = 20 * time.Second
)

// Socket is one client connection.
type Socket struct {
	connection    *websocket.Conn
	sessionID     uuid.UUID
	limiter       *rate.Limiter
	sendQueue     chan []byte
	closeRequests chan websocket.StatusCode
}

// ServeSocket upgrades an authenticated request and handles its events until it closes.
func (h *Hub) ServeSocket(w http.ResponseWriter, r *http.Request) {
	connection, err := websocket.Accept(w, r, &websocket.AcceptOptions{
		Subprotocols: []string{Subprotocol},
		// The origin check protects cookie sessions. A foreign page cannot supply the bearer token.
		InsecureSkipVerify: true,
	})
	if err != nil {
		return // Accept has written the response.
	}
	defer connection.CloseNow()
	connection.SetReadLimit(maxFrameBytes)

	actor := authz.GetActor(r.Context())
	socket := &Socket{
		connection:    connection,
		sessionID:     actor.SessionID,
		limiter:       rate.NewLimiter(eventsPerSecond, eventBurstSize),
		sendQueue:     make(chan []byte, sendQueueSize),
		closeRequests: make(chan websocket.StatusCode, 1),
	}
	h.addSocket(actor.UserID, socket)
	defer h.removeSocket(actor.UserID, socket)
	socket.Send("ready", api.EmptyEvent{})

	ctx, cancel := context.WithCancel(context.WithoutCancel(r.Context()))
	defer cancel()
	go socket.writeFrames(ctx)
	for {
		message, err := socket.readMessage(ctx)
		if err != nil {
			return
		}
		h.handleMessage(ctx, socket, message)
	}
}

// Send queues an entry of api.ServerEvents for this socket only.
func (s *Socket) Send(eventType string, data any) {
	s.enqueueFrame(encodeFrame(eventType, data))
}

// enqueueFrame closes a client that reads too slowly, so that it delays no sender.
func (s *Socket) enqueueFrame(frame []byte) {
	select {
	case s.sendQueue <- frame:
	default:
		s.requestClose(websocket.StatusTryAgainLater)
	}
}

func (s *Socket) requestClose(status websocket.StatusCode) {
	select {
	case s.closeRequests <- status:
	default:
	}
}

func (s *Socket) readMessage(ctx context.Context) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	_, message, err := s.connection.Read(ctx)
	return message, err
}

func (s *Socket) writeFrames(ctx context.Context) {
	defer s.connection.CloseNow()
	for {
		select {
		case <-ctx.Done():
			return
		case status := <-s.closeRequests:
			_ = s.connection.Close(status, "")
			return
		case frame := <-s.sendQueue:
			if s.writeFrame(ctx, frame) != nil {
				return
			}
		}
	}
}

func (s *Socket) writeFrame(ctx context.Context, frame []byte) error {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	return s.connection.Write(ctx, websocket.MessageText, frame)
}

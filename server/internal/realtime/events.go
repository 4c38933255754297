package realtime

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/contract"
)

const eventTimeout = 20 * time.Second

type eventHandler func(ctx context.Context, socket *Socket, data json.RawMessage) error

// HandleEvent registers the handler of an entry of api.ClientEvents. The event has been validated
// and ctx carries a freshly loaded actor. An error is sent to the client as an "error" event. The
// events of one socket are handled in order.
func HandleEvent[Event any](hub *Hub, eventType string, handle func(context.Context, *Socket, Event) error) {
	hub.eventHandlers[eventType] = func(ctx context.Context, socket *Socket, data json.RawMessage) error {
		var event Event
		if err := json.Unmarshal(data, &event); err != nil {
			return apperr.NewInvalidField("data", "invalid")
		}
		return handle(ctx, socket, event)
	}
}

func (h *Hub) handleMessage(ctx context.Context, socket *Socket, message []byte) {
	ctx, cancel := context.WithTimeout(ctx, eventTimeout)
	defer cancel()

	err := h.handleFrame(ctx, socket, message)
	if err == nil {
		return
	}

	problem := apperr.ToProblem(ctx, err)
	if problem.Status == http.StatusUnauthorized {
		socket.requestClose(statusAccessChanged)
		return
	}
	socket.Send("error", api.ErrorEvent{ClientID: readClientID(message), Problem: problem})
}

// handleFrame checks the session before it decodes message, so that invalid messages cannot keep the
// socket of an ended session open.
func (h *Hub) handleFrame(ctx context.Context, socket *Socket, message []byte) error {
	if !socket.limiter.Allow() {
		return apperr.NewTooManyRequests(eventsPerSecond)
	}
	actor, err := authz.LoadActor(ctx, h.store.Queries, socket.sessionID, h.now())
	if err != nil {
		return err
	}
	var frame Frame
	if err := json.Unmarshal(message, &frame); err != nil {
		return apperr.NewInvalid("malformed_event", "the message is not a JSON object with type and data")
	}
	handle, ok := h.eventHandlers[frame.Type]
	if !ok {
		return apperr.NewInvalidField("type", "invalid")
	}
	if err := contract.ValidateClientEvent(frame.Type, frame.Data); err != nil {
		return err
	}
	return handle(authz.WithActor(ctx, actor), socket, frame.Data)
}

func readClientID(message []byte) *uuid.UUID {
	var frame struct {
		Data struct {
			ClientID *uuid.UUID `json:"clientId"`
		} `json:"data"`
	}
	if json.Unmarshal(message, &frame) != nil {
		return nil
	}
	return frame.Data.ClientID
}

func answerHeartbeat(_ context.Context, socket *Socket, _ api.EmptyEvent) error {
	socket.Send("heartbeat", api.EmptyEvent{})
	return nil
}

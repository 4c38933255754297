// Package realtime delivers events to members' WebSockets, on this instance and on the others.
//
// Delivery is best effort: clients catch up through the HTTP API after they reconnect.
package realtime

import (
	"encoding/json"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/postgres"
)

const relayQueueSize = 16384

// Frame is one WebSocket message in either direction.
type Frame struct {
	Type string          `json:"type"`
	Data json.RawMessage `json:"data"`
}

// delivery addresses the sockets of UserIDs, or only those of SessionID. Without a Frame it closes
// them.
type delivery struct {
	UserIDs   []uuid.UUID     `json:"userIds"`
	SessionID *uuid.UUID      `json:"sessionId,omitempty"`
	Frame     json.RawMessage `json:"frame,omitempty"`
}

// Hub holds the sockets of this instance.
type Hub struct {
	store         *postgres.Store
	now           func() time.Time
	instanceID    uuid.UUID
	relayQueue    chan delivery
	eventHandlers map[string]eventHandler

	mutex   sync.RWMutex
	sockets map[uuid.UUID][]*Socket
}

// NewHub returns a hub. Events reach other instances only while Run is running.
func NewHub(store *postgres.Store, now func() time.Time) *Hub {
	hub := &Hub{
		store:         store,
		now:           now,
		instanceID:    uuid.New(),
		relayQueue:    make(chan delivery, relayQueueSize),
		eventHandlers: map[string]eventHandler{},
		sockets:       map[uuid.UUID][]*Socket{},
	}
	HandleEvent(hub, "heartbeat", answerHeartbeat)
	return hub
}

// Publish sends an entry of api.ServerEvents to every socket of userIDs. It never blocks. Call it
// after the commit of the change that it announces.
func (h *Hub) Publish(userIDs []uuid.UUID, eventType string, data any) {
	h.dispatch(delivery{UserIDs: lo.Uniq(userIDs), Frame: encodeFrame(eventType, data)})
}

// PublishChanges makes the apps of userIDs refetch resources once tx has committed.
func (h *Hub) PublishChanges(tx *postgres.Tx, userIDs []uuid.UUID, resources ...api.Resource) {
	tx.RunAfterCommit(func() { h.PublishCommittedChanges(userIDs, resources...) })
}

// PublishCommittedChanges is PublishChanges for a write outside a transaction.
func (h *Hub) PublishCommittedChanges(userIDs []uuid.UUID, resources ...api.Resource) {
	h.Publish(userIDs, "changed", api.ChangedEvent{Resources: resources})
}

// DisconnectUsers closes the sockets of userIDs. An app that still has a session reconnects and
// refetches everything, so call it whenever a user loses access.
func (h *Hub) DisconnectUsers(userIDs ...uuid.UUID) {
	h.dispatch(delivery{UserIDs: userIDs})
}

// DisconnectSession closes the sockets of one session.
func (h *Hub) DisconnectSession(userID, sessionID uuid.UUID) {
	h.dispatch(delivery{UserIDs: []uuid.UUID{userID}, SessionID: &sessionID})
}

// CountSockets returns the number of open sockets on this instance.
func (h *Hub) CountSockets() int {
	return len(h.listSockets())
}

func (h *Hub) dispatch(outgoing delivery) {
	if len(outgoing.UserIDs) == 0 {
		return
	}
	h.deliverLocally(outgoing)
	select {
	case h.relayQueue <- outgoing:
	default:
		slog.Warn("relay queue is full; event is not sent to other instances", "size", relayQueueSize)
	}
}

func (h *Hub) deliverLocally(incoming delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range incoming.UserIDs {
		for _, socket := range h.sockets[userID] {
			if incoming.SessionID != nil && *incoming.SessionID != socket.sessionID {
				continue
			}
			if incoming.Frame == nil {
				socket.requestClose(statusAccessChanged)
			} else {
				socket.enqueueFrame(incoming.Frame)
			}
		}
	}
}

func (h *Hub) addSocket(userID uuid.UUID, socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.sockets[userID] = append(h.sockets[userID], socket)
}

func (h *Hub) removeSocket(userID uuid.UUID, socket *Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.sockets[userID] = lo.Without(h.sockets[userID], socket)
	if len(h.sockets[userID]) == 0 {
		delete(h.sockets, userID)
	}
}

func (h *Hub) listSockets() []*Socket {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return slices.Concat(lo.Values(h.sockets)...)
}

func (h *Hub) closeAllSockets() {
	var closing sync.WaitGroup
	for _, socket := range h.listSockets() {
		closing.Go(func() { _ = socket.connection.Close(websocket.StatusGoingAway, "") })
	}
	closing.Wait()
}

func encodeFrame(eventType string, data any) json.RawMessage {
	return lo.Must(json.Marshal(Frame{Type: eventType, Data: lo.Must(json.Marshal(data))}))
}

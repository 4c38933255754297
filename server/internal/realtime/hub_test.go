package realtime_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func openResidentSocket(t *testing.T) (*servertest.Server, *servertest.Member, *servertest.Socket) {
	server := servertest.CreateServer(t)
	resident := server.CreateBuilding().CreateResident("1A")
	return server, resident, resident.OpenSocket()
}

func TestSocketRequiresSession(t *testing.T) {
	assert.Equal(t, http.StatusUnauthorized, servertest.CreateServer(t).CreateAnonymousClient().Get("/ws").Status)
}

func TestPublishRelaysLargeEventToOtherInstance(t *testing.T) {
	server, resident, socket := openResidentSocket(t)
	expected := strings.Repeat("🏠", 4000)

	server.CreateSecondInstance().App.Services.Hub.Publish([]uuid.UUID{resident.ID}, "message:new", api.Message{Text: expected})

	assert.Equal(t, expected, servertest.WaitForEvent[api.Message](socket, "message:new").Text)
}

func TestPublishSkipsOtherUsers(t *testing.T) {
	server, _, socket := openResidentSocket(t)

	server.App.Services.Hub.Publish([]uuid.UUID{uuid.New()}, "changed", api.ChangedEvent{})

	assert.Empty(t, socket.DrainEvents())
}

func TestSignOutClosesSocket(t *testing.T) {
	_, resident, socket := openResidentSocket(t)

	resident.Post("/auth/logout", nil).RequireSuccess()

	assert.EqualValues(t, 4401, socket.WaitForClose())
}

func TestMalformedMessageGetsErrorEvent(t *testing.T) {
	_, _, socket := openResidentSocket(t)

	require.NoError(t, socket.Connection.Write(t.Context(), websocket.MessageText, []byte("{")))

	assert.Equal(t, "malformed_event", servertest.WaitForEvent[api.ErrorEvent](socket, "error").Problem.Reason)
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	_, _, socket := openResidentSocket(t)

	socket.SendEvent("heartbeat", strings.Repeat("x", 65<<10))

	assert.Equal(t, websocket.StatusMessageTooBig, socket.WaitForClose())
}

func TestInvalidEventGetsErrorEventAndSocketStaysOpen(t *testing.T) {
	_, _, socket := openResidentSocket(t)

	for eventType, data := range map[string]any{
		"unknown":           api.EmptyEvent{},
		"typing":            nil,
		"message:send":      "text",
		"message:read":      map[string]any{"conversationId": "1", "sequence": 1},
		"message:delivered": map[string]any{"conversationId": uuid.New(), "sequence": json.RawMessage("1e30")},
	} {
		socket.SendEvent(eventType, data)
		assert.Equal(t, http.StatusUnprocessableEntity, servertest.WaitForEvent[api.ErrorEvent](socket, "error").Problem.Status, eventType)
	}
	assert.Empty(t, socket.DrainEvents())
}

func TestTooFrequentEventsGetErrorEvent(t *testing.T) {
	_, _, socket := openResidentSocket(t)

	// Several times the burst size, so that the events outpace the refill on a slow machine too.
	const eventCount = 300
	for range eventCount {
		socket.SendEvent("unknown", api.EmptyEvent{})
	}

	statuses := lo.Times(eventCount, func(int) int { return servertest.WaitForEvent[api.ErrorEvent](socket, "error").Problem.Status })
	assert.Contains(t, statuses, http.StatusTooManyRequests)
}

func TestSlowClientIsClosedAndDelaysNoOtherSocket(t *testing.T) {
	server, resident, slowSocket := openResidentSocket(t)
	fastSocket := resident.OpenSocket()
	// Together the events exceed the slow socket's send queue and its TCP buffers.
	text := strings.Repeat("x", 30_000)

	for sequence := range int64(1000) {
		server.App.Services.Hub.Publish([]uuid.UUID{resident.ID}, "message:new", api.Message{Sequence: sequence, Text: text})
		require.Equal(t, sequence, servertest.WaitForEvent[api.Message](fastSocket, "message:new").Sequence)
	}

	assert.Equal(t, websocket.StatusTryAgainLater, slowSocket.WaitForClose())
}

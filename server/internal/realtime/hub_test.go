package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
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

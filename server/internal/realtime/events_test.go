package realtime_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/app"
	"foyer/internal/servertest"
)

const maxFrameBytes = 64 << 10

// The fuzz target replaces $CONVERSATION and $UUID, because each fuzzing process has its own database.
var seedMessages = []string{
	`{"type":"heartbeat","data":{}}`,
	`{"type":"typing","data":{"conversationId":"$CONVERSATION"}}`,
	`{"type":"message:send","data":{"conversationId":"$CONVERSATION","clientId":"$UUID","text":"Hello"}}`,
	`{"type":"message:send","data":{"conversationId":"$CONVERSATION","clientId":"$UUID","text":"\u0000\ud800"}}`,
	`{"type":"message:send","data":{"conversationId":"$CONVERSATION","clientId":"$UUID","text":"","photoKeys":["$UUID"]}}`,
	`{"type":"message:delivered","data":{"conversationId":"$CONVERSATION","sequence":9223372036854775807}}`,
	`{"type":"message:read","data":{"conversationId":"$CONVERSATION","sequence":1}}`,
	`{"type":"message:read","data":{"conversationId":"$UUID","sequence":-1}}`,
	`{"type":"typing"}`,
	`null`,
}

func FuzzSocketEventCausesNoServerError(f *testing.F) {
	// A constant clock keeps the access token valid for a run of any duration.
	now := time.Now()
	server := servertest.CreateServer(f, func(options *app.Options) { options.Now = func() time.Time { return now } })
	building := server.CreateBuilding()
	sender := building.CreateResident("1A")
	request := api.CreateConversationRequest{RecipientID: building.CreateResident("1B").ID}
	conversation := servertest.Decode[api.Conversation](sender.Post("/conversations", request))
	accessToken := sender.GetSession().AccessToken
	for _, message := range seedMessages {
		f.Add(message)
	}

	f.Fuzz(func(t *testing.T, message string) {
		message = strings.NewReplacer("$CONVERSATION", conversation.ID.String(), "$UUID", uuid.NewString()).Replace(message)
		if len(message) > maxFrameBytes {
			t.Skip("a message over maxFrameBytes closes the socket")
		}
		socket := servertest.DialSocket(t, server.URL, accessToken)

		require.NoError(t, socket.Connection.Write(t.Context(), websocket.MessageText, []byte(message)))

		for _, frame := range socket.DrainEvents() {
			var event api.ErrorEvent
			require.NoError(t, json.Unmarshal(frame.Data, &event))
			assert.Less(t, event.Problem.Status, http.StatusInternalServerError)
		}
	})
}

func TestAnyMessageClosesSocketOfEndedSession(t *testing.T) {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()

	for _, message := range []string{`{"type":"heartbeat","data":{}}`, `{"type":"unknown"}`, `{"type":"typing"}`, `{`} {
		socket := building.CreateResident("1A").OpenSocket()
		// The hub is not told, as when the relay from another instance loses the disconnect.
		server.ExecuteSQL("DELETE FROM sessions")

		require.NoError(t, socket.Connection.Write(t.Context(), websocket.MessageText, []byte(message)))

		assert.EqualValues(t, 4401, socket.WaitForClose(), message)
	}
}

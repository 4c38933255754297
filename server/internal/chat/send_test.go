package chat_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestSendAcknowledgesMessageAndReachesEveryDevice(t *testing.T) {
	chat := createChat(t)
	secondInstance := chat.server.CreateSecondInstance()
	senderSocket := chat.maria.OpenSocket()
	otherSockets := []*servertest.Socket{
		chat.maria.SignInAgain().OpenSocket(),
		chat.lena.OpenSocket(),
		secondInstance.CreateClient(chat.lena.SignInAgain().GetSession()).OpenSocket(),
	}
	event := chat.createSendEvent("Hello")

	senderSocket.SendEvent("message:send", event)

	acknowledged := servertest.WaitForEvent[api.Message](senderSocket, "message:ack")
	assert.Equal(t, event.ClientID, acknowledged.ClientID)
	for _, socket := range otherSockets {
		assert.Equal(t, acknowledged, servertest.WaitForEvent[api.Message](socket, "message:new"))
	}
}

func TestSendDoesNotReachOtherMembers(t *testing.T) {
	chat := createChat(t)
	managerSocket := chat.building.CreatePropertyManager().OpenSocket()

	chat.sendText(chat.maria, "Hello")

	assert.Empty(t, managerSocket.DrainEvents())
}

func TestSendPublishesChangeOfRecipientCounts(t *testing.T) {
	chat := createChat(t)
	socket := chat.lena.OpenSocket()

	chat.sendText(chat.maria, "Hello")

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceCounts)
}

func TestRepeatedSendIsAcknowledgedButNotPublished(t *testing.T) {
	chat := createChat(t)
	socket, event := chat.maria.OpenSocket(), chat.createSendEvent("Hello")
	socket.SendEvent("message:send", event)
	expected := servertest.WaitForEvent[api.Message](socket, "message:ack")
	recipientSocket := chat.lena.OpenSocket()

	socket.SendEvent("message:send", event)

	assert.Equal(t, expected, servertest.WaitForEvent[api.Message](socket, "message:ack"))
	assert.Empty(t, recipientSocket.DrainEvents())
}

func TestConcurrentRepeatsStoreOneMessage(t *testing.T) {
	chat := createChat(t)
	body := api.CreateMessageRequest{ClientID: uuid.New(), Text: "Hello"}

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { assert.Equal(t, http.StatusCreated, chat.maria.Post(chat.path+"/messages", body).Status) })
	}
	requests.Wait()

	assert.Equal(t, 1, chat.getConversation(chat.lena).UnreadCount)
	assert.EqualValues(t, 2, chat.sendText(chat.lena, "Hi").Sequence)
}

func TestSendAcceptsMaximumLengthInCodePoints(t *testing.T) {
	chat := createChat(t)
	socket, expected := chat.maria.OpenSocket(), strings.Repeat("🏠", 4000)

	socket.SendEvent("message:send", chat.createSendEvent(expected))

	assert.Equal(t, expected, servertest.WaitForEvent[api.Message](socket, "message:ack").Text)
}

func TestSendOfInvalidTextGetsErrorEventWithClientID(t *testing.T) {
	chat := createChat(t)
	socket := chat.maria.OpenSocket()

	for name, text := range map[string]string{"blank": " \n", "too long": strings.Repeat("x", 4001), "NUL character": "a\x00b"} {
		event := chat.createSendEvent(text)
		socket.SendEvent("message:send", event)

		refusal := servertest.WaitForEvent[api.ErrorEvent](socket, "error")
		assert.Equal(t, &event.ClientID, refusal.ClientID, name)
		assert.Equal(t, http.StatusUnprocessableEntity, refusal.Problem.Status, name)
	}
	assert.Empty(t, chat.listMessages(chat.maria, "").Items)
}

func TestMessagePhotoIsReadableByMembersOnly(t *testing.T) {
	chat := createChat(t)
	key := chat.maria.UploadPhoto()

	chat.maria.Post(chat.path+"/messages", api.CreateMessageRequest{ClientID: uuid.New(), PhotoKeys: []uuid.UUID{key}}).RequireSuccess()

	assert.Equal(t, http.StatusOK, chat.lena.Get("/media/"+key.String()).Status)
	assert.Equal(t, http.StatusNotFound, chat.building.CreatePropertyManager().Get("/media/"+key.String()).Status)
}

func TestRejectedPhotoLeavesNoSequenceGap(t *testing.T) {
	chat := createChat(t)
	body := api.CreateMessageRequest{ClientID: uuid.New(), PhotoKeys: []uuid.UUID{chat.lena.UploadPhoto()}}

	assert.Equal(t, "media_not_found", chat.maria.Post(chat.path+"/messages", body).GetProblem().Reason)
	assert.EqualValues(t, 1, chat.sendText(chat.maria, "Hello").Sequence)
}

package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func blockUser(blocker, blocked *servertest.Member) {
	blocker.Put("/blocks/"+blocked.ID.String(), nil).RequireSuccess()
}

func TestBlockRejectsMessagesInBothDirections(t *testing.T) {
	chat := createChat(t)

	blockUser(chat.maria, chat.lena)

	assert.Equal(t, "blocked_by_peer", postText(chat.lena, chat.conversationID, "Hello").GetProblem().Reason)
	assert.Equal(t, "blocked_by_me", postText(chat.maria, chat.conversationID, "Hello").GetProblem().Reason)
}

func TestBlockerReceivesNoEventsFromBlockedUser(t *testing.T) {
	chat := createChatWithHistory(t)
	blockUser(chat.maria, chat.lena)
	blockerSocket, blockedSocket := chat.maria.OpenSocket(), chat.lena.OpenSocket()

	blockedSocket.SendEvent("typing", api.TypingEvent{ConversationID: chat.conversationID})
	blockedSocket.SendEvent("message:send", chat.createSendEvent("Hello"))
	assert.Equal(t, []string{"error", "error"}, drainEventTypes(blockedSocket))
	chat.sendReceipt(chat.lena, "message:delivered", 1)
	chat.sendReceipt(chat.lena, "message:read", 1)

	assert.Empty(t, blockerSocket.DrainEvents())
}

func TestRepeatOfStoredMessageSucceedsAfterBlock(t *testing.T) {
	chat := createChat(t)
	expected := chat.sendText(chat.lena, "Hello")
	blockUser(chat.maria, chat.lena)

	response := chat.lena.Post(chat.path+"/messages", api.CreateMessageRequest{ClientID: expected.ClientID, Text: expected.Text})

	assert.Equal(t, expected, servertest.Decode[api.Message](response))
}

func TestBlockPublishesChangeOfConversations(t *testing.T) {
	chat := createChat(t)
	socket := chat.lena.OpenSocket()

	blockUser(chat.maria, chat.lena)

	assert.Equal(t, []api.Resource{api.ResourceConversations}, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources)
}

func TestOnlyBlockerCanUnblock(t *testing.T) {
	chat := createChat(t)
	blockUser(chat.maria, chat.lena)

	chat.lena.Delete("/blocks/" + chat.maria.ID.String()).RequireSuccess()
	assert.Equal(t, api.ConversationStateBlockedByPeer, chat.getConversation(chat.lena).State)

	chat.maria.Delete("/blocks/" + chat.lena.ID.String()).RequireSuccess()
	assert.Equal(t, api.ConversationStateOpen, chat.getConversation(chat.lena).State)
}

func TestListBlockedUsersReturnsEachOwnBlockOnce(t *testing.T) {
	chat := createChat(t)

	blockUser(chat.maria, chat.lena)
	blockUser(chat.maria, chat.lena)

	assert.Equal(t, []api.Person{{ID: chat.lena.ID, DisplayName: "Lena"}}, servertest.Decode[api.PersonPage](chat.maria.Get("/blocks")).Items)
	assert.Empty(t, servertest.Decode[api.PersonPage](chat.lena.Get("/blocks")).Items)
}

func TestBlockRejectsMemberOfAnotherBuilding(t *testing.T) {
	chat := createChat(t)
	outsider := chat.server.CreateBuilding().CreateResident("1A")

	assert.Equal(t, http.StatusNotFound, chat.maria.Put("/blocks/"+outsider.ID.String(), nil).Status)
}

func TestBlockRejectsCaller(t *testing.T) {
	chat := createChat(t)

	assert.Equal(t, http.StatusUnprocessableEntity, chat.maria.Put("/blocks/"+chat.maria.ID.String(), nil).Status)
}

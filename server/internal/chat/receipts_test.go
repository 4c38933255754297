package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestDeliveryReceiptReachesSenderAndLeavesMessagesUnread(t *testing.T) {
	chat := createChatWithHistory(t)
	senderSocket := chat.maria.OpenSocket()

	chat.sendReceipt(chat.lena, "message:delivered", 3)

	expected := api.ReceiptEvent{ConversationID: chat.conversationID, Sequence: 3, UserID: &chat.lena.ID}
	assert.Equal(t, expected, servertest.WaitForEvent[api.ReceiptEvent](senderSocket, "message:delivered"))
	assert.EqualValues(t, 3, chat.getConversation(chat.maria).PeerDeliveredSequence)
	assert.Equal(t, 4, chat.getConversation(chat.lena).UnreadCount)
}

func TestReadReceiptReachesSenderAndOtherDevicesOfReader(t *testing.T) {
	chat := createChatWithHistory(t)
	senderSocket, otherDeviceSocket := chat.maria.OpenSocket(), chat.lena.SignInAgain().OpenSocket()

	chat.sendReceipt(chat.lena, "message:read", 4)

	expected := api.ReceiptEvent{ConversationID: chat.conversationID, Sequence: 4, UserID: &chat.lena.ID}
	assert.Equal(t, expected, servertest.WaitForEvent[api.ReceiptEvent](senderSocket, "message:read"))
	assert.Equal(t, expected, servertest.WaitForEvent[api.ReceiptEvent](otherDeviceSocket, "message:read"))
	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](otherDeviceSocket, "changed").Resources, api.ResourceCounts)
}

func TestUnreadCountCoversOnlyPeerMessagesAfterReadMarker(t *testing.T) {
	chat := createChatWithHistory(t)
	chat.sendText(chat.lena, "5")

	chat.sendReceipt(chat.lena, "message:read", 3)

	assert.Equal(t, 1, chat.getConversation(chat.lena).UnreadCount)
}

func TestOutdatedReceiptsDoNotMoveMarkersBack(t *testing.T) {
	chat := createChatWithHistory(t)
	chat.sendReceipt(chat.lena, "message:read", 3)

	chat.sendReceipt(chat.lena, "message:read", 1)
	chat.sendReceipt(chat.lena, "message:delivered", 2)

	conversation := chat.getConversation(chat.maria)
	assert.EqualValues(t, 3, conversation.PeerReadSequence)
	assert.EqualValues(t, 3, conversation.PeerDeliveredSequence)
}

func TestReadReceiptDoesNotCoverFutureMessages(t *testing.T) {
	chat := createChatWithHistory(t)

	chat.sendReceipt(chat.lena, "message:read", 99)
	chat.sendText(chat.maria, "5")

	assert.EqualValues(t, 4, chat.getConversation(chat.maria).PeerReadSequence)
	assert.Equal(t, 1, chat.getConversation(chat.lena).UnreadCount)
}

func TestTypingReachesPeerOnly(t *testing.T) {
	chat := createChat(t)
	senderSocket, peerSocket := chat.maria.OpenSocket(), chat.lena.OpenSocket()
	expected := api.TypingEvent{ConversationID: chat.conversationID}

	senderSocket.SendEvent("typing", expected)

	assert.Equal(t, expected, servertest.WaitForEvent[api.TypingEvent](peerSocket, "typing"))
	assert.Empty(t, senderSocket.DrainEvents())
}

func TestEventsOfNonMemberAreRejected(t *testing.T) {
	chat := createChatWithHistory(t)
	socket, memberSocket := chat.building.CreatePropertyManager().OpenSocket(), chat.maria.OpenSocket()
	receipt := api.ReceiptEvent{ConversationID: chat.conversationID, Sequence: 1}

	for eventType, data := range map[string]any{
		"message:send": chat.createSendEvent("Hello"), "message:delivered": receipt, "message:read": receipt,
		"typing": api.TypingEvent{ConversationID: chat.conversationID},
	} {
		socket.SendEvent(eventType, data)
		assert.Equal(t, http.StatusNotFound, servertest.WaitForEvent[api.ErrorEvent](socket, "error").Problem.Status, eventType)
	}
	assert.Empty(t, memberSocket.DrainEvents())
}

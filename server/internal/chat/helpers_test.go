package chat_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/realtime"
	"foyer/internal/servertest"
)

// chatFixture is an empty conversation between two residents of one building.
type chatFixture struct {
	t              *testing.T
	server         *servertest.Server
	building       *servertest.Building
	maria, lena    *servertest.Member
	conversationID uuid.UUID
	path           string
}

func createChat(t *testing.T) *chatFixture {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	maria := building.CreateMember("Maria", api.RoleResident, "1A")
	lena := building.CreateMember("Lena", api.RoleResident, "2B")
	conversationID := startConversation(maria, lena).ID
	return &chatFixture{
		t: t, server: server, building: building, maria: maria, lena: lena,
		conversationID: conversationID, path: "/conversations/" + conversationID.String(),
	}
}

func startConversation(sender, recipient *servertest.Member) api.Conversation {
	return servertest.Decode[api.Conversation](sender.Post("/conversations", api.CreateConversationRequest{RecipientID: recipient.ID}))
}

func postText(sender *servertest.Member, conversationID uuid.UUID, text string) *servertest.Response {
	return sender.Post("/conversations/"+conversationID.String()+"/messages", api.CreateMessageRequest{ClientID: uuid.New(), Text: text})
}

func (f *chatFixture) sendText(sender *servertest.Member, text string) api.Message {
	return servertest.Decode[api.Message](postText(sender, f.conversationID, text))
}

func (f *chatFixture) createSendEvent(text string) api.SendMessageEvent {
	return api.SendMessageEvent{ClientID: uuid.New(), ConversationID: f.conversationID, Text: text}
}

// sendReceipt returns once the server has handled the receipt.
func (f *chatFixture) sendReceipt(member *servertest.Member, eventType string, sequence int64) {
	socket := member.OpenSocket()
	socket.SendEvent(eventType, api.ReceiptEvent{ConversationID: f.conversationID, Sequence: sequence})
	require.NotContains(f.t, drainEventTypes(socket), "error")
}

func (f *chatFixture) getConversation(member *servertest.Member) api.Conversation {
	return servertest.Decode[api.Conversation](member.Get(f.path))
}

func (f *chatFixture) listMessages(member *servertest.Member, query string) api.MessagePage {
	return servertest.Decode[api.MessagePage](member.Get(f.path + "/messages" + query))
}

func listTexts(messages []api.Message) []string {
	return lo.Map(messages, func(message api.Message, _ int) string { return message.Text })
}

func drainEventTypes(socket *servertest.Socket) []string {
	return lo.Map(socket.DrainEvents(), func(frame realtime.Frame, _ int) string { return frame.Type })
}

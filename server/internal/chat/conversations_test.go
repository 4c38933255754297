package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestCreateConversationReturnsOneConversationForConcurrentRequests(t *testing.T) {
	building := servertest.CreateServer(t).CreateBuilding()
	members := []*servertest.Member{building.CreateResident("1A"), building.CreateOwner("2B")}

	conversationIDs := parallel.Times(8, func(index int) uuid.UUID { return startConversation(members[index%2], members[1-index%2]).ID })

	assert.Len(t, lo.Uniq(conversationIDs), 1)
}

func TestCreateConversationRejectsMemberOfAnotherBuilding(t *testing.T) {
	chat := createChat(t)
	outsider := chat.server.CreateBuilding().CreateResident("1A")

	response := chat.maria.Post("/conversations", api.CreateConversationRequest{RecipientID: outsider.ID})

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestCreateConversationRejectsCallerAsRecipient(t *testing.T) {
	chat := createChat(t)

	response := chat.maria.Post("/conversations", api.CreateConversationRequest{RecipientID: chat.maria.ID})

	assert.Equal(t, map[string]string{"recipientId": "invalid"}, response.GetFieldErrors())
}

func TestConversationIsHiddenFromOtherMembersAndStaff(t *testing.T) {
	chat := createChat(t)
	chat.sendText(chat.maria, "Hello")

	others := []*servertest.Member{chat.building.CreateResident("1A"), chat.building.CreateBuildingManager(), chat.building.CreatePropertyManager()}
	for _, other := range others {
		assert.Equal(t, http.StatusNotFound, other.Get(chat.path).Status)
		assert.Equal(t, http.StatusNotFound, other.Get(chat.path+"/messages").Status)
		assert.Equal(t, http.StatusNotFound, postText(other, chat.conversationID, "Hello").Status)
		assert.Empty(t, servertest.Decode[api.ConversationPage](other.Get("/conversations")).Items)
	}
}

func TestListConversationsOmitsConversationWithoutMessages(t *testing.T) {
	assert.Empty(t, servertest.Decode[api.ConversationPage](createChat(t).lena.Get("/conversations")).Items)
}

func TestListConversationsIncludesPeerLastMessageAndUnreadCount(t *testing.T) {
	chat := createChat(t)
	chat.sendText(chat.maria, "First")
	lastMessage := chat.sendText(chat.maria, "Second")

	items := servertest.Decode[api.ConversationPage](chat.lena.Get("/conversations")).Items

	require.Len(t, items, 1)
	assert.Equal(t, api.Person{ID: chat.maria.ID, DisplayName: "Maria", Role: new(api.RoleResident)}, items[0].Peer)
	assert.Equal(t, &lastMessage, items[0].LastMessage)
	assert.Equal(t, 2, items[0].UnreadCount)
}

func TestListConversationsPaginatesByMostRecentMessage(t *testing.T) {
	chat := createChat(t)
	other := startConversation(chat.maria, chat.building.CreateBuildingManager())
	for _, conversationID := range []uuid.UUID{chat.conversationID, other.ID, chat.conversationID} {
		chat.server.Clock.Advance(time.Minute)
		postText(chat.maria, conversationID, "Hello").RequireSuccess()
	}

	firstPage := servertest.Decode[api.ConversationPage](chat.maria.Get("/conversations?limit=1"))
	secondPage := servertest.Decode[api.ConversationPage](chat.maria.Get("/conversations?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, chat.conversationID, firstPage.Items[0].ID)
	assert.Equal(t, other.ID, secondPage.Items[0].ID)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListConversationsSearchMatchesPeerName(t *testing.T) {
	chat := createChatWithHistory(t)
	postText(chat.maria, startConversation(chat.maria, chat.building.CreateBuildingManager()).ID, "Hello").RequireSuccess()

	items := servertest.Decode[api.ConversationPage](chat.maria.Get("/conversations?q=len")).Items

	require.Len(t, items, 1)
	assert.Equal(t, chat.conversationID, items[0].ID)
}

func TestConversationIsReadOnlyWithoutSharedBuilding(t *testing.T) {
	chat := createChat(t)
	chat.sendText(chat.maria, "Hello")

	chat.server.ExecuteSQL("DELETE FROM memberships WHERE user_id = $1", chat.lena.ID)

	for _, member := range []*servertest.Member{chat.maria, chat.lena} {
		assert.Equal(t, api.ConversationStateNoSharedBuilding, chat.getConversation(member).State)
		assert.Equal(t, "no_shared_building", postText(member, chat.conversationID, "Goodbye").GetProblem().Reason)
		assert.Equal(t, []string{"Hello"}, listTexts(chat.listMessages(member, "").Items))
	}
}

func TestConversationHidesNameOfPeerWhoRequestedDeletion(t *testing.T) {
	chat := createChat(t)

	chat.server.ExecuteSQL("UPDATE users SET deletion_requested_at = created_at WHERE id = $1", chat.lena.ID)

	conversation := chat.getConversation(chat.maria)
	assert.Equal(t, api.Person{ID: chat.lena.ID, DisplayName: "Former member"}, conversation.Peer)
	assert.Equal(t, api.ConversationStateNoSharedBuilding, conversation.State)
}

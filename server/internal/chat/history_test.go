package chat_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func createChatWithHistory(t *testing.T) *chatFixture {
	chat := createChat(t)
	for _, text := range []string{"1", "2", "3", "4"} {
		chat.sendText(chat.maria, text)
	}
	return chat
}

func TestListMessagesPaginatesNewestFirst(t *testing.T) {
	chat := createChatWithHistory(t)

	firstPage := chat.listMessages(chat.lena, "?limit=3")
	chat.sendText(chat.maria, "5")
	secondPage := chat.listMessages(chat.lena, "?limit=3&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"4", "3", "2"}, listTexts(firstPage.Items))
	assert.Equal(t, []string{"1"}, listTexts(secondPage.Items))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListMessagesAfterSequencePaginatesOldestFirst(t *testing.T) {
	chat := createChatWithHistory(t)

	firstPage := chat.listMessages(chat.lena, "?afterSequence=1&limit=2")
	secondPage := chat.listMessages(chat.lena, "?afterSequence=1&limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"2", "3"}, listTexts(firstPage.Items))
	assert.Equal(t, []string{"4"}, listTexts(secondPage.Items))
}

func TestRemovedMessageHasNoContent(t *testing.T) {
	chat := createChat(t)
	expected := chat.sendText(chat.maria, "Offensive text")
	expected.Text, expected.Removed = "", true

	chat.server.ExecuteSQL("UPDATE messages SET removed = true WHERE id = $1", expected.ID)

	assert.Equal(t, []api.Message{expected}, chat.listMessages(chat.lena, "").Items)
	assert.Equal(t, &expected, chat.getConversation(chat.lena).LastMessage)
}

func TestConversationListsRemovedSequences(t *testing.T) {
	chat := createChatWithHistory(t)

	chat.server.ExecuteSQL("UPDATE messages SET removed = true WHERE sequence IN (1, 3)")

	assert.Equal(t, []int64{1, 3}, chat.getConversation(chat.lena).RemovedSequences)
}

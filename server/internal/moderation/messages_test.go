package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func sendMessage(sender, recipient *servertest.Member, text string) api.Message {
	conversation := servertest.Decode[api.Conversation](sender.Post("/conversations", api.CreateConversationRequest{RecipientID: recipient.ID}))
	request := api.CreateMessageRequest{ClientID: uuid.New(), Text: text, PhotoKeys: []uuid.UUID{sender.UploadPhoto()}}
	return servertest.Decode[api.Message](sender.Post(getMessagesPath(conversation.ID), request))
}

func getMessagesPath(conversationID uuid.UUID) string {
	return "/conversations/" + conversationID.String() + "/messages"
}

func getPhotoPath(message api.Message) string {
	return "/media/" + message.PhotoKeys[0].String()
}

func TestFlaggedMessageIsTheOnlyOneThatManagerCanRead(t *testing.T) {
	env := createEnvironment(t)
	other := sendMessage(env.subject, env.reporter, "Hello")
	flagged := sendMessage(env.subject, env.reporter, "Pay me or else")

	flag := env.createFlag(api.FlagTargetTypeMessage, flagged.ID)

	assert.Equal(t, flagged.Text, flag.Text)
	assert.Equal(t, flagged.PhotoKeys, flag.PhotoKeys)
	assert.Equal(t, http.StatusOK, env.manager.Get(getPhotoPath(flagged)).Status)
	assert.Equal(t, http.StatusNotFound, env.manager.Get(getPhotoPath(other)).Status)
	assert.Equal(t, http.StatusNotFound, env.manager.Get(getMessagesPath(flagged.ConversationID)).Status)
}

func TestDismissFlagEndsManagersAccessToMessagePhoto(t *testing.T) {
	env := createEnvironment(t)
	message := sendMessage(env.subject, env.reporter, "Hello")

	dismissFlag(env.manager, env.createFlag(api.FlagTargetTypeMessage, message.ID)).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, env.manager.Get(getPhotoPath(message)).Status)
}

func TestCreateFlagOnMessageRequiresItsRecipient(t *testing.T) {
	env := createEnvironment(t)
	message := sendMessage(env.subject, env.reporter, "Hello")

	assert.Equal(t, http.StatusNotFound, postFlag(env.manager, api.FlagTargetTypeMessage, message.ID).Status)
	assert.Equal(t, http.StatusNotFound, postFlag(env.building.CreateResident("1"), api.FlagTargetTypeMessage, message.ID).Status)
	assert.Equal(t, "flag_own_content", postFlag(env.subject, api.FlagTargetTypeMessage, message.ID).GetProblem().Reason)
}

func TestCreateFlagAcceptsMessageOfFormerNeighbor(t *testing.T) {
	env := createEnvironment(t)
	message := sendMessage(env.subject, env.reporter, "Hello")
	env.manager.Delete("/memberships/" + env.subject.Membership.ID.String()).RequireSuccess()

	flag := env.createFlag(api.FlagTargetTypeMessage, message.ID)

	assert.Equal(t, message.ID, flag.TargetID)
	assert.Nil(t, flag.SubjectMembershipID)
}

func TestFlagOnManagersMessageIsInvisibleToThatManager(t *testing.T) {
	env := createEnvironment(t)
	sender := env.building.CreatePropertyManager()

	flag := env.createFlag(api.FlagTargetTypeMessage, sendMessage(sender, env.reporter, "Hello").ID)

	assert.Empty(t, listFlags(sender))
	assert.Zero(t, servertest.Decode[api.UnreadCounts](sender.Get("/me/counts")).Flags)
	assert.Equal(t, http.StatusNotFound, removeMessage(sender, flag).Status)
}

func TestRemoveFlaggedMessageErasesTextAndPhotos(t *testing.T) {
	env := createEnvironment(t)
	expected := sendMessage(env.subject, env.reporter, "Pay me or else")

	removeMessage(env.manager, env.createFlag(api.FlagTargetTypeMessage, expected.ID)).RequireSuccess()
	env.server.RunJobs()

	expected.Removed, expected.Text, expected.PhotoKeys = true, "", []uuid.UUID{}
	actual := servertest.Decode[api.MessagePage](env.reporter.Get(getMessagesPath(expected.ConversationID))).Items
	assert.Equal(t, []api.Message{expected}, actual)
	assert.Zero(t, env.server.CountStoredFiles())
	assert.Empty(t, listFlags(env.manager))
}

func TestRemoveFlaggedMessagePublishesChangeToBothParticipants(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeMessage, sendMessage(env.subject, env.reporter, "Hello").ID)
	sockets := []*servertest.Socket{env.reporter.OpenSocket(), env.subject.OpenSocket()}

	removeMessage(env.manager, flag).RequireSuccess()

	for _, socket := range sockets {
		assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceConversations)
	}
}

func TestRemoveFlaggedMessageRequiresPropertyManagerOfTheBuilding(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeMessage, sendMessage(env.subject, env.reporter, "Hello").ID)

	for _, member := range []*servertest.Member{
		env.reporter, env.subject, env.building.CreateBuildingManager(), env.server.CreateBuilding().CreatePropertyManager(),
	} {
		assert.Equal(t, http.StatusNotFound, removeMessage(member, flag).Status, member.Membership.Role)
	}
}

package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
)

type chatLine struct {
	sender api.Session
	age    time.Duration
	text   string
}

func (s *seeder) createConversations(ctx context.Context) {
	s.createChat(ctx, s.maria, s.anna, 0, []chatLine{
		{s.maria, 9 * day, "Hello Ms Weiss, could I get a second key for the bicycle room?"},
		{s.anna, 9*day - 2*time.Hour, "Of course. There is a deposit of €20, and you can collect it at the office from Tuesday."},
		{s.maria, 6 * day, "I have it now, thank you!"},
	})
	s.createChat(ctx, s.omar, s.anna, 1, []chatLine{
		{s.anna, 4 * day, "Mr Haddad, would you like to add anything to the agenda of the owners’ meeting?"},
		{s.omar, 5 * time.Hour, "Yes please: charging points in the garage. I’ll bring two quotes."},
	})
	s.createChat(ctx, s.maria, s.jonas, 0, []chatLine{
		{s.maria, day + 2*time.Hour, "Hi Jonas, could I borrow the long ladder on Saturday?"},
		{s.jonas, day, "Sure, I’ll leave it by the cellar door."},
	})
	s.createChat(ctx, s.david, s.jonas, 1, []chatLine{
		{s.david, 3 * time.Hour, "The name on my doorbell has faded. Could you print a new label?"},
	})
	s.createChat(ctx, s.sofia, s.maria, 2, []chatLine{
		{s.maria, 3 * day, "Thanks again for watering the plants!"},
		{s.sofia, 3*day - 20*time.Minute, "Any time. Your basil is doing better than mine."},
		{s.sofia, 13 * time.Minute, "A parcel came for you this morning."},
		{s.sofia, 12 * time.Minute, "I’m home until six, just ring."},
	})
	s.createArmchairChat(ctx)
	s.createGarageChat(ctx)
	s.createChat(ctx, s.yusuf, s.omar, 0, []chatLine{
		{s.yusuf, 14 * day, "Would you sell your parking space?"},
		{s.omar, 14*day - time.Hour, "No, sorry. I need it myself."},
		{s.yusuf, 12 * day, "Have you thought about it again? Name your price."},
	})
	s.sendJSON(ctx, s.omar, http.MethodPut, "/blocks/"+s.yusuf.User.ID.String(), nil, nil)
}

func (s *seeder) createArmchairChat(ctx context.Context) {
	conversationID := s.createChat(ctx, s.maria, s.david, 0, []chatLine{
		{s.maria, 2*day + time.Hour, "Hi David, what does the armchair look like in daylight?"},
	})
	s.setAge(2*day + 30*time.Minute)
	s.sendChatMessage(ctx, s.david, conversationID, "", s.uploadFile(ctx, s.david, "armchair.jpg", drawArmchairPhoto()))
	s.createChat(ctx, s.maria, s.david, 0, []chatLine{
		{s.david, 2*day + 29*time.Minute, "Like this. You’re welcome to come and try it."},
		{s.maria, 2 * day, "Lovely! I’ll measure the corner first."},
	})
}

func (s *seeder) createGarageChat(ctx context.Context) {
	var listings api.ListingPage
	s.sendJSON(ctx, s.maria, http.MethodGet, "/listings?q=Garage+space+from+February", nil, &listings)
	request := api.CreateConversationRequest{RecipientID: s.lena.User.ID, ListingID: &listings.Items[0].ID}
	s.sendJSON(ctx, s.maria, http.MethodPost, "/conversations", request, nil)

	s.createChat(ctx, s.maria, s.lena, 1, []chatLine{
		{s.maria, 44 * time.Minute, "Hi Lena, is the garage space still free?"},
		{s.lena, 41 * time.Minute, "It is! Number 14, right next to the stairs."},
		{s.lena, 41 * time.Minute, "Would you like to see it this evening?"},
		{s.maria, 40 * time.Minute, "Yes please. Is 18:00 all right?"},
	})
}

// createChat sends lines and returns the conversation's id. Every message is delivered, and all but
// the last unreadCount are read.
func (s *seeder) createChat(ctx context.Context, first, second api.Session, unreadCount int, lines []chatLine) uuid.UUID {
	var conversation api.Conversation
	s.sendJSON(ctx, first, http.MethodPost, "/conversations", api.CreateConversationRequest{RecipientID: second.User.ID}, &conversation)
	var lastSequence int64
	for _, line := range lines {
		s.setAge(line.age)
		lastSequence = s.sendChatMessage(ctx, line.sender, conversation.ID, line.text).Sequence
	}

	// Receipts exist only as socket events, so their queries are called directly.
	for _, userID := range conversation.MemberIds {
		lo.Must(s.factory.Store.MarkConversationDelivered(ctx, db.MarkConversationDeliveredParams{ConversationID: conversation.ID, UserID: userID, Sequence: lastSequence}))
		if readSequence := lastSequence - int64(unreadCount); readSequence > 0 {
			s.markChatRead(ctx, conversation.ID, userID, readSequence)
		}
	}
	return conversation.ID
}

func (s *seeder) sendChatMessage(ctx context.Context, sender api.Session, conversationID uuid.UUID, text string, photoKeys ...uuid.UUID) api.Message {
	var message api.Message
	request := api.CreateMessageRequest{ClientID: uuid.New(), Text: text, PhotoKeys: photoKeys}
	s.sendJSON(ctx, sender, http.MethodPost, "/conversations/"+conversationID.String()+"/messages", request, &message)
	return message
}

func (s *seeder) markChatRead(ctx context.Context, conversationID, userID uuid.UUID, sequence int64) {
	store := s.factory.Store
	marker := lo.Must(store.MarkConversationRead(ctx, db.MarkConversationReadParams{ConversationID: conversationID, UserID: userID, Sequence: sequence}))
	if marker.UnreadCount == 0 {
		lo.Must0(store.MarkConversationNotificationsRead(ctx, db.MarkConversationNotificationsReadParams{ConversationID: conversationID, UserID: userID, Now: s.clock.Now()}))
	}
}

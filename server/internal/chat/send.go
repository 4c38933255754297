package chat

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/media"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
	"foyer/internal/realtime"
)

// An open chat sends its read receipt within this time, and a read message is not pushed.
const pushDelay = 2 * time.Second

// CreateMessage sends a message over HTTP.
func (h *Handler) CreateMessage(ctx context.Context, request api.CreateMessageRequestObject) (api.CreateMessageResponseObject, error) {
	body := request.Body
	message, err := h.sendMessage(ctx, api.SendMessageEvent{
		ConversationID: request.ID, ClientID: body.ClientID, Text: body.Text, PhotoKeys: body.PhotoKeys,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateMessage201JSONResponse(message), nil
}

// handleSend acknowledges a message only after it has committed.
func (h *Handler) handleSend(ctx context.Context, socket *realtime.Socket, event api.SendMessageEvent) error {
	message, err := h.sendMessage(ctx, event)
	if err != nil {
		return err
	}
	socket.Send("message:ack", message)
	return nil
}

// sendMessage stores and announces a message. A repeated clientId returns the first message and has
// no other effect, even if the conversation has become read-only since.
func (h *Handler) sendMessage(ctx context.Context, input api.SendMessageEvent) (api.Message, error) {
	senderID := authz.GetActor(ctx).UserID
	text := strings.TrimSpace(input.Text)
	if text == "" && len(input.PhotoKeys) == 0 {
		return api.Message{}, apperr.NewInvalidField("text", "required")
	}

	var message api.Message
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		conversation, err := tx.LockConversation(ctx, db.LockConversationParams{ConversationID: input.ConversationID, UserID: senderID})
		if err != nil {
			return err
		}
		if isOpen(conversation.State) {
			created, err := tx.CreateMessage(ctx, db.CreateMessageParams{
				ConversationID: input.ConversationID, SenderID: senderID, ClientID: input.ClientID,
				Text: text, PhotoKeys: input.PhotoKeys, Now: h.Now(),
			})
			if err == nil {
				message = toMessage(db.Message(created))
				return h.publishMessage(ctx, tx, conversation, message)
			}
			if !errors.Is(err, pgx.ErrNoRows) {
				return err
			}
		}
		original, err := tx.GetMessageByClientID(ctx, db.GetMessageByClientIDParams{SenderID: senderID, ClientID: input.ClientID})
		if errors.Is(err, pgx.ErrNoRows) {
			return newReadOnlyError(conversation.State)
		}
		message = toMessage(original)
		return err
	})
	return message, err
}

// publishMessage makes the photos of a new message readable and announces it to both members.
func (h *Handler) publishMessage(ctx context.Context, tx *postgres.Tx, conversation db.LockConversationRow, message api.Message) error {
	err := h.Media.AttachFiles(ctx, tx, media.Attachments{
		RecordType: api.RecordTypeMessage, RecordID: message.ID, Keys: message.PhotoKeys, Field: "photoKeys",
	})
	if err != nil {
		return err
	}
	tx.RunAfterCommit(func() { h.Hub.Publish([]uuid.UUID{message.SenderID, conversation.PeerID}, "message:new", message) })

	// Notify also publishes the recipient's change of counts.
	return h.Notifications.Notify(ctx, tx, notifications.Event{
		Kind:     "message.received",
		Category: api.NotificationCategoryMessage,
		// The trigger delete_notification finds the entry of a removed message by messageId.
		Params:          i18n.Params{"messageId": message.ID, "excerpt": notifications.CreateExcerpt(message.Text)},
		RecipientIDs:    []uuid.UUID{conversation.PeerID},
		ActorID:         &message.SenderID,
		BuildingID:      conversation.BuildingID,
		TargetType:      api.RecordTypeConversation,
		TargetID:        message.ConversationID,
		URL:             "/conversations/" + message.ConversationID.String(),
		ReplacesEarlier: true,
		PushDelay:       pushDelay,
	})
}

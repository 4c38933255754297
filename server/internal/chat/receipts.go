package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
	"foyer/internal/realtime"
)

// handleDeliveryReceipt advances the caller's delivery marker. An outdated receipt has no effect.
func (h *Handler) handleDeliveryReceipt(ctx context.Context, _ *realtime.Socket, event api.ReceiptEvent) error {
	userID := authz.GetActor(ctx).UserID
	conversation, err := h.Store.GetConversationState(ctx, db.GetConversationStateParams{ConversationID: event.ConversationID, UserID: userID})
	if err != nil {
		return err
	}
	sequence, err := h.Store.MarkConversationDelivered(ctx, db.MarkConversationDeliveredParams{
		ConversationID: event.ConversationID, UserID: userID, Sequence: event.Sequence,
	})
	if err != nil {
		return ignoreNoRows(err)
	}
	if isOpen(conversation.State) {
		receipt := api.ReceiptEvent{ConversationID: event.ConversationID, Sequence: sequence, UserID: &userID}
		h.Hub.Publish([]uuid.UUID{conversation.PeerID}, "message:delivered", receipt)
	}
	return nil
}

// handleReadReceipt advances the caller's read marker and tells the peer and the caller's other
// devices. Reading the last unread message also marks the conversation's notification read.
func (h *Handler) handleReadReceipt(ctx context.Context, _ *realtime.Socket, event api.ReceiptEvent) error {
	userID := authz.GetActor(ctx).UserID
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		conversation, err := tx.LockConversation(ctx, db.LockConversationParams{ConversationID: event.ConversationID, UserID: userID})
		if err != nil {
			return err
		}
		marker, err := tx.MarkConversationRead(ctx, db.MarkConversationReadParams{
			ConversationID: event.ConversationID, UserID: userID, Sequence: event.Sequence,
		})
		if err != nil {
			return ignoreNoRows(err)
		}

		recipientIDs := []uuid.UUID{userID}
		if isOpen(conversation.State) {
			recipientIDs = append(recipientIDs, conversation.PeerID)
		}
		receipt := api.ReceiptEvent{ConversationID: event.ConversationID, Sequence: marker.ReadSequence, UserID: &userID}
		tx.RunAfterCommit(func() { h.Hub.Publish(recipientIDs, "message:read", receipt) })
		h.Hub.PublishChanges(tx, []uuid.UUID{userID}, api.ResourceCounts, api.ResourceNotifications)
		if marker.UnreadCount > 0 {
			return nil
		}
		return tx.MarkConversationNotificationsRead(ctx, db.MarkConversationNotificationsReadParams{
			ConversationID: event.ConversationID, UserID: userID, Now: h.Now(),
		})
	})
}

// handleTyping forwards the event to the peer. Nothing is stored.
func (h *Handler) handleTyping(ctx context.Context, _ *realtime.Socket, event api.TypingEvent) error {
	conversation, err := h.Store.GetConversationState(ctx, db.GetConversationStateParams{
		ConversationID: event.ConversationID, UserID: authz.GetActor(ctx).UserID,
	})
	if err != nil {
		return err
	}
	if !isOpen(conversation.State) {
		return newReadOnlyError(conversation.State)
	}
	h.Hub.Publish([]uuid.UUID{conversation.PeerID}, "typing", event)
	return nil
}

func ignoreNoRows(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	return err
}

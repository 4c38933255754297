package chat

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListConversations returns the caller's conversations that have a message, most recent first.
func (h *Handler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	actor := authz.GetActor(ctx)
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListConversations(ctx, db.ListConversationsParams{
		UserID: actor.UserID, SearchText: strings.TrimSpace(lo.FromPtr(request.Params.Q)),
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ConversationSummary) pagination.TimeKey {
		return pagination.TimeKey{Time: *row.LastMessageAt, ID: row.ConversationID}
	})
	items := lo.Map(rows, func(row db.ConversationSummary, _ int) api.Conversation {
		return toConversation(row, actor.Locale)
	})
	return api.ListConversations200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetConversation returns a conversation to its two members.
func (h *Handler) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	actor := authz.GetActor(ctx)
	row, err := h.Store.GetConversation(ctx, db.GetConversationParams{ConversationID: request.ID, UserID: actor.UserID})
	if err != nil {
		return nil, err
	}
	return api.GetConversation200JSONResponse(toConversation(row, actor.Locale)), nil
}

// CreateConversation returns the conversation with a member of one of the caller's buildings, and
// creates it if there is none. A listingId replaces the context of a conversation that is open.
func (h *Handler) CreateConversation(ctx context.Context, request api.CreateConversationRequestObject) (api.CreateConversationResponseObject, error) {
	actor, body := authz.GetActor(ctx), request.Body
	if body.RecipientID == actor.UserID {
		return nil, apperr.NewInvalidField("recipientId", "invalid")
	}
	var row db.ConversationSummary
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		conversationID, err := tx.EnsureConversation(ctx, db.EnsureConversationParams{UserID: actor.UserID, RecipientID: body.RecipientID})
		if err != nil {
			return err
		}
		if body.ListingID != nil {
			if err := h.setListingContext(ctx, tx, conversationID, *body.ListingID); err != nil {
				return err
			}
		}
		row, err = tx.GetConversation(ctx, db.GetConversationParams{ConversationID: conversationID, UserID: actor.UserID})
		return err
	})
	if err != nil {
		return nil, err
	}
	return api.CreateConversation200JSONResponse(toConversation(row, actor.Locale)), nil
}

func (h *Handler) setListingContext(ctx context.Context, tx *postgres.Tx, conversationID, listingID uuid.UUID) error {
	userID := authz.GetActor(ctx).UserID
	conversation, err := tx.GetConversationState(ctx, db.GetConversationStateParams{ConversationID: conversationID, UserID: userID})
	if err != nil {
		return err
	}
	if !isOpen(conversation.State) {
		return nil
	}
	h.Hub.PublishChanges(tx, []uuid.UUID{userID, conversation.PeerID}, api.ResourceConversations)
	_, err = tx.SetConversationListing(ctx, db.SetConversationListingParams{ConversationID: conversationID, ListingID: listingID, UserID: userID})
	return err
}

func isOpen(state string) bool {
	return api.ConversationState(state) == api.ConversationStateOpen
}

// newReadOnlyError refuses a write to a conversation that is not open. Its reason is the state.
func newReadOnlyError(state string) error {
	return apperr.New(http.StatusForbidden, state, fmt.Sprintf("the conversation is read-only in state %q", state))
}

func toConversation(row db.ConversationSummary, locale string) api.Conversation {
	conversation := api.Conversation{
		ID:                    row.ConversationID,
		MemberIds:             []uuid.UUID{row.UserID, row.PeerID},
		BuildingID:            row.BuildingID,
		Peer:                  api.Person{ID: row.PeerID, DisplayName: lo.FromPtr(row.PeerName), Role: (*api.Role)(row.PeerRole)},
		State:                 api.ConversationState(row.State),
		LastMessageAt:         row.LastMessageAt,
		UnreadCount:           row.UnreadCount,
		PeerDeliveredSequence: row.PeerDeliveredSequence,
		PeerReadSequence:      row.PeerReadSequence,
		RemovedSequences:      row.RemovedSequences,
	}
	if row.PeerName == nil {
		conversation.Peer.DisplayName = i18n.Translate(locale, "member.former", nil)
	}
	if row.MessageID != nil {
		conversation.LastMessage = new(toMessage(db.Message{
			ID:             *row.MessageID,
			ConversationID: row.ConversationID,
			Sequence:       *row.MessageSequence,
			SenderID:       *row.MessageSenderID,
			ClientID:       *row.MessageClientID,
			Text:           *row.MessageText,
			PhotoKeys:      row.MessagePhotoKeys,
			Removed:        *row.MessageRemoved,
			CreatedAt:      *row.LastMessageAt,
		}))
	}
	if row.ListingID != nil {
		conversation.Listing = &api.ListingContext{
			ID:       *row.ListingID,
			Kind:     api.ListingKind(*row.ListingKind),
			Category: api.ListingCategory(*row.ListingCategory),
			Title:    *row.ListingTitle,
			Price:    *row.ListingPrice,
			PhotoKey: lo.EmptyableToPtr(lo.FirstOrEmpty(row.ListingPhotoKeys)),
		}
	}
	return conversation
}

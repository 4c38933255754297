package chat

import (
	"context"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// ListMessages returns messages newest first, or those after afterSequence oldest first.
func (h *Handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	queryMessages, initialSequence := h.Store.ListMessagesBefore, int64(math.MaxInt64)
	if request.Params.AfterSequence != nil {
		queryMessages, initialSequence = h.listMessagesAfter, *request.Params.AfterSequence
	}
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, initialSequence)
	if err != nil {
		return nil, err
	}
	rows, err := queryMessages(ctx, db.ListMessagesBeforeParams{
		UserID: userID, ConversationID: request.ID, Sequence: page.After, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		// Tells an empty page from a conversation that the caller cannot see.
		if _, err := h.Store.GetConversationState(ctx, db.GetConversationStateParams{ConversationID: request.ID, UserID: userID}); err != nil {
			return nil, err
		}
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.Message) int64 { return row.Sequence })
	items := lo.Map(rows, func(row db.Message, _ int) api.Message { return toMessage(row) })
	return api.ListMessages200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *Handler) listMessagesAfter(ctx context.Context, params db.ListMessagesBeforeParams) ([]db.Message, error) {
	return h.Store.ListMessagesAfter(ctx, db.ListMessagesAfterParams(params))
}

// toMessage omits the content of a removed message.
func toMessage(row db.Message) api.Message {
	if row.Removed {
		row.Text, row.PhotoKeys = "", []uuid.UUID{}
	}
	return api.Message{
		ID:             row.ID,
		ClientID:       row.ClientID,
		ConversationID: row.ConversationID,
		Sequence:       row.Sequence,
		SenderID:       row.SenderID,
		Text:           row.Text,
		PhotoKeys:      row.PhotoKeys,
		Removed:        row.Removed,
		CreatedAt:      row.CreatedAt,
	}
}

package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListBlockedUsers returns the users whom the caller has blocked, ordered by name.
func (h *Handler) ListBlockedUsers(ctx context.Context, request api.ListBlockedUsersRequestObject) (api.ListBlockedUsersResponseObject, error) {
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.TextKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListBlockedUsers(ctx, db.ListBlockedUsersParams{
		UserID: authz.GetActor(ctx).UserID, AfterName: page.After.Text, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListBlockedUsersRow) pagination.TextKey {
		return pagination.TextKey{Text: row.DisplayName, ID: row.ID}
	})
	items := lo.Map(rows, func(row db.ListBlockedUsersRow, _ int) api.Person {
		return api.Person{ID: row.ID, DisplayName: row.DisplayName}
	})
	return api.ListBlockedUsers200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// BlockUser makes the conversation with a user read-only for both, also one that starts later.
func (h *Handler) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	if request.ID == userID {
		return nil, apperr.NewInvalidField("id", "invalid")
	}
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		h.Hub.PublishChanges(tx, []uuid.UUID{userID, request.ID}, api.ResourceConversations)
		_, err := tx.CreateBlock(ctx, db.CreateBlockParams{BlockerID: userID, BlockedID: request.ID})
		return err
	})
	return api.BlockUser204Response{}, err
}

// UnblockUser removes the caller's block of a user, if there is one.
func (h *Handler) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		deletedCount, err := tx.DeleteBlock(ctx, db.DeleteBlockParams{BlockerID: userID, BlockedID: request.ID})
		if deletedCount > 0 {
			h.Hub.PublishChanges(tx, []uuid.UUID{userID, request.ID}, api.ResourceConversations)
		}
		return err
	})
	return api.UnblockUser204Response{}, err
}

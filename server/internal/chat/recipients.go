package chat

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// ListRecipients returns the other members of the caller's buildings, ordered by name.
func (h *Handler) ListRecipients(ctx context.Context, request api.ListRecipientsRequestObject) (api.ListRecipientsResponseObject, error) {
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.TextKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListMessageRecipients(ctx, db.ListMessageRecipientsParams{
		UserID:     authz.GetActor(ctx).UserID,
		SearchText: strings.TrimSpace(lo.FromPtr(request.Params.Q)),
		AfterName:  page.After.Text,
		AfterID:    page.After.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListMessageRecipientsRow) pagination.TextKey {
		return pagination.TextKey{Text: row.DisplayName, ID: row.ID}
	})
	items := lo.Map(rows, func(row db.ListMessageRecipientsRow, _ int) api.Recipient {
		return api.Recipient{ID: row.ID, DisplayName: row.DisplayName, Role: api.Role(row.Role), BuildingID: row.BuildingID}
	})
	return api.ListRecipients200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

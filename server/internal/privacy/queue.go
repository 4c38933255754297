package privacy

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// automaticErasureDelay leaves two days for retries within the limit of 30 days.
const automaticErasureDelay = 28 * 24 * time.Hour

// ListDeletionRequests returns the open requests of the actor's buildings, oldest first.
func (h *Handler) ListDeletionRequests(ctx context.Context, request api.ListDeletionRequestsRequestObject) (api.ListDeletionRequestsResponseObject, error) {
	actor := authz.GetActor(ctx)
	if err := actor.RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.TimeKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListDeletionRequests(ctx, db.ListDeletionRequestsParams{
		ViewerID: actor.UserID, BuildingIDs: actor.ListBuildingIDs(api.RolePropertyManager),
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListDeletionRequestsRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.RequestedAt, ID: row.ID}
	})
	return api.ListDeletionRequests200JSONResponse{Items: lo.Map(rows, toDeletionRequest), NextCursor: nextCursor}, err
}

// ProcessDeletionRequest erases an account before its due date.
func (h *Handler) ProcessDeletionRequest(ctx context.Context, request api.ProcessDeletionRequestRequestObject) (api.ProcessDeletionRequestResponseObject, error) {
	managerIDs, err := h.Store.ListDeletionRequestReaderIDs(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(managerIDs, authz.GetActor(ctx).UserID) {
		return nil, apperr.NewNotFound()
	}
	return api.ProcessDeletionRequest204Response{}, h.eraseAccount(ctx, request.ID)
}

// eraseDueAccounts is a scheduled task. A failed erasure does not delay the others.
func (h *Handler) eraseDueAccounts(ctx context.Context) error {
	requestIDs, err := h.Store.ListDueDeletionRequestIDs(ctx, h.Now().Add(-automaticErasureDelay))
	if err != nil {
		return err
	}
	var failures []error
	for _, requestID := range requestIDs {
		if err := h.eraseAccount(ctx, requestID); err != nil {
			failures = append(failures, fmt.Errorf("process deletion request %s: %w", requestID, err))
		}
	}
	return errors.Join(failures...)
}

func toDeletionRequest(row db.ListDeletionRequestsRow, _ int) api.DeletionRequest {
	return api.DeletionRequest{
		ID:            row.ID,
		DisplayName:   row.DisplayName,
		Email:         row.Email,
		BuildingNames: row.BuildingNames,
		RequestedAt:   row.RequestedAt,
		DueAt:         row.RequestedAt.Add(automaticErasureDelay),
	}
}

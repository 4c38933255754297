package privacy

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/buildings"
	"foyer/internal/db"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

// RequestDeletion closes the actor's account and adds it to the deletion queue.
func (h *Handler) RequestDeletion(ctx context.Context, request api.RequestDeletionRequestObject) (api.RequestDeletionResponseObject, error) {
	user, err := h.Auth.VerifyCurrentPassword(ctx, "password", request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.RequestDeletion204Response{}, h.createDeletionRequest(ctx, user.ID)
}

// createDeletionRequest blocks sign-in and hides the user. A concurrent repeat changes nothing.
func (h *Handler) createDeletionRequest(ctx context.Context, userID uuid.UUID) error {
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		rowCount, err := tx.MarkUserForDeletion(ctx, db.MarkUserForDeletionParams{ID: userID, Now: h.Now()})
		if err != nil || rowCount == 0 {
			return err
		}
		requestID, err := tx.CreateDeletionRequest(ctx, db.CreateDeletionRequestParams{UserID: userID, Now: h.Now()})
		if err != nil {
			return err
		}
		if err := h.revokeAccess(ctx, tx, userID); err != nil {
			return err
		}
		if err := h.publishChanges(ctx, tx, requestID); err != nil {
			return err
		}
		return h.notifyManagers(ctx, tx, requestID)
	})
}

// revokeAccess ends the user's sessions, with their push tokens and sockets, and their memberships.
func (h *Handler) revokeAccess(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if _, err := tx.DeleteUserSessions(ctx, db.DeleteUserSessionsParams{UserID: userID}); err != nil {
		return err
	}
	tx.RunAfterCommit(func() { h.Hub.DisconnectUsers(userID) })

	memberships, err := tx.ListUserMemberships(ctx, userID)
	if err != nil {
		return err
	}
	membershipIDs := lo.Map(memberships, func(row db.ListUserMembershipsRow, _ int) uuid.UUID { return row.ID })
	return buildings.EndMemberships(ctx, h.Services, tx, membershipIDs)
}

// publishChanges makes other members' apps refetch every resource that can show the requester.
func (h *Handler) publishChanges(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID) error {
	userIDs, err := tx.ListDeletionAffectedUserIDs(ctx, requestID)
	h.Hub.PublishChanges(tx, userIDs,
		api.ResourceArticles, api.ResourceConversations, api.ResourceCounts, api.ResourceDeletionRequests, api.ResourceDocuments,
		api.ResourceFlags, api.ResourceListings, api.ResourceNotices, api.ResourceNotifications, api.ResourceReports,
	)
	return err
}

func (h *Handler) notifyManagers(ctx context.Context, tx *postgres.Tx, requestID uuid.UUID) error {
	managerIDs, err := tx.ListDeletionRequestReaderIDs(ctx, requestID)
	if err != nil {
		return err
	}
	return h.Notifications.Notify(ctx, tx, notifications.Event{
		Kind:         "deletion.requested",
		Category:     api.NotificationCategorySystem,
		RecipientIDs: managerIDs,
		TargetType:   api.RecordTypeDeletionRequest,
		TargetID:     requestID,
		URL:          "/manage/deletion-requests",
	})
}

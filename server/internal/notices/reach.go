package notices

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// MarkNoticeRead records that the actor has opened a notice, and updates their other devices.
func (h *Handler) MarkNoticeRead(ctx context.Context, request api.MarkNoticeReadRequestObject) (api.MarkNoticeReadResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	rowCount, err := h.Store.MarkNoticeRead(ctx, db.MarkNoticeReadParams{ID: request.ID, UserID: userID, Now: h.Now()})
	if err != nil {
		return nil, err
	}
	if rowCount == 0 {
		return nil, apperr.NewNotFound()
	}
	h.Hub.PublishCommittedChanges([]uuid.UUID{userID}, api.ResourceNotices, api.ResourceCounts)
	return api.MarkNoticeRead204Response{}, nil
}

// GetNoticeReach tells staff how many units have read a notice, have not, or have no account.
func (h *Handler) GetNoticeReach(ctx context.Context, request api.GetNoticeReachRequestObject) (api.GetNoticeReachResponseObject, error) {
	if _, err := h.getManagedNotice(ctx, request.ID); err != nil {
		return nil, err
	}
	reach, err := h.getReach(ctx, request.ID)
	return api.GetNoticeReach200JSONResponse(reach), err
}

// RemindUnreadMembers notifies the households in which nobody has read the notice, once per notice.
func (h *Handler) RemindUnreadMembers(ctx context.Context, request api.RemindUnreadMembersRequestObject) (api.RemindUnreadMembersResponseObject, error) {
	err := h.modifyNotice(ctx, request.ID, func(tx *postgres.Tx, notice lockedNotice) error {
		if notice.NotificationPending {
			return apperr.NewConflict("notice_not_published", "the notice is still scheduled")
		}
		if notice.UnreadRemindedAt != nil {
			return apperr.NewConflict("already_reminded", "the reminder for this notice has been sent")
		}
		if err := tx.SetNoticeRemindedAt(ctx, db.SetNoticeRemindedAtParams{ID: notice.ID, Now: h.Now()}); err != nil {
			return err
		}
		recipientIDs, err := tx.ListUnreadNoticeRecipientIDs(ctx, notice.ID)
		if err != nil {
			return err
		}
		return h.Notifications.Notify(ctx, tx, createEvent(kindNoticeUnread, notice, &authz.GetActor(ctx).UserID, recipientIDs))
	})
	if err != nil {
		return nil, err
	}
	reach, err := h.getReach(ctx, request.ID)
	return api.RemindUnreadMembers200JSONResponse(reach), err
}

func (h *Handler) getReach(ctx context.Context, noticeID uuid.UUID) (api.NoticeReach, error) {
	row, err := h.Store.GetNoticeReach(ctx, noticeID)
	return api.NoticeReach{
		ReadUnitCount:   row.ReadUnitCount,
		UnreadUnitCount: row.UnreadUnitCount,
		UnitsWithoutApp: row.UnitsWithoutApp,
		RemindedAt:      row.UnreadRemindedAt,
	}, err
}

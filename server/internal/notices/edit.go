package notices

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// UpdateNotice replaces the content of a notice. A scheduled notice without a future publishedAt is
// published at once.
func (h *Handler) UpdateNotice(ctx context.Context, request api.UpdateNoticeRequestObject) (api.UpdateNoticeResponseObject, error) {
	err := h.modifyNotice(ctx, request.ID, func(tx *postgres.Tx, previous lockedNotice) error {
		now := h.Now()
		content, err := normalizeContent(*request.Body, now)
		if err != nil {
			return err
		}
		if content.PublishedAt != nil && !previous.PublishedAt.After(now) {
			return apperr.NewInvalidField("publishedAt", "notice_already_published")
		}
		previousReaderIDs, err := h.listReaderIDs(ctx, tx, previous.ID)
		if err != nil {
			return err
		}
		if err := h.Media.ReplaceFiles(ctx, tx, toAttachments(previous.ID, content)); err != nil {
			return err
		}
		if err := tx.UpdateNotice(ctx, toUpdateParams(previous, content, now)); err != nil {
			return err
		}
		return h.announceEdit(ctx, tx, previous, previousReaderIDs)
	})
	if err != nil {
		return nil, err
	}
	notice, err := h.getReadableNotice(ctx, request.ID)
	return api.UpdateNotice200JSONResponse(notice), err
}

// DeleteNotice deletes a notice with its files. Deleting an upcoming appointment cancels it.
func (h *Handler) DeleteNotice(ctx context.Context, request api.DeleteNoticeRequestObject) (api.DeleteNoticeResponseObject, error) {
	err := h.modifyNotice(ctx, request.ID, func(tx *postgres.Tx, notice lockedNotice) error {
		readerIDs, err := h.listReaderIDs(ctx, tx, notice.ID)
		if err != nil {
			return err
		}
		if err := tx.DeleteNotice(ctx, notice.ID); err != nil {
			return err
		}
		if err := h.Media.DetachFiles(ctx, tx, notice.ID); err != nil {
			return err
		}
		h.publishBoardChange(tx, readerIDs)
		if notice.NotificationPending || !isUpcomingAppointment(notice, h.Now()) {
			return nil
		}
		return h.Notifications.Notify(ctx, tx, createCancellationEvent(notice, &authz.GetActor(ctx).UserID, readerIDs))
	})
	return api.DeleteNotice204Response{}, err
}

// announceEdit notifies new readers of the notice, and its other readers of a moved or cancelled
// appointment. Any other edit notifies nobody.
func (h *Handler) announceEdit(ctx context.Context, tx *postgres.Tx, previous lockedNotice, previousReaderIDs []uuid.UUID) error {
	current, err := lockNotice(ctx, tx, previous.ID)
	if err != nil {
		return err
	}
	readerIDs, err := h.listReaderIDs(ctx, tx, current.ID)
	if err != nil {
		return err
	}
	h.publishBoardChange(tx, slices.Concat(previousReaderIDs, readerIDs))

	editorID := authz.GetActor(ctx).UserID
	switch {
	case current.NotificationPending:
		return nil
	case previous.NotificationPending:
		return h.Notifications.Notify(ctx, tx, createEvent(getPublicationKind(current), current, &editorID, readerIDs))
	}
	if addedReaderIDs := lo.Without(readerIDs, previousReaderIDs...); len(addedReaderIDs) > 0 {
		if err := h.Notifications.Notify(ctx, tx, createEvent(getPublicationKind(current), current, &editorID, addedReaderIDs)); err != nil {
			return err
		}
	}

	switch {
	case isUpcomingAppointment(current, h.Now()) && !hasSameTimes(previous, current.StartsAt, current.EndsAt):
		// Nobody has seen the new time yet.
		if err := tx.ResetNoticeReads(ctx, db.ResetNoticeReadsParams{ID: current.ID, EditorID: editorID}); err != nil {
			return err
		}
		kind := lo.Ternary(previous.StartsAt == nil, kindAppointmentPublished, kindAppointmentMoved)
		return h.Notifications.Notify(ctx, tx, createEvent(kind, current, &editorID, previousReaderIDs))
	case isUpcomingAppointment(previous, h.Now()) && current.StartsAt == nil:
		return h.Notifications.Notify(ctx, tx, createCancellationEvent(previous, &editorID, previousReaderIDs))
	default:
		return nil
	}
}

func toUpdateParams(previous lockedNotice, content noticeContent, now time.Time) db.UpdateNoticeParams {
	wasScheduled := previous.PublishedAt.After(now)
	notifiedAt := lo.FromPtrOr(content.PublishedAt, now)
	return db.UpdateNoticeParams{
		ID:                    previous.ID,
		Type:                  string(content.Type),
		Title:                 content.Title,
		Body:                  content.Body,
		Audience:              string(content.Audience),
		Pinned:                lo.FromPtr(content.Pinned),
		StartsAt:              content.StartsAt,
		EndsAt:                content.EndsAt,
		AttachmentKeys:        content.AttachmentIds,
		PublishedAt:           lo.Ternary(wasScheduled, notifiedAt, previous.PublishedAt),
		NotificationPending:   content.PublishedAt != nil,
		ResetsReminder:        wasScheduled || !hasSameTimes(previous, content.StartsAt, content.EndsAt),
		AppointmentReminderAt: getReminderTime(content.StartsAt, notifiedAt),
		EditedAt:              lo.Ternary(wasScheduled || hasSameContent(previous, content), previous.EditedAt, &now),
		Now:                   now,
	}
}

// hasSameContent ignores the pin and the audience, which do not change what a reader is told.
func hasSameContent(notice lockedNotice, content noticeContent) bool {
	return notice.Type == string(content.Type) && notice.Title == content.Title && notice.Body == content.Body &&
		hasSameTimes(notice, content.StartsAt, content.EndsAt) && slices.Equal(notice.AttachmentKeys, content.AttachmentIds)
}

func hasSameTimes(notice lockedNotice, startsAt, endsAt *time.Time) bool {
	return lo.FromPtr(notice.StartsAt).Equal(lo.FromPtr(startsAt)) && lo.FromPtr(notice.EndsAt).Equal(lo.FromPtr(endsAt))
}

func isUpcomingAppointment(notice lockedNotice, now time.Time) bool {
	return notice.EndsAt != nil && notice.EndsAt.After(now)
}

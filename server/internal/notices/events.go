package notices

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

const (
	kindNoticePublished      = "notice.published"
	kindNoticeUnread         = "notice.unread"
	kindAppointmentPublished = "appointment.published"
	kindAppointmentMoved     = "appointment.moved"
	kindAppointmentCancelled = "appointment.cancelled"
	kindAppointmentReminder  = "appointment.reminder"
)

// recipientFilter lets a member of several buildings be notified of one copy of a notice only.
type recipientFilter map[copyRecipient]bool

type copyRecipient struct{ clientID, userID uuid.UUID }

// selectNewRecipients returns those of readerIDs that no earlier copy of notice had.
func (filter recipientFilter) selectNewRecipients(notice lockedNotice, readerIDs []uuid.UUID) []uuid.UUID {
	return lo.Filter(readerIDs, func(userID uuid.UUID, _ int) bool {
		key := copyRecipient{clientID: notice.ClientID, userID: userID}
		isNew := !filter[key]
		filter[key] = true
		return isNew
	})
}

// announceNotices updates the readers' boards, and notifies them of the notices that are published.
func (h *Handler) announceNotices(ctx context.Context, tx *postgres.Tx, ids []uuid.UUID) error {
	notices, err := tx.LockNotices(ctx, ids)
	if err != nil {
		return err
	}
	filter := recipientFilter{}
	var allReaderIDs []uuid.UUID
	for _, notice := range notices {
		readerIDs, err := h.listReaderIDs(ctx, tx, notice.ID)
		if err != nil {
			return err
		}
		allReaderIDs = append(allReaderIDs, readerIDs...)
		if notice.NotificationPending {
			continue
		}
		event := createEvent(getPublicationKind(notice), notice, notice.AuthorID, filter.selectNewRecipients(notice, readerIDs))
		if err := h.Notifications.Notify(ctx, tx, event); err != nil {
			return err
		}
	}
	h.publishBoardChange(tx, allReaderIDs)
	return nil
}

// publishBoardChange includes the inbox, whose entries are visible only while their notice is.
func (h *Handler) publishBoardChange(tx *postgres.Tx, readerIDs []uuid.UUID) {
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceNotices, api.ResourceNotifications, api.ResourceCounts)
}

func (h *Handler) listReaderIDs(ctx context.Context, tx *postgres.Tx, noticeID uuid.UUID) ([]uuid.UUID, error) {
	return tx.ListNoticeReaderIDs(ctx, db.ListNoticeReaderIDsParams{ID: noticeID, Now: h.Now()})
}

func getPublicationKind(notice lockedNotice) string {
	return lo.Ternary(notice.StartsAt == nil, kindNoticePublished, kindAppointmentPublished)
}

func createEvent(kind string, notice lockedNotice, actorID *uuid.UUID, recipientIDs []uuid.UUID) notifications.Event {
	params := i18n.Params{"type": notice.Type, "title": notice.Title}
	if notice.StartsAt != nil {
		params["startsAt"], params["timeZone"] = notice.StartsAt.Format(time.RFC3339), notice.TimeZone
	}
	return notifications.Event{
		Kind: kind,
		// Each notice type has the notification toggle of the same name.
		Category:     api.NotificationCategory(notice.Type),
		Params:       params,
		RecipientIDs: recipientIDs,
		ActorID:      actorID,
		BuildingID:   &notice.BuildingID,
		TargetType:   api.RecordTypeNotice,
		TargetID:     notice.ID,
		URL:          "/notices/" + notice.ID.String(),
	}
}

// createCancellationEvent targets the building, so that the notification outlives the notice.
// Every member can read that target: readerIDs alone restricts who is told.
func createCancellationEvent(appointment lockedNotice, actorID *uuid.UUID, readerIDs []uuid.UUID) notifications.Event {
	event := createEvent(kindAppointmentCancelled, appointment, actorID, readerIDs)
	event.TargetType, event.TargetID, event.URL = api.RecordTypeBuilding, appointment.BuildingID, "/appointments"
	return event
}

package notices

import (
	"context"

	"foyer/internal/db"
	"foyer/internal/jobs"
	"foyer/internal/postgres"
)

const taskBatchSize = 1000

// publishScheduledNotices notifies the readers of every notice whose time has come. The claim
// commits with the notifications, so each notice notifies once, however late the task runs.
func (h *Handler) publishScheduledNotices(ctx context.Context) error {
	return jobs.ProcessBatches(ctx, h.Store, taskBatchSize, func(tx *postgres.Tx) (int, error) {
		ids, err := tx.ClaimDueScheduledNotices(ctx, db.ClaimDueScheduledNoticesParams{Now: h.Now(), RowLimit: taskBatchSize})
		if err != nil || len(ids) == 0 {
			return 0, err
		}
		return len(ids), h.announceNotices(ctx, tx, ids)
	})
}

// sendAppointmentReminders sends each due reminder once, unless its appointment has started.
func (h *Handler) sendAppointmentReminders(ctx context.Context) error {
	return jobs.ProcessBatches(ctx, h.Store, taskBatchSize, func(tx *postgres.Tx) (int, error) {
		ids, err := tx.ClaimDueAppointmentReminders(ctx, db.ClaimDueAppointmentRemindersParams{Now: h.Now(), RowLimit: taskBatchSize})
		if err != nil {
			return 0, err
		}
		appointments, err := tx.LockNotices(ctx, ids)
		if err != nil {
			return 0, err
		}
		filter := recipientFilter{}
		for _, appointment := range appointments {
			if appointment.StartsAt.Before(h.Now()) {
				continue
			}
			readerIDs, err := h.listReaderIDs(ctx, tx, appointment.ID)
			if err != nil {
				return 0, err
			}
			event := createEvent(kindAppointmentReminder, appointment, nil, filter.selectNewRecipients(appointment, readerIDs))
			if err := h.Notifications.Notify(ctx, tx, event); err != nil {
				return 0, err
			}
		}
		return len(ids), nil
	})
}

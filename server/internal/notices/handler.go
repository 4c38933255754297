// Package notices implements the notice board.
package notices

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/jobs"
	"foyer/internal/postgres"
	"foyer/internal/services"
)

// Handler implements the operations tagged "notices".
type Handler struct {
	*services.Services
}

// lockedNotice is a notice whose row the current transaction has locked.
type lockedNotice = db.LockNoticesRow

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("publish_scheduled_notices", "* * * * *", h.publishScheduledNotices)
	runner.ScheduleTask("send_appointment_reminders", "* * * * *", h.sendAppointmentReminders)
}

// getManagedNotice returns a 404 error when the actor cannot read the notice, and a 403 error when
// they can read it but are not staff of its building.
func (h *Handler) getManagedNotice(ctx context.Context, id uuid.UUID) (api.Notice, error) {
	notice, err := h.getReadableNotice(ctx, id)
	if err != nil {
		return notice, err
	}
	return notice, authz.GetActor(ctx).RequireStaff(notice.BuildingID)
}

// modifyNotice authorizes the actor as staff and runs modify in a transaction that locks the notice.
func (h *Handler) modifyNotice(ctx context.Context, id uuid.UUID, modify func(*postgres.Tx, lockedNotice) error) error {
	if _, err := h.getManagedNotice(ctx, id); err != nil {
		return err
	}
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		notice, err := lockNotice(ctx, tx, id)
		if err != nil {
			return err
		}
		return modify(tx, notice)
	})
}

func lockNotice(ctx context.Context, tx *postgres.Tx, id uuid.UUID) (lockedNotice, error) {
	rows, err := tx.LockNotices(ctx, []uuid.UUID{id})
	if err != nil {
		return lockedNotice{}, err
	}
	if len(rows) == 0 {
		return lockedNotice{}, apperr.NewNotFound()
	}
	return rows[0], nil
}

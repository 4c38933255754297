package reports

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"foyer/internal/db"
	"foyer/internal/jobs"
	"foyer/internal/postgres"
)

const maxEscalationCount = 3

type escalationArgs struct {
	ReportID uuid.UUID `json:"reportId"`
	// EscalationCount is the number of escalations once this one has been sent.
	EscalationCount int `json:"escalationCount"`
}

func (escalationArgs) Kind() string { return "escalate_report" }

func (h *Handler) scheduleEscalation(ctx context.Context, tx *postgres.Tx, args escalationArgs) error {
	options := &river.InsertOpts{Queue: jobs.QueueUrgent, ScheduledAt: h.Now().Add(h.Settings.UrgentEscalationDelay)}
	return tx.EnqueueJob(ctx, args, options)
}

// escalateReport alerts every manager again while an urgent report is unacknowledged. The counter,
// the alert and the next job commit together, so a crash neither loses nor repeats an escalation.
func (h *Handler) escalateReport(ctx context.Context, args escalationArgs) error {
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		report, err := tx.EscalateReport(ctx, db.EscalateReportParams{ID: args.ReportID, EscalationCount: args.EscalationCount})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}

		event := createReportEvent("report.escalated", reportSubject(report))
		event.Urgent, event.AlwaysMail = true, true
		if event.RecipientIDs, err = tx.ListBuildingStaffIDs(ctx, report.BuildingID); err != nil {
			return err
		}
		if err := h.Notifications.Notify(ctx, tx, event); err != nil || args.EscalationCount == maxEscalationCount {
			return err
		}
		args.EscalationCount++
		return h.scheduleEscalation(ctx, tx, args)
	})
}

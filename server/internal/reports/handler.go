// Package reports implements damage reports.
package reports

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

// Handler implements the operations tagged "reports".
type Handler struct {
	*services.Services
}

// lockedReport is the state of a report before the current transaction changed it.
type lockedReport = db.LockReportRow

type reportUpdate func(tx *postgres.Tx, report lockedReport) error

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, h.escalateReport)
}

// updateReport runs update while it holds the lock of a report that the actor can read, and returns
// the report's new state.
func (h *Handler) updateReport(ctx context.Context, reportID uuid.UUID, update reportUpdate) (updated api.Report, err error) {
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		report, err := lockReport(ctx, tx, reportID)
		if err != nil {
			return err
		}
		if err := update(tx, report); err != nil {
			return err
		}
		updated, err = loadReport(ctx, tx.Queries, reportID)
		return err
	})
	return updated, err
}

// updateReportAsStaff is updateReport for the managers of the report's building.
func (h *Handler) updateReportAsStaff(ctx context.Context, reportID uuid.UUID, update reportUpdate) (api.Report, error) {
	return h.updateReport(ctx, reportID, func(tx *postgres.Tx, report lockedReport) error {
		if err := authz.GetActor(ctx).RequireStaff(report.BuildingID); err != nil {
			return err
		}
		return update(tx, report)
	})
}

func lockReport(ctx context.Context, tx *postgres.Tx, reportID uuid.UUID) (lockedReport, error) {
	return tx.LockReport(ctx, db.LockReportParams{ID: reportID, UserID: authz.GetActor(ctx).UserID})
}

func newReportClosedError() error {
	return apperr.NewConflict("report_closed", "the report is resolved or rejected")
}

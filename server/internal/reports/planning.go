package reports

import (
	"context"
	"time"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/postgres"
)

// AssignReport sets or clears the building manager who is responsible for an open report.
func (h *Handler) AssignReport(ctx context.Context, request api.AssignReportRequestObject) (api.AssignReportResponseObject, error) {
	assigneeID := request.Body.AssigneeID
	updated, err := h.updateReportAsStaff(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		if !report.IsOpen {
			return newReportClosedError()
		}
		if lo.FromPtr(assigneeID) == lo.FromPtr(report.AssigneeID) {
			return nil
		}
		if assigneeID != nil {
			isAssignable, err := tx.IsAssignableToReports(ctx, db.IsAssignableToReportsParams{UserID: *assigneeID, BuildingID: report.BuildingID})
			if err != nil {
				return err
			}
			if !isAssignable {
				return apperr.NewInvalidField("assigneeId", "report_assignee_invalid")
			}
		}
		if err := tx.SetReportAssignee(ctx, db.SetReportAssigneeParams{ID: report.ID, AssigneeID: assigneeID}); err != nil {
			return err
		}
		if err := h.notifyReaders(ctx, tx, report, "report.assigned", nil, collectUserIDs(assigneeID)); err != nil {
			return err
		}
		return h.publishPrivateChange(ctx, tx, report.ID)
	})
	return api.AssignReport200JSONResponse(updated), err
}

// ScheduleVisit sets, moves or cancels the visit for an open report.
func (h *Handler) ScheduleVisit(ctx context.Context, request api.ScheduleVisitRequestObject) (api.ScheduleVisitResponseObject, error) {
	visit := *request.Body
	updated, err := h.updateReportAsStaff(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		if !report.IsOpen {
			return newReportClosedError()
		}
		if err := validateVisit(visit, h.Now()); err != nil {
			return err
		}
		changedRowCount, err := tx.SetReportVisit(ctx, db.SetReportVisitParams{ID: report.ID, StartsAt: visit.StartsAt, EndsAt: visit.EndsAt})
		if err != nil || changedRowCount == 0 {
			return err
		}

		kind, params := "report.visit_cancelled", i18n.Params{}
		if visit.StartsAt != nil {
			kind, params = "report.visit_scheduled", i18n.Params{
				"startsAt": visit.StartsAt.Format(time.RFC3339),
				"endTime":  i18n.FormatTime(*visit.EndsAt, report.TimeZone),
				"timeZone": report.TimeZone,
			}
		}
		if err := h.notifyReaders(ctx, tx, report, kind, params, collectUserIDs(report.ReporterID, report.AssigneeID)); err != nil {
			return err
		}
		return h.publishPrivateChange(ctx, tx, report.ID)
	})
	return api.ScheduleVisit200JSONResponse(updated), err
}

func validateVisit(visit api.ScheduleVisitRequest, now time.Time) error {
	switch {
	case visit.StartsAt == nil && visit.EndsAt == nil:
		return nil
	case visit.StartsAt == nil:
		return apperr.NewInvalidField("startsAt", "required")
	case visit.EndsAt == nil:
		return apperr.NewInvalidField("endsAt", "required")
	case !visit.EndsAt.Truncate(time.Second).After(*visit.StartsAt):
		return apperr.NewInvalidField("endsAt", "visit_ends_before_start")
	case visit.EndsAt.Before(now):
		return apperr.NewInvalidField("startsAt", "visit_in_past")
	default:
		return nil
	}
}

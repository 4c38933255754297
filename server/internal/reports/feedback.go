package reports

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// SubmitReportFeedback records, once, whether a resolved report is fixed. If it is not, a follow-up
// report with the same category, location and urgency is submitted.
func (h *Handler) SubmitReportFeedback(ctx context.Context, request api.SubmitReportFeedbackRequestObject) (api.SubmitReportFeedbackResponseObject, error) {
	body := request.Body
	updated, err := h.updateReport(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		switch {
		case lo.FromPtr(report.ReporterID) != authz.GetActor(ctx).UserID:
			return apperr.NewForbidden("only the reporter can give feedback")
		case report.Status != string(api.ReportStatusResolved):
			return apperr.NewConflict("report_not_resolved", "feedback requires the status \"resolved\"")
		case report.Fixed != nil && *report.Fixed == body.Fixed:
			return nil
		case report.Fixed != nil:
			return apperr.NewConflict("report_feedback_exists", "the reporter has given the opposite feedback")
		}

		if err := tx.SetReportFixed(ctx, db.SetReportFixedParams{ID: report.ID, Fixed: body.Fixed}); err != nil {
			return err
		}
		if body.Fixed {
			return h.publishPrivateChange(ctx, tx, report.ID)
		}
		_, err := h.insertReport(ctx, tx, db.CreateReportParams{
			BuildingID:   report.BuildingID,
			ClientID:     body.ClientID,
			Category:     report.Category,
			Location:     report.Location,
			UnitID:       report.UnitID,
			Description:  strings.TrimSpace(lo.FromPtrOr(body.Description, report.Description)),
			PhotoKeys:    body.PhotoKeys,
			Urgent:       report.Urgent,
			FollowUpOfID: &report.ID,
		})
		return err
	})
	return api.SubmitReportFeedback200JSONResponse(updated), err
}

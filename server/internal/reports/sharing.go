package reports

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/postgres"
)

// ShareReport puts an open common-area report on the board, or edits its card.
func (h *Handler) ShareReport(ctx context.Context, request api.ShareReportRequestObject) (api.ShareReportResponseObject, error) {
	updated, err := h.updateReportAsStaff(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		if report.UnitID != nil {
			return apperr.NewConflict("report_not_common_area", "a report about a unit cannot be shared")
		}
		if !report.IsOpen {
			return newReportClosedError()
		}
		card := db.ShareReportParams{ID: report.ID, Title: strings.TrimSpace(request.Body.Title), Now: h.Now()}
		if date := request.Body.ExpectedRepairDate; date != nil {
			card.ExpectedRepairDate = &date.Time
		}
		if err := tx.ShareReport(ctx, card); err != nil {
			return err
		}
		if date := card.ExpectedRepairDate; date != nil && !date.Equal(lo.FromPtr(report.ExpectedRepairDate)) {
			params := i18n.Params{"title": card.Title, "date": date.Format(time.RFC3339)}
			if err := h.notifySubscribers(ctx, tx, report, "shared_report.date_changed", params, collectUserIDs(report.ReporterID)); err != nil {
				return err
			}
		}
		return h.publishBoardChange(ctx, tx, report.BuildingID)
	})
	return api.ShareReport200JSONResponse(updated), err
}

// UnshareReport takes a report off the board. Its subscriptions resume if it is shared again.
func (h *Handler) UnshareReport(ctx context.Context, request api.UnshareReportRequestObject) (api.UnshareReportResponseObject, error) {
	updated, err := h.updateReportAsStaff(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		if report.SharedTitle == nil {
			return nil
		}
		if err := tx.UnshareReport(ctx, report.ID); err != nil {
			return err
		}
		return h.publishBoardChange(ctx, tx, report.BuildingID)
	})
	return api.UnshareReport200JSONResponse(updated), err
}

// CloseDuplicateReport rejects a report with a note in its reporter's language, and subscribes the
// reporter to the shared report.
func (h *Handler) CloseDuplicateReport(ctx context.Context, request api.CloseDuplicateReportRequestObject) (api.CloseDuplicateReportResponseObject, error) {
	actor, body := authz.GetActor(ctx), request.Body
	updated, err := h.updateReportAsStaff(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		isRepeat, err := tx.HasReportStatusChange(ctx, db.HasReportStatusChangeParams{ReportID: report.ID, ClientID: &body.ClientID})
		if err != nil || isRepeat {
			return err
		}
		if !report.IsOpen {
			return newReportClosedError()
		}
		original, err := loadSharedReport(ctx, tx.Queries, body.SharedReportID)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if !original.IsOpen || original.BuildingID != report.BuildingID || original.ID == report.ID {
			return apperr.NewInvalidField("sharedReportId", "report_original_invalid")
		}

		if err := tx.MoveReportSubscriptions(ctx, db.MoveReportSubscriptionsParams{DuplicateID: report.ID, SharedReportID: original.ID}); err != nil {
			return err
		}
		if err := h.publishBoardChange(ctx, tx, report.BuildingID); err != nil {
			return err
		}
		locale, err := tx.GetReporterLocale(ctx, report.ID)
		if err != nil {
			return err
		}
		return h.applyStatusChange(ctx, tx, report, db.SetReportStatusParams{
			Status:        string(api.ReportStatusRejected),
			ClientID:      &body.ClientID,
			Note:          i18n.Translate(lo.FromPtrOr(locale, actor.Locale), "report.duplicate_note", i18n.Params{"title": original.Title}),
			DuplicateOfID: &original.ID,
		})
	})
	return api.CloseDuplicateReport200JSONResponse(updated), err
}

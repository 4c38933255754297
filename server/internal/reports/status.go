package reports

import (
	"context"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

// nextStatuses maps each open status to its successor.
var nextStatuses = map[api.ReportStatus]api.ReportStatus{
	api.ReportStatusSubmitted:    api.ReportStatusAcknowledged,
	api.ReportStatusAcknowledged: api.ReportStatusInProgress,
	api.ReportStatusInProgress:   api.ReportStatusResolved,
}

// ChangeReportStatus moves an open report one step forward, or rejects it with a note.
func (h *Handler) ChangeReportStatus(ctx context.Context, request api.ChangeReportStatusRequestObject) (api.ChangeReportStatusResponseObject, error) {
	body := request.Body
	updated, err := h.updateReportAsStaff(ctx, request.ID, func(tx *postgres.Tx, report lockedReport) error {
		isRepeat, err := tx.HasReportStatusChange(ctx, db.HasReportStatusChangeParams{ReportID: report.ID, ClientID: body.ClientID})
		if err != nil || isRepeat {
			return err
		}
		currentStatus, note := api.ReportStatus(report.Status), strings.TrimSpace(lo.FromPtr(body.Note))
		if expectedStatus := lo.FromPtrOr(body.ExpectedStatus, currentStatus); expectedStatus != currentStatus {
			detail := fmt.Sprintf("the status is %q, not expectedStatus %q", currentStatus, expectedStatus)
			return apperr.NewConflict("report_status_conflict", detail)
		}
		if err := validateStatusTransition(currentStatus, body.Status); err != nil {
			return err
		}
		if body.Status == api.ReportStatusRejected && note == "" {
			return apperr.NewInvalidField("note", "required")
		}
		return h.applyStatusChange(ctx, tx, report, db.SetReportStatusParams{Status: string(body.Status), ClientID: body.ClientID, Note: note})
	})
	return api.ChangeReportStatus200JSONResponse(updated), err
}

func isOpenStatus(status api.ReportStatus) bool {
	return lo.HasKey(nextStatuses, status)
}

func validateStatusTransition(from, to api.ReportStatus) error {
	if isOpenStatus(from) && (to == nextStatuses[from] || to == api.ReportStatusRejected) {
		return nil
	}
	return apperr.NewConflict("report_transition_invalid", fmt.Sprintf("invalid status transition from %q to %q", from, to))
}

// applyStatusChange stores a validated change by the actor, and notifies the reporter and the
// subscribers.
func (h *Handler) applyStatusChange(ctx context.Context, tx *postgres.Tx, report lockedReport, change db.SetReportStatusParams) error {
	change.ID, change.AuthorID, change.Now = report.ID, authz.GetActor(ctx).UserID, h.Now()
	if err := tx.SetReportStatus(ctx, change); err != nil {
		return err
	}
	if err := h.markAlertsRead(ctx, tx, change); err != nil {
		return err
	}

	kind := lo.Ternary(change.DuplicateOfID == nil, "report.status_changed", "report.closed_as_duplicate")
	params := i18n.Params{"status": change.Status, "note": notifications.CreateExcerpt(change.Note)}
	if err := h.notifyReaders(ctx, tx, report, kind, params, collectUserIDs(report.ReporterID)); err != nil {
		return err
	}
	if report.SharedTitle == nil {
		return h.publishPrivateChange(ctx, tx, report.ID)
	}

	boardParams := i18n.Params{"status": change.Status, "title": *report.SharedTitle}
	if err := h.notifySubscribers(ctx, tx, report, "shared_report.status_changed", boardParams, nil); err != nil {
		return err
	}
	return h.publishBoardChange(ctx, tx, report.BuildingID)
}

// markAlertsRead clears the report from the badge of the actor, who has handled it, and from the
// badges of all staff once it is closed.
func (h *Handler) markAlertsRead(ctx context.Context, tx *postgres.Tx, change db.SetReportStatusParams) error {
	userIDs, err := tx.MarkReportAlertsRead(ctx, db.MarkReportAlertsReadParams{
		ReportID: change.ID, Now: change.Now,
		UserID: lo.Ternary(isOpenStatus(api.ReportStatus(change.Status)), &change.AuthorID, nil),
	})
	h.Hub.PublishChanges(tx, userIDs, api.ResourceNotifications, api.ResourceCounts)
	return err
}

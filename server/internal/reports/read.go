package reports

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// GetReport returns a report to its reporter and to the managers of its building.
func (h *Handler) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	report, err := loadReport(ctx, h.Store.Queries, request.ID)
	return api.GetReport200JSONResponse(report), err
}

func loadReport(ctx context.Context, queries *db.Queries, reportID uuid.UUID) (api.Report, error) {
	row, err := queries.GetReport(ctx, db.GetReportParams{ID: reportID, UserID: authz.GetActor(ctx).UserID})
	if err != nil {
		return api.Report{}, err
	}
	report := api.Report{
		ID:                 row.ID,
		ClientID:           row.ClientID,
		Number:             row.Number,
		BuildingID:         row.BuildingID,
		ReporterID:         row.ReporterID,
		Category:           api.ReportCategory(row.Category),
		Location:           row.Location,
		UnitID:             row.UnitID,
		Description:        row.Description,
		PhotoKeys:          row.PhotoKeys,
		Urgent:             row.Urgent,
		Status:             api.ReportStatus(row.Status),
		AssigneeID:         row.AssigneeID,
		VisitStartsAt:      row.VisitStartsAt,
		VisitEndsAt:        row.VisitEndsAt,
		SharedTitle:        row.SharedTitle,
		ExpectedRepairDate: toDate(row.ExpectedRepairDate),
		AffectedCount:      row.AffectedCount,
		DuplicateOfID:      row.DuplicateOfID,
		Fixed:              row.Fixed,
		CreatedAt:          row.CreatedAt,
	}
	err = json.Unmarshal(row.NestedFields, &report)
	return report, err
}

// decodeParticipant reads a result of the SQL function get_report_participant.
func decodeParticipant(encoded []byte) (person *api.Person, err error) {
	if encoded != nil {
		err = json.Unmarshal(encoded, &person)
	}
	return person, err
}

func toDate(date *time.Time) *types.Date {
	if date == nil {
		return nil
	}
	return &types.Date{Time: *date}
}

package reports

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// The values of the column reports.priority.
const (
	priorityClosed = iota
	priorityOpen
	priorityOpenUrgent
)

// numberLabelPattern matches a report number as the app displays it: "No. 214" or "Nr. 214".
var numberLabelPattern = regexp.MustCompile(`(?i)^n[or]\.?\s*(\d+)$`)

type sortKey struct {
	Priority int
	pagination.TimeKey
}

// ListReports returns open urgent reports, then other open ones, then closed ones; each newest first.
func (h *Handler) ListReports(ctx context.Context, request api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	actor, params := authz.GetActor(ctx), request.Params
	staffBuildingIDs, otherBuildingIDs, err := partitionBuildingIDs(actor, params.BuildingID)
	if err != nil {
		return nil, err
	}
	minPriority, maxPriority := getPriorityRange(params)
	page, err := pagination.Parse(params.Cursor, params.Limit, sortKey{maxPriority, pagination.MaxTimeKey})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListReports(ctx, db.ListReportsParams{
		UserID:           actor.UserID,
		StaffBuildingIDs: staffBuildingIDs,
		BuildingIDs:      otherBuildingIDs,
		MinPriority:      minPriority,
		Status:           (*string)(params.Status),
		Urgent:           params.Urgent,
		AssigneeID:       lo.Ternary(lo.FromPtr(params.AssignedToMe), &actor.UserID, nil),
		SearchText:       numberLabelPattern.ReplaceAllString(strings.TrimSpace(lo.FromPtr(params.Q)), "$1"),
		AfterPriority:    lo.Clamp(page.After.Priority, priorityClosed, maxPriority),
		AfterTime:        page.After.Time,
		AfterID:          page.After.ID,
		RowLimit:         page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListReportsRow) sortKey {
		return sortKey{row.Priority, pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}}
	})
	return api.ListReports200JSONResponse{Items: lo.Map(rows, toReportSummary), NextCursor: nextCursor}, err
}

// GetReportCounts counts the open reports of the buildings that the actor manages.
func (h *Handler) GetReportCounts(ctx context.Context, request api.GetReportCountsRequestObject) (api.GetReportCountsResponseObject, error) {
	actor := authz.GetActor(ctx)
	staffBuildingIDs, _, err := partitionBuildingIDs(actor, request.Params.BuildingID)
	if err != nil {
		return nil, err
	}
	counts, err := h.Store.CountOpenReports(ctx, db.CountOpenReportsParams{UserID: actor.UserID, StaffBuildingIDs: staffBuildingIDs})
	return api.GetReportCounts200JSONResponse(counts), err
}

// partitionBuildingIDs splits the actor's buildings, or only buildingID when it is set, into those
// that the actor manages and the others.
func partitionBuildingIDs(actor *authz.Actor, buildingID *uuid.UUID) (staffBuildingIDs, otherBuildingIDs []uuid.UUID, err error) {
	staffBuildingIDs, allBuildingIDs := actor.ListBuildingIDs(authz.StaffRoles...), actor.ListBuildingIDs(authz.AllRoles...)
	if buildingID != nil {
		if err := actor.RequireMember(*buildingID); err != nil {
			return nil, nil, err
		}
		allBuildingIDs = []uuid.UUID{*buildingID}
		staffBuildingIDs = lo.Intersect(staffBuildingIDs, allBuildingIDs)
	}
	return staffBuildingIDs, lo.Without(allBuildingIDs, staffBuildingIDs...), nil
}

// getPriorityRange turns the filters into index bounds, so that a list of open reports never scans
// a building's closed ones.
func getPriorityRange(params api.ListReportsParams) (minPriority, maxPriority int) {
	minPriority, maxPriority = priorityClosed, priorityOpenUrgent
	restrictRange := func(isOpen bool) {
		if isOpen {
			minPriority = priorityOpen
		} else {
			maxPriority = priorityClosed
		}
	}
	if params.Open != nil {
		restrictRange(*params.Open)
	}
	if params.Status != nil {
		restrictRange(isOpenStatus(*params.Status))
	}
	return minPriority, maxPriority
}

func toReportSummary(row db.ListReportsRow, _ int) api.ReportSummary {
	return api.ReportSummary{
		ID:            row.ID,
		ClientID:      row.ClientID,
		Number:        row.Number,
		BuildingID:    row.BuildingID,
		ReporterID:    row.ReporterID,
		Category:      api.ReportCategory(row.Category),
		Location:      row.Location,
		UnitID:        row.UnitID,
		Description:   row.Description,
		PhotoKeys:     row.PhotoKeys,
		Urgent:        row.Urgent,
		Status:        api.ReportStatus(row.Status),
		AssigneeID:    row.AssigneeID,
		SharedTitle:   row.SharedTitle,
		AffectedCount: row.AffectedCount,
		CreatedAt:     row.CreatedAt,
	}
}

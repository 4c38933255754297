package buildings

import (
	"context"
	"encoding/json"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// ListBuildings returns the actor's buildings by name.
func (h *Handler) ListBuildings(ctx context.Context, request api.ListBuildingsRequestObject) (api.ListBuildingsResponseObject, error) {
	params, searchText := request.Params, strings.TrimSpace(lo.FromPtr(request.Params.Q))
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.TextKey{})
	if err != nil {
		return nil, err
	}
	roles := lo.Ternary(lo.FromPtr(params.Managed), []api.Role{api.RolePropertyManager}, authz.AllRoles)
	buildingIDs := authz.GetActor(ctx).ListBuildingIDs(roles...)
	rows, err := h.Store.ListBuildingSummaries(ctx, db.ListBuildingSummariesParams{
		BuildingIDs: buildingIDs, SearchText: searchText,
		AfterName: page.After.Text, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListBuildingSummariesRow) pagination.TextKey {
		return pagination.TextKey{Text: row.Name, ID: row.ID}
	})

	hasTotals := lo.FromPtr(params.Managed) && searchText == "" && lo.FromPtr(params.Cursor) == ""
	if !hasTotals {
		buildingIDs = lo.Map(rows, func(row db.ListBuildingSummariesRow, _ int) uuid.UUID { return row.ID })
	}
	stats, err := h.loadStats(ctx, buildingIDs)
	items := lo.Map(rows, func(row db.ListBuildingSummariesRow, _ int) api.BuildingSummary {
		return api.BuildingSummary{
			ID: row.ID, Name: row.Name, Street: row.Street, TimeZone: row.TimeZone, PhotoKey: row.PhotoKey, Stats: stats[row.ID],
		}
	})
	response := api.ListBuildings200JSONResponse{Items: items, NextCursor: nextCursor}
	if hasTotals {
		response.Totals = sumStats(stats)
	}
	return response, err
}

// GetBuilding returns a building to its members.
func (h *Handler) GetBuilding(ctx context.Context, request api.GetBuildingRequestObject) (api.GetBuildingResponseObject, error) {
	if err := authz.GetActor(ctx).RequireMember(request.ID); err != nil {
		return nil, err
	}
	building, err := h.loadBuilding(ctx, request.ID)
	return api.GetBuilding200JSONResponse(building), err
}

func (h *Handler) loadBuilding(ctx context.Context, buildingID uuid.UUID) (api.Building, error) {
	row, err := h.Store.GetBuildingDetails(ctx, buildingID)
	if err != nil {
		return api.Building{}, err
	}
	stats, err := h.loadStats(ctx, []uuid.UUID{buildingID})
	if err != nil {
		return api.Building{}, err
	}
	building := api.Building{
		ID:                    row.ID,
		Name:                  row.Name,
		Street:                row.Street,
		TimeZone:              row.TimeZone,
		PhotoKey:              row.PhotoKey,
		HouseRules:            row.HouseRules,
		EmergencyInstructions: row.EmergencyInstructions,
		ManagerIds:            row.ManagerIDs,
		Stats:                 stats[buildingID],
	}
	err = json.Unmarshal(row.Contacts, &building.Contacts)
	return building, err
}

// loadStats returns the counts of those of buildingIDs in which the actor is a property manager.
func (h *Handler) loadStats(ctx context.Context, buildingIDs []uuid.UUID) (map[uuid.UUID]*api.BuildingStats, error) {
	managedIDs := lo.Intersect(buildingIDs, authz.GetActor(ctx).ListBuildingIDs(api.RolePropertyManager))
	if len(managedIDs) == 0 {
		return nil, nil
	}
	rows, err := h.Store.ListBuildingStats(ctx, db.ListBuildingStatsParams{BuildingIDs: managedIDs, Now: h.Now()})
	return lo.SliceToMap(rows, func(row db.ListBuildingStatsRow) (uuid.UUID, *api.BuildingStats) {
		return row.ID, &api.BuildingStats{
			UnitCount:       row.UnitCount,
			JoinedUnitCount: row.JoinedUnitCount,
			OpenReportCount: row.OpenReportCount,
			UnusedCodeCount: row.UnusedCodeCount,
		}
	}), err
}

func sumStats(statsByBuilding map[uuid.UUID]*api.BuildingStats) *api.BuildingStats {
	var totals api.BuildingStats
	for _, stats := range statsByBuilding {
		totals.UnitCount += stats.UnitCount
		totals.JoinedUnitCount += stats.JoinedUnitCount
		totals.OpenReportCount += stats.OpenReportCount
		totals.UnusedCodeCount += stats.UnusedCodeCount
	}
	return &totals
}

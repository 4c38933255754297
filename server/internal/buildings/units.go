package buildings

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
	"foyer/internal/unitimport"
)

// ListUnits returns a building's units to its staff, by label.
func (h *Handler) ListUnits(ctx context.Context, request api.ListUnitsRequestObject) (api.ListUnitsResponseObject, error) {
	if err := authz.GetActor(ctx).RequireStaff(request.ID); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.TextKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListBuildingUnits(ctx, db.ListBuildingUnitsParams{
		BuildingID: request.ID, SearchText: strings.TrimSpace(lo.FromPtr(request.Params.Q)),
		AfterLabel: page.After.Text, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListBuildingUnitsRow) pagination.TextKey {
		return pagination.TextKey{Text: row.Label, ID: row.ID}
	})
	units, err := h.loadOccupancies(ctx, rows)
	return api.ListUnits200JSONResponse{Items: units, NextCursor: nextCursor}, err
}

// GetUnit returns a unit to the staff of its building.
func (h *Handler) GetUnit(ctx context.Context, request api.GetUnitRequestObject) (api.GetUnitResponseObject, error) {
	unit, err := h.loadUnit(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetUnit200JSONResponse(unit), authz.GetActor(ctx).RequireStaff(unit.BuildingID)
}

// CreateUnit adds a unit. Labels are unique in a building, in any letter case.
func (h *Handler) CreateUnit(ctx context.Context, request api.CreateUnitRequestObject) (api.CreateUnitResponseObject, error) {
	var unitID uuid.UUID
	err := h.runManagementTx(ctx, request.ID, func(tx *postgres.Tx) (err error) {
		unitID, err = tx.CreateUnit(ctx, db.CreateUnitParams{
			BuildingID: request.ID, ClientID: request.Body.ClientID, Label: unitimport.NormalizeText(request.Body.Label),
		})
		return convertLabelViolation(err)
	})
	if err != nil {
		return nil, err
	}
	unit, err := h.loadUnit(ctx, unitID)
	return api.CreateUnit201JSONResponse(unit), err
}

// UpdateUnit renames a unit.
func (h *Handler) UpdateUnit(ctx context.Context, request api.UpdateUnitRequestObject) (api.UpdateUnitResponseObject, error) {
	unit, err := h.loadUnit(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	unit.Label = unitimport.NormalizeText(request.Body.Label)
	occupantIDs := lo.FlatMap(unit.Occupancies, func(occupancy api.Occupancy, _ int) []uuid.UUID {
		return lo.Map(occupancy.Members, func(member api.Person, _ int) uuid.UUID { return member.ID })
	})
	err = h.runManagementTx(ctx, unit.BuildingID, func(tx *postgres.Tx) error {
		h.Hub.PublishChanges(tx, occupantIDs, api.ResourceMe)
		return convertLabelViolation(tx.RenameUnit(ctx, db.RenameUnitParams{ID: unit.ID, Label: unit.Label}))
	})
	return api.UpdateUnit200JSONResponse(unit), err
}

func (h *Handler) loadUnit(ctx context.Context, unitID uuid.UUID) (api.Unit, error) {
	row, err := h.Store.GetBuildingUnit(ctx, unitID)
	if err != nil {
		return api.Unit{}, err
	}
	units, err := h.loadOccupancies(ctx, []db.ListBuildingUnitsRow{db.ListBuildingUnitsRow(row)})
	return units[0], err
}

// loadOccupancies returns each of units with its open occupancies, the tenancy first.
func (h *Handler) loadOccupancies(ctx context.Context, units []db.ListBuildingUnitsRow) ([]api.Unit, error) {
	rows, err := h.Store.ListOpenOccupancyMembers(ctx, db.ListOpenOccupancyMembersParams{
		UnitIDs: lo.Map(units, func(unit db.ListBuildingUnitsRow, _ int) uuid.UUID { return unit.ID }), Now: h.Now(),
	})
	rowsByUnit := lo.GroupBy(rows, func(row db.ListOpenOccupancyMembersRow) uuid.UUID { return row.UnitID })
	return lo.Map(units, func(unit db.ListBuildingUnitsRow, _ int) api.Unit {
		rowsByOccupancy := lo.PartitionBy(rowsByUnit[unit.ID], func(row db.ListOpenOccupancyMembersRow) uuid.UUID { return row.ID })
		return api.Unit{ID: unit.ID, BuildingID: unit.BuildingID, Label: unit.Label, Occupancies: lo.Map(rowsByOccupancy, toOccupancy)}
	}), err
}

func toOccupancy(rows []db.ListOpenOccupancyMembersRow, _ int) api.Occupancy {
	return api.Occupancy{
		ID:              rows[0].ID,
		Role:            api.UnitRole(rows[0].Role),
		StartedAt:       rows[0].StartedAt,
		UnusedCodeCount: rows[0].UnusedCodeCount,
		Members: lo.FilterMap(rows, func(row db.ListOpenOccupancyMembersRow, _ int) (api.Person, bool) {
			return api.Person{ID: lo.FromPtr(row.UserID), DisplayName: lo.FromPtr(row.DisplayName)}, row.UserID != nil
		}),
	}
}

func convertLabelViolation(err error) error {
	if postgres.IsConstraintViolation(err, "units_label_key") {
		return apperr.NewInvalidField("label", "label_taken")
	}
	return err
}

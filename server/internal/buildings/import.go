package buildings

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/media"
	"foyer/internal/postgres"
	"foyer/internal/unitimport"
)

const sampleUnitLabelCount = 8

// importPlan is the difference between a file and the stored buildings.
type importPlan struct {
	result    api.ImportResult
	buildings db.ImportBuildingsParams
	units     db.ImportUnitsParams
}

// ImportUnits adds the buildings and units of a file that do not exist yet. It saves nothing for a
// preview or when any row has an error.
func (h *Handler) ImportUnits(ctx context.Context, request api.ImportUnitsRequestObject) (api.ImportUnitsResponseObject, error) {
	actor := authz.GetActor(ctx)
	if err := actor.RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	if err := validateTimeZone(request.Params.TimeZone); err != nil {
		return nil, err
	}
	file, err := readImportFile(request.Body)
	if err != nil {
		return nil, err
	}
	if lo.FromPtr(request.Params.Preview) {
		plan, err := planImport(ctx, h.Store.Queries, file)
		return api.ImportUnits200JSONResponse(plan.result), err
	}

	var plan importPlan
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) (err error) {
		if err := tx.LockUnitImport(ctx); err != nil {
			return err
		}
		if plan, err = planImport(ctx, tx.Queries, file); err != nil || len(plan.result.Errors) > 0 {
			return err
		}
		plan.buildings.UserID, plan.buildings.TimeZone, plan.buildings.Now = actor.UserID, request.Params.TimeZone, h.Now()
		if err := tx.ImportBuildings(ctx, plan.buildings); err != nil {
			return err
		}
		plan.result.Saved = true
		h.Hub.PublishChanges(tx, []uuid.UUID{actor.UserID}, api.ResourceMe, api.ResourceBuildings)
		return tx.ImportUnits(ctx, plan.units)
	})
	return api.ImportUnits200JSONResponse(plan.result), err
}

func readImportFile(form *multipart.Reader) (unitimport.Result, error) {
	part, err := media.FindFilePart(form)
	if err != nil {
		return unitimport.Result{}, err
	}
	content, err := io.ReadAll(media.LimitUpload(part, unitimport.MaxFileBytes))
	if err != nil {
		return unitimport.Result{}, err
	}
	file, err := unitimport.Read(content)
	switch {
	case errors.Is(err, unitimport.ErrTooManyRows):
		return file, apperr.NewInvalidField("file", "import_too_many_rows").WithLimit(unitimport.MaxRowCount)
	case errors.Is(err, unitimport.ErrCodePage):
		return file, apperr.NewInvalidField("file", "import_code_page")
	case errors.Is(err, unitimport.ErrNoRows):
		return file, apperr.NewInvalidField("file", "import_empty")
	case err != nil:
		return file, apperr.NewInvalidField("file", "import_unreadable")
	default:
		return file, nil
	}
}

// planImport matches buildings by name and street. A match that the actor does not manage is an
// error: the actor may not add units to it, and creating it again would duplicate it.
func planImport(ctx context.Context, queries *db.Queries, file unitimport.Result) (importPlan, error) {
	rows, err := queries.ListBuildingsByNames(ctx, db.ListBuildingsByNamesParams{
		UserID: authz.GetActor(ctx).UserID,
		Names:  lo.Map(file.Buildings, func(building unitimport.Building, _ int) string { return building.Name }),
	})
	storedBuildings := indexBuildings(rows)

	plan := importPlan{result: api.ImportResult{Buildings: []api.ImportedBuilding{}}}
	for _, building := range file.Buildings {
		stored, exists := storedBuildings[unitimport.NewBuildingKey(building.Name, building.Street)]
		switch {
		case !exists:
			plan.addUnits(plan.addBuilding(building), building, nil, true)
		case stored.IsManaged:
			plan.addUnits(stored.ID, building, stored.UnitLabels, false)
		default:
			file.Errors = append(file.Errors, unitimport.CellError{Position: building.Position, Reason: "building_not_managed"})
		}
	}
	plan.result.Errors = lo.Map(file.Errors, func(cell unitimport.CellError, _ int) api.ImportError {
		return api.ImportError{Row: cell.Row, Column: cell.Column, Reason: cell.Reason, Limit: lo.EmptyableToPtr(cell.Limit)}
	})
	return plan, err
}

// indexBuildings also keys each building by its street up to the first comma, after which a manager
// adds the town for letters. A complete street takes precedence. Among equal keys the last row wins,
// and the query returns managed buildings last.
func indexBuildings(rows []db.ListBuildingsByNamesRow) map[unitimport.BuildingKey]db.ListBuildingsByNamesRow {
	withoutTown := lo.KeyBy(rows, func(row db.ListBuildingsByNamesRow) unitimport.BuildingKey {
		street, _, _ := strings.Cut(row.Street, ",")
		return unitimport.NewBuildingKey(row.Name, strings.TrimSpace(street))
	})
	return lo.Assign(withoutTown, lo.KeyBy(rows, func(row db.ListBuildingsByNamesRow) unitimport.BuildingKey {
		return unitimport.NewBuildingKey(row.Name, row.Street)
	}))
}

func (p *importPlan) addBuilding(building unitimport.Building) uuid.UUID {
	buildingID := uuid.New()
	p.buildings.IDs = append(p.buildings.IDs, buildingID)
	p.buildings.Names = append(p.buildings.Names, building.Name)
	p.buildings.Streets = append(p.buildings.Streets, building.Street)
	p.result.NewBuildingCount++
	return buildingID
}

func (p *importPlan) addUnits(buildingID uuid.UUID, building unitimport.Building, storedLabels []string, isNewBuilding bool) {
	storedLabelSet := lo.KeyBy(storedLabels, strings.ToLower)
	newLabels := lo.Reject(building.UnitLabels, func(label string, _ int) bool { return lo.HasKey(storedLabelSet, strings.ToLower(label)) })
	for _, label := range newLabels {
		p.units.BuildingIDs, p.units.Labels = append(p.units.BuildingIDs, buildingID), append(p.units.Labels, label)
	}
	p.result.BuildingCount++
	p.result.UnitCount += len(building.UnitLabels)
	p.result.NewUnitCount += len(newLabels)
	p.result.Buildings = append(p.result.Buildings, api.ImportedBuilding{
		Name: building.Name, Street: building.Street, IsNew: isNewBuilding,
		UnitCount: len(building.UnitLabels), NewUnitCount: len(newLabels),
		SampleUnitLabels: lo.Slice(building.UnitLabels, 0, sampleUnitLabelCount),
	})
}

package reports

import (
	"context"
	"errors"
	"strings"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/media"
	"foyer/internal/postgres"
)

// minDescriptionLength applies to the trimmed text. Request validation also counts the padding.
const minDescriptionLength = 10

var errClientIDUsed = apperr.NewConflict("client_id_used", "clientId belongs to an earlier report")

// CreateReport submits a report about the actor's own unit or a common area.
func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	actor, body := authz.GetActor(ctx), request.Body
	if err := actor.RequireMember(body.BuildingID); err != nil {
		return nil, err
	}
	isOwnUnit := func(membership authz.Membership) bool {
		return membership.BuildingID == body.BuildingID && membership.UnitID != nil && *membership.UnitID == *body.UnitID
	}
	if body.UnitID != nil && !lo.ContainsBy(actor.Memberships, isOwnUnit) {
		return nil, apperr.NewInvalidField("unitId", "report_unit_invalid")
	}

	var report api.Report
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) (err error) {
		report, err = h.insertReport(ctx, tx, db.CreateReportParams{
			BuildingID:  body.BuildingID,
			ClientID:    body.ClientID,
			Category:    string(body.Category),
			Location:    strings.TrimSpace(body.Location),
			UnitID:      body.UnitID,
			Description: strings.TrimSpace(body.Description),
			PhotoKeys:   body.PhotoKeys,
			Urgent:      lo.FromPtr(body.Urgent),
		})
		return err
	})
	if !errors.Is(err, errClientIDUsed) {
		return api.CreateReport201JSONResponse(report), err
	}

	reportID, err := h.Store.GetReportIDByClientID(ctx, db.GetReportIDByClientIDParams{ReporterID: actor.UserID, ClientID: body.ClientID})
	if err != nil {
		return nil, err
	}
	report, err = loadReport(ctx, h.Store.Queries, reportID)
	return api.CreateReport201JSONResponse(report), err
}

// insertReport stores a report by the actor and alerts the managers. It builds its result from
// params, which saves a query, and returns errClientIDUsed for a repeated request.
func (h *Handler) insertReport(ctx context.Context, tx *postgres.Tx, params db.CreateReportParams) (api.Report, error) {
	if utf8.RuneCountInString(params.Description) < minDescriptionLength {
		return api.Report{}, apperr.NewInvalidField("description", "too_short").WithLimit(minDescriptionLength)
	}
	params.ReporterID, params.Now = authz.GetActor(ctx).UserID, h.Now()
	params.PhotoKeys = lo.CoalesceSliceOrEmpty(params.PhotoKeys)
	row, err := tx.CreateReport(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Report{}, errClientIDUsed
	}
	if err != nil {
		return api.Report{}, err
	}
	photos := media.Attachments{RecordType: api.RecordTypeReport, RecordID: row.ID, Keys: params.PhotoKeys, Field: "photoKeys"}
	if err := h.Media.AttachFiles(ctx, tx, photos); err != nil {
		return api.Report{}, err
	}
	if err := h.alertManagers(ctx, tx, params, row); err != nil {
		return api.Report{}, err
	}

	reporter, err := decodeParticipant(row.Reporter)
	return api.Report{
		ID:          row.ID,
		ClientID:    params.ClientID,
		Number:      row.Number,
		BuildingID:  params.BuildingID,
		ReporterID:  &params.ReporterID,
		Reporter:    reporter,
		Category:    api.ReportCategory(params.Category),
		Location:    params.Location,
		UnitID:      params.UnitID,
		Description: params.Description,
		PhotoKeys:   params.PhotoKeys,
		Urgent:      params.Urgent,
		Status:      api.ReportStatusSubmitted,
		History:     []api.ReportHistoryEntry{{Status: api.ReportStatusSubmitted, ByID: &params.ReporterID, By: reporter, At: row.CreatedAt}},
		CreatedAt:   row.CreatedAt,
	}, err
}

func (h *Handler) alertManagers(ctx context.Context, tx *postgres.Tx, params db.CreateReportParams, row db.CreateReportRow) error {
	h.Hub.PublishChanges(tx, lo.Uniq(append(row.ManagerIDs, params.ReporterID)), api.ResourceReports)

	event := createReportEvent("report.created", reportSubject{
		ID: row.ID, Number: row.Number, BuildingID: params.BuildingID, BuildingName: row.BuildingName,
		Category: params.Category, Location: params.Location, Description: params.Description,
	})
	event.ActorID, event.RecipientIDs = &params.ReporterID, row.ManagerIDs
	event.Urgent, event.Params["urgent"] = params.Urgent, params.Urgent
	if err := h.Notifications.Notify(ctx, tx, event); err != nil || !params.Urgent {
		return err
	}
	return h.scheduleEscalation(ctx, tx, escalationArgs{ReportID: row.ID, EscalationCount: 1})
}

package documents

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

const recentlyOpenedLimit = 20

var folders = []api.DocumentFolder{
	api.DocumentFolderHouseRules, api.DocumentFolderOperatingCosts, api.DocumentFolderMeetingMinutes,
	api.DocumentFolderContracts, api.DocumentFolderOther,
}

// ListDocuments returns the documents of a building that the actor can read, newest first.
func (h *Handler) ListDocuments(ctx context.Context, request api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	actor, params := authz.GetActor(ctx), request.Params
	if err := actor.RequireMember(params.BuildingID); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListDocuments(ctx, db.ListDocumentsParams{
		UserID:           actor.UserID,
		Now:              h.Now(),
		BuildingID:       params.BuildingID,
		IncludesAllUnits: actor.HasRole(params.BuildingID, api.RolePropertyManager),
		UnitIDs:          listUnitIDs(actor),
		Folder:           (*string)(params.Folder),
		SearchText:       strings.TrimSpace(lo.FromPtr(params.Q)),
		AfterTime:        page.After.Time,
		AfterID:          page.After.ID,
		RowLimit:         page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListDocumentsRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.DocumentDetail.UploadedAt, ID: row.DocumentDetail.ID}
	})
	items := lo.Map(rows, func(row db.ListDocumentsRow, _ int) api.Document {
		return toDocument(row.DocumentDetail, row.ReadAt, row.IsNew)
	})
	return api.ListDocuments200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetDocumentOverview returns the counts of all five folders and the actor's recently opened documents.
func (h *Handler) GetDocumentOverview(ctx context.Context, request api.GetDocumentOverviewRequestObject) (api.GetDocumentOverviewResponseObject, error) {
	actor, buildingID := authz.GetActor(ctx), request.Params.BuildingID
	if err := actor.RequireMember(buildingID); err != nil {
		return nil, err
	}
	counts, err := h.Store.CountDocumentsByFolder(ctx, db.CountDocumentsByFolderParams{
		UserID: actor.UserID, Now: h.Now(), BuildingID: buildingID,
		IncludesAllUnits: actor.HasRole(buildingID, api.RolePropertyManager), UnitIDs: listUnitIDs(actor),
	})
	if err != nil {
		return nil, err
	}
	countsByFolder := lo.KeyBy(counts, func(row db.CountDocumentsByFolderRow) string { return row.Folder })
	opened, err := h.Store.ListRecentlyOpenedDocuments(ctx, db.ListRecentlyOpenedDocumentsParams{
		UserID: actor.UserID, Now: h.Now(), BuildingID: buildingID, RowLimit: recentlyOpenedLimit,
	})
	return api.GetDocumentOverview200JSONResponse{
		Folders: lo.Map(folders, func(folder api.DocumentFolder, _ int) api.FolderSummary {
			row := countsByFolder[string(folder)]
			return api.FolderSummary{Folder: folder, DocumentCount: row.DocumentCount, NewCount: row.NewCount}
		}),
		RecentlyOpened: lo.Map(opened, func(row db.ListRecentlyOpenedDocumentsRow, _ int) api.Document {
			return toDocument(row.DocumentDetail, &row.ReadAt, row.IsNew)
		}),
	}, err
}

// GetDocument returns the metadata of one document.
func (h *Handler) GetDocument(ctx context.Context, request api.GetDocumentRequestObject) (api.GetDocumentResponseObject, error) {
	document, err := h.getReadableDocument(ctx, h.Store.Queries, request.ID)
	return api.GetDocument200JSONResponse(document), err
}

// MarkDocumentOpened clears the actor's New marker and moves the document to the top of Recently
// opened. A download does neither, because the app opens a cached file without one.
func (h *Handler) MarkDocumentOpened(ctx context.Context, request api.MarkDocumentOpenedRequestObject) (api.MarkDocumentOpenedResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	rowCount, err := h.Store.MarkDocumentOpened(ctx, db.MarkDocumentOpenedParams{ID: request.ID, UserID: userID, Now: h.Now()})
	if err != nil {
		return nil, err
	}
	if rowCount == 0 {
		return nil, apperr.NewNotFound()
	}
	h.Hub.PublishCommittedChanges([]uuid.UUID{userID}, api.ResourceDocuments)
	// A list opens the file without the detail screen, which would mark the notification read.
	_, err = h.Notifications.MarkNotificationsRead(ctx, api.MarkNotificationsReadRequestObject{
		Body: &api.MarkNotificationsReadRequest{TargetID: &request.ID},
	})
	return api.MarkDocumentOpened204Response{}, err
}

func (h *Handler) serveDocumentFile(w http.ResponseWriter, r *http.Request) {
	document, err := h.getReadableDocument(r.Context(), h.Store.Queries, uuid.MustParse(r.PathValue("id")))
	if err == nil {
		err = h.Media.ServeFile(w, r, document.FileKey)
	}
	if err != nil {
		apperr.WriteProblem(w, r, err)
	}
}

func (h *Handler) getReadableDocument(ctx context.Context, queries *db.Queries, id uuid.UUID) (api.Document, error) {
	row, err := queries.GetDocument(ctx, db.GetDocumentParams{ID: id, UserID: authz.GetActor(ctx).UserID, Now: h.Now()})
	return toDocument(row.DocumentDetail, row.ReadAt, row.IsNew), err
}

func listUnitIDs(actor *authz.Actor) []uuid.UUID {
	return lo.FilterMap(actor.Memberships, func(membership authz.Membership, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(membership.UnitID), membership.UnitID != nil
	})
}

func toDocument(row db.DocumentDetail, openedAt *time.Time, isNew bool) api.Document {
	return api.Document{
		ID:         row.ID,
		BuildingID: row.BuildingID,
		Folder:     api.DocumentFolder(row.Folder),
		Title:      row.Title,
		FileKey:    row.FileKey,
		FileName:   row.FileName,
		MimeType:   row.MimeType,
		SizeBytes:  row.SizeBytes,
		Audience:   api.DocumentAudience(row.Audience),
		UnitID:     row.UnitID,
		UnitLabel:  lo.EmptyableToPtr(row.UnitLabel),
		UnitRoles:  lo.Map(row.UnitRoles, func(role string, _ int) api.UnitRole { return api.UnitRole(role) }),
		IsNew:      isNew,
		OpenedAt:   openedAt,
		UploadedAt: row.UploadedAt,
	}
}

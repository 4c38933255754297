package documents

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/media"
	"foyer/internal/postgres"
)

// CreateDocument publishes an uploaded file and notifies its audience.
func (h *Handler) CreateDocument(ctx context.Context, request api.CreateDocumentRequestObject) (api.CreateDocumentResponseObject, error) {
	actor, body := authz.GetActor(ctx), request.Body
	if err := actor.RequirePropertyManager(body.BuildingID); err != nil {
		return nil, err
	}
	if err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error { return h.insertDocument(ctx, tx, body) }); err != nil {
		return nil, err
	}
	id, err := h.Store.GetDocumentIDByClientID(ctx, db.GetDocumentIDByClientIDParams{UploaderID: actor.UserID, ClientID: body.ClientID})
	if err != nil {
		return nil, err
	}
	document, err := h.getReadableDocument(ctx, h.Store.Queries, id)
	return api.CreateDocument201JSONResponse(document), err
}

// UpdateDocument renames or moves a document, or replaces its file. Only a new file notifies.
func (h *Handler) UpdateDocument(ctx context.Context, request api.UpdateDocumentRequestObject) (api.UpdateDocumentResponseObject, error) {
	id, body := request.ID, request.Body
	err := h.modifyDocument(ctx, id, func(tx *postgres.Tx) error {
		isReplaced, err := tx.UpdateDocument(ctx, db.UpdateDocumentParams{
			ID:      id,
			Title:   lo.EmptyableToPtr(strings.TrimSpace(lo.FromPtr(body.Title))),
			Folder:  (*string)(body.Folder),
			FileKey: body.FileKey,
			Now:     h.Now(),
		})
		if err != nil || body.FileKey == nil || !isReplaced {
			return err
		}
		if err := h.Media.ReplaceFiles(ctx, tx, toAttachments(id, *body.FileKey)); err != nil {
			return err
		}
		return h.notifyAddressees(ctx, tx, kindDocumentReplaced, id, nil)
	})
	if err != nil {
		return nil, err
	}
	document, err := h.getReadableDocument(ctx, h.Store.Queries, id)
	return api.UpdateDocument200JSONResponse(document), err
}

// DeleteDocument deletes a document and its file.
func (h *Handler) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	err := h.modifyDocument(ctx, request.ID, func(tx *postgres.Tx) error {
		if err := tx.DeleteDocument(ctx, request.ID); err != nil {
			return err
		}
		return h.Media.DetachFiles(ctx, tx, request.ID)
	})
	return api.DeleteDocument204Response{}, err
}

// insertDocument does nothing for a repeated clientId.
func (h *Handler) insertDocument(ctx context.Context, tx *postgres.Tx, body *api.CreateDocumentRequest) error {
	target := audience{BuildingID: body.BuildingID, Audience: body.Audience, UnitID: body.UnitID, UnitRoles: body.UnitRoles}
	if err := validateAudience(ctx, tx.Queries, target); err != nil {
		return err
	}
	id, err := tx.CreateDocument(ctx, db.CreateDocumentParams{
		BuildingID: body.BuildingID,
		UploaderID: authz.GetActor(ctx).UserID,
		ClientID:   body.ClientID,
		BatchID:    body.BatchID,
		Folder:     string(body.Folder),
		Title:      strings.TrimSpace(body.Title),
		FileKey:    body.FileKey,
		Audience:   string(body.Audience),
		UnitID:     body.UnitID,
		Now:        h.Now(),
	})
	if isRepeated := errors.Is(err, pgx.ErrNoRows); isRepeated {
		return nil
	}
	if err != nil {
		return err
	}
	if err := h.Media.AttachFiles(ctx, tx, toAttachments(id, body.FileKey)); err != nil {
		return err
	}
	if err := h.addOccupancies(ctx, tx, id, target); err != nil {
		return err
	}
	if err := h.publishDocumentChange(ctx, tx, id); err != nil {
		return err
	}
	return h.notifyAddressees(ctx, tx, lo.Ternary(body.BatchID == nil, kindDocumentPublished, kindBatchPublished), id, body.BatchID)
}

// addOccupancies binds a unit document to the current households, so their successors never see it.
// It opens the occupancy of a household that has no invitation yet.
func (h *Handler) addOccupancies(ctx context.Context, tx *postgres.Tx, documentID uuid.UUID, target audience) error {
	for _, role := range slices.Sorted(slices.Values(target.UnitRoles)) {
		occupancyID, err := tx.EnsureOpenOccupancy(ctx, db.EnsureOpenOccupancyParams{UnitID: *target.UnitID, Role: string(role), Now: h.Now()})
		if err != nil {
			return err
		}
		if err := tx.AddDocumentOccupancy(ctx, db.AddDocumentOccupancyParams{DocumentID: documentID, OccupancyID: occupancyID}); err != nil {
			return err
		}
	}
	return nil
}

// modifyDocument authorizes the actor as a property manager, runs modify in a transaction and
// updates the apps of the document's readers.
func (h *Handler) modifyDocument(ctx context.Context, id uuid.UUID, modify func(*postgres.Tx) error) error {
	document, err := h.getReadableDocument(ctx, h.Store.Queries, id)
	if err != nil {
		return err
	}
	if err := authz.GetActor(ctx).RequirePropertyManager(document.BuildingID); err != nil {
		return err
	}
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := h.publishDocumentChange(ctx, tx, id); err != nil {
			return err
		}
		return modify(tx)
	})
}

func toAttachments(documentID, fileKey uuid.UUID) media.Attachments {
	return media.Attachments{
		RecordType: api.RecordTypeDocument, RecordID: documentID,
		Keys: []uuid.UUID{fileKey}, Field: "fileKey", AllowDocuments: true,
	}
}

package moderation

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

// CreateFlag adds a listing, a message or a member to the property managers' queue.
func (h *Handler) CreateFlag(ctx context.Context, request api.CreateFlagRequestObject) (api.CreateFlagResponseObject, error) {
	insertErr := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error { return h.insertFlag(ctx, tx, request.Body) })
	if insertErr == nil {
		return api.CreateFlag204Response{}, nil
	}
	// A repeated clientId is refused above, as a duplicate or because its target is gone by now.
	isRepeat, err := h.Store.HasFlagWithClientID(ctx, db.HasFlagWithClientIDParams{
		ReporterID: authz.GetActor(ctx).UserID, ClientID: request.Body.ClientID,
	})
	if err != nil || isRepeat {
		return api.CreateFlag204Response{}, err
	}
	return nil, insertErr
}

func (h *Handler) insertFlag(ctx context.Context, tx *postgres.Tx, body *api.CreateFlagRequest) error {
	reporterID := authz.GetActor(ctx).UserID
	target, err := resolveTarget(ctx, tx, reporterID, body)
	if err != nil {
		return err
	}
	if target.subjectID == reporterID {
		return apperr.NewInvalid("flag_own_content", "targetId refers to the caller or to the caller's own content")
	}
	flagID, err := tx.CreateFlag(ctx, db.CreateFlagParams{
		BuildingID: target.buildingID,
		ReporterID: reporterID,
		ClientID:   body.ClientID,
		SubjectID:  target.subjectID,
		ListingID:  target.listingID,
		MessageID:  target.messageID,
		Reason:     string(body.Reason),
		Note:       strings.TrimSpace(lo.FromPtr(body.Note)),
		Now:        h.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return apperr.NewConflict("already_flagged", "the caller has an open flag on targetId")
	}
	if err != nil {
		return err
	}
	return h.notifyReaders(ctx, tx, flagID, target.buildingID, body)
}

// notifyReaders refuses a flag that nobody can read, so that its reporter does not wait for a review.
func (h *Handler) notifyReaders(ctx context.Context, tx *postgres.Tx, flagID, buildingID uuid.UUID, body *api.CreateFlagRequest) error {
	readerIDs, err := tx.ListFlagReaderIDs(ctx, flagID)
	if err != nil {
		return err
	}
	if len(readerIDs) == 0 {
		return apperr.NewConflict("flag_without_reviewer", "the building has no property manager other than the flagged person")
	}
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceFlags, api.ResourceCounts)
	return h.Notifications.Notify(ctx, tx, notifications.Event{
		Kind:         "flag.created",
		Category:     api.NotificationCategorySystem,
		Params:       i18n.Params{"targetType": body.TargetType, "reason": body.Reason},
		RecipientIDs: readerIDs,
		ActorID:      &authz.GetActor(ctx).UserID,
		BuildingID:   &buildingID,
		TargetType:   api.RecordTypeFlag,
		TargetID:     flagID,
		URL:          "/manage/flags",
	})
}

package notices

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// CreateNotice publishes or schedules a copy in each building, all or none, and returns the copy
// in buildingId.
func (h *Handler) CreateNotice(ctx context.Context, request api.CreateNoticeRequestObject) (api.CreateNoticeResponseObject, error) {
	actor, body, now := authz.GetActor(ctx), request.Body, h.Now()
	buildingIDs := lo.Uniq(append([]uuid.UUID{body.BuildingID}, body.AdditionalBuildingIds...))
	for _, buildingID := range buildingIDs {
		if err := actor.RequireStaff(buildingID); err != nil {
			return nil, err
		}
	}
	content, err := normalizeContent(noticeContent{
		Type: body.Type, Title: body.Title, Body: body.Body, Audience: body.Audience, Pinned: body.Pinned,
		StartsAt: body.StartsAt, EndsAt: body.EndsAt, AttachmentIds: body.AttachmentIds, PublishedAt: body.PublishedAt,
	}, now)
	if err != nil {
		return nil, err
	}

	var noticeIDs []uuid.UUID
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		for _, buildingID := range buildingIDs {
			id, err := tx.CreateNotice(ctx, toCreateParams(actor, buildingID, body.ClientID, content, now))
			if isRepeated := errors.Is(err, pgx.ErrNoRows); isRepeated {
				continue
			}
			if err != nil {
				return err
			}
			if err := h.Media.AttachFiles(ctx, tx, toAttachments(id, content)); err != nil {
				return err
			}
			noticeIDs = append(noticeIDs, id)
		}
		return h.announceNotices(ctx, tx, noticeIDs)
	})
	if err != nil {
		return nil, err
	}

	id, err := h.Store.GetNoticeIDByClientID(ctx, db.GetNoticeIDByClientIDParams{
		AuthorID: actor.UserID, ClientID: body.ClientID, BuildingID: body.BuildingID,
	})
	if err != nil {
		return nil, err
	}
	notice, err := h.getReadableNotice(ctx, id)
	return api.CreateNotice201JSONResponse(notice), err
}

func toCreateParams(actor *authz.Actor, buildingID, clientID uuid.UUID, content noticeContent, now time.Time) db.CreateNoticeParams {
	publishedAt := lo.FromPtrOr(content.PublishedAt, now)
	isPropertyManager := actor.HasRole(buildingID, api.RolePropertyManager)
	return db.CreateNoticeParams{
		BuildingID:            buildingID,
		AuthorID:              actor.UserID,
		AuthorRole:            string(lo.Ternary(isPropertyManager, api.RolePropertyManager, api.RoleBuildingManager)),
		ClientID:              clientID,
		Type:                  string(content.Type),
		Title:                 content.Title,
		Body:                  content.Body,
		Audience:              string(content.Audience),
		Pinned:                lo.FromPtr(content.Pinned),
		StartsAt:              content.StartsAt,
		EndsAt:                content.EndsAt,
		AttachmentKeys:        content.AttachmentIds,
		PublishedAt:           publishedAt,
		NotificationPending:   content.PublishedAt != nil,
		AppointmentReminderAt: getReminderTime(content.StartsAt, publishedAt),
		Now:                   now,
	}
}

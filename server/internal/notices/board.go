package notices

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db/board"
	"foyer/internal/pagination"
)

// boardKey is the sort key of the board: pinned first, then newest.
type boardKey struct {
	Pinned bool
	pagination.TimeKey
}

// boardResponse is api.ListNotices200JSONResponse without its buffer, which would be a quarter of the
// memory that the most frequent request allocates.
type boardResponse api.NoticePage

// VisitListNoticesResponse implements api.ListNoticesResponseObject.
func (response boardResponse) VisitListNoticesResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	return runtime.JSONMarshalWrite(w, response)
}

// ListNotices returns a page of the board. Staff also receive the scheduled notices.
func (h *Handler) ListNotices(ctx context.Context, request api.ListNoticesRequestObject) (api.ListNoticesResponseObject, error) {
	actor, params, now := authz.GetActor(ctx), request.Params, h.Now()
	if err := actor.RequireMember(params.BuildingID); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, boardKey{Pinned: true, TimeKey: pagination.MaxTimeKey})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.Board.ListNotices(ctx, board.ListNoticesParams{
		UserID:               actor.UserID,
		BuildingID:           params.BuildingID,
		IncludesOwnerNotices: canReadOwnerNotices(actor, params.BuildingID),
		MaxPublishedAt:       lo.Ternary(actor.IsStaff(params.BuildingID), pagination.MaxTimeKey.Time, now),
		Type:                 (*string)(params.Type),
		SearchText:           strings.TrimSpace(lo.FromPtr(params.Q)),
		AfterPinned:          page.After.Pinned,
		AfterTime:            page.After.Time,
		AfterID:              page.After.ID,
		RowLimit:             page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row *board.ListNoticesRow) boardKey {
		notice := row.NoticeDetail
		return boardKey{Pinned: notice.Pinned, TimeKey: pagination.TimeKey{Time: notice.PublishedAt.UTC(), ID: notice.ID}}
	})
	items := lo.Map(rows, func(row *board.ListNoticesRow, _ int) api.Notice { return toNotice(&row.NoticeDetail, row.IsRead, now) })
	return boardResponse{Items: items, NextCursor: nextCursor}, err
}

// ListAppointments returns the published appointments that have not ended, soonest first.
func (h *Handler) ListAppointments(ctx context.Context, request api.ListAppointmentsRequestObject) (api.ListAppointmentsResponseObject, error) {
	appointments, err := h.getAppointmentPage(ctx, request.Params)
	return api.ListAppointments200JSONResponse(appointments), err
}

// GetBoardSummary returns the unread count and the next appointment of a building.
func (h *Handler) GetBoardSummary(ctx context.Context, request api.GetBoardSummaryRequestObject) (api.GetBoardSummaryResponseObject, error) {
	actor, buildingID := authz.GetActor(ctx), request.Params.BuildingID
	appointments, err := h.getAppointmentPage(ctx, api.ListAppointmentsParams{BuildingID: buildingID, Limit: new(1)})
	if err != nil {
		return nil, err
	}
	var summary api.GetBoardSummary200JSONResponse
	if len(appointments.Items) > 0 {
		summary.NextAppointment = &appointments.Items[0]
	}
	summary.UnreadCount, err = h.Store.Board.CountUnreadBoardNotices(ctx, board.CountUnreadBoardNoticesParams{
		UserID: actor.UserID, BuildingID: buildingID, IncludesOwnerNotices: canReadOwnerNotices(actor, buildingID), Now: h.Now(),
	})
	return summary, err
}

// GetNotice returns one notice without marking it read.
func (h *Handler) GetNotice(ctx context.Context, request api.GetNoticeRequestObject) (api.GetNoticeResponseObject, error) {
	notice, err := h.getReadableNotice(ctx, request.ID)
	return api.GetNotice200JSONResponse(notice), err
}

func (h *Handler) getReadableNotice(ctx context.Context, id uuid.UUID) (api.Notice, error) {
	now := h.Now()
	row, err := h.Store.Board.GetNotice(ctx, board.GetNoticeParams{ID: id, UserID: authz.GetActor(ctx).UserID, Now: now})
	if err != nil {
		return api.Notice{}, err
	}
	return toNotice(&row.NoticeDetail, row.IsRead, now), nil
}

func (h *Handler) getAppointmentPage(ctx context.Context, params api.ListAppointmentsParams) (api.NoticePage, error) {
	actor, now := authz.GetActor(ctx), h.Now()
	if err := actor.RequireMember(params.BuildingID); err != nil {
		return api.NoticePage{}, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.TimeKey{})
	if err != nil {
		return api.NoticePage{}, err
	}
	rows, err := h.Store.Board.ListAppointments(ctx, board.ListAppointmentsParams{
		UserID:               actor.UserID,
		BuildingID:           params.BuildingID,
		IncludesOwnerNotices: canReadOwnerNotices(actor, params.BuildingID),
		Now:                  now,
		AfterTime:            page.After.Time,
		AfterID:              page.After.ID,
		RowLimit:             page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row *board.ListAppointmentsRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.NoticeDetail.StartsAt.UTC(), ID: row.NoticeDetail.ID}
	})
	items := lo.Map(rows, func(row *board.ListAppointmentsRow, _ int) api.Notice {
		return toNotice(&row.NoticeDetail, row.IsRead, now)
	})
	return api.NoticePage{Items: items, NextCursor: nextCursor}, err
}

func canReadOwnerNotices(actor *authz.Actor, buildingID uuid.UUID) bool {
	return actor.HasRole(buildingID, api.RoleOwner) || actor.IsStaff(buildingID)
}

func toNotice(row *board.NoticeDetail, isRead bool, now time.Time) api.Notice {
	notice := api.Notice{
		ID:          row.ID,
		BuildingID:  row.BuildingID,
		Type:        api.NoticeType(row.Type),
		Title:       row.Title,
		Body:        row.Body,
		Audience:    api.NoticeAudience(row.Audience),
		Pinned:      row.Pinned,
		StartsAt:    row.StartsAt,
		EndsAt:      row.EndsAt,
		Attachments: decodeAttachments(row.Attachments),
		Read:        isRead,
		Scheduled:   row.PublishedAt.After(now),
		PublishedAt: row.PublishedAt,
		EditedAt:    row.EditedAt,
		CreatedAt:   row.CreatedAt,
		UpdatedAt:   row.UpdatedAt,
	}
	notice.AttachmentIds = lo.Map(notice.Attachments, func(file api.MediaFile, _ int) uuid.UUID { return file.Key })
	if row.AuthorName != "" {
		notice.AuthorID = row.AuthorID
		notice.Author = &api.Person{ID: *row.AuthorID, DisplayName: row.AuthorName, Role: (*api.Role)(row.AuthorRole)}
	}
	return notice
}

// decodeAttachments reads the JSON that the view notice_details builds in the shape of api.MediaFile.
func decodeAttachments(encoded []byte) []api.MediaFile {
	if encoded == nil {
		return []api.MediaFile{}
	}
	var files []api.MediaFile
	lo.Must0(json.Unmarshal(encoded, &files))
	return files
}

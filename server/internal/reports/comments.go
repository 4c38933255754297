package reports

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/media"
	"foyer/internal/notifications"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListReportComments returns the comments that the actor can read, oldest first.
func (h *Handler) ListReportComments(ctx context.Context, request api.ListReportCommentsRequestObject) (api.ListReportCommentsResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.TimeKey{})
	if err != nil {
		return nil, err
	}
	comments, err := h.loadComments(ctx, db.ListReportCommentsParams{
		ReportID: request.ID, UserID: userID, IncludeInternal: true,
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	if len(comments) == 0 {
		isReadable, err := h.Store.CanReadReport(ctx, db.CanReadReportParams{ReportID: request.ID, UserID: userID})
		if err != nil {
			return nil, err
		}
		if !isReadable {
			return nil, apperr.NewNotFound()
		}
	}
	comments, nextCursor := pagination.Split(page, comments, func(comment api.ReportComment) pagination.TimeKey {
		return pagination.TimeKey{Time: comment.CreatedAt, ID: comment.ID}
	})
	return api.ListReportComments200JSONResponse{Items: comments, NextCursor: nextCursor}, nil
}

// CreateReportComment adds a comment with text, photos or both. Only staff write internal ones.
func (h *Handler) CreateReportComment(ctx context.Context, request api.CreateReportCommentRequestObject) (api.CreateReportCommentResponseObject, error) {
	actor, body := authz.GetActor(ctx), request.Body
	var row db.GetReportCommentByClientIDRow
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		report, err := lockReport(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		params := db.CreateReportCommentParams{
			ReportID: report.ID, AuthorID: actor.UserID, ClientID: body.ClientID, Now: h.Now(),
			Text: strings.TrimSpace(body.Text), PhotoKeys: body.PhotoKeys, Internal: lo.FromPtr(body.Internal),
		}
		if params.Internal && !actor.IsStaff(report.BuildingID) {
			return apperr.NewForbidden("only staff can write an internal comment")
		}
		if params.Text == "" && len(params.PhotoKeys) == 0 {
			return apperr.NewInvalidField("text", "required")
		}
		if err := h.insertComment(ctx, tx, report, params); err != nil {
			return err
		}
		row, err = tx.GetReportCommentByClientID(ctx, db.GetReportCommentByClientIDParams{AuthorID: actor.UserID, ClientID: body.ClientID})
		return err
	})
	if err != nil {
		return nil, err
	}
	comment, err := toComment(db.ListReportCommentsRow(row), 0)
	return api.CreateReportComment201JSONResponse(comment), err
}

// insertComment does nothing for a repeated request.
func (h *Handler) insertComment(ctx context.Context, tx *postgres.Tx, report lockedReport, params db.CreateReportCommentParams) error {
	commentID, err := tx.CreateReportComment(ctx, params)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	photos := media.Attachments{RecordType: api.RecordTypeReportComment, RecordID: commentID, Keys: params.PhotoKeys, Field: "photoKeys"}
	if err := h.Media.AttachFiles(ctx, tx, photos); err != nil {
		return err
	}

	readers, err := tx.ListReportCommentReaders(ctx, db.ListReportCommentReadersParams{ReportID: report.ID, CommentID: commentID})
	if err != nil {
		return err
	}
	readerIDs := lo.Map(readers, func(reader db.ListReportCommentReadersRow, _ int) uuid.UUID { return reader.UserID })
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceReports)

	// A comment reaches the reporter, the assignee and earlier commenters. One that is meant for the
	// staff reaches all of them while nobody is assigned.
	isForStaff := params.Internal || params.AuthorID == lo.FromPtr(report.ReporterID)
	reachesAllReaders := isForStaff && !slices.Contains(readerIDs, lo.FromPtr(report.AssigneeID))
	partyIDs := collectUserIDs(report.ReporterID, report.AssigneeID)
	recipientIDs := lo.FilterMap(readers, func(reader db.ListReportCommentReadersRow, _ int) (uuid.UUID, bool) {
		return reader.UserID, reachesAllReaders || reader.HasCommented || slices.Contains(partyIDs, reader.UserID)
	})
	if params.Internal {
		// Without the text, because the notification outlives the staff role of a manager who is also the reporter.
		return h.notifyReaders(ctx, tx, report, "report.commented_internally", nil, recipientIDs)
	}
	return h.notifyReaders(ctx, tx, report, "report.commented", i18n.Params{"text": notifications.CreateExcerpt(params.Text)}, recipientIDs)
}

func (h *Handler) loadComments(ctx context.Context, params db.ListReportCommentsParams) ([]api.ReportComment, error) {
	rows, err := h.Store.ListReportComments(ctx, params)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(rows, toComment)
}

func toComment(row db.ListReportCommentsRow, _ int) (api.ReportComment, error) {
	comment := row.ReportComment
	author, err := decodeParticipant(row.Author)
	return api.ReportComment{
		ID:        comment.ID,
		ClientID:  comment.ClientID,
		ReportID:  comment.ReportID,
		AuthorID:  comment.AuthorID,
		Author:    author,
		Text:      comment.Text,
		PhotoKeys: comment.PhotoKeys,
		Internal:  comment.Internal,
		CreatedAt: comment.CreatedAt,
	}, err
}

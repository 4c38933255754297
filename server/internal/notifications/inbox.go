package notifications

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// ListNotifications returns the entries whose target the caller can still read, newest first.
func (s *Service) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	actor := authz.GetActor(ctx)
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.Store.ListInboxNotifications(ctx, db.ListInboxNotificationsParams{
		UserID: actor.UserID, UnreadOnly: lo.FromPtr(request.Params.Unread), Now: s.Now(),
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListInboxNotificationsRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.Notification.CreatedAt, ID: row.Notification.ID}
	})
	items := lo.Map(rows, func(row db.ListInboxNotificationsRow, _ int) api.Notification {
		return renderNotification(actor.Locale, row.Notification, row.ActorName)
	})
	return api.ListNotifications200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// MarkNotificationsRead marks one entry, the entries about one record, or all entries.
func (s *Service) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	rowCount, err := s.Store.MarkInboxNotificationsRead(ctx, db.MarkInboxNotificationsReadParams{
		UserID: userID, ID: request.Body.ID, TargetID: request.Body.TargetID, Now: s.Now(),
	})
	if err != nil {
		return nil, err
	}
	if rowCount > 0 {
		s.Hub.PublishCommittedChanges([]uuid.UUID{userID}, api.ResourceNotifications, api.ResourceCounts)
	}
	counts, err := s.loadCounts(ctx, userID)
	return api.MarkNotificationsRead200JSONResponse(counts), err
}

// GetUnreadCounts returns the caller's counts over all of their buildings.
func (s *Service) GetUnreadCounts(ctx context.Context, _ api.GetUnreadCountsRequestObject) (api.GetUnreadCountsResponseObject, error) {
	counts, err := s.loadCounts(ctx, authz.GetActor(ctx).UserID)
	return api.GetUnreadCounts200JSONResponse(counts), err
}

func (s *Service) loadCounts(ctx context.Context, userID uuid.UUID) (api.UnreadCounts, error) {
	row, err := s.Store.GetUnreadCounts(ctx, db.GetUnreadCountsParams{UserID: userID, Now: s.Now()})
	return api.UnreadCounts{
		Notifications:    len(row.UnreadCategories),
		Badge:            len(row.UnreadCategories),
		Reports:          lo.Count(row.UnreadCategories, string(api.NotificationCategoryReport)),
		Listings:         lo.Count(row.UnreadCategories, string(api.NotificationCategoryListing)),
		Articles:         lo.Count(row.UnreadCategories, string(api.NotificationCategoryArticle)),
		Notices:          row.NoticeCount,
		Messages:         row.MessageCount,
		Flags:            row.FlagCount,
		DeletionRequests: row.DeletionRequestCount,
	}, err
}

func renderNotification(locale string, row db.Notification, actorName *string) api.Notification {
	title, body := renderText(locale, row.Kind, row.Params, actorName)
	return api.Notification{
		ID:         row.ID,
		Kind:       row.Kind,
		Category:   api.NotificationCategory(row.Category),
		Urgent:     row.Urgent,
		Title:      title,
		Body:       body,
		URL:        row.URL,
		TargetType: api.RecordType(row.TargetType),
		TargetID:   row.TargetID,
		BuildingID: row.BuildingID,
		Read:       row.ReadAt != nil,
		CreatedAt:  row.CreatedAt,
	}
}

package notifications

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/jobs"
)

const (
	// A notification that could not be delivered within this time stays in the inbox only.
	deliveryLifetime = 72 * time.Hour
	// A delivery counts as late when quiet hours or an outage have delayed it by this much.
	lateDeliveryThreshold = 5 * time.Minute
)

// delivery is an inbox entry with its recipient's state at send time.
type delivery = db.ListDeliverableNotificationsRow

// listDeliveries omits the entries that have expired, were replaced, or are no longer visible.
func (s *Service) listDeliveries(ctx context.Context, notificationIDs ...uuid.UUID) ([]delivery, error) {
	now := s.Now()
	return s.Store.ListDeliverableNotifications(ctx, db.ListDeliverableNotificationsParams{
		IDs: notificationIDs, CreatedAfter: now.Add(-deliveryLifetime), Now: now,
	})
}

func getQueue(isUrgent bool) string {
	if isUrgent {
		return jobs.QueueUrgent
	}
	return jobs.QueueDelivery
}

func isMuted(row delivery) bool {
	return !row.Notification.Urgent && slices.Contains(row.EffectiveNotificationSetting.MutedCategories, row.Notification.Category)
}

// isRedundant reports whether the recipient has read the entry in an open chat, or before a late
// delivery.
func isRedundant(notification db.Notification, now time.Time) bool {
	isMessage := notification.Category == string(api.NotificationCategoryMessage)
	return notification.ReadAt != nil && (isMessage || now.Sub(notification.CreatedAt) > lateDeliveryThreshold)
}

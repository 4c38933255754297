package notifications

import (
	"context"
	"errors"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"foyer/internal/jobs"
	"foyer/internal/push"
)

const (
	pushBatchSize = 100
	// FCM asks for at least 10 s before the first retry, and APNs for 15 min during an outage.
	minRetryDelay = 10 * time.Second
	maxRetryDelay = 15 * time.Minute
)

// sendPushesArgs names entries of one event.
type sendPushesArgs struct {
	NotificationIDs   []uuid.UUID `json:"notificationIds"`
	ReplacesEarlier   bool        `json:"replacesEarlier,omitzero"`
	IgnoresQuietHours bool        `json:"ignoresQuietHours,omitzero"`
	// HeldUntil distinguishes the unique jobs of a push that quiet hours hold more than once.
	HeldUntil time.Time `json:"heldUntil,omitzero"`
}

func (sendPushesArgs) Kind() string { return "send_pushes" }

func createPushJobs(event Event, recipients []recipient, now time.Time) []river.InsertManyParams {
	options := &river.InsertOpts{Queue: getQueue(event.Urgent)}
	if event.PushDelay > 0 {
		options.ScheduledAt = now.Add(event.PushDelay)
	}
	notificationIDs := lo.FilterMap(recipients, func(row recipient, _ int) (uuid.UUID, bool) { return row.ID, row.HasDevice })
	return lo.Map(lo.Chunk(notificationIDs, pushBatchSize), func(batch []uuid.UUID, _ int) river.InsertManyParams {
		return river.InsertManyParams{
			Args: sendPushesArgs{
				NotificationIDs: batch, ReplacesEarlier: event.ReplacesEarlier, IgnoresQuietHours: event.Urgent || event.ignoresQuietHours,
			},
			InsertOpts: options,
		}
	})
}

// sendPushes snoozes its job while a device fails temporarily, until deliveryLifetime has passed.
func (s *Service) sendPushes(ctx context.Context, args sendPushesArgs) error {
	rows, err := s.listDeliveries(ctx, args.NotificationIDs...)
	if err != nil {
		return err
	}
	now := s.Now()
	rows = lo.Reject(rows, func(row delivery, _ int) bool { return isMuted(row) || isRedundant(row.Notification, now) })
	dueRows, err := s.holdDuringQuietHours(ctx, args, rows)
	if err != nil {
		return err
	}

	var retryDelay time.Duration
	for _, localeRows := range lo.GroupBy(dueRows, func(row delivery) string { return row.Locale }) {
		payload := createPayload(localeRows, args.ReplacesEarlier)
		err := s.Push.Send(ctx, lo.Keys(payload.BadgeCounts), payload)
		if retry, ok := errors.AsType[*push.RetryError](err); ok {
			retryDelay = max(retryDelay, retry.MinDelay, computeBackoff(now.Sub(localeRows[0].Notification.CreatedAt)))
		} else if err != nil {
			return err
		}
	}
	if retryDelay > 0 {
		return river.JobSnooze(retryDelay)
	}
	return nil
}

// holdDuringQuietHours schedules new jobs for the rows whose recipient is in quiet hours, and returns
// the other rows.
func (s *Service) holdDuringQuietHours(ctx context.Context, args sendPushesArgs, rows []delivery) ([]delivery, error) {
	var dueRows []delivery
	heldIDs := map[time.Time][]uuid.UUID{}
	for _, row := range rows {
		end, isQuiet := findQuietHoursEnd(row.EffectiveNotificationSetting, row.DeviceTimeZone, s.Now())
		if isQuiet && !args.IgnoresQuietHours {
			heldIDs[end] = append(heldIDs[end], row.Notification.ID)
		} else {
			dueRows = append(dueRows, row)
		}
	}
	for end, notificationIDs := range heldIDs {
		heldArgs := sendPushesArgs{NotificationIDs: notificationIDs, ReplacesEarlier: args.ReplacesEarlier, HeldUntil: end}
		options := &river.InsertOpts{Queue: jobs.QueueDelivery, ScheduledAt: end, UniqueOpts: river.UniqueOpts{ByArgs: true}}
		if _, err := s.Store.Jobs.Insert(ctx, heldArgs, options); err != nil {
			return nil, err
		}
	}
	return dueRows, nil
}

// createPayload renders rows that share an event and a locale.
func createPayload(rows []delivery, replacesEarlier bool) push.Payload {
	notification := rows[0].Notification
	title, body := renderText(rows[0].Locale, notification.Kind, notification.Params, rows[0].ActorName)
	collapseID := notification.EventID
	if replacesEarlier {
		collapseID = uuid.NewSHA1(notification.TargetID, []byte(notification.Kind))
	}
	return push.Payload{
		EventID:     notification.EventID,
		Kind:        notification.Kind,
		Category:    notification.Category,
		Urgent:      notification.Urgent,
		Title:       title,
		Body:        body,
		URL:         notification.URL,
		TargetID:    notification.TargetID,
		BuildingID:  notification.BuildingID,
		CollapseID:  collapseID,
		ExpiresAt:   notification.CreatedAt.Add(deliveryLifetime),
		BadgeCounts: lo.SliceToMap(rows, func(row delivery) (uuid.UUID, int) { return row.Notification.UserID, row.BadgeCount }),
	}
}

// computeBackoff is proportional to the notification's age, so it grows exponentially with the
// number of attempts. It adds up to 20% of jitter.
func computeBackoff(age time.Duration) time.Duration {
	delay := lo.Clamp(age/4, minRetryDelay, maxRetryDelay)
	return delay + rand.N(delay/5)
}

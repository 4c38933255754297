// Package notifications keeps each member's inbox and delivers its entries by socket, push and mail.
package notifications

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/postgres"
)

// Event is something that members are told about.
type Event struct {
	// Kind selects the messages "<Kind>.title" and "<Kind>.body", for example "report.created".
	Kind     string
	Category api.NotificationCategory
	// Params are the values of those messages. They must not contain a member's name, which would
	// outlive an erasure: the messages receive the actor's current name as "actorName".
	Params i18n.Params

	// RecipientIDs may include the actor and users who cannot read the target; both are skipped.
	RecipientIDs []uuid.UUID
	ActorID      *uuid.UUID
	BuildingID   *uuid.UUID

	// A notification is visible while its recipient can read the target record.
	TargetType api.RecordType
	TargetID   uuid.UUID
	// URL is the app route that a tap opens.
	URL string

	// Urgent pushes ignore toggles and quiet hours.
	Urgent bool
	// AlwaysMail sends mail to every confirmed address, also to recipients who have a push device or
	// have turned mail off.
	AlwaysMail bool
	// ReplacesEarlier removes the recipients' earlier entries of this Kind for the same target.
	ReplacesEarlier bool
	// PushDelay postpones the push, so that an open screen can mark the entry read first.
	PushDelay time.Duration

	ignoresQuietHours bool
}

// Notify writes the inbox entries of event and enqueues their delivery in tx, so a rollback notifies
// nobody and a failed send loses nothing. It runs at most two statements for any number of recipients.
func (s *Service) Notify(ctx context.Context, tx *postgres.Tx, event Event) error {
	if len(event.RecipientIDs) == 0 {
		return nil
	}
	params, err := json.Marshal(lo.Assign(event.Params))
	if err != nil {
		return fmt.Errorf("encode Params of kind %q: %w", event.Kind, err)
	}
	now := s.Now()
	recipients, err := tx.CreateNotifications(ctx, db.CreateNotificationsParams{
		EventID:         uuid.New(),
		Kind:            event.Kind,
		Category:        string(event.Category),
		Params:          params,
		RecipientIDs:    event.RecipientIDs,
		ActorID:         event.ActorID,
		BuildingID:      event.BuildingID,
		TargetType:      string(event.TargetType),
		TargetID:        event.TargetID,
		URL:             event.URL,
		Urgent:          event.Urgent,
		ReplacesEarlier: event.ReplacesEarlier,
		Now:             now,
	})
	if err != nil {
		return err
	}

	userIDs := lo.Map(recipients, func(row recipient, _ int) uuid.UUID { return row.UserID })
	s.Hub.PublishChanges(tx, userIDs, api.ResourceNotifications, api.ResourceCounts)
	tx.RunAfterCommit(func() { s.publishNotifications(event, params, now, recipients) })
	return tx.EnqueueJobs(ctx, append(createPushJobs(event, recipients, now), s.createMailJobs(event, recipients)...))
}

// recipient is a new inbox entry, with the channels on which its user can be reached.
type recipient = db.CreateNotificationsRow

// publishNotifications sends the "notification" socket event, which the app shows as a banner.
func (s *Service) publishNotifications(event Event, params []byte, createdAt time.Time, recipients []recipient) {
	for locale, rows := range lo.GroupBy(recipients, func(row recipient) string { return row.Locale }) {
		title, body := renderText(locale, event.Kind, params, rows[0].ActorName)
		for _, row := range rows {
			s.Hub.Publish([]uuid.UUID{row.UserID}, "notification", api.Notification{
				ID: row.ID, Kind: event.Kind, Category: event.Category, Urgent: event.Urgent, Title: title, Body: body,
				URL: event.URL, TargetType: event.TargetType, TargetID: event.TargetID, BuildingID: event.BuildingID,
				CreatedAt: createdAt,
			})
		}
	}
}

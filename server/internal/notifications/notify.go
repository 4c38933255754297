// Package notifications keeps each member's inbox and delivers its entries by socket, push and mail.
package notifications

import (
	"context"
	"encoding/json"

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
	// AlwaysMail also sends mail to recipients who have a push device.
	AlwaysMail bool
	// ReplacesEarlier removes the recipients' earlier entries of this Kind for the same target.
	ReplacesEarlier bool
}

// Notify writes the inbox entries of event in tx, so a rollback notifies nobody.
func (s *Service) Notify(ctx context.Context, tx *postgres.Tx, event Event) error {
	params, err := json.Marshal(lo.Assign(event.Params))
	if err != nil {
		return err
	}
	rows, err := tx.CreateNotifications(ctx, db.CreateNotificationsParams{
		EventID:      uuid.New(),
		Kind:         event.Kind,
		Category:     string(event.Category),
		Params:       params,
		RecipientIDs: event.RecipientIDs,
		ActorID:      event.ActorID,
		BuildingID:   event.BuildingID,
		TargetType:   string(event.TargetType),
		TargetID:     event.TargetID,
		URL:          event.URL,
		Urgent:       event.Urgent,
		Now:          s.Now(),
	})
	if err != nil {
		return err
	}
	userIDs := lo.Map(rows, func(row db.CreateNotificationsRow, _ int) uuid.UUID { return row.UserID })
	s.Hub.PublishChanges(tx, userIDs, api.ResourceNotifications, api.ResourceCounts)
	return nil
}

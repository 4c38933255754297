package reports

import (
	"context"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

// reportSubject is what a notification says about a report to those who can read all of it.
type reportSubject struct {
	ID           uuid.UUID
	Number       int64
	BuildingID   uuid.UUID
	BuildingName string
	Category     string
	Location     string
	Description  string
}

func createReportEvent(kind string, subject reportSubject) notifications.Event {
	return notifications.Event{
		Kind:     kind,
		Category: api.NotificationCategoryReport,
		Params: i18n.Params{
			// A string, because a JSON number of seven digits would be printed with an exponent.
			"number":       strconv.FormatInt(subject.Number, 10),
			"buildingName": subject.BuildingName,
			"category":     subject.Category,
			"location":     subject.Location,
			"description":  notifications.CreateExcerpt(subject.Description),
		},
		BuildingID: &subject.BuildingID,
		TargetType: api.RecordTypeReport,
		TargetID:   subject.ID,
		URL:        "/reports/" + subject.ID.String(),
	}
}

// notifyReaders tells recipientIDs, who can read all of the report, what the actor did.
func (h *Handler) notifyReaders(ctx context.Context, tx *postgres.Tx, report lockedReport, kind string, params i18n.Params, recipientIDs []uuid.UUID) error {
	event := createReportEvent(kind, reportSubject{
		ID: report.ID, Number: report.Number, BuildingID: report.BuildingID, BuildingName: report.BuildingName,
		Category: report.Category, Location: report.Location, Description: report.Description,
	})
	event.Params = lo.Assign(event.Params, params)
	event.ActorID, event.RecipientIDs = &authz.GetActor(ctx).UserID, recipientIDs
	return h.Notifications.Notify(ctx, tx, event)
}

// notifySubscribers tells the subscribers of a shared report, and otherRecipientIDs, what the actor
// did. params must hold nothing but what the board shows.
func (h *Handler) notifySubscribers(ctx context.Context, tx *postgres.Tx, report lockedReport, kind string, params i18n.Params, otherRecipientIDs []uuid.UUID) error {
	subscriberIDs, err := tx.ListReportSubscriberIDs(ctx, report.ID)
	if err != nil {
		return err
	}
	return h.Notifications.Notify(ctx, tx, notifications.Event{
		Kind:         kind,
		Category:     api.NotificationCategoryReport,
		Params:       params,
		RecipientIDs: append(subscriberIDs, otherRecipientIDs...),
		ActorID:      &authz.GetActor(ctx).UserID,
		BuildingID:   &report.BuildingID,
		TargetType:   api.RecordTypeSharedReport,
		TargetID:     report.ID,
		URL:          "/shared-reports/" + report.ID.String(),
	})
}

// publishPrivateChange makes the apps of the reporter and the managers refetch.
func (h *Handler) publishPrivateChange(ctx context.Context, tx *postgres.Tx, reportID uuid.UUID) error {
	readerIDs, err := tx.ListReportReaderIDs(ctx, reportID)
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceReports)
	return err
}

// publishBoardChange makes the apps of all members of the building refetch.
func (h *Handler) publishBoardChange(ctx context.Context, tx *postgres.Tx, buildingID uuid.UUID) error {
	memberIDs, err := tx.ListBuildingUserIDs(ctx, buildingID)
	h.Hub.PublishChanges(tx, memberIDs, api.ResourceReports)
	return err
}

// collectUserIDs drops the references that are unset or belong to an erased account.
func collectUserIDs(references ...*uuid.UUID) []uuid.UUID {
	return lo.FromSlicePtr(lo.Compact(references))
}

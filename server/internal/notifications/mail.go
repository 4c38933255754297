package notifications

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/i18n"
	"foyer/internal/mail"
)

// Pushes have River's default priority of 1, so they do not wait behind a backlog of mail.
const mailPriority = 2

// mailCategories are mailed to a member who has no push device.
var mailCategories = []api.NotificationCategory{
	api.NotificationCategoryAnnouncement,
	api.NotificationCategoryAppointment,
	api.NotificationCategoryDocument,
	api.NotificationCategoryChange,
	api.NotificationCategoryReport,
}

type sendMailArgs struct {
	NotificationID uuid.UUID `json:"notificationId"`
	// IsMandatory ignores the recipient's settings.
	IsMandatory bool `json:"isMandatory,omitzero"`
}

func (sendMailArgs) Kind() string { return "send_notification_mail" }

func (s *Service) createMailJobs(event Event, recipients []recipient) []river.InsertManyParams {
	if !mail.IsEnabled(s.Mail) {
		return nil
	}
	options := &river.InsertOpts{Queue: getQueue(event.Urgent), Priority: mailPriority}
	return lo.FilterMap(recipients, func(row recipient, _ int) (river.InsertManyParams, bool) {
		isFallback := !row.HasDevice && slices.Contains(mailCategories, event.Category)
		args := sendMailArgs{NotificationID: row.ID, IsMandatory: event.AlwaysMail}
		return river.InsertManyParams{Args: args, InsertOpts: options}, row.HasConfirmedEmail && (isFallback || event.AlwaysMail)
	})
}

func (s *Service) sendMail(ctx context.Context, args sendMailArgs) error {
	rows, err := s.listDeliveries(ctx, args.NotificationID)
	if err != nil || len(rows) == 0 {
		return err
	}
	row := rows[0]
	isSuppressed := !row.EffectiveNotificationSetting.MailEnabled || isMuted(row) || isRedundant(row.Notification, s.Now())
	if !row.HasConfirmedEmail || (isSuppressed && !args.IsMandatory) {
		return nil
	}
	err = s.Mail.Send(ctx, s.renderMail(row, args.IsMandatory))
	if mail.IsPermanentFailure(err) {
		return river.JobCancel(err)
	}
	return err
}

func (s *Service) renderMail(row delivery, isMandatory bool) mail.Message {
	title, body := renderText(row.Locale, row.Notification.Kind, row.Notification.Params, row.ActorName)
	params := i18n.Params{
		"title":          title,
		"body":           body,
		"buildingName":   lo.FromPtr(row.BuildingName),
		"unsubscribeUrl": s.createUnsubscribeURL(row.Notification.UserID),
	}
	footerKey := "notification.mail.unsubscribeFooter"
	if isMandatory {
		footerKey = "notification.mail.mandatoryFooter"
	}
	return mail.Message{
		To:      row.Email,
		Subject: i18n.Translate(row.Locale, "notification.mail.subject", params),
		Body:    i18n.Translate(row.Locale, "notification.mail.text", params) + "\n\n" + i18n.Translate(row.Locale, footerKey, params),
	}
}

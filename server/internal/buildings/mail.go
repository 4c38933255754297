package buildings

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/mail"
	"foyer/internal/postgres"
	"foyer/internal/ratelimit"
)

// The address of an e-mail that could not be sent is deleted after this time.
const mailRetentionPeriod = 3 * 24 * time.Hour

var invitationMailRule = ratelimit.Rule{Name: "invitation_mails", Limit: 300, Window: time.Hour}

type sendInvitationMailArgs struct {
	MailID uuid.UUID `json:"mailId"`
}

func (sendInvitationMailArgs) Kind() string { return "send_invitation_mail" }

// MailInvitation enqueues an e-mail with an unused code.
func (h *Handler) MailInvitation(ctx context.Context, request api.MailInvitationRequestObject) (api.MailInvitationResponseObject, error) {
	row, err := h.findInvitation(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	email, err := auth.ParseEmail(request.Body.Email)
	switch {
	case err != nil:
		return nil, err
	case api.InvitationStatus(row.Status) != api.InvitationStatusUnused:
		return nil, apperr.NewConflict("invitation_not_usable", "the status of the code is "+row.Status)
	case !mail.IsEnabled(h.Mail):
		return nil, apperr.NewConflict("invitation_mail_disabled", mail.ErrDisabled.Error())
	}
	if err := h.Limiter.ConsumeAttempt(ctx, invitationMailRule, authz.GetActor(ctx).UserID.String()); err != nil {
		return nil, err
	}
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		mailID, err := tx.CreateInvitationMail(ctx, db.CreateInvitationMailParams{
			InvitationID: request.ID, Email: email, Locale: string(request.Body.Locale), Now: h.Now(),
		})
		if err != nil {
			return err
		}
		return tx.EnqueueJob(ctx, sendInvitationMailArgs{MailID: mailID}, nil)
	})
	return api.MailInvitation204Response{}, err
}

func (h *Handler) sendInvitationMail(ctx context.Context, args sendInvitationMailArgs) error {
	row, err := h.Store.GetInvitationMail(ctx, db.GetInvitationMailParams{ID: args.MailID, Now: h.Now()})
	if err == nil {
		err = h.Mail.Send(ctx, h.composeInvitationMail(row))
	}
	if err != nil && !errors.Is(err, pgx.ErrNoRows) && !mail.IsPermanentFailure(err) {
		return err
	}
	return h.Store.DeleteInvitationMail(ctx, args.MailID)
}

func (h *Handler) composeInvitationMail(row db.GetInvitationMailRow) mail.Message {
	params := i18n.Params{
		"building":   row.BuildingName,
		"street":     row.Street,
		"recipient":  describeRecipient(row.Locale, row.Role, row.UnitLabel),
		"code":       formatCode(row.Code),
		"url":        h.getJoinURL(row.Code),
		"expiryDate": i18n.FormatDate(row.Locale, row.ExpiresAt, row.TimeZone),
	}
	return mail.Message{
		To:      row.Email,
		Subject: i18n.Translate(row.Locale, "invitation.mail.subject", params),
		Body:    i18n.Translate(row.Locale, "invitation.mail.text", params),
	}
}

func (h *Handler) deleteStaleInvitationMails(ctx context.Context) error {
	return h.Store.DeleteStaleInvitationMails(ctx, h.Now().Add(-mailRetentionPeriod))
}

package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/mail"
	"foyer/internal/postgres"
	"foyer/internal/ratelimit"
)

const codeLifetime = 30 * time.Minute

// codePurpose is a value of email_codes.purpose. It also selects the text of the mail.
type codePurpose string

const (
	purposeConfirmation  codePurpose = "confirmation"
	purposePasswordReset codePurpose = "password_reset"
)

var (
	codesPerRecipient     = ratelimit.Rule{Name: "codes_per_recipient", Limit: 5, Window: time.Hour}
	codesPerClientAddress = ratelimit.Rule{Name: "codes_per_client_address", Limit: 50, Window: time.Hour}
)

type sendCodeArgs struct {
	UserID  uuid.UUID   `json:"userId"`
	Purpose codePurpose `json:"purpose"`
}

func (sendCodeArgs) Kind() string { return "send_email_code" }

// InsertOpts ends the retries after about 15 minutes, because a later code would be unexpected.
func (sendCodeArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 6} }

// getLimitSubject gives each purpose its own rate limit counters, separate from those of sign-in.
func (p codePurpose) getLimitSubject(accountKey string) string {
	return string(p) + ":" + accountKey
}

// enqueueCode counts the request against the limit of accountKey and enqueues the mail.
func (h *Handler) enqueueCode(ctx context.Context, accountKey string, args sendCodeArgs) error {
	if !mail.IsEnabled(h.Mail) {
		return apperr.NewConflict("mail_disabled", "this installation cannot send mail")
	}
	if err := h.Limiter.ConsumeAttempt(ctx, codesPerRecipient, args.Purpose.getLimitSubject(accountKey)); err != nil {
		return err
	}
	_, err := h.Store.Jobs.Insert(ctx, args, nil)
	return err
}

// sendCode mails a new code, which replaces the user's previous code for the same purpose.
func (h *Handler) sendCode(ctx context.Context, args sendCodeArgs) error {
	user, err := h.Store.GetActiveUser(ctx, args.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}

	code := auth.GenerateCode()
	err = h.Store.ReplaceEmailCode(ctx, db.ReplaceEmailCodeParams{
		UserID: user.ID, Purpose: string(args.Purpose), CodeHash: h.hashCode(user.Email, code), ExpiresAt: h.Now().Add(codeLifetime),
	})
	if err != nil {
		return err
	}
	keyPrefix := "account.mail." + string(args.Purpose)
	params := i18n.Params{"code": code, "minutes": codeLifetime.Minutes()}
	err = h.Mail.Send(ctx, mail.Message{
		To:      user.Email,
		Subject: i18n.Translate(user.Locale, keyPrefix+".subject", nil),
		Body:    i18n.Translate(user.Locale, keyPrefix+".body", params),
	})
	if mail.IsPermanentFailure(err) {
		return river.JobCancel(err)
	}
	return err
}

// consumeCode deletes the user's code or refuses it. A rollback leaves the code usable.
func (h *Handler) consumeCode(ctx context.Context, tx *postgres.Tx, user db.User, purpose codePurpose, code string) error {
	rowCount, err := tx.ConsumeEmailCode(ctx, db.ConsumeEmailCodeParams{
		UserID: user.ID, Purpose: string(purpose), CodeHash: h.hashCode(user.Email, auth.NormalizeCode(code)), Now: h.Now(),
	})
	if err == nil && rowCount == 0 {
		return newCodeError()
	}
	return err
}

// hashCode binds code to the address that it was sent to. The hash is keyed, because 8 characters
// could be recovered from a plain hash by brute force.
func (h *Handler) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, []byte(h.Settings.JWTSecret))
	mac.Write([]byte("email_code:" + email + ":" + code))
	return mac.Sum(nil)
}

func newCodeError() error {
	return apperr.NewInvalidField("code", "email_code_invalid")
}

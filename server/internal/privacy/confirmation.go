package privacy

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/mail"
	"foyer/internal/postgres"
)

const (
	// An unsent confirmation is deleted after this time.
	confirmationLifetime = 24 * time.Hour
	encryptionKeyBytes   = 32
)

type sendConfirmationArgs struct {
	ConfirmationID uuid.UUID `json:"confirmationId"`
}

func (sendConfirmationArgs) Kind() string { return "send_erasure_confirmation" }

// enqueueConfirmation keeps the user's address, encrypted, until the last mail has been sent. A
// mail outage therefore neither delays the erasure nor leaves the address readable.
func (h *Handler) enqueueConfirmation(ctx context.Context, tx *postgres.Tx, user db.User) error {
	if !mail.IsEnabled(h.Mail) {
		return nil
	}
	confirmationID, err := tx.CreateErasureConfirmation(ctx, db.CreateErasureConfirmationParams{
		EncryptedEmail: h.createEmailCipher().Seal(nil, nil, []byte(user.Email), nil),
		Locale:         user.Locale,
		ExpiresAt:      h.Now().Add(confirmationLifetime),
	})
	if err != nil {
		return err
	}
	return tx.EnqueueJob(ctx, sendConfirmationArgs{ConfirmationID: confirmationID}, nil)
}

func (h *Handler) sendConfirmation(ctx context.Context, args sendConfirmationArgs) error {
	confirmation, err := h.Store.GetErasureConfirmation(ctx, args.ConfirmationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	email, err := h.createEmailCipher().Open(nil, nil, confirmation.EncryptedEmail, nil)
	if err != nil {
		return fmt.Errorf("decrypt the address of confirmation %s: %w", confirmation.ID, err)
	}
	err = h.Mail.Send(ctx, mail.Message{
		To:      string(email),
		Subject: i18n.Translate(confirmation.Locale, "deletion.mail.subject", nil),
		Body:    i18n.Translate(confirmation.Locale, "deletion.mail.body", nil),
	})
	if err != nil && !mail.IsPermanentFailure(err) {
		return err
	}
	return h.Store.DeleteErasureConfirmation(ctx, confirmation.ID)
}

// createEmailCipher cannot fail, because the key length is constant and valid.
func (h *Handler) createEmailCipher() cipher.AEAD {
	key := lo.Must(hkdf.Key(sha256.New, []byte(h.Settings.JWTSecret), nil, "erasure_confirmation", encryptionKeyBytes))
	return lo.Must(cipher.NewGCMWithRandomNonce(lo.Must(aes.NewCipher(key))))
}

package privacy

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/db"
	"foyer/internal/postgres"
)

// eraseAccount runs in one transaction, so an interrupted erasure leaves the request in the queue.
// Jobs delete the file contents and send the confirmation. A repeat does nothing.
func (h *Handler) eraseAccount(ctx context.Context, requestID uuid.UUID) error {
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		user, err := tx.LockUserForErasure(ctx, requestID)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := h.publishChanges(ctx, tx, requestID); err != nil {
			return err
		}
		erasedRecordIDs, err := tx.ListErasedRecordIDs(ctx, user.ID)
		if err != nil {
			return err
		}
		if err := h.deletePrivateFiles(ctx, tx, user.ID, erasedRecordIDs); err != nil {
			return err
		}
		if err := removeMentions(ctx, tx, user, erasedRecordIDs); err != nil {
			return err
		}
		// The foreign keys to users delete the private rows and anonymize the retained ones.
		if err := tx.EraseUser(ctx, db.EraseUserParams{ID: user.ID, Email: user.Email}); err != nil {
			return err
		}
		return h.enqueueConfirmation(ctx, tx, user)
	})
}

// deletePrivateFiles deletes the files of erasedRecordIDs and the user's unattached uploads.
func (h *Handler) deletePrivateFiles(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, erasedRecordIDs []uuid.UUID) error {
	if err := h.Media.DetachFiles(ctx, tx, erasedRecordIDs...); err != nil {
		return err
	}
	uploadedKeys, err := tx.ListUploadedMediaKeys(ctx, userID)
	if err != nil {
		return err
	}
	return h.Media.DeleteUnattachedFiles(ctx, tx, uploadedKeys)
}

// removeMentions redacts the user's name and address in the text of retained records, and deletes
// the notifications that quote a redacted or erased record.
func removeMentions(ctx context.Context, tx *postgres.Tx, user db.User, erasedRecordIDs []uuid.UUID) error {
	pattern := createMentionPattern(user)
	redactedRecordIDs, err := tx.RedactRetainedRecords(ctx, db.RedactRetainedRecordsParams{UserID: user.ID, Pattern: pattern})
	if err != nil {
		return err
	}
	return tx.DeleteErasedNotifications(ctx, db.DeleteErasedNotificationsParams{
		RecordIDs: slices.Concat(erasedRecordIDs, redactedRecordIDs), UserID: user.ID, Pattern: pattern,
	})
}

// createMentionPattern returns a PostgreSQL regular expression that matches the user's address or
// display name, but not inside a longer word.
func createMentionPattern(user db.User) string {
	return fmt.Sprintf(`(?<![[:alnum:]])(?:%s|%s)(?![[:alnum:]])`, regexp.QuoteMeta(user.Email), regexp.QuoteMeta(user.DisplayName))
}

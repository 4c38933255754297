package media

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// Attachments are the files of one record.
type Attachments struct {
	RecordType api.RecordType
	RecordID   uuid.UUID
	Keys       []uuid.UUID
	// Field is the request field that holds Keys; errors name it.
	Field          string
	AllowDocuments bool
}

// AttachFiles makes files readable by the readers of a new record. It refuses a key that the actor
// did not upload with the reason "media_not_found", upon which the app uploads the file again.
func (s *Service) AttachFiles(ctx context.Context, tx *postgres.Tx, attachments Attachments) error {
	keys := lo.Uniq(attachments.Keys)
	if len(keys) == 0 {
		return nil
	}
	kinds, err := tx.LockAttachableMedia(ctx, db.LockAttachableMediaParams{
		Keys: keys, UserID: authz.GetActor(ctx).UserID, RecordID: attachments.RecordID,
	})
	if err != nil {
		return err
	}
	if len(kinds) < len(keys) {
		return apperr.NewInvalidField(attachments.Field, "media_not_found")
	}
	if !attachments.AllowDocuments && slices.Contains(kinds, string(api.MediaKindDocument)) {
		return apperr.NewInvalidField(attachments.Field, "photo_not_jpeg")
	}
	return tx.AttachMedia(ctx, db.AttachMediaParams{
		RecordType: string(attachments.RecordType), RecordID: attachments.RecordID, Keys: keys,
	})
}

// ReplaceFiles is AttachFiles for an edited record. It accepts the files that the record already
// has, whoever uploaded them, and deletes those that are not in attachments.Keys.
func (s *Service) ReplaceFiles(ctx context.Context, tx *postgres.Tx, attachments Attachments) error {
	if err := s.AttachFiles(ctx, tx, attachments); err != nil {
		return err
	}
	detachedKeys, err := tx.DetachMedia(ctx, db.DetachMediaParams{
		RecordIDs: []uuid.UUID{attachments.RecordID}, RetainedKeys: attachments.Keys,
	})
	if err != nil {
		return err
	}
	return s.DeleteUnattachedFiles(ctx, tx, detachedKeys)
}

// DetachFiles deletes the files of deleted records, except those that another record also has.
func (s *Service) DetachFiles(ctx context.Context, tx *postgres.Tx, recordIDs ...uuid.UUID) error {
	detachedKeys, err := tx.DetachMedia(ctx, db.DetachMediaParams{RecordIDs: recordIDs})
	if err != nil {
		return err
	}
	return s.DeleteUnattachedFiles(ctx, tx, detachedKeys)
}

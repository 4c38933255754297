package media

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/gcerrors"

	"foyer/internal/jobs"
	"foyer/internal/postgres"
)

const (
	unattachedUploadRetention = 30 * 24 * time.Hour
	maxKeysPerDeletionJob     = 100
)

type deleteContentsArgs struct {
	Keys []uuid.UUID `json:"keys"`
}

func (deleteContentsArgs) Kind() string { return "delete_file_contents" }

// RegisterJobs adds the package's workers and scheduled tasks.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, s.deleteContents)
	runner.ScheduleTask("delete_orphaned_uploads", "17 3 * * *", s.deleteOrphanedUploads)
}

// DeleteUnattachedFiles deletes those of keys that no record has. A job removes their contents
// after the commit, and retries until the storage has confirmed it.
func (s *Service) DeleteUnattachedFiles(ctx context.Context, tx *postgres.Tx, keys []uuid.UUID) error {
	deletedKeys, err := tx.DeleteUnattachedMedia(ctx, keys)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(deletedKeys, maxKeysPerDeletionJob) {
		if err := tx.EnqueueJob(ctx, deleteContentsArgs{Keys: batch}, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteOrphanedUploads(ctx context.Context) error {
	return s.store.RunInTx(ctx, func(tx *postgres.Tx) error {
		keys, err := tx.ListOrphanedMediaKeys(ctx, s.now().Add(-unattachedUploadRetention))
		if err != nil {
			return err
		}
		return s.DeleteUnattachedFiles(ctx, tx, keys)
	})
}

func (s *Service) deleteContents(ctx context.Context, args deleteContentsArgs) error {
	for _, key := range args.Keys {
		if err := s.deleteContent(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteContent(ctx context.Context, key uuid.UUID) error {
	for _, path := range []string{getOriginalPath(key), getThumbnailPath(key)} {
		if err := s.bucket.Delete(ctx, path); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return err
		}
	}
	return nil
}

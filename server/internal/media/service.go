// Package media stores photos and files, and serves each to those who can read its record.
package media

import (
	"context"
	"runtime"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// A decoded photo and its resized copies take up to 50 MB.
const maxConcurrentDecodeCount = 4

// Service implements the media operations and lets features attach files to their records.
type Service struct {
	store           *postgres.Store
	bucket          *blob.Bucket
	now             func() time.Time
	decodeSemaphore *semaphore.Weighted
}

// NewService returns a service that keeps file contents in bucket.
func NewService(store *postgres.Store, bucket *blob.Bucket, now func() time.Time) *Service {
	decodeCount := min(runtime.GOMAXPROCS(0), maxConcurrentDecodeCount)
	return &Service{store: store, bucket: bucket, now: now, decodeSemaphore: semaphore.NewWeighted(int64(decodeCount))}
}

// OpenFile returns the content of a file. It checks no access.
func (s *Service) OpenFile(ctx context.Context, key uuid.UUID) (*blob.Reader, error) {
	return s.bucket.NewReader(ctx, getOriginalPath(key), nil)
}

func getOriginalPath(key uuid.UUID) string { return "originals/" + key.String() }

func getThumbnailPath(key uuid.UUID) string { return "thumbnails/" + key.String() }

func toMediaFile(row db.MediaFile) api.MediaFile {
	return api.MediaFile{
		Key:       row.Key,
		Kind:      api.MediaKind(row.Kind),
		FileName:  row.FileName,
		MimeType:  row.MimeType,
		SizeBytes: row.SizeBytes,
	}
}

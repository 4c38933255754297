package media

import (
	"context"
	"io"
	"slices"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"gocloud.dev/blob"

	"foyer/internal/apperr"
)

const maxDocumentBytes = 50 << 20

// HTML and SVG are absent because they can contain scripts.
var documentMimeTypes = []string{
	"application/pdf",
	"image/jpeg", "image/png", "image/gif", "image/webp", "image/heic", "image/tiff",
	"application/msword", "application/vnd.ms-excel", "application/vnd.ms-powerpoint",
	"application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	"application/vnd.openxmlformats-officedocument.presentationml.presentation",
	"application/vnd.oasis.opendocument.text",
	"application/vnd.oasis.opendocument.spreadsheet",
	"application/vnd.oasis.opendocument.presentation",
	"text/rtf", "text/plain", "text/csv", "text/tab-separated-values",
}

// storeDocument streams content to the bucket in constant memory.
func (s *Service) storeDocument(ctx context.Context, key uuid.UUID, content io.Reader, detectedType *mimetype.MIME) (storedContent, error) {
	if !slices.ContainsFunc(documentMimeTypes, detectedType.Is) {
		return storedContent{}, apperr.NewInvalidField("file", "file_type_unsupported")
	}
	path := getOriginalPath(key)
	if err := s.bucket.Upload(ctx, path, content, &blob.WriterOptions{ContentType: detectedType.String()}); err != nil {
		return storedContent{}, err
	}
	attributes, err := s.bucket.Attributes(ctx, path)
	if err != nil {
		return storedContent{}, err
	}
	return storedContent{mimeType: detectedType.String(), sizeBytes: attributes.Size}, nil
}

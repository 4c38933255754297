package media

import (
	"context"
	"io"
	"slices"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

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
	sizeBytes, err := s.writeObject(ctx, getOriginalPath(key), detectedType.String(), content)
	return storedContent{mimeType: detectedType.String(), sizeBytes: sizeBytes}, err
}

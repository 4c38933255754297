package media

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

const typeDetectionBytes = 4096

// storedContent describes what was written to the bucket.
type storedContent struct {
	mimeType  string
	sizeBytes int64
}

// UploadMedia stores one file. Only its uploader can read it until it is attached to a record.
func (s *Service) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	part, err := FindFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	content := bufio.NewReaderSize(LimitUpload(part, maxDocumentBytes), typeDetectionBytes)
	header, err := content.Peek(typeDetectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	if len(header) == 0 {
		return nil, apperr.NewInvalidField("file", "file_empty")
	}

	givenName := cmp.Or(lo.FromPtr(request.Params.FileName), part.FileName())
	detectedType := detectFileType(header, givenName)
	defaultKind := lo.Ternary(detectedType.Is(photoMimeType), api.MediaKindPhoto, api.MediaKindDocument)
	kind := lo.FromPtrOr(request.Params.Kind, defaultKind)
	fileName := cmp.Or(givenName, "file"+detectedType.Extension())

	key := uuid.New()
	storeContent := lo.Ternary(kind == api.MediaKindPhoto, s.storePhoto, s.storeDocument)
	stored, err := storeContent(ctx, key, content, detectedType)
	if err != nil {
		return nil, errors.Join(err, s.deleteContent(context.WithoutCancel(ctx), key))
	}

	// The content is stored, so the row is written even if the client has disconnected.
	row, err := s.store.CreateMedia(context.WithoutCancel(ctx), db.CreateMediaParams{
		Key:        key,
		UploaderID: authz.GetActor(ctx).UserID,
		ClientID:   request.Params.ClientID,
		Kind:       string(kind),
		FileName:   norm.NFC.String(fileName),
		MimeType:   stored.mimeType,
		SizeBytes:  stored.sizeBytes,
		Now:        s.now(),
	})
	if isRepeated := row.Key != key; err != nil || isRepeated {
		err = errors.Join(err, s.deleteContent(context.WithoutCancel(ctx), key))
	}
	return api.UploadMedia201JSONResponse(toMediaFile(row)), err
}

// FindFilePart returns the form part named "file".
func FindFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, apperr.NewInvalidField("file", "required")
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// LimitUpload returns a reader that fails with a 413 error after limitBytes, and with another
// client error when the transfer breaks.
func LimitUpload(content io.Reader, limitBytes int64) io.Reader {
	return uploadReader{http.MaxBytesReader(nil, io.NopCloser(content), limitBytes)}
}

type uploadReader struct{ source io.Reader }

func (r uploadReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return byteCount, apperr.NewTooLarge("file_too_large", tooLarge.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return byteCount, err
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, apperr.NewInvalidField("file", "upload_incomplete")
	}
	return byteCount, err
}

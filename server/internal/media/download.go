package media

import (
	"context"
	"mime"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// ServeMedia implements GET /media/{key}.
func (s *Service) ServeMedia(w http.ResponseWriter, r *http.Request) {
	if err := s.ServeFile(w, r, uuid.MustParse(r.PathValue("key"))); err != nil {
		apperr.WriteProblem(w, r, err)
	}
}

// ServeFile streams a file that the actor can read, with ETag and Range support. It has written
// nothing when it returns an error.
func (s *Service) ServeFile(w http.ResponseWriter, r *http.Request, key uuid.UUID) error {
	files, err := s.listReadableFiles(r.Context(), []uuid.UUID{key})
	if err != nil {
		return err
	}
	if len(files) == 0 {
		return apperr.NewNotFound()
	}
	file := files[0]

	path := getOriginalPath(key)
	if r.URL.Query().Get("thumbnail") == "true" && file.Kind == string(api.MediaKindPhoto) {
		path = getThumbnailPath(key)
	}
	content, err := s.bucket.NewReader(r.Context(), path, nil)
	if err != nil {
		return err
	}
	defer content.Close()

	w.Header().Set("Content-Type", file.MimeType)
	w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.FileName}))
	w.Header().Set("Cache-Control", "private, no-cache")
	// The content at a path never changes.
	w.Header().Set("ETag", strconv.Quote(path))
	http.ServeContent(w, r, "", time.Time{}, content)
	return nil
}

// FilterReadableMedia tells the app which of its cached files it may keep.
func (s *Service) FilterReadableMedia(ctx context.Context, request api.FilterReadableMediaRequestObject) (api.FilterReadableMediaResponseObject, error) {
	files, err := s.listReadableFiles(ctx, request.Body.Keys)
	keys := lo.Map(files, func(file db.MediaFile, _ int) uuid.UUID { return file.Key })
	return api.FilterReadableMedia200JSONResponse{Keys: keys}, err
}

func (s *Service) listReadableFiles(ctx context.Context, keys []uuid.UUID) ([]db.MediaFile, error) {
	return s.store.ListReadableMedia(ctx, db.ListReadableMediaParams{
		Keys: keys, UserID: authz.GetActor(ctx).UserID, Now: s.now(),
	})
}

package privacy

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
)

// ExportUserData streams a zip archive with one JSON file per table and the actor's photos.
func (h *Handler) ExportUserData(ctx context.Context, _ api.ExportUserDataRequestObject) (api.ExportUserDataResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	tables, err := h.Store.ExportUserTables(ctx, db.ExportUserTablesParams{UserID: userID, Now: h.Now()})
	if err != nil {
		return nil, err
	}
	photoKeys, err := h.Store.ListExportedPhotoKeys(ctx, db.ListExportedPhotoKeysParams{UserID: userID, Now: h.Now()})
	return archiveResponse(func(archive *zip.Writer) error { return h.writeArchive(ctx, archive, tables, photoKeys) }), err
}

// archiveResponse writes the entries of an archive and closes it.
type archiveResponse func(archive *zip.Writer) error

// VisitExportUserDataResponse aborts the connection on an error. The status has been sent by then,
// so a regular end of the body would make a truncated archive look complete.
func (writeArchive archiveResponse) VisitExportUserDataResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", `attachment; filename="foyer-data.zip"`)
	w.Header().Set("Cache-Control", "no-store")
	if err := writeArchive(zip.NewWriter(w)); err != nil {
		slog.Warn("data export aborted", "error", err)
		panic(http.ErrAbortHandler)
	}
	return nil
}

func (h *Handler) writeArchive(ctx context.Context, archive *zip.Writer, tables []db.ExportUserTablesRow, photoKeys []uuid.UUID) error {
	readme := i18n.Translate(authz.GetActor(ctx).Locale, "export.readme", nil)
	if err := h.writeEntry(archive, "README.txt", zip.Deflate, strings.NewReader(readme)); err != nil {
		return err
	}
	for _, table := range tables {
		if err := h.writeTable(archive, table); err != nil {
			return err
		}
	}
	for _, key := range photoKeys {
		if err := h.writePhoto(ctx, archive, key); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (h *Handler) writeTable(archive *zip.Writer, table db.ExportUserTablesRow) error {
	if table.Records == nil {
		table.Records = []byte("[]")
	}
	var content bytes.Buffer
	if err := json.Indent(&content, table.Records, "", "  "); err != nil {
		return err
	}
	return h.writeEntry(archive, "data/"+table.TableName+".json", zip.Deflate, &content)
}

func (h *Handler) writePhoto(ctx context.Context, archive *zip.Writer, key uuid.UUID) error {
	content, err := h.Media.OpenFile(ctx, key)
	if err != nil {
		return err
	}
	defer content.Close()
	return h.writeEntry(archive, "photos/"+key.String()+".jpg", zip.Store, content)
}

func (h *Handler) writeEntry(archive *zip.Writer, name string, compressionMethod uint16, content io.Reader) error {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: compressionMethod, Modified: h.Now()})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}

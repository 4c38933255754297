package reports_test

import (
	"bytes"
	"compress/zlib"
	"io"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

// extractText inflates the streams of a PDF and reduces their UTF-16 text to ASCII.
func extractText(document []byte) string {
	var text strings.Builder
	for _, stream := range bytes.Split(document, []byte("\nstream\n")) {
		if reader, err := zlib.NewReader(bytes.NewReader(stream)); err == nil {
			text.Write(bytes.ReplaceAll(lo.Must(io.ReadAll(reader)), []byte{0}, nil))
		}
	}
	return text.String()
}

func countImages(document []byte) int {
	return bytes.Count(document, []byte("/Subtype /Image"))
}

// uploadDistinctPhotos varies the width, because a PDF stores equal images once.
func uploadDistinctPhotos(uploader *servertest.Member, photoCount int) []uuid.UUID {
	return lo.Times(photoCount, func(index int) uuid.UUID {
		return servertest.Decode[api.MediaFile](uploader.PostFile("/media", "photo.jpg", fixture.CreateJPEG(32+index, 48))).Key
	})
}

func TestReportPDFContainsPhotosHistoryAndLocalTimes(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident, func(request *api.CreateReportRequest) { request.PhotoKeys = uploadDistinctPhotos(b.resident, 2) })
	changeStatus(b.buildingManager, report, api.ReportStatusAcknowledged, "Mechanic is booked").RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/visit", visit).RequireSuccess()

	document := b.resident.Get(getPath(report) + "/pdf").Body

	assert.Equal(t, 2, countImages(document))
	text := extractText(document)
	for _, expected := range []string{"Damage report 1", report.Description, "Resident 3A", "Mechanic is booked", "Thu, 12 Jan 2090, 14:00"} {
		assert.Contains(t, text, expected)
	}
}

func TestReportPDFOmitsInternalCommentsForEveryReader(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	comment := internalComment
	comment.PhotoKeys = uploadDistinctPhotos(b.buildingManager, 1)
	postComment(b.buildingManager, report, comment).RequireSuccess()
	postComment(b.buildingManager, report, publicComment).RequireSuccess()

	for _, reader := range []*servertest.Member{b.resident, b.buildingManager} {
		document := reader.Get(getPath(report) + "/pdf").Body
		assert.Contains(t, extractText(document), publicComment.Text)
		assert.NotContains(t, extractText(document), internalComment.Text)
		assert.Zero(t, countImages(document))
	}
}

func TestReportPDFLimitsThePhotoCount(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	for _, photoKeys := range lo.Chunk(uploadDistinctPhotos(b.resident, 32), 3) {
		postComment(b.resident, report, api.CreateReportCommentRequest{PhotoKeys: photoKeys}).RequireSuccess()
	}

	document := b.resident.Get(getPath(report) + "/pdf").Body

	assert.Equal(t, 30, countImages(document))
	assert.Contains(t, extractText(document), "More photos are in the app.")
}

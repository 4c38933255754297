package media_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

func createUploader(t *testing.T) (*servertest.Server, *servertest.Member) {
	server := servertest.CreateServer(t)
	return server, server.CreateBuilding().CreateResident("1A")
}

// insertExifOrientation adds an APP1 segment whose only tag is the orientation.
func insertExifOrientation(photo []byte, orientation byte) []byte {
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0},
	)
	return slices.Concat(photo[:2], []byte{0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif, photo[2:])
}

func uploadAndDownload(member *servertest.Member, photo []byte, query string) []byte {
	file := servertest.Decode[api.MediaFile](member.PostFile("/media", "photo.jpg", photo))
	return member.Get("/media/" + file.Key.String() + query).Body
}

func findDarkestCorner(photo image.Image) image.Point {
	last := photo.Bounds().Max.Sub(image.Pt(1, 1))
	getBrightness := func(point image.Point) int {
		red, green, _, _ := photo.At(point.X, point.Y).RGBA()
		return int(red + green)
	}
	corners := []image.Point{{}, {X: last.X}, {Y: last.Y}, last}
	return slices.MinFunc(corners, func(a, b image.Point) int { return getBrightness(a) - getBrightness(b) })
}

func TestUploadAppliesEachExifOrientation(t *testing.T) {
	_, resident := createUploader(t)
	expectedCorners := map[byte]image.Point{
		1: {0, 0}, 2: {63, 0}, 3: {63, 31}, 4: {0, 31}, 5: {0, 0}, 6: {31, 0}, 7: {31, 63}, 8: {0, 63},
	}
	for orientation, expected := range expectedCorners {
		stored := uploadAndDownload(resident, insertExifOrientation(fixture.CreateJPEG(64, 32), orientation), "")

		photo, err := jpeg.Decode(bytes.NewReader(stored))
		require.NoError(t, err)
		assert.Equal(t, expected, findDarkestCorner(photo), "orientation %d", orientation)
		assert.Equal(t, orientation >= 5, photo.Bounds().Dy() == 64, "orientation %d", orientation)
	}
}

func TestUploadRemovesMetadata(t *testing.T) {
	_, resident := createUploader(t)

	stored := uploadAndDownload(resident, insertExifOrientation(fixture.CreateJPEG(64, 32), 1), "")

	assert.NotContains(t, string(stored), "Exif")
}

func TestUploadCreatesThumbnail(t *testing.T) {
	_, resident := createUploader(t)

	thumbnail, err := jpeg.DecodeConfig(bytes.NewReader(uploadAndDownload(resident, fixture.CreateJPEG(2048, 1024), "?thumbnail=true")))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(512, 256), image.Pt(thumbnail.Width, thumbnail.Height))
}

func TestUploadRejectsInvalidPhoto(t *testing.T) {
	_, resident := createUploader(t)
	valid := fixture.CreateJPEG(640, 480)
	for expectedReason, content := range map[string][]byte{
		"file_empty":       {},
		"photo_not_jpeg":   fixture.CreatePDF("Title", ""),
		"photo_corrupt":    valid[:len(valid)/2],
		"photo_dimensions": fixture.CreateJPEG(2049, 8),
		"file_too_large":   slices.Concat(valid, make([]byte, 5<<20)),
	} {
		assert.Equal(t, expectedReason, resident.PostFile("/media?kind=photo", "photo.jpg", content).GetProblem().Reason)
	}
}

func TestRepeatedUploadIsStoredOnce(t *testing.T) {
	server, resident := createUploader(t)
	path := "/media?clientId=" + uuid.NewString()
	expected := servertest.Decode[api.MediaFile](resident.PostFile(path, "photo.jpg", fixture.CreateJPEG(64, 32)))

	actual := servertest.Decode[api.MediaFile](resident.PostFile(path, "photo.jpg", fixture.CreateJPEG(64, 32)))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 2, server.CountStoredFiles())
}

func TestUnattachedUploadIsHiddenFromOtherMembers(t *testing.T) {
	building := servertest.CreateServer(t).CreateBuilding()
	key := building.CreateResident("1A").UploadPhoto()

	assert.Equal(t, http.StatusNotFound, building.CreatePropertyManager().Get("/media/"+key.String()).Status)
}

func TestUnattachedUploadIsDeletedAfter30Days(t *testing.T) {
	server, resident := createUploader(t)
	resident.UploadPhoto()
	server.Clock.Advance(30 * 24 * time.Hour)

	server.RunScheduledTasks()

	assert.Zero(t, server.CountStoredFiles())
}

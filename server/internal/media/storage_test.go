package media_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/app"
	"foyer/internal/media"
	"foyer/internal/servertest"
)

func createDirectoryUploader(t *testing.T) (directory string, member *servertest.Member) {
	directory = t.TempDir()
	server := servertest.CreateServer(t, func(options *app.Options) { options.Bucket = lo.Must(media.OpenDirectoryBucket(directory)) })
	return directory, server.CreateBuilding().CreateResident("1A")
}

func listStoredPaths(directory string) []string {
	return lo.Must(filepath.Glob(filepath.Join(directory, "*", "*")))
}

func TestDirectoryBucketStoresDocumentAsOneFile(t *testing.T) {
	directory, member := createDirectoryUploader(t)
	expected := []byte("House rules")

	file := servertest.Decode[api.MediaFile](member.PostFile("/media", "rules.txt", expected))

	path := filepath.Join(directory, "originals", file.Key.String())
	require.Equal(t, []string{path}, listStoredPaths(directory))
	assert.Equal(t, expected, lo.Must(os.ReadFile(path)))
	assert.Equal(t, int64(len(expected)), file.SizeBytes)
}

func TestDirectoryBucketKeepsNoPartOfRefusedUpload(t *testing.T) {
	directory, member := createDirectoryUploader(t)

	response := member.PostFile("/media", "large.txt", bytes.Repeat([]byte("a"), 50<<20+1))

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
	assert.Empty(t, listStoredPaths(directory))
}

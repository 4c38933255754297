package privacy_test

import (
	"archive/zip"
	"bytes"
	"io"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

// downloadExport returns the content of each file in member's archive by its path.
func (f *fixture) downloadExport(member *servertest.Member) map[string]string {
	response := member.Get("/me/export")
	response.RequireSuccess()
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(f.t, err)

	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(f.t, err)
		files[file.Name] = string(content)
	}
	return files
}

func TestExportCoversEveryTableThatReferencesUsers(t *testing.T) {
	f := createFixture(t)
	f.createDataInEveryFeature()

	files := f.downloadExport(f.resident)

	for _, table := range append(f.listUserTables(), "users") {
		assert.Contains(t, files["data/"+table+".json"], f.resident.ID.String(), "table %s is missing from ExportUserTables", table)
	}
}

func TestExportOmitsCredentialsAndSearchVectors(t *testing.T) {
	f := createFixture(t)
	f.createDataInEveryFeature()

	for path, content := range f.downloadExport(f.resident) {
		assert.NotRegexp(t, `"(\w+_hash|\w+_vector|token|code)":`, content, path)
	}
}

func TestExportOmitsRowsOfOtherUsers(t *testing.T) {
	f := createFixture(t)
	f.createDataInEveryFeature()

	for path, content := range f.downloadExport(f.building.CreateResident("3C")) {
		assert.NotContains(t, content, f.resident.ID.String(), path)
		assert.NotContains(t, path, "photos/")
	}
}

func TestExportOmitsFlagsBlocksAndInternalCommentsAboutUser(t *testing.T) {
	f := createFixture(t)
	createFlag(f.neighbor, "listing", f.createListing(f.resident, "Bicycle"))
	f.neighbor.Put("/blocks/"+f.resident.ID.String(), nil).RequireSuccess()
	createRecord(f.manager, f.createReport(f.resident, "The pipe is leaking")+"/comments", jsonObject{"text": "Check the lease", "internal": true})

	files := f.downloadExport(f.resident)

	for _, path := range []string{"data/flags.json", "data/blocks.json", "data/report_comments.json"} {
		assert.Equal(t, "[]", files[path], path)
	}
}

func TestExportOmitsStaffContentAfterRemoval(t *testing.T) {
	f := createFixture(t)
	author := f.building.CreatePropertyManager()
	f.createStaffContent(author)

	f.manager.Delete("/memberships/" + author.Membership.ID.String()).RequireSuccess()

	for path, content := range f.downloadExport(author) {
		assert.NotContains(t, content, "Greetings", path)
	}
}

func TestExportContainsOwnPhotosAfterRemoval(t *testing.T) {
	f := createFixture(t)
	key := servertest.Decode[api.Report](f.resident.Get(f.createReport(f.resident, "The pipe is leaking"))).PhotoKeys[0].String()
	expected := string(f.resident.Get("/media/" + key).Body)

	f.manager.Delete("/memberships/" + f.resident.Membership.ID.String()).RequireSuccess()

	assert.Equal(t, expected, f.downloadExport(f.resident)["photos/"+key+".jpg"])
}

func TestExportAbortsTransferWhenStorageFails(t *testing.T) {
	f := createFixture(t)
	require.NoError(t, f.Bucket.Delete(t.Context(), "originals/"+f.resident.UploadPhoto().String()))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.URL+"/me/export", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+f.resident.GetSession().AccessToken)

	response, err := http.DefaultClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		_, err = io.ReadAll(response.Body)
	}

	assert.Error(t, err)
}

package documents_test

import (
	"mime"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
)

func TestListDocumentsPagesOneFolderNewestFirst(t *testing.T) {
	building := createTestBuilding(t)
	for _, title := range []string{"2024", "2025", "2026"} {
		building.createDocument(title, withFolder(api.DocumentFolderContracts))
	}
	building.createDocument("Elsewhere")

	first := building.getPage(building.resident, "&folder=contracts&limit=2")

	assert.Equal(t, []string{"2026", "2025"}, getTitles(first.Items))
	assert.Equal(t, []string{"2024"}, building.listTitles(building.resident, "&folder=contracts&cursor="+*first.NextCursor))
}

func TestSearchMatchesTitlePrefixWithoutAccents(t *testing.T) {
	building := createTestBuilding(t)
	building.createDocument("Übergabeprotokoll")
	building.createDocument("Hausordnung")

	assert.Equal(t, []string{"Übergabeprotokoll"}, building.listTitles(building.resident, "&q=uberg"))
}

func TestOverviewCountsOnlyReadableDocuments(t *testing.T) {
	building := createTestBuilding(t)
	markOpened(building.resident, building.createDocument("Opened"))
	building.createDocument("Unopened")
	building.createDocument("Minutes", withFolder(api.DocumentFolderMeetingMinutes), withAudience(api.DocumentAudienceOwners))

	assert.Equal(t, []api.FolderSummary{
		{Folder: api.DocumentFolderHouseRules},
		{Folder: api.DocumentFolderOperatingCosts},
		{Folder: api.DocumentFolderMeetingMinutes},
		{Folder: api.DocumentFolderContracts},
		{Folder: api.DocumentFolderOther, DocumentCount: 2, NewCount: 1},
	}, building.getOverview(building.resident).Folders)
}

func TestRecentlyOpenedIsOrderedByTheMembersLastOpening(t *testing.T) {
	building := createTestBuilding(t)
	first, second := building.createDocument("First"), building.createDocument("Second")
	markOpened(building.owner, building.createDocument("Third"))

	for _, document := range []api.Document{first, second, first} {
		markOpened(building.resident, document)
	}

	assert.Equal(t, []string{"First", "Second"}, getTitles(building.getOverview(building.resident).RecentlyOpened))
}

func TestDocumentIsNewFor30DaysExceptToItsUploader(t *testing.T) {
	building := createTestBuilding(t)
	document := building.createDocument("Rules")
	assert.False(t, document.IsNew)

	building.server.Clock.Advance(29 * 24 * time.Hour)
	assert.True(t, getDocument(building.resident, document).IsNew)

	building.server.Clock.Advance(2 * 24 * time.Hour)
	assert.False(t, getDocument(building.resident, document).IsNew)
}

func TestDownloadKeepsFileNameInAnyScript(t *testing.T) {
	building := createTestBuilding(t)
	const title = "Übergabe 契約 договор"

	response := building.resident.Get(getDocumentPath(building.createDocument(title)) + "/file")

	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	require.NoError(t, err)
	assert.Equal(t, title+".txt", parameters["filename"])
}

func TestDownloadSupportsRange(t *testing.T) {
	building := createTestBuilding(t)
	path := getDocumentPath(building.createDocument("House rules")) + "/file"

	response := building.resident.SendRequest(http.MethodGet, path, map[string]string{"Range": "bytes=6-"}, nil)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "rules", string(response.Body))
}

func TestETagMatchesUntilTheFileIsReplaced(t *testing.T) {
	building := createTestBuilding(t)
	document := building.createDocument("Rules")
	path := getDocumentPath(document) + "/file"
	headers := map[string]string{"If-None-Match": building.resident.Get(path).Header.Get("ETag")}
	assert.Equal(t, http.StatusNotModified, building.resident.SendRequest(http.MethodGet, path, headers, nil).Status)

	building.replaceFile(document, "Second version")

	assert.Equal(t, "Second version", string(building.resident.SendRequest(http.MethodGet, path, headers, nil).Body))
}

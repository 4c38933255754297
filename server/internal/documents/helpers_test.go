package documents_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

// testBuilding has a property manager, and a resident and an owner of the same unit 1A.
type testBuilding struct {
	*servertest.Building
	server                   *servertest.Server
	manager, resident, owner *servertest.Member
}

type documentOption func(*api.CreateDocumentRequest)

func createTestBuilding(t *testing.T) testBuilding {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	return testBuilding{
		Building: building, server: server,
		manager: building.CreatePropertyManager(), resident: building.CreateResident("1A"), owner: building.CreateOwner("1A"),
	}
}

func uploadText(member *servertest.Member, fileName, content string) uuid.UUID {
	return servertest.Decode[api.MediaFile](member.PostFile("/media", fileName, []byte(content))).Key
}

// createRequest uploads a text file whose content is title.
func (b testBuilding) createRequest(title string, options ...documentOption) api.CreateDocumentRequest {
	request := api.CreateDocumentRequest{
		ClientID: uuid.New(), BuildingID: b.ID, Folder: api.DocumentFolderOther, Title: title,
		FileKey: uploadText(b.manager, title+".txt", title), Audience: api.DocumentAudienceAll,
	}
	for _, applyOption := range options {
		applyOption(&request)
	}
	return request
}

func (b testBuilding) createDocument(title string, options ...documentOption) api.Document {
	return servertest.Decode[api.Document](b.manager.Post("/documents", b.createRequest(title, options...)))
}

func (b testBuilding) getPage(member *servertest.Member, query string) api.DocumentPage {
	return servertest.Decode[api.DocumentPage](member.Get("/documents?buildingId=" + b.ID.String() + query))
}

func (b testBuilding) listTitles(member *servertest.Member, query string) []string {
	return getTitles(b.getPage(member, query).Items)
}

func (b testBuilding) getOverview(member *servertest.Member) api.DocumentOverview {
	return servertest.Decode[api.DocumentOverview](member.Get("/documents/overview?buildingId=" + b.ID.String()))
}

func withAudience(audience api.DocumentAudience) documentOption {
	return func(request *api.CreateDocumentRequest) { request.Audience = audience }
}

func withUnit(unitID *uuid.UUID, roles ...api.UnitRole) documentOption {
	return func(request *api.CreateDocumentRequest) {
		request.Audience, request.UnitID, request.UnitRoles = api.DocumentAudienceUnit, unitID, roles
	}
}

func withFolder(folder api.DocumentFolder) documentOption {
	return func(request *api.CreateDocumentRequest) { request.Folder = folder }
}

func withBatch(batchID uuid.UUID) documentOption {
	return func(request *api.CreateDocumentRequest) { request.BatchID = &batchID }
}

func getDocumentPath(document api.Document) string { return "/documents/" + document.ID.String() }

func getDocument(member *servertest.Member, document api.Document) api.Document {
	return servertest.Decode[api.Document](member.Get(getDocumentPath(document)))
}

func markOpened(member *servertest.Member, document api.Document) {
	member.Post(getDocumentPath(document)+"/opened", nil).RequireSuccess()
}

func filterReadableKeys(member *servertest.Member, keys ...uuid.UUID) []uuid.UUID {
	return servertest.Decode[api.MediaKeys](member.Post("/media/readable", api.MediaKeys{Keys: keys})).Keys
}

func getTitles(documents []api.Document) []string {
	return lo.Map(documents, func(document api.Document, _ int) string { return document.Title })
}

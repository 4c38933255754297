package documents_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func (b testBuilding) updateDocument(document api.Document, request api.UpdateDocumentRequest) api.Document {
	return servertest.Decode[api.Document](b.manager.Patch(getDocumentPath(document), request))
}

func (b testBuilding) replaceFile(document api.Document, content string) api.Document {
	return b.updateDocument(document, api.UpdateDocumentRequest{FileKey: new(uploadText(b.manager, "replacement.txt", content))})
}

func (b testBuilding) createDocumentsConcurrently(requests ...api.CreateDocumentRequest) {
	responses := parallel.Times(len(requests), func(index int) *servertest.Response { return b.manager.Post("/documents", requests[index]) })
	for _, response := range responses {
		response.RequireSuccess()
	}
}

func TestConcurrentRepeatsCreateAndNotifyOnce(t *testing.T) {
	building := createTestBuilding(t)
	request := building.createRequest("Rules")

	building.createDocumentsConcurrently(request, request, request)

	assert.Equal(t, []string{"Rules"}, building.listTitles(building.resident, ""))
	assert.Equal(t, []string{"document.published"}, building.resident.ListNotificationKinds())
}

func TestUnitDocumentNotifiesOnlyTheAddressedHousehold(t *testing.T) {
	building := createTestBuilding(t)
	others := []*servertest.Member{building.owner, building.manager, building.CreatePropertyManager(), building.CreateResident("2B")}

	document := building.createDocument("Lease", withUnit(building.resident.Membership.UnitID, api.UnitRoleResident))

	assert.Equal(t, new("1A"), document.UnitLabel)
	assert.Equal(t, []string{"document.published"}, building.resident.ListNotificationKinds())
	for _, member := range others {
		assert.Empty(t, member.ListNotificationKinds())
	}
}

func TestOwnerDocumentSendsNothingToResidentsOrBuildingManagers(t *testing.T) {
	building := createTestBuilding(t)
	ownerSocket := building.owner.OpenSocket()
	otherSockets := []*servertest.Socket{building.resident.OpenSocket(), building.CreateBuildingManager().OpenSocket()}

	building.createDocument("Minutes", withAudience(api.DocumentAudienceOwners))

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](ownerSocket, "changed").Resources, api.ResourceDocuments)
	for _, socket := range otherSockets {
		assert.Empty(t, socket.DrainEvents())
	}
}

func TestBatchNotifiesEachMemberOnce(t *testing.T) {
	building := createTestBuilding(t)
	batch := withBatch(uuid.New())
	building.createDocument("Minutes", batch, withAudience(api.DocumentAudienceOwners))

	building.createDocumentsConcurrently(building.createRequest("A", batch), building.createRequest("B", batch), building.createRequest("C", batch))

	assert.Equal(t, []string{"document.batch_published"}, building.resident.ListNotificationKinds())
	assert.Equal(t, []string{"document.batch_published"}, building.owner.ListNotificationKinds())
}

func TestRenameAndMoveKeepOtherFieldsAndNotifyNobody(t *testing.T) {
	building := createTestBuilding(t)
	expected := building.createDocument("Scan 1")
	expected.Title, expected.Folder = "Lease", api.DocumentFolderContracts

	building.updateDocument(expected, api.UpdateDocumentRequest{Title: new(" Lease ")})
	actual := building.updateDocument(expected, api.UpdateDocumentRequest{Folder: new(api.DocumentFolderContracts)})

	assert.Equal(t, expected, actual)
	assert.Equal(t, []string{"document.published"}, building.resident.ListNotificationKinds())
}

func TestReplacedDocumentIsNewAgainAndNotifiesOnce(t *testing.T) {
	building := createTestBuilding(t)
	document := building.createDocument("Rules")
	markOpened(building.resident, document)

	replaced := building.replaceFile(document, "Second version")
	building.updateDocument(document, api.UpdateDocumentRequest{FileKey: &replaced.FileKey})

	assert.True(t, getDocument(building.resident, document).IsNew)
	assert.Equal(t, []string{"document.published", "document.replaced"}, building.resident.ListNotificationKinds())
}

func TestReplacedUnitDocumentDoesNotNotifyNextTenant(t *testing.T) {
	building := createTestBuilding(t)
	document := building.createDocument("Lease", withUnit(building.resident.Membership.UnitID, api.UnitRoleResident))
	building.recordMoveOut(building.resident)
	nextTenant := building.CreateResident("1A")

	building.replaceFile(document, "Second version")

	assert.Empty(t, nextTenant.ListNotificationKinds())
}

func TestReplacedAndDeletedFilesLeaveTheStorage(t *testing.T) {
	building := createTestBuilding(t)
	original, deleted := building.createDocument("Rules"), building.createDocument("Draft")

	replaced := building.replaceFile(original, "Second version")
	building.manager.Delete(getDocumentPath(deleted)).RequireSuccess()
	building.server.RunJobs()

	assert.Equal(t, []uuid.UUID{replaced.FileKey}, filterReadableKeys(building.resident, original.FileKey, deleted.FileKey, replaced.FileKey))
	assert.Equal(t, 1, building.server.CountStoredFiles())
}

func TestEachNotificationKindRendersItsText(t *testing.T) {
	building := createTestBuilding(t)
	building.createDocument("Lease", withFolder(api.DocumentFolderContracts), withBatch(uuid.New()))
	building.replaceFile(building.createDocument("Rules"), "Second version")

	entries := building.resident.ListInbox()

	assert.Equal(t, []string{
		"Document updated: There is a new version of “Rules”.",
		"New document: Rules",
		"New documents in “Contracts”: Including “Lease”",
	}, lo.Map(entries, func(entry api.Notification, _ int) string { return entry.Title + ": " + entry.Body }))
}

func TestOpeningDocumentMarksItsNotificationRead(t *testing.T) {
	building := createTestBuilding(t)
	building.createDocument("Lease")

	markOpened(building.resident, building.createDocument("Rules"))

	assert.Equal(t, 1, servertest.Decode[api.UnreadCounts](building.resident.Get("/me/counts")).Notifications)
}

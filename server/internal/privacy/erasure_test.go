package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

// failUserDeletion makes the last statement of member's erasure fail until the table is dropped.
func (f *fixture) failUserDeletion(member *servertest.Member) {
	f.ExecuteSQL("CREATE TABLE deletion_fault (user_id uuid REFERENCES users)")
	f.ExecuteSQL("INSERT INTO deletion_fault VALUES ('" + member.ID.String() + "')")
}

func TestErasureLeavesPersonalDataInNoTable(t *testing.T) {
	f := createFixture(t)
	f.createDataInEveryFeature()
	require.Subset(t, f.findTablesContaining(f.resident.ID.String()), f.listUserTables(), "the resident needs a row in every table")

	f.eraseMember(f.resident)

	for _, text := range []string{surname, f.resident.Email, privateText} {
		assert.Empty(t, f.findTablesContaining(text), text)
	}
}

func TestErasureDeletesOnlyPrivateFilesFromStorage(t *testing.T) {
	f := createFixture(t)
	f.createReport(f.resident, "The pipe is leaking")
	f.createListing(f.neighbor, "Bicycle")
	sendMessage(f.neighbor, f.manager, "Hello")
	expectedCount := f.CountStoredFiles()
	f.createPrivateContent()

	f.eraseMember(f.resident)

	assert.Equal(t, expectedCount, f.CountStoredFiles())
}

func TestErasureRetainsReportWithoutReporter(t *testing.T) {
	f := createFixture(t)
	reportPath := f.createReport(f.resident, "The pipe is leaking")
	createRecord(f.resident, reportPath+"/comments", jsonObject{"text": "It is getting worse"})

	f.eraseMember(f.resident)

	report := servertest.Decode[api.Report](f.manager.Get(reportPath))
	assert.Nil(t, report.Reporter)
	assert.Equal(t, http.StatusOK, f.manager.Get("/media/"+report.PhotoKeys[0].String()).Status)
	assert.Contains(t, string(f.manager.Get(reportPath+"/comments").Body), "It is getting worse")
}

func TestErasureRedactsNameLiterallyAndAsWholeWords(t *testing.T) {
	f := createFixture(t)
	member := f.building.CreateMember("A. (Jo) Berg", api.RoleResident, "3C")
	reportPath := f.createReport(member, "Ask a. (jo) BERG, not A. (Jo) Bergmann or Al Jo Berg")

	f.eraseMember(member)

	assert.Equal(t, "Ask […], not A. (Jo) Bergmann or Al Jo Berg", servertest.Decode[api.Report](f.manager.Get(reportPath)).Description)
}

func TestErasureRetainsStaffContentWithoutName(t *testing.T) {
	f := createFixture(t)
	author := f.building.CreateMember(displayName, api.RolePropertyManager, "")
	paths := f.createStaffContent(author)

	f.eraseMember(author)

	for _, path := range paths {
		assert.Contains(t, string(f.neighbor.Get(path).Body), "Greetings from […]", path)
	}
}

func TestErasedAddressCanRegisterAgain(t *testing.T) {
	f := createFixture(t)
	f.eraseMember(f.resident)

	response := f.CreateAnonymousClient().Post("/auth/register", api.RegisterRequest{
		Code:  f.building.CreateInvitationCode(api.RoleResident, "1A", time.Hour),
		Email: f.resident.Email, Password: f.resident.Password, DisplayName: displayName, AcceptedHouseRules: true,
	})

	assert.Equal(t, http.StatusCreated, response.Status)
}

func TestInterruptedErasureFinishesOnRetry(t *testing.T) {
	f := createFixture(t)
	f.createPrivateContent()
	requestDeletion(f.resident)
	f.failUserDeletion(f.resident)
	require.Equal(t, http.StatusInternalServerError, f.manager.Post(f.getProcessPath(), nil).Status)

	f.ExecuteSQL("DROP TABLE deletion_fault")
	f.Clock.Advance(28 * day)
	f.RunScheduledTasks()

	assert.Empty(t, f.findTablesContaining(privateText))
	assert.Zero(t, f.CountStoredFiles())
	assert.Len(t, f.Mail.ListMessages(f.resident.Email), 1)
}

func TestFailedErasureDoesNotDelayOtherRequests(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)
	requestDeletion(f.neighbor)
	f.failUserDeletion(f.resident)
	f.Clock.Advance(28 * day)

	require.Error(t, f.App.Jobs.RunTask(t.Context(), "erase_due_accounts"))

	assert.Empty(t, f.findTablesContaining(f.neighbor.Email))
}

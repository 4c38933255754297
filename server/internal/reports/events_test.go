package reports_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/dev/fake"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

// triggerEveryEvent returns "<title> | <body>" of each notification that results.
func triggerEveryEvent(b *testBuilding) []string {
	report := b.createReport(b.resident, setUrgent)
	b.server.RunJobsAfter(escalationDelay)
	assignReport(b.propertyManager, report, &b.buildingManager.ID).RequireSuccess()
	postComment(b.propertyManager, report, internalComment).RequireSuccess()
	postComment(b.buildingManager, report, publicComment).RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/visit", visit).RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/visit", api.ScheduleVisitRequest{}).RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/share", datedCard).RequireSuccess()
	closeDuplicate(b.buildingManager, b.createReport(b.neighbor), report).RequireSuccess()
	changeStatus(b.buildingManager, report, api.ReportStatusAcknowledged, "").RequireSuccess()
	changeStatus(b.buildingManager, report, api.ReportStatusInProgress, "Mechanic is booked.").RequireSuccess()
	changeStatus(b.buildingManager, report, api.ReportStatusResolved, "").RequireSuccess()

	return lo.FlatMap([]*servertest.Member{b.buildingManager, b.resident, b.neighbor}, func(member *servertest.Member, _ int) []string {
		return lo.Map(member.ListInbox(), func(entry api.Notification, _ int) string { return entry.Title + " | " + entry.Body })
	})
}

func TestEveryEventRendersInEnglish(t *testing.T) {
	const summary = "Linden Court, Stairwell: The cabin is stuck on the second floor."

	assert.ElementsMatch(t, []string{
		"Urgent report 1: Elevator | " + summary,
		"New report 2: Elevator | " + summary,
		"Urgent report 1 is still unanswered | " + summary,
		"Report 1 was assigned to you | " + summary,
		"Internal comment on report 1 | Property Manager wrote to the team about Linden Court, Stairwell.",
		"Building Manager commented on report 1 | Please use the stairs.",
		"Visit for report 1 | Thu, 12 Jan 2090, 14:00–16:00, Stairwell",
		"Visit for report 1 cancelled | You’ll be notified when there is a new time.",
		"Report 2: we’re already on it | This damage is already known. You’ll get every update on its repair.",
		"Report 1: Acknowledged | The cabin is stuck on the second floor.",
		"Report 1: In progress | Mechanic is booked.",
		"Report 1: Resolved | Is it fixed? Please let us know.",
		sharedTitle + " | The repair is expected on 12 Jan 2090.",
		sharedTitle + " | New status: Acknowledged",
		sharedTitle + " | New status: In progress",
		sharedTitle + " | New status: Resolved",
	}, triggerEveryEvent(createTestBuilding(t)))
}

func TestEveryEventRendersInGerman(t *testing.T) {
	b := createTestBuilding(t)
	b.server.ExecuteSQL("UPDATE users SET locale = 'de'")

	texts := triggerEveryEvent(b)

	assert.Contains(t, texts, "Meldung 1: Erledigt | Ist der Schaden behoben? Bitte geben Sie uns Bescheid.")
	for _, text := range texts {
		assert.NotRegexp(t, `(?i)report|<no value>`, text)
	}
}

func TestUrgentReportAndItsEscalationSendUrgentPushes(t *testing.T) {
	b := createTestBuilding(t)
	b.buildingManager.RegisterDevice("push-token")

	b.createReport(b.resident)
	b.createReport(b.resident, setUrgent)
	b.server.RunJobsAfter(escalationDelay)

	actual := lo.CountValuesBy(b.server.Push.ListPushes(b.buildingManager.ID), func(push fake.RecordedPush) bool { return push.Urgent })
	assert.Equal(t, map[bool]int{false: 1, true: 2}, actual)
}

func TestEscalationIsMailedToAManagerWithAPushDevice(t *testing.T) {
	b := createTestBuilding(t)
	b.server.ExecuteSQL("UPDATE users SET email_confirmed_at = created_at")
	b.buildingManager.RegisterDevice("push-token")

	b.createReport(b.resident, setUrgent)
	b.server.RunJobsAfter(escalationDelay)

	messages := b.server.Mail.ListMessages(b.buildingManager.Email)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Subject, "Urgent report 1 is still unanswered")
}

package reports_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const escalationDelay = 15 * time.Minute

func countEscalations(member *servertest.Member) int {
	return lo.Count(member.ListNotificationKinds(), "report.escalated")
}

func TestUrgentReportEscalatesToEveryManagerAfterTheDelay(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setUrgent)

	b.server.RunJobsAfter(escalationDelay - time.Minute)
	assert.Zero(t, countEscalations(b.buildingManager))

	b.server.RunJobsAfter(time.Minute)
	assert.Equal(t, 1, countEscalations(b.buildingManager))
	assert.Equal(t, 1, countEscalations(b.propertyManager))
	assert.Zero(t, countEscalations(b.resident))
}

func TestUrgentReportEscalatesAtMostThreeTimes(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setUrgent)

	for range 5 {
		b.server.RunJobsAfter(escalationDelay)
	}

	assert.Equal(t, 3, countEscalations(b.buildingManager))
}

func TestAcknowledgementStopsTheEscalation(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident, setUrgent)
	b.server.RunJobsAfter(escalationDelay)

	changeStatus(b.propertyManager, report, api.ReportStatusAcknowledged, "").RequireSuccess()
	b.server.RunJobsAfter(escalationDelay)

	assert.Equal(t, 1, countEscalations(b.buildingManager))
}

func TestNonUrgentReportDoesNotEscalate(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident)

	b.server.RunJobsAfter(escalationDelay)

	assert.Zero(t, countEscalations(b.buildingManager))
}

func TestEscalationJobIsIdempotentWhenRescuedAfterACrash(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setUrgent)
	b.server.RunJobsAfter(escalationDelay)

	result, err := b.server.Pool.Exec(t.Context(), `
		UPDATE river_job SET state = 'available', finalized_at = NULL
		WHERE kind = 'escalate_report' AND queue = 'urgent' AND state = 'completed'`)
	require.NoError(t, err)
	require.EqualValues(t, 1, result.RowsAffected())
	b.server.RunJobs()

	assert.Equal(t, 1, countEscalations(b.buildingManager))
}

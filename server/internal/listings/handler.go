// Package listings implements wanted and offered listings.
package listings

import (
	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "listings".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("expire_listings", "*/5 * * * *", h.expireListings)
	runner.ScheduleTask("send_listing_expiry_reminders", "*/5 * * * *", h.sendExpiryReminders)
}

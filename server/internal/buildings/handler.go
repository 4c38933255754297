// Package buildings implements buildings, units, invitation codes and memberships.
package buildings

import (
	"foyer/internal/jobs"
	"foyer/internal/routing"
	"foyer/internal/services"
)

// Handler implements the operations tagged "buildings".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, h.sendInvitationMail)
	runner.ScheduleTask("delete_stale_invitation_mails", "23 * * * *", h.deleteStaleInvitationMails)
}

// RegisterRoutes adds the handlers that the generated server does not register.
func (h *Handler) RegisterRoutes(router *routing.Router) {
	router.HandlePage("GET /join/{code}", serveJoinPage)
}

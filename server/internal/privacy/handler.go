// Package privacy implements data export, account deletion and the public privacy pages.
package privacy

import (
	"context"

	"foyer/internal/auth"
	"foyer/internal/jobs"
	"foyer/internal/routing"
	"foyer/internal/services"
)

// Handler implements the operations tagged "privacy".
type Handler struct {
	*services.Services
	Auth *auth.Handler
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, h.sendConfirmation)
	runner.ScheduleTask("erase_due_accounts", "23 * * * *", h.eraseDueAccounts)
	runner.ScheduleTask("delete_expired_erasure_confirmations", "29 * * * *", func(ctx context.Context) error {
		return h.Store.DeleteExpiredErasureConfirmations(ctx, h.Now())
	})
}

// RegisterRoutes adds the public pages that the app stores require.
func (h *Handler) RegisterRoutes(router *routing.Router) {
	router.HandlePage("GET /privacy", servePrivacyPage)
	router.HandlePage("GET /delete-account", serveDeletionForm)
	router.HandlePage("POST /delete-account", h.submitDeletionForm)
}

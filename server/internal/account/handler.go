// Package account implements profile changes, e-mail confirmation and password recovery.
package account

import (
	"context"

	"foyer/internal/auth"
	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "account".
type Handler struct {
	*services.Services
	Auth *auth.Handler
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, h.sendCode)
	runner.ScheduleTask("delete_expired_email_codes", "13 * * * *", func(ctx context.Context) error {
		return h.Store.DeleteExpiredEmailCodes(ctx, h.Now())
	})
}

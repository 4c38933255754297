// Package auth implements joining with an invitation code, sign-in and sessions.
package auth

import (
	"context"

	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "auth".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("delete_expired_attempt_counters", "7 * * * *", h.Limiter.DeleteExpiredCounters)
	runner.ScheduleTask("delete_expired_sessions", "11 * * * *", func(ctx context.Context) error {
		return h.Store.DeleteExpiredSessions(ctx, h.Now())
	})
}

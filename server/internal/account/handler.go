// Package account implements profile changes, e-mail confirmation and password recovery.
package account

import (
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
func (h *Handler) RegisterJobs(*jobs.Runner) {}

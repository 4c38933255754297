// Package chat implements direct messages.
package chat

import (
	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "chat".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(*jobs.Runner) {}

// RegisterEvents adds the handlers of the package's socket events.
func (h *Handler) RegisterEvents() {}

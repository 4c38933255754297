// Package moderation implements flags on listings, messages and members.
package moderation

import (
	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "moderation".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(*jobs.Runner) {}

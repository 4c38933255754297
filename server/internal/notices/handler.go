// Package notices implements the notice board.
package notices

import (
	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "notices".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(*jobs.Runner) {}

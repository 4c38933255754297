// Package reports implements damage reports.
package reports

import (
	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "reports".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(*jobs.Runner) {}

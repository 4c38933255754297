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
func (h *Handler) RegisterJobs(*jobs.Runner) {}

// RegisterRoutes adds the handlers that the generated server does not register.
func (h *Handler) RegisterRoutes(*routing.Router) {}

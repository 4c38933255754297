// Package moderation implements flags on listings, messages and members.
package moderation

import (
	"foyer/internal/services"
)

// Handler implements the operations tagged "moderation".
type Handler struct {
	*services.Services
}

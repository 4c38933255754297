// Package documents implements the buildings' documents.
package documents

import (
	"foyer/internal/routing"
	"foyer/internal/services"
)

// Handler implements the operations tagged "documents".
type Handler struct {
	*services.Services
}

// RegisterRoutes adds the handlers that the generated server does not register.
func (h *Handler) RegisterRoutes(router *routing.Router) {
	router.HandleFunc("GET /documents/{id}/file", h.serveDocumentFile)
}

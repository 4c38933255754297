// Package chat implements direct messages.
//
// Two users have one conversation. Its messages are numbered from 1 without gaps and commit in that
// order, so a client that has every message up to a sequence number needs only the later ones.
package chat

import (
	"foyer/internal/realtime"
	"foyer/internal/services"
)

// Handler implements the operations tagged "chat".
type Handler struct {
	*services.Services
}

// RegisterEvents adds the handlers of the package's socket events.
func (h *Handler) RegisterEvents() {
	realtime.HandleEvent(h.Hub, "message:send", h.handleSend)
	realtime.HandleEvent(h.Hub, "message:delivered", h.handleDeliveryReceipt)
	realtime.HandleEvent(h.Hub, "message:read", h.handleReadReceipt)
	realtime.HandleEvent(h.Hub, "typing", h.handleTyping)
}

// Package push delivers notifications to members' phones.
package push

import (
	"context"

	"github.com/google/uuid"
)

// Device is a phone that receives the pushes of one session.
type Device struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Token     string
	Platform  string
	TimeZone  string
}

// Payload is the content of one push message.
type Payload struct {
	EventID uuid.UUID `json:"eventId"`
	Title   string    `json:"title"`
	Body    string    `json:"body"`
	URL     string    `json:"url"`
	Urgent  bool      `json:"urgent"`
}

// Gateway registers devices and sends to them.
type Gateway interface {
	Register(ctx context.Context, device Device) error
	Unregister(ctx context.Context, token string) error
	Send(ctx context.Context, userIDs []uuid.UUID, payload Payload) error
}

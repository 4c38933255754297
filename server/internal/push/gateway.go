// Package push delivers notifications to members' phones through APNs and FCM.
package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// The values of Device.Platform.
const (
	PlatformIOS     = "ios"
	PlatformAndroid = "android"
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
	Kind    string    `json:"kind"`
	// Category names the Android channel of a push that is not urgent.
	Category   string     `json:"category"`
	Urgent     bool       `json:"urgent"`
	Title      string     `json:"title"`
	Body       string     `json:"body"`
	URL        string     `json:"url"`
	TargetID   uuid.UUID  `json:"targetId"`
	BuildingID *uuid.UUID `json:"buildingId"`
	// A phone shows only the newest of the pushes that share a CollapseID.
	CollapseID uuid.UUID `json:"collapseId"`
	// ExpiresAt ends the storage of the push for a phone that is offline.
	ExpiresAt time.Time `json:"expiresAt"`
	// BadgeCounts holds the app icon count of each recipient.
	BadgeCounts map[uuid.UUID]int `json:"-"`
}

// Gateway registers devices and sends to them.
type Gateway interface {
	Register(ctx context.Context, device Device) error
	Unregister(ctx context.Context, token string) error
	// Send pushes to each device of userIDs whose session is open. Until payload.ExpiresAt, another
	// call with the same payload.EventID reaches only the devices that failed before.
	Send(ctx context.Context, userIDs []uuid.UUID, payload Payload) error
}

// RetryError reports that some devices were not reached and that a later Send can reach them.
type RetryError struct {
	DeviceCount int
	// MinDelay is the longest wait that a provider asked for, or zero.
	MinDelay time.Duration
}

func (e *RetryError) Error() string {
	return fmt.Sprintf("push to %d devices failed temporarily", e.DeviceCount)
}

package push

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Provider is the push service of one platform.
type Provider interface {
	Deliver(ctx context.Context, message Message) Result
}

// Message is a payload addressed to one device.
type Message struct {
	Payload
	UserID     uuid.UUID `json:"userId"`
	Token      string    `json:"token"`
	BadgeCount int       `json:"badgeCount"`
}

// Outcome classifies a provider's reply.
type Outcome string

// The outcomes of a delivery. Only OutcomeUnavailable and OutcomeUnauthorized are retried.
const (
	OutcomeAccepted Outcome = "accepted"
	// OutcomeUnavailable is a network error, an outage or a rate limit.
	OutcomeUnavailable Outcome = "unavailable"
	// OutcomeUnauthorized means that the provider refuses the operator's credentials.
	OutcomeUnauthorized Outcome = "unauthorized"
	// OutcomeInvalidRequest means that the same message can never succeed.
	OutcomeInvalidRequest Outcome = "invalid_request"
	// OutcomeTokenUnregistered deletes the token.
	OutcomeTokenUnregistered Outcome = "token_unregistered"
	// OutcomeTokenMismatch only disables the token, because a wrong server setting also causes it.
	OutcomeTokenMismatch Outcome = "token_mismatch"
)

// Result is a provider's reply to one message.
type Result struct {
	Outcome Outcome
	// Reason is written to the log, so it never contains a token.
	Reason string
	// RetryAfter is the minimum wait before the next attempt, or zero.
	RetryAfter time.Duration
	// UnregisteredAt is when the token became invalid, or zero when the provider does not say.
	UnregisteredAt time.Time
}

func (r Result) isRetryable() bool {
	return r.Outcome == OutcomeUnavailable || r.Outcome == OutcomeUnauthorized
}

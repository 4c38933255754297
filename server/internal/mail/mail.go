// Package mail sends plain-text e-mail.
package mail

import (
	"context"
	"errors"
)

// ErrDisabled is returned when the operator has configured no SMTP host.
var ErrDisabled = errors.New("mail is disabled: SMTP_HOST is not set")

// ErrRecipientRejected is returned when a retry to the same address cannot succeed.
var ErrRecipientRejected = errors.New("the recipient address was rejected permanently")

// Message is one e-mail. To is a bare address.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Sender delivers mail. Call it from a job, so that a failure is retried.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// DisabledSender is the Sender of an installation without an SMTP host.
type DisabledSender struct{}

// Send returns ErrDisabled.
func (DisabledSender) Send(context.Context, Message) error { return ErrDisabled }

// IsEnabled reports whether sender can deliver mail.
func IsEnabled(sender Sender) bool {
	_, isDisabled := sender.(DisabledSender)
	return !isDisabled
}

// IsPermanentFailure reports whether err is an error of Send that a retry cannot resolve.
func IsPermanentFailure(err error) bool {
	return errors.Is(err, ErrRecipientRejected) || errors.Is(err, ErrDisabled)
}

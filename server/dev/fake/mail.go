package fake

import (
	"context"
	"log/slog"
	"sync"

	"github.com/samber/lo"

	"foyer/internal/mail"
)

// MailSender records messages in memory.
type MailSender struct {
	mutex    sync.Mutex
	messages []mail.Message
	failure  error
}

// Send records message, or returns the error of SetFailure.
func (s *MailSender) Send(ctx context.Context, message mail.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure != nil {
		return s.failure
	}
	slog.InfoContext(ctx, "mail recorded", "to", message.To, "subject", message.Subject, "body", message.Body)
	s.messages = append(s.messages, message)
	return nil
}

// SetFailure makes every send fail with err, until it is called with nil.
func (s *MailSender) SetFailure(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = err
}

// ListMessages returns the messages to recipient, or all for an empty recipient, oldest first.
func (s *MailSender) ListMessages(recipient string) []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return lo.Filter(s.messages, func(message mail.Message, _ int) bool { return recipient == "" || message.To == recipient })
}

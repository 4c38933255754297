package notifications

import (
	"context"
	"regexp"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/i18n"
	"foyer/internal/postgres"
	"foyer/internal/push"
)

// Tokens are opaque, but both providers issue printable ASCII, which always fits an index entry.
var deviceTokenPattern = regexp.MustCompile(`^[[:graph:]]+$`)

// RegisterDevice binds a push token to the caller's session, and takes it from any other session.
func (s *Service) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	if !deviceTokenPattern.MatchString(request.Body.Token) {
		return nil, apperr.NewInvalidField("token", "invalid")
	}
	if !i18n.IsTimeZone(request.Body.TimeZone) {
		return nil, apperr.NewInvalidField("timeZone", "invalid")
	}
	actor := authz.GetActor(ctx)
	return api.RegisterDevice204Response{}, s.Push.Register(ctx, push.Device{
		UserID:    actor.UserID,
		SessionID: actor.SessionID,
		Token:     request.Body.Token,
		Platform:  string(request.Body.Platform),
		TimeZone:  request.Body.TimeZone,
	})
}

// UnregisterDevice removes the push token of the caller's session, if it has one.
func (s *Service) UnregisterDevice(ctx context.Context, _ api.UnregisterDeviceRequestObject) (api.UnregisterDeviceResponseObject, error) {
	tokens, err := s.Store.ListSessionDeviceTokens(ctx, authz.GetActor(ctx).SessionID)
	if err != nil {
		return nil, err
	}
	for _, token := range tokens {
		if err := s.Push.Unregister(ctx, token); err != nil {
			return nil, err
		}
	}
	return api.UnregisterDevice204Response{}, nil
}

// SendTestNotification notifies the caller through the same jobs as any other event.
func (s *Service) SendTestNotification(ctx context.Context, _ api.SendTestNotificationRequestObject) (api.SendTestNotificationResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	return api.SendTestNotification204Response{}, s.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		return s.Notify(ctx, tx, Event{
			Kind:              "notification.test",
			Category:          api.NotificationCategorySystem,
			RecipientIDs:      []uuid.UUID{userID},
			TargetType:        api.RecordTypeAccount,
			TargetID:          userID,
			URL:               "/account/notifications",
			ReplacesEarlier:   true,
			ignoresQuietHours: true,
		})
	})
}

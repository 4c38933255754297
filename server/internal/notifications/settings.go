package notifications

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// GetNotificationSettings returns the caller's settings, or the defaults.
func (s *Service) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	row, err := s.Store.GetNotificationSettings(ctx, authz.GetActor(ctx).UserID)
	if err != nil {
		return nil, err
	}
	settings := api.GetNotificationSettings200JSONResponse{
		MailEnabled: row.MailEnabled,
		QuietHours:  api.QuietHours{Enabled: row.QuietHoursEnabled, Start: row.QuietHoursStart, End: row.QuietHoursEnd},
	}
	for category, isEnabled := range mapToggles(&settings.NotifPrefs) {
		*isEnabled = !slices.Contains(row.MutedCategories, string(category))
	}
	return settings, nil
}

// UpdateNotificationSettings replaces the caller's settings on all of their devices.
func (s *Service) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	settings := *request.Body
	if settings.QuietHours.Enabled && settings.QuietHours.Start == settings.QuietHours.End {
		return nil, apperr.NewInvalidField("quietHours.end", "quiet_hours_empty")
	}
	mutedCategories := []string{}
	for category, isEnabled := range mapToggles(&settings.NotifPrefs) {
		if !*isEnabled {
			mutedCategories = append(mutedCategories, string(category))
		}
	}
	userID := authz.GetActor(ctx).UserID
	err := s.Store.SaveNotificationSettings(ctx, db.SaveNotificationSettingsParams{
		UserID:            userID,
		MutedCategories:   mutedCategories,
		MailEnabled:       settings.MailEnabled,
		QuietHoursEnabled: settings.QuietHours.Enabled,
		QuietHoursStart:   settings.QuietHours.Start,
		QuietHoursEnd:     settings.QuietHours.End,
	})
	if err != nil {
		return nil, err
	}
	s.Hub.PublishCommittedChanges([]uuid.UUID{userID}, api.ResourceNotifications)
	return api.UpdateNotificationSettings200JSONResponse(settings), nil
}

// mapToggles returns the field of preferences for each category. The category "system" has none.
func mapToggles(preferences *api.NotificationPreferences) map[api.NotificationCategory]*bool {
	return map[api.NotificationCategory]*bool{
		api.NotificationCategoryAnnouncement: &preferences.Announcement,
		api.NotificationCategoryAppointment:  &preferences.Appointment,
		api.NotificationCategoryDocument:     &preferences.Document,
		api.NotificationCategoryChange:       &preferences.Change,
		api.NotificationCategoryMessage:      &preferences.Message,
		api.NotificationCategoryReport:       &preferences.Report,
		api.NotificationCategoryListing:      &preferences.Listing,
		api.NotificationCategoryArticle:      &preferences.Article,
	}
}

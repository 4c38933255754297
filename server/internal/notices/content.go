package notices

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/media"
)

const (
	appointmentReminderLeadTime = 24 * time.Hour
	maxYearsAhead               = 10
)

// noticeContent holds the fields that staff enter, for a new notice and for an edit.
type noticeContent = api.UpdateNoticeRequest

// normalizeContent trims the text, drops the times that do not apply and validates the others.
// PublishedAt remains set only when it schedules the notice.
func normalizeContent(content noticeContent, now time.Time) (noticeContent, error) {
	content.Title, content.Body = strings.TrimSpace(content.Title), strings.TrimSpace(content.Body)
	latestTime := now.AddDate(maxYearsAhead, 0, 0)
	if content.PublishedAt != nil && !content.PublishedAt.After(now) {
		content.PublishedAt = nil
	}
	if content.PublishedAt != nil && content.PublishedAt.After(latestTime) {
		return content, apperr.NewInvalidField("publishedAt", "notice_time_out_of_range").WithLimit(maxYearsAhead)
	}
	if content.Type != api.NoticeTypeAppointment {
		content.StartsAt, content.EndsAt = nil, nil
		return content, nil
	}

	switch {
	case content.StartsAt == nil:
		return content, apperr.NewInvalidField("startsAt", "required")
	case content.EndsAt == nil:
		return content, apperr.NewInvalidField("endsAt", "required")
	}
	// PostgreSQL stores microseconds; comparisons must see the stored values.
	content.StartsAt, content.EndsAt = new(content.StartsAt.Truncate(time.Microsecond)), new(content.EndsAt.Truncate(time.Microsecond))
	switch {
	case !content.EndsAt.After(*content.StartsAt):
		return content, apperr.NewInvalidField("endsAt", "appointment_ends_before_start")
	case content.StartsAt.Before(time.Unix(0, 0)):
		return content, apperr.NewInvalidField("startsAt", "invalid")
	case content.EndsAt.After(latestTime):
		return content, apperr.NewInvalidField("endsAt", "notice_time_out_of_range").WithLimit(maxYearsAhead)
	case content.PublishedAt != nil && content.PublishedAt.After(*content.StartsAt):
		return content, apperr.NewInvalidField("publishedAt", "published_after_appointment")
	}
	return content, nil
}

// getReminderTime returns nil unless the reminder would follow the notification sent at notifiedAt.
func getReminderTime(startsAt *time.Time, notifiedAt time.Time) *time.Time {
	if startsAt == nil || startsAt.Sub(notifiedAt) <= appointmentReminderLeadTime {
		return nil
	}
	return new(startsAt.Add(-appointmentReminderLeadTime))
}

func toAttachments(noticeID uuid.UUID, content noticeContent) media.Attachments {
	return media.Attachments{
		RecordType: api.RecordTypeNotice, RecordID: noticeID,
		Keys: content.AttachmentIds, Field: "attachmentIds", AllowDocuments: true,
	}
}

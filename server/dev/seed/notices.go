package seed

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/i18n"
)

func (s *seeder) createNotices(ctx context.Context) {
	allReaders := []api.Session{s.maria, s.lena, s.sofia, s.david, s.omar, s.jonas, s.anna}

	s.setAge(45 * day)
	s.createNotice(ctx, s.anna, allReaders, api.CreateNoticeRequest{
		Type: api.NoticeTypeAnnouncement, Title: "Welcome to your digital notice board",
		Body:                  "Everything that used to hang in the stairwell now also appears here. You can report damage, read your documents and reach your neighbors in the app.",
		AdditionalBuildingIds: []uuid.UUID{s.elmHouse},
	})

	s.setAge(16 * day)
	s.createNotice(ctx, s.jonas, allReaders, api.CreateNoticeRequest{
		Type: api.NoticeTypeAnnouncement, Title: "Please label your bicycle",
		Body: "The bicycle cellar is full. Tags are in the box beside the letterboxes. Bicycles without a tag will be moved to the shed at the end of next month.",
	})

	s.setAge(9 * day)
	s.createNotice(ctx, s.anna, []api.Session{s.jonas}, api.CreateNoticeRequest{
		Type: api.NoticeTypeAppointment, Audience: api.NoticeAudienceOwners, Title: "Annual owners’ meeting",
		Body:     "We meet at the management office. On the agenda: last year’s accounts, the roof insulation and the reserve fund. If you cannot come, please send a proxy.",
		StartsAt: s.getUpcomingTime(time.Thursday, 3, 18), EndsAt: s.getUpcomingTime(time.Thursday, 3, 20),
	})

	s.setAge(6 * day)
	s.createNotice(ctx, s.jonas, allReaders, api.CreateNoticeRequest{
		Type: api.NoticeTypeAppointment, Title: "Smoke alarm check in every flat",
		Body:     "The technician needs about five minutes per flat. If you are out, please leave a key with a neighbor or with me.",
		StartsAt: s.getUpcomingTime(time.Wednesday, 2, 8), EndsAt: s.getUpcomingTime(time.Wednesday, 2, 14),
	})

	s.setAge(4 * day)
	s.createNotice(ctx, s.jonas, allReaders, api.CreateNoticeRequest{
		Type: api.NoticeTypeChange, Title: "Paper is now collected on Fridays",
		Body:                  "The city has changed its route. Please flatten boxes so that the lids close.",
		AdditionalBuildingIds: []uuid.UUID{s.elmHouse},
	})

	s.setAge(day)
	rules := fixture.CreatePDF("What changes", "Quiet hours are from 22:00 to 7:00.\nPrams may stand under the stairs.")
	s.createNotice(ctx, s.anna, []api.Session{s.lena, s.omar}, api.CreateNoticeRequest{
		Type: api.NoticeTypeDocument, Title: "New house rules",
		Body:          "Quiet hours now start at 22:00, and prams may stand under the stairs. The full text is in Documents.",
		AttachmentIds: []uuid.UUID{s.uploadFile(ctx, s.anna, "What changes.pdf", rules)},
	})

	s.setAge(50 * time.Minute)
	schedule := fixture.CreatePDF("Work schedule", "9:00 Water off, pipes drained\n10:00 Main valve replaced\n11:30 Pressure test\n12:00 Water on")
	s.createNotice(ctx, s.jonas, []api.Session{s.lena, s.sofia, s.david, s.omar}, api.CreateNoticeRequest{
		Type: api.NoticeTypeAppointment, Pinned: new(true), Title: "Water shut off on Tuesday",
		Body:     "The main valve in the cellar is being replaced. There will be no cold or hot water in any flat. Please fill a kettle the evening before.",
		StartsAt: s.getUpcomingTime(time.Tuesday, 0, 9), EndsAt: s.getUpcomingTime(time.Tuesday, 0, 12),
		AttachmentIds: []uuid.UUID{s.uploadFile(ctx, s.jonas, "Work schedule.pdf", schedule)},
	})
	s.createNotice(ctx, s.anna, nil, api.CreateNoticeRequest{
		Type: api.NoticeTypeAnnouncement, Title: "The stairwell is being painted",
		Body:        "The painters start on the top floor and need about a week. Please take in doormats and shoes.",
		PublishedAt: s.getUpcomingTime(time.Monday, 1, 8),
	})
}

// createNotice publishes request in Linden Court and marks it read for readers.
func (s *seeder) createNotice(ctx context.Context, author api.Session, readers []api.Session, request api.CreateNoticeRequest) {
	request.ClientID, request.BuildingID = uuid.New(), s.lindenCourt
	request.Audience = cmp.Or(request.Audience, api.NoticeAudienceAll)
	var notice api.Notice
	s.sendJSON(ctx, author, http.MethodPost, "/notices", request, &notice)
	for _, reader := range readers {
		s.sendJSON(ctx, reader, http.MethodPost, "/notices/"+notice.ID.String()+"/read", nil, nil)
	}
}

// getUpcomingTime returns hour, in the buildings' time zone, on the next weekday plus weekCount weeks.
func (s *seeder) getUpcomingTime(weekday time.Weekday, weekCount, hour int) *time.Time {
	today := s.startedAt.In(i18n.GetLocation("Europe/Berlin"))
	dayCount := (int(weekday-today.Weekday())+6)%7 + 1 + 7*weekCount
	return new(time.Date(today.Year(), today.Month(), today.Day()+dayCount, hour, 0, 0, 0, today.Location()))
}

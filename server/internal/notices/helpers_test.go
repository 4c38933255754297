package notices_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const day = 24 * time.Hour

// testBoard is a building with a property manager, a resident of unit 1A and an owner of unit 2B.
type testBoard struct {
	server                   *servertest.Server
	building                 *servertest.Building
	manager, resident, owner *servertest.Member
}

type noticeOption func(*api.CreateNoticeRequest)

func createTestBoard(t *testing.T) testBoard {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	return testBoard{
		server: server, building: building,
		manager: building.CreatePropertyManager(), resident: building.CreateResident("1A"), owner: building.CreateOwner("2B"),
	}
}

func (b testBoard) createRequest(title string, options ...noticeOption) api.CreateNoticeRequest {
	request := api.CreateNoticeRequest{
		ClientID: uuid.New(), BuildingID: b.building.ID, Type: api.NoticeTypeAnnouncement,
		Title: title, Body: "Details follow.", Audience: api.NoticeAudienceAll,
	}
	for _, applyOption := range options {
		applyOption(&request)
	}
	return request
}

func (b testBoard) createNotice(title string, options ...noticeOption) api.Notice {
	return servertest.Decode[api.Notice](b.manager.Post("/notices", b.createRequest(title, options...)))
}

// editNotice sends the content of notice as the manager, with the changes of options.
func (b testBoard) editNotice(notice api.Notice, options ...noticeOption) *servertest.Response {
	return b.manager.Put(getNoticePath(notice), createUpdateRequest(notice, options...))
}

func createUpdateRequest(notice api.Notice, options ...noticeOption) api.UpdateNoticeRequest {
	edited := api.CreateNoticeRequest{
		Type: notice.Type, Body: notice.Body, Audience: notice.Audience,
		StartsAt: notice.StartsAt, EndsAt: notice.EndsAt, AttachmentIds: notice.AttachmentIds,
	}
	for _, applyOption := range options {
		applyOption(&edited)
	}
	return api.UpdateNoticeRequest{
		Type: edited.Type, Title: notice.Title, Body: edited.Body, Audience: edited.Audience, Pinned: edited.Pinned,
		StartsAt: edited.StartsAt, EndsAt: edited.EndsAt, AttachmentIds: edited.AttachmentIds, PublishedAt: edited.PublishedAt,
	}
}

func (b testBoard) getPage(member *servertest.Member, path, query string) api.NoticePage {
	return servertest.Decode[api.NoticePage](member.Get(path + "?buildingId=" + b.building.ID.String() + query))
}

func (b testBoard) listTitles(member *servertest.Member, query string) []string {
	return getTitles(b.getPage(member, "/notices", query))
}

func (b testBoard) getSummary(member *servertest.Member) api.BoardSummary {
	return servertest.Decode[api.BoardSummary](member.Get("/notices/summary?buildingId=" + b.building.ID.String()))
}

func (b testBoard) runTasksAfter(duration time.Duration) {
	b.server.Clock.Advance(duration)
	b.server.RunScheduledTasks()
}

func (b testBoard) withStartAfter(delay time.Duration) noticeOption {
	return withStartAt(b.server.Clock.Now().Add(delay))
}

func (b testBoard) withPublicationAfter(delay time.Duration) noticeOption {
	return func(request *api.CreateNoticeRequest) { request.PublishedAt = new(b.server.Clock.Now().Add(delay)) }
}

func withStartAt(startsAt time.Time) noticeOption {
	return func(request *api.CreateNoticeRequest) {
		request.Type, request.StartsAt, request.EndsAt = api.NoticeTypeAppointment, &startsAt, new(startsAt.Add(time.Hour))
	}
}

func withType(noticeType api.NoticeType) noticeOption {
	return func(request *api.CreateNoticeRequest) { request.Type = noticeType }
}

func withAudience(audience api.NoticeAudience) noticeOption {
	return func(request *api.CreateNoticeRequest) { request.Audience = audience }
}

func withBody(body string) noticeOption {
	return func(request *api.CreateNoticeRequest) { request.Body = body }
}

func withAttachments(keys ...uuid.UUID) noticeOption {
	return func(request *api.CreateNoticeRequest) { request.AttachmentIds = keys }
}

func withAdditionalBuilding(building *servertest.Building) noticeOption {
	return func(request *api.CreateNoticeRequest) { request.AdditionalBuildingIds = []uuid.UUID{building.ID} }
}

func withPin(request *api.CreateNoticeRequest) { request.Pinned = new(true) }

func getNoticePath(notice api.Notice) string { return "/notices/" + notice.ID.String() }

func getNotice(member *servertest.Member, notice api.Notice) api.Notice {
	return servertest.Decode[api.Notice](member.Get(getNoticePath(notice)))
}

func markRead(member *servertest.Member, notice api.Notice) {
	member.Post(getNoticePath(notice)+"/read", nil).RequireSuccess()
}

func getTitles(page api.NoticePage) []string {
	return lo.Map(page.Items, func(notice api.Notice, _ int) string { return notice.Title })
}

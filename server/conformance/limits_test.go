package conformance_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

func createPropertyManager(t *testing.T) *servertest.Member {
	return servertest.CreateServer(t).CreateBuilding().CreatePropertyManager()
}

func assertFieldLimit(t *testing.T, actual api.Problem, field string, expectedLimit int64) {
	t.Helper()
	limits := lo.SliceToMap(actual.Errors, func(refused api.FieldError) (string, int64) { return refused.Field, lo.FromPtr(refused.Limit) })
	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
	assert.Equal(t, map[string]int64{field: expectedLimit}, limits)
}

func assertRequestLimit(t *testing.T, actual api.Problem, expectedStatus int, expectedLimit int64) {
	t.Helper()
	assert.Equal(t, expectedStatus, actual.Status)
	assert.Equal(t, &expectedLimit, actual.Limit)
}

func TestPhotoOver2048PixelsIsRefusedWithItsLimit(t *testing.T) {
	response := createPropertyManager(t).PostFile("/media", "photo.jpg", fixture.CreateJPEG(8, 2049))

	assertFieldLimit(t, response.GetProblem(), "file", 2048)
}

func TestPhotoOver5MBIsRefusedWithItsLimit(t *testing.T) {
	photo := slices.Concat(fixture.CreateJPEG(8, 8), make([]byte, 5<<20))[:5<<20+1]

	response := createPropertyManager(t).PostFile("/media", "photo.jpg", photo)

	assertRequestLimit(t, response.GetProblem(), http.StatusRequestEntityTooLarge, 5<<20)
}

func TestEleventhAttachmentIsRefusedWithItsLimit(t *testing.T) {
	manager := createPropertyManager(t)

	response := manager.Post("/notices", api.CreateNoticeRequest{
		ClientID: uuid.New(), BuildingID: manager.Membership.BuildingID,
		Type: api.NoticeTypeDocument, Audience: api.NoticeAudienceAll, Title: "Minutes", Body: "See the attachments.",
		AttachmentIds: lo.Times(11, func(int) uuid.UUID { return uuid.New() }),
	})

	assertFieldLimit(t, response.GetProblem(), "attachmentIds", 10)
}

func TestMessageOver4000CharactersIsRefusedWithItsLimit(t *testing.T) {
	request := api.CreateMessageRequest{ClientID: uuid.New(), Text: strings.Repeat("🏠", 4001)}

	response := createPropertyManager(t).Post("/conversations/"+uuid.NewString()+"/messages", request)

	assertFieldLimit(t, response.GetProblem(), "text", 4000)
}

func TestSocketMessageOver4000CharactersIsRefusedWithItsLimit(t *testing.T) {
	socket := createPropertyManager(t).OpenSocket()

	socket.SendEvent("message:send", api.SendMessageEvent{ClientID: uuid.New(), ConversationID: uuid.New(), Text: strings.Repeat("🏠", 4001)})

	assertFieldLimit(t, servertest.WaitForEvent[api.ErrorEvent](socket, "error").Problem, "text", 4000)
}

func TestArticleBodyOver50000CharactersIsRefusedWithItsLimit(t *testing.T) {
	response := createPropertyManager(t).Post("/articles", api.CreateArticleRequest{
		ClientID: uuid.New(), Audience: api.ArticleAudienceBoth, Topic: api.ArticleTopicLiving,
		ImageKeys: []uuid.UUID{}, ReportCategories: []api.ReportCategory{},
		Translations: []api.ArticleTranslation{{Locale: api.LocaleEn, Title: "Airing", BodyMarkdown: strings.Repeat("x", 50_001)}},
	})

	assertFieldLimit(t, response.GetProblem(), "translations.0.bodyMarkdown", 50_000)
}

func TestPasswordOfInvalidLengthIsRefusedWithItsLimit(t *testing.T) {
	server := servertest.CreateServer(t)
	code := server.CreateBuilding().CreateInvitationCode(api.RoleResident, "1A", time.Hour)

	for password, expectedLimit := range map[string]int64{strings.Repeat("ä", 9): 10, strings.Repeat("ä", 36) + "x": 72} {
		response := server.CreateAnonymousClient().Post("/auth/register", api.RegisterRequest{
			Code: code, Email: "nora@example.test", Password: password, DisplayName: "Nora", AcceptedHouseRules: true,
		})

		assertFieldLimit(t, response.GetProblem(), "password", expectedLimit)
	}
}

func TestRepeatedAttemptsAreRefusedWithTheirLimit(t *testing.T) {
	const email, password, code = "nora@example.test", "wrong password", "ABCD2345"
	for _, testCase := range []struct {
		path          string
		body          any
		expectedLimit int64
	}{
		{"/auth/login", api.LoginRequest{Email: email, Password: password}, 10},
		{"/auth/invite/check", api.InvitationCodeRequest{Code: code}, 50},
		{"/auth/password-reset", api.PasswordResetRequest{Email: email}, 5},
		{"/auth/password-reset/confirm", api.ConfirmPasswordResetRequest{Email: email, Code: code, NewPassword: password}, 10},
	} {
		t.Run(testCase.path, func(t *testing.T) {
			client := servertest.CreateServer(t).CreateAnonymousClient()
			for range testCase.expectedLimit {
				assert.NotEqual(t, http.StatusTooManyRequests, client.Post(testCase.path, testCase.body).Status)
			}

			response := client.Post(testCase.path, testCase.body)

			assertRequestLimit(t, response.GetProblem(), http.StatusTooManyRequests, testCase.expectedLimit)
		})
	}
}

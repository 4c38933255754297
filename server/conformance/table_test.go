package conformance_test

// filePrefix marks a body that is sent as the multipart field "file".
const filePrefix = "file:"

// The notice and the article are for owners, and the document is for the resident's tenancy.
const (
	fileBody       = filePrefix + "Building,Street,Unit\n$uuid,Main Street 1,1A\n"
	buildingBody   = `{"name":"$uuid","street":"Main Street 1","timeZone":"Europe/Berlin","contacts":[{"kind":"office","name":"Office","phone":"030 123456","email":"","note":""}]}`
	unitBody       = `{"label":"$uuid"}`
	invitationBody = `{"role":"building_manager"}`
	noticeBody     = `{"clientId":"$uuid","buildingId":"$building","type":"announcement","title":"Meeting","body":"","audience":"owners"}`
	reportFields   = `"clientId":"$uuid","buildingId":"$building","category":"elevator","location":"Stairwell","description":"The elevator is stuck."`
	listingBody    = `{"clientId":"$uuid","buildingId":"$building","kind":"offered","category":"items","title":"Boxes","body":""}`
	flagBody       = `{"clientId":"$uuid","targetType":"message","targetId":"$message","reason":"spam"}`
	textBody       = `{"clientId":"$uuid","text":"Hello"}`
	documentBody   = `{"clientId":"$uuid","buildingId":"$building","folder":"contracts","title":"Lease","fileKey":"$upload","audience":"unit","unitId":"$unit","unitRoles":["resident"]}`
	articleBody    = `{"clientId":"$uuid","version":1,"audience":"owner","topic":"ownership","coverKey":null,"imageKeys":[],"reportCategories":[],"publishedAt":"2020-01-01T00:00:00Z",` +
		`"translations":[{"locale":"en","title":"Reserve","summary":"Summary","bodyMarkdown":"Body"}]}`
	settingsBody = `{"mailEnabled":true,"quietHours":{"enabled":true,"start":"22:00","end":"07:00"},` +
		`"notifPrefs":{"announcement":true,"appointment":true,"document":true,"change":true,"message":true,"report":true,"listing":true,"article":true}}`
)

type statuses = [callerCount]int

// In the order of callerNames. 200 stands for any success.
var (
	public             = statuses{200, 200, 200, 200, 200, 200, 200, 200}
	signedIn           = statuses{401, 200, 200, 200, 200, 200, 200, 200}
	members            = statuses{401, 200, 200, 200, 200, 200, 404, 404}
	staff              = statuses{401, 403, 403, 403, 200, 200, 404, 404}
	manager            = statuses{401, 403, 403, 403, 403, 200, 404, 404}
	managerHidden      = statuses{401, 404, 404, 404, 404, 200, 404, 404}
	anyManager         = statuses{401, 403, 403, 403, 403, 200, 200, 403}
	ownerNoticeReaders = statuses{401, 404, 200, 404, 200, 200, 404, 404}
	ownerNoticeStaff   = statuses{401, 404, 403, 404, 200, 200, 404, 404}
	reportReaders      = statuses{401, 200, 404, 404, 200, 200, 404, 404}
	reportStaff        = statuses{401, 403, 404, 404, 200, 200, 404, 404}
	reporter           = statuses{401, 200, 404, 404, 403, 403, 404, 404}
	listingAuthor      = statuses{401, 200, 403, 403, 403, 403, 404, 404}
	articleReaders     = statuses{401, 404, 200, 404, 200, 200, 200, 404}
	articleEditors     = statuses{401, 404, 403, 404, 403, 200, 200, 404}
	participant        = statuses{401, 200, 404, 404, 404, 404, 404, 404}
	documentReaders    = statuses{401, 200, 404, 404, 404, 200, 404, 404}
	documentEditors    = statuses{401, 403, 404, 404, 404, 200, 404, 404}
	// These requests pass authorization and then fail: the code is wrong, or there is no upgrade.
	publicWithWrongCode   = statuses{422, 422, 422, 422, 422, 422, 422, 422}
	signedInWithWrongCode = statuses{401, 422, 422, 422, 422, 422, 422, 422}
	signedInWithoutSocket = statuses{401, 426, 426, 426, 426, 426, 426, 426}
)

type operationRow struct {
	route, body string
	expected    statuses
}

var operationRows = []operationRow{
	{"GET /healthz", "", public},
	{"GET /readyz", "", public},
	{"GET /ws", "", signedInWithoutSocket},

	{"POST /auth/invite/check", `{"code":"$code"}`, public},
	{"POST /auth/register", `{"code":"$code","email":"$uuid@foyer.test","password":"$uuid","displayName":"Nora","acceptedHouseRules":true}`, public},
	{"POST /auth/login", `{"email":"$peerEmail","password":"$peerPassword"}`, public},
	{"POST /auth/refresh", `{"refreshToken":"$peerRefreshToken"}`, public},
	{"POST /auth/logout", "", signedIn},
	{"POST /auth/password-reset", `{"email":"$peerEmail"}`, public},
	{"POST /auth/password-reset/confirm", `{"email":"$peerEmail","code":"AAAAAAAA","newPassword":"$uuid"}`, publicWithWrongCode},

	{"GET /me", "", signedIn},
	{"PATCH /me", `{"displayName":"Nora"}`, signedIn},
	{"POST /me/memberships", `{"code":"$code"}`, signedIn},
	{"POST /me/password", `{"currentPassword":"$password","newPassword":"$uuid"}`, signedIn},
	{"POST /me/email", `{"currentPassword":"$password","email":"$uuid@foyer.test"}`, signedIn},
	{"POST /me/email/code", "", signedIn},
	{"POST /me/email/confirm", `{"code":"AAAAAAAA"}`, signedInWithWrongCode},
	{"DELETE /me/other-sessions", "", signedIn},
	{"GET /me/export", "", signedIn},
	{"POST /me/deletion", `{"password":"$password"}`, signedIn},
	{"GET /deletion-requests", "", anyManager},
	{"POST /deletion-requests/$deletionRequest/process", "", managerHidden},

	{"POST /media", fileBody, signedIn},
	{"GET /media/$photo", "", reportReaders},
	{"POST /media/readable", `{"keys":["$uuid"]}`, signedIn},

	{"GET /buildings", "", signedIn},
	{"POST /buildings", buildingBody, anyManager},
	{"POST /buildings/import?timeZone=UTC", fileBody, anyManager},
	{"GET /buildings/$building", "", members},
	{"PUT /buildings/$building", buildingBody, manager},
	{"DELETE /buildings/$emptyBuilding", "", managerHidden},
	{"GET /buildings/$building/units", "", staff},
	{"POST /buildings/$building/units", unitBody, manager},
	{"GET /units/$unit", "", staff},
	{"PUT /units/$emptyUnit", unitBody, manager},
	{"DELETE /units/$emptyUnit", "", manager},
	{"GET /buildings/$building/invitations", "", manager},
	{"POST /buildings/$building/invitations", invitationBody, manager},
	{"POST /buildings/$building/invitation-batches", `{"clientId":"$uuid","role":"owner"}`, manager},
	{"GET /buildings/$building/invitation-letters?locale=en&invitationId=$invitation", "", manager},
	{"POST /invitations/$invitation/revoke", "", managerHidden},
	{"POST /invitations/$invitation/reissue", `{"clientId":"$uuid"}`, managerHidden},
	{"POST /invitations/$invitation/mail", `{"email":"nora@foyer.test","locale":"en"}`, managerHidden},
	{"GET /buildings/$building/members", "", members},
	{"POST /buildings/$emptyBuilding/members", `{"userId":"$buildingManager","role":"building_manager"}`, managerHidden},
	{"GET /memberships/$membership", "", members},
	{"DELETE /memberships/$membership", "", manager},
	{"POST /occupancies/$occupancy/move-out", "", manager},

	{"GET /notices?buildingId=$building", "", members},
	{"POST /notices", noticeBody, staff},
	{"GET /notices/summary?buildingId=$building", "", members},
	{"GET /appointments?buildingId=$building", "", members},
	{"GET /notices/$notice", "", ownerNoticeReaders},
	{"PUT /notices/$notice", noticeBody, ownerNoticeStaff},
	{"DELETE /notices/$notice", "", ownerNoticeStaff},
	{"POST /notices/$notice/read", "", ownerNoticeReaders},
	{"GET /notices/$notice/reach", "", ownerNoticeStaff},
	{"POST /notices/$notice/reminder", "", ownerNoticeStaff},
	{"GET /notices/$notice/pdf", "", ownerNoticeStaff},

	{"GET /reports?buildingId=$building", "", members},
	{"POST /reports", "{" + reportFields + "}", members},
	{"GET /reports/counts?buildingId=$building", "", members},
	{"GET /reports/$report", "", reportReaders},
	{"POST /reports/$report/status", `{"status":"acknowledged"}`, reportStaff},
	{"PUT /reports/$report/assignee", `{"assigneeId":"$buildingManager"}`, reportStaff},
	{"PUT /reports/$report/visit", `{"startsAt":"2099-01-01T09:00:00Z","endsAt":"2099-01-01T10:00:00Z"}`, reportStaff},
	{"GET /reports/$report/comments", "", reportReaders},
	{"POST /reports/$report/comments", textBody, reportReaders},
	{"PUT /reports/$report/share", `{"title":"Elevator"}`, reportStaff},
	{"DELETE /reports/$report/share", "", reportStaff},
	{"POST /reports/$report/duplicate", `{"clientId":"$uuid","sharedReportId":"$sharedReport"}`, reportStaff},
	{"POST /reports/$resolvedReport/feedback", `{"clientId":"$uuid","fixed":true}`, reporter},
	{"GET /reports/$report/pdf", "", reportReaders},
	{"GET /shared-reports?buildingId=$building", "", members},
	{"GET /shared-reports/$sharedReport", "", members},
	{"PUT /shared-reports/$sharedReport/subscription", "", members},
	{"DELETE /shared-reports/$sharedReport/subscription", "", members},

	{"GET /notifications", "", signedIn},
	{"POST /notifications/read", "{}", signedIn},
	{"POST /notifications/test", "", signedIn},
	{"GET /me/counts", "", signedIn},
	{"GET /me/notification-settings", "", signedIn},
	{"PUT /me/notification-settings", settingsBody, signedIn},
	{"PUT /me/device", `{"token":"$uuid","platform":"android","timeZone":"UTC"}`, signedIn},
	{"DELETE /me/device", "", signedIn},

	{"GET /listings?buildingId=$building", "", members},
	{"POST /listings", listingBody, members},
	{"GET /listings/$listing", "", members},
	{"PUT /listings/$listing", listingBody, listingAuthor},
	{"DELETE /listings/$listing", "", listingAuthor},
	{"PUT /listings/$listing/reservation", `{"reserved":true}`, listingAuthor},
	{"POST /listings/$listing/close", "", listingAuthor},
	{"POST /listings/$closedListing/reopen", "", listingAuthor},
	{"POST /listings/$listing/remove", `{"reason":"Commercial"}`, manager},
	{"GET /listing-subscriptions", "", signedIn},
	{"PUT /listing-subscriptions", `{"kind":"offered","category":"parking","subscribed":true}`, signedIn},
	{"GET /flags", "", anyManager},
	{"POST /flags", flagBody, participant},
	{"POST /flags/$flag/dismiss", "", managerHidden},
	{"POST /flags/$flag/remove-message", "", managerHidden},

	{"GET /articles", "", signedIn},
	{"POST /articles", articleBody, anyManager},
	{"GET /articles/offline", "", signedIn},
	{"GET /articles/$article", "", articleReaders},
	{"PUT /articles/$article", articleBody, articleEditors},
	{"DELETE /articles/$article", "", articleEditors},
	{"POST /articles/$article/read", "", articleReaders},
	{"PUT /articles/$article/bookmark", "", articleReaders},
	{"DELETE /articles/$article/bookmark", "", signedIn},
	{"GET /managed-articles?status=draft", "", anyManager},
	{"GET /managed-articles/$article", "", articleEditors},
	{"GET /article-templates", "", anyManager},

	{"GET /recipients", "", signedIn},
	{"GET /conversations", "", signedIn},
	{"POST /conversations", `{"recipientId":"$peer"}`, members},
	{"GET /conversations/$conversation", "", participant},
	{"GET /conversations/$conversation/messages", "", participant},
	{"POST /conversations/$conversation/messages", textBody, participant},
	{"GET /blocks", "", signedIn},
	{"PUT /blocks/$peer", "", members},
	{"DELETE /blocks/$peer", "", signedIn},

	{"GET /documents?buildingId=$building", "", members},
	{"POST /documents", documentBody, manager},
	{"GET /documents/overview?buildingId=$building", "", members},
	{"POST /documents/audience-preview", `{"buildingId":"$building","audience":"all"}`, manager},
	{"GET /documents/$document", "", documentReaders},
	{"PATCH /documents/$document", `{"title":"Lease 2027"}`, documentEditors},
	{"DELETE /documents/$document", "", documentEditors},
	{"POST /documents/$document/opened", "", documentReaders},
	{"GET /documents/$document/file", "", documentReaders},
}

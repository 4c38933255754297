package privacy_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

type jsonObject = map[string]any

// createRecord posts body with a new clientId and returns the id of the created record.
func createRecord(author *servertest.Member, path string, body jsonObject) uuid.UUID {
	body["clientId"] = uuid.New()
	return servertest.Decode[struct{ ID uuid.UUID }](author.Post(path, body)).ID
}

func (f *fixture) createListing(author *servertest.Member, title string) uuid.UUID {
	return createRecord(author, "/listings", jsonObject{
		"buildingId": f.building.ID, "kind": "offered", "category": "items", "title": title, "body": title,
		"photoKeys": []uuid.UUID{author.UploadPhoto()},
	})
}

// createReport returns the path of a new report with one photo.
func (f *fixture) createReport(reporter *servertest.Member, description string) string {
	return "/reports/" + createRecord(reporter, "/reports", jsonObject{
		"buildingId": f.building.ID, "category": "water", "location": "Cellar", "description": description,
		"photoKeys": []uuid.UUID{reporter.UploadPhoto()},
	}).String()
}

func sendMessage(sender, recipient *servertest.Member, text string) uuid.UUID {
	conversation := servertest.Decode[api.Conversation](sender.Post("/conversations", api.CreateConversationRequest{RecipientID: recipient.ID}))
	return createRecord(sender, fmt.Sprintf("/conversations/%s/messages", conversation.ID), jsonObject{
		"text": text, "photoKeys": []uuid.UUID{sender.UploadPhoto()},
	})
}

func createFlag(reporter *servertest.Member, targetType string, targetID uuid.UUID) {
	reporter.Post("/flags", jsonObject{
		"clientId": uuid.New(), "targetType": targetType, "targetId": targetID, "reason": "other", "note": privateText,
	}).RequireSuccess()
}

func subscribeToListings(member *servertest.Member) {
	member.Put("/listing-subscriptions", jsonObject{"kind": "offered", "category": "items", "subscribed": true}).RequireSuccess()
}

// createDataInEveryFeature also makes the resident a property manager, for the staff features.
func (f *fixture) createDataInEveryFeature() {
	f.createAccountData()
	f.createPrivateContent()
	f.createReportData()
	code := f.building.CreateInvitationCode(api.RolePropertyManager, "", time.Hour)
	f.resident.Post("/me/memberships", api.InvitationCodeRequest{Code: code}).RequireSuccess()
	f.createStaffContent(f.resident)
	createRecord(f.resident, "/buildings", jsonObject{"name": "Elm House", "street": "Ulmenweg 4", "timeZone": "Europe/Berlin"})
	f.RunJobs()
}

func (f *fixture) createAccountData() {
	f.resident.RegisterDevice("push-token")
	f.resident.Post("/me/email/code", nil).RequireSuccess()
	settings := servertest.Decode[api.NotificationSettings](f.resident.Get("/me/notification-settings"))
	f.resident.Put("/me/notification-settings", settings).RequireSuccess()
}

func (f *fixture) createPrivateContent() {
	subscribeToListings(f.resident)
	subscribeToListings(f.neighbor)
	createFlag(f.neighbor, "listing", f.createListing(f.resident, privateText))

	deletedListingID := f.createListing(f.resident, privateText)
	createFlag(f.neighbor, "listing", deletedListingID)
	f.resident.Delete("/listings/" + deletedListingID.String()).RequireSuccess()

	createFlag(f.resident, "message", sendMessage(f.neighbor, f.resident, "Hello "+displayName))
	createFlag(f.neighbor, "message", sendMessage(f.resident, f.neighbor, privateText))
	f.resident.Put("/blocks/"+f.neighbor.ID.String(), nil).RequireSuccess()
	f.resident.UploadPhoto()
}

func (f *fixture) createReportData() {
	reportPath := f.createReport(f.resident, "Leaking pipe, ring at "+displayName)
	createRecord(f.resident, reportPath+"/comments", jsonObject{"text": "Write to " + f.resident.Email})
	createRecord(f.manager, reportPath+"/comments", jsonObject{"text": "Called " + displayName, "internal": true})
	createRecord(f.manager, reportPath+"/status", jsonObject{"status": "acknowledged", "note": "Thank you, " + displayName})

	shared := servertest.Decode[api.Report](f.manager.Put(f.createReport(f.neighbor, "The cellar is flooded")+"/share", jsonObject{"title": "Cellar"}))
	f.resident.Put(fmt.Sprintf("/shared-reports/%s/subscription", shared.ID), nil).RequireSuccess()
}

// createStaffContent publishes and reads a notice, a document and an article that mention
// displayName, and returns their paths.
func (f *fixture) createStaffContent(author *servertest.Member) []string {
	text := "Greetings from " + displayName
	noticePath := "/notices/" + createRecord(author, "/notices", jsonObject{
		"buildingId": f.building.ID, "type": "announcement", "audience": "all", "title": text, "body": text,
	}).String()
	documentPath := "/documents/" + createRecord(author, "/documents", jsonObject{
		"buildingId": f.building.ID, "folder": "other", "audience": "all", "title": text, "fileKey": author.UploadPDF(displayName + ".pdf"),
	}).String()
	articlePath := "/articles/" + createRecord(author, "/articles", jsonObject{
		"audience": "both", "topic": "living", "coverKey": nil, "imageKeys": []string{}, "reportCategories": []string{},
		"publishedAt": f.Clock.Now(), "translations": []jsonObject{{"locale": "en", "title": text, "summary": text, "bodyMarkdown": text}},
	}).String()

	for _, path := range []string{noticePath + "/read", documentPath + "/opened", articlePath + "/read"} {
		author.Post(path, nil).RequireSuccess()
	}
	author.Put(articlePath+"/bookmark", nil).RequireSuccess()
	return []string{noticePath, documentPath, articlePath}
}

package conformance_test

import (
	"net/http"
	"os"
	"strings"
	"time"

	"github.com/google/uuid"

	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

// The callers, in the order of a row's expected statuses.
const (
	anonymous = iota
	resident
	owner
	neighbor
	buildingManager
	propertyManager
	foreignManager
	removedMember
	callerCount
)

var callerNames = [callerCount]string{
	"no session", "resident", "owner", "neighbor", "building manager", "property manager",
	"another building's property manager", "removed member",
}

// testBuilding has one member per caller. The resident is the author of every private record, the
// owner owns the resident's flat, and the removed member used to live in it.
type testBuilding struct {
	*servertest.Building
	members [callerCount]*servertest.Member
}

func createTestBuilding(server *servertest.Server) *testBuilding {
	building := server.CreateBuilding()
	members := [callerCount]*servertest.Member{
		anonymous:       {Client: server.CreateAnonymousClient(), Password: "no password"},
		resident:        building.CreateResident("1A"),
		owner:           building.CreateOwner("1A"),
		neighbor:        building.CreateResident("2B"),
		buildingManager: building.CreateBuildingManager(),
		propertyManager: building.CreatePropertyManager(),
		foreignManager:  server.CreateBuilding().CreatePropertyManager(),
		removedMember:   building.CreateResident("1A"),
	}
	members[propertyManager].Delete("/memberships/" + members[removedMember].Membership.ID.String()).RequireSuccess()
	return &testBuilding{Building: building, members: members}
}

// variables resolves the $names of request templates. It creates each record on first use, so a
// new set gives a request records that no earlier request has changed.
type variables struct {
	*testBuilding
	caller int
	values map[string]string
	peer   *servertest.Member
}

func (b *testBuilding) createVariables(caller int) *variables {
	return &variables{testBuilding: b, caller: caller, values: map[string]string{
		"building":        b.ID.String(),
		"unit":            b.members[resident].Membership.UnitID.String(),
		"buildingManager": b.members[buildingManager].ID.String(),
		"password":        b.members[caller].Password,
	}}
}

func (v *variables) expandTemplate(template string) string {
	return os.Expand(template, func(name string) string {
		if name == "uuid" {
			return uuid.NewString()
		}
		if _, exists := v.values[name]; !exists {
			v.values[name] = v.createValue(name)
		}
		return v.values[name]
	})
}

// getPeer returns a resident who is not one of the callers.
func (v *variables) getPeer() *servertest.Member {
	if v.peer == nil {
		v.peer = v.CreateResident(uuid.NewString())
	}
	return v.peer
}

func (v *variables) createValue(name string) string {
	switch name {
	case "peer":
		return v.getPeer().ID.String()
	case "peerEmail":
		return v.getPeer().Email
	case "peerPassword":
		return v.getPeer().Password
	case "peerRefreshToken":
		return v.getPeer().GetSession().RefreshToken
	case "membership":
		return v.getPeer().Membership.ID.String()
	case "occupancy":
		return servertest.Decode[api.Member](v.sendRequest(propertyManager, "GET /memberships/$membership", "")).OccupancyID.String()
	case "code":
		return v.CreateInvitationCode(api.RoleResident, uuid.NewString(), time.Hour)
	case "upload":
		return v.members[propertyManager].UploadPDF("Lease.pdf").String()
	case "photo":
		key := v.members[resident].UploadPhoto().String()
		v.createRecord(resident, "POST /reports", `{`+reportFields+`,"photoKeys":["`+key+`"]}`)
		return key
	case "flag":
		v.sendRequest(resident, "POST /flags", flagBody).RequireSuccess()
		return servertest.Decode[api.FlagPage](v.members[propertyManager].Get("/flags")).Items[0].ID.String()
	case "message":
		message := api.CreateMessageRequest{ClientID: uuid.New(), Text: "Hello"}
		return servertest.Decode[api.Message](v.getPeer().Post(v.expandTemplate("/conversations/$conversation/messages"), message)).ID.String()
	case "deletionRequest":
		v.getPeer().Post("/me/deletion", api.AccountDeletionRequest{Password: v.getPeer().Password}).RequireSuccess()
		return servertest.Decode[api.DeletionRequestPage](v.members[propertyManager].Get("/deletion-requests")).Items[0].ID.String()
	case "resolvedReport":
		for _, status := range []string{"acknowledged", "in_progress", "resolved"} {
			v.createRecord(buildingManager, "POST /reports/$report/status", `{"status":"`+status+`"}`)
		}
		return v.values["report"]
	default:
		creation := recordCreations[name]
		return v.createRecord(creation.author, creation.route, creation.body)
	}
}

var recordCreations = map[string]struct {
	author      int
	route, body string
}{
	"emptyBuilding": {propertyManager, "POST /buildings", buildingBody},
	"emptyUnit":     {propertyManager, "POST /buildings/$building/units", unitBody},
	"invitation":    {propertyManager, "POST /buildings/$building/invitations", invitationBody},
	"notice":        {propertyManager, "POST /notices", noticeBody},
	"report":        {resident, "POST /reports", "{" + reportFields + "}"},
	"otherReport":   {buildingManager, "POST /reports", "{" + reportFields + "}"},
	"sharedReport":  {buildingManager, "PUT /reports/$otherReport/share", `{"title":"Elevator"}`},
	"listing":       {resident, "POST /listings", listingBody},
	"closedListing": {resident, "POST /listings/$listing/close", ""},
	"article":       {propertyManager, "POST /articles", articleBody},
	"conversation":  {resident, "POST /conversations", `{"recipientId":"$peer"}`},
	"document":      {propertyManager, "POST /documents", documentBody},
}

func (v *variables) createRecord(author int, route, body string) (id string) {
	return servertest.Decode[struct{ ID string }](v.sendRequest(author, route, body)).ID
}

func (v *variables) sendRequest(sender int, routeTemplate, bodyTemplate string) *servertest.Response {
	return sendExpandedRequest(v.members[sender], v.expandTemplate(routeTemplate), v.expandTemplate(bodyTemplate))
}

func sendExpandedRequest(sender *servertest.Member, route, body string) *servertest.Response {
	method, path, _ := strings.Cut(route, " ")
	headers := map[string]string{"Content-Type": "application/json"}
	if content, isFile := strings.CutPrefix(body, filePrefix); isFile {
		var form []byte
		form, headers["Content-Type"] = fixture.EncodeFileForm("units.csv", []byte(content))
		body = string(form)
	}
	return sender.SendRequest(method, path, headers, strings.NewReader(body))
}

// normalizeStatus maps every success to 200.
func normalizeStatus(status int) int {
	if status < http.StatusMultipleChoices {
		return http.StatusOK
	}
	return status
}

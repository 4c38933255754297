package chat_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func listRecipients(member *servertest.Member, query string) api.RecipientPage {
	return servertest.Decode[api.RecipientPage](member.Get("/recipients" + query))
}

func listNames(page api.RecipientPage) []string {
	return lo.Map(page.Items, func(recipient api.Recipient, _ int) string { return recipient.DisplayName })
}

func TestListRecipientsExcludesCallerAndOtherBuildings(t *testing.T) {
	chat := createChat(t)
	chat.server.CreateBuilding().CreateResident("1A")

	assert.Equal(t, []string{"Lena"}, listNames(listRecipients(chat.maria, "")))
}

func TestListRecipientsExcludesUserWhoRequestedDeletion(t *testing.T) {
	chat := createChat(t)

	chat.server.ExecuteSQL("UPDATE users SET deletion_requested_at = created_at WHERE id = $1", chat.lena.ID)

	assert.Empty(t, listRecipients(chat.maria, "").Items)
}

func TestListRecipientsReturnsUserWithSeveralMembershipsOnceAsStaff(t *testing.T) {
	chat := createChat(t)
	secondBuilding := chat.server.CreateBuilding()
	secondBuilding.AddMembership(chat.maria, api.RoleOwner, "3C")
	secondBuilding.AddMembership(chat.lena, api.RoleBuildingManager, "")

	expected := api.Recipient{ID: chat.lena.ID, DisplayName: "Lena", Role: api.RoleBuildingManager, BuildingID: secondBuilding.ID}
	assert.Equal(t, []api.Recipient{expected}, listRecipients(chat.maria, "").Items)
}

func TestListRecipientsSearchIgnoresCaseAndAccents(t *testing.T) {
	chat := createChat(t)
	chat.building.CreateMember("David Novák", api.RoleOwner, "3C")

	assert.Equal(t, []string{"David Novák"}, listNames(listRecipients(chat.maria, "?q=NOVA")))
}

func TestListRecipientsPaginatesByName(t *testing.T) {
	chat := createChat(t)
	chat.building.CreateMember("Zoe", api.RoleOwner, "3C")
	chat.building.CreateMember("Özlem", api.RoleOwner, "4D")
	chat.building.CreateMember("anna", api.RolePropertyManager, "")

	firstPage := listRecipients(chat.maria, "?limit=2")
	secondPage := listRecipients(chat.maria, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"anna", "Lena"}, listNames(firstPage))
	assert.Equal(t, []string{"Özlem", "Zoe"}, listNames(secondPage))
}

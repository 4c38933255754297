package conformance_test

import (
	"encoding/json"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/servertest"
)

// searchEveryList returns the items that each operation with the parameter q finds, by route. Each
// of those lists has an item.
func searchEveryList(t *testing.T, searchText string) map[string][]json.RawMessage {
	values := createTestBuilding(servertest.CreateServer(t)).createVariables(propertyManager)
	values.expandTemplate("$invitation $notice $report $listing $article $document")
	conversationID := values.createRecord(propertyManager, "POST /conversations", `{"recipientId":"$peer"}`)
	values.createRecord(propertyManager, "POST /conversations/"+conversationID+"/messages", textBody)

	itemsByRoute := map[string][]json.RawMessage{}
	for _, row := range operationRows {
		if row.getOperation().Parameters.GetByInAndName(openapi3.ParameterInQuery, "q") != nil {
			route := row.route + lo.Ternary(strings.Contains(row.route, "?"), "&", "?") + "q=" + url.QueryEscape(searchText)
			itemsByRoute[route] = servertest.Decode[struct{ Items []json.RawMessage }](values.sendRequest(propertyManager, route, "")).Items
		}
	}
	assert.NotEmpty(t, itemsByRoute)
	return itemsByRoute
}

func TestBlankSearchFiltersNothing(t *testing.T) {
	for route, items := range searchEveryList(t, " ") {
		assert.NotEmpty(t, items, route)
	}
}

func TestSearchWithoutWordMatchesNothing(t *testing.T) {
	for _, searchText := range []string{"-", "?!&"} {
		for route, items := range searchEveryList(t, searchText) {
			assert.Empty(t, items, route)
		}
	}
}

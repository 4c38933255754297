package conformance_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/contract"
	"foyer/internal/servertest"
)

var variablePattern = regexp.MustCompile(`\$\w+`)

func (row operationRow) getOperation() *openapi3.Operation {
	method, target, _ := strings.Cut(row.route, " ")
	path, _, _ := strings.Cut(target, "?")
	return contract.GetDocument().Paths.Find(variablePattern.ReplaceAllString(path, "{id}")).GetOperation(method)
}

func TestEveryOperationHasRow(t *testing.T) {
	var expected []string
	for _, pathItem := range contract.GetDocument().Paths.Map() {
		for _, operation := range pathItem.Operations() {
			expected = append(expected, operation.OperationID)
		}
	}

	actual := lo.Map(operationRows, func(row operationRow, _ int) string { return row.getOperation().OperationID })

	assert.ElementsMatch(t, expected, actual)
}

func TestOperationsAuthorizeEachCaller(t *testing.T) {
	server := servertest.CreateServer(t)
	for _, row := range operationRows {
		building := createTestBuilding(server)
		for caller, expected := range row.expected {
			response := building.createVariables(caller).sendRequest(caller, row.route, row.body)

			assert.Equal(t, expected, normalizeStatus(response.Status), "%s as %s: %.200s", row.route, callerNames[caller], response.Body)
		}
	}
}

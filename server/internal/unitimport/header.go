package unitimport

import (
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
)

// field is a value that a row supplies.
type field struct {
	name string
	// maxLength equals the limit of the corresponding request field in openapi.yaml.
	maxLength int
	// headers are the accepted results of normalizeHeader, the most specific first.
	headers []string
}

var (
	buildingField = field{name: "building", maxLength: 100, headers: []string{
		"buildingname", "gebaeudename", "objektname", "building", "gebaeude", "gebaude", "haus", "house",
		"objekt", "liegenschaft", "property",
	}}
	streetField = field{name: "street", maxLength: 200, headers: []string{
		"street", "strasse", "str", "streetaddress", "strassehausnummer", "strassehausnr", "strassenr",
		"strasseundhausnummer", "address", "adresse", "anschrift",
	}}
	unitField = field{name: "unit", maxLength: 60, headers: []string{
		"unit", "einheit", "unitlabel", "unitname", "wohneinheit", "wohnung", "flat", "apartment",
		"unitnumber", "unitno", "wohnungsnummer", "wohnungsnr", "whg", "whgnr", "we", "wenr",
	}}
)

var umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss")

// column is the location of a field. Its index is -1 when the header lacks the field.
type column struct {
	field
	index int
	title string
}

// header is a row that is interpreted as column titles.
type header struct {
	rowNumber              int
	cellCount              int
	building, street, unit column
}

func parseHeader(rowNumber int, cells []string) header {
	titles := lo.Map(cells, func(cell string, _ int) string { return normalizeHeader(cell) })
	findColumn := func(target field) column {
		for _, title := range target.headers {
			if index := slices.Index(titles, title); index >= 0 {
				return column{field: target, index: index, title: normalizeCell(cells[index])}
			}
		}
		return column{field: target, index: -1, title: target.name}
	}
	return header{
		rowNumber: rowNumber, cellCount: len(cells),
		building: findColumn(buildingField), street: findColumn(streetField), unit: findColumn(unitField),
	}
}

func (h header) listMissingColumns() []CellError {
	return lo.FilterMap([]column{h.building, h.street, h.unit}, func(candidate column, _ int) (CellError, bool) {
		return CellError{Position: Position{h.rowNumber, candidate.title}, Reason: "column_missing"}, candidate.index < 0
	})
}

// normalizeHeader reduces a title to its letters, in lower case and with umlauts transliterated.
func normalizeHeader(title string) string {
	letters := strings.FieldsFunc(NormalizeText(title), func(character rune) bool { return !unicode.IsLetter(character) })
	return umlautReplacer.Replace(strings.ToLower(strings.Join(letters, "")))
}

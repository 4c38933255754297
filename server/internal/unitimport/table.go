package unitimport

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

const (
	// The header must be among this many non-empty rows at the top.
	maxTitleRowCount = 50
	maxErrorCount    = 100
)

type unitKey struct {
	building BuildingKey
	label    string
}

// table accumulates the rows of one sheet, or of a CSV file that is split at one delimiter.
type table struct {
	// header is nil until a row has named every column.
	header *header
	// headerErrors lists the missing columns of the row that most resembles a header.
	headerErrors                []CellError
	titleRowCount, dataRowCount int
	buildingIndexes             map[BuildingKey]int
	unitKeys                    map[unitKey]bool
	result                      Result
}

func newTable() *table {
	return &table{buildingIndexes: map[BuildingKey]int{}, unitKeys: map[unitKey]bool{}}
}

// addRow reports whether a further row can change the result.
func (t *table) addRow(rowNumber int, cells []string) bool {
	if !slices.ContainsFunc(cells, hasContent) {
		return true
	}
	if t.header != nil {
		t.addDataRow(rowNumber, cells)
		t.dataRowCount++
		return t.dataRowCount <= MaxRowCount
	}
	candidate := parseHeader(rowNumber, cells)
	missingColumns := candidate.listMissingColumns()
	if len(missingColumns) == 0 {
		t.header = &candidate
	}
	t.headerErrors = selectHeaderErrors(t.headerErrors, missingColumns)
	t.titleRowCount++
	return t.header != nil || t.titleRowCount < maxTitleRowCount
}

func (t *table) addDataRow(rowNumber int, cells []string) {
	var rowErrors []CellError
	readCell := func(source column) string {
		value, position := normalizeCell(lo.NthOrEmpty(cells, source.index)), Position{rowNumber, source.title}
		if value == "" {
			rowErrors = append(rowErrors, CellError{Position: position, Reason: "required"})
		} else if utf8.RuneCountInString(value) > source.maxLength {
			rowErrors = append(rowErrors, CellError{Position: position, Reason: "too_long", Limit: source.maxLength})
		}
		return value
	}
	name, street, label := readCell(t.header.building), readCell(t.header.street), readCell(t.header.unit)
	isRepeatedHeader := name == t.header.building.title && label == t.header.unit.title
	if isRepeatedHeader || name+street+label == "" {
		return
	}
	if len(rowErrors) > 0 {
		t.addErrors(rowErrors...)
		return
	}

	key := NewBuildingKey(name, street)
	index, exists := t.buildingIndexes[key]
	if !exists {
		index = len(t.result.Buildings)
		t.buildingIndexes[key] = index
		t.result.Buildings = append(t.result.Buildings, Building{Name: name, Street: street, Position: Position{rowNumber, t.header.building.title}})
	}
	if unit := (unitKey{key, strings.ToLower(label)}); !t.unitKeys[unit] {
		t.unitKeys[unit] = true
		t.result.Buildings[index].UnitLabels = append(t.result.Buildings[index].UnitLabels, label)
	}
}

// rejectExcessCells records an error for a value beyond the last column of the header. In a CSV
// file it results from an unquoted delimiter, which would otherwise truncate a value unnoticed.
func (t *table) rejectExcessCells(rowNumber int, cells []string) {
	if t.header == nil || !slices.ContainsFunc(lo.Drop(cells, t.header.cellCount), hasContent) {
		return
	}
	columnName := lo.Must(excelize.ColumnNumberToName(min(t.header.cellCount+1, excelize.MaxColumns)))
	t.addErrors(CellError{Position: Position{rowNumber, columnName}, Reason: "column_unexpected"})
}

func (t *table) addErrors(cellErrors ...CellError) {
	t.result.Errors = append(t.result.Errors, lo.Slice(cellErrors, 0, maxErrorCount-len(t.result.Errors))...)
}

func hasContent(cell string) bool { return cell != "" && normalizeCell(cell) != "" }

// selectHeaderErrors returns the shorter of two lists that is not empty, and current for a tie.
func selectHeaderErrors(current, candidate []CellError) []CellError {
	if len(current) == 0 || (len(candidate) > 0 && len(candidate) < len(current)) {
		return candidate
	}
	return current
}

// readFirstTable returns the result of the first of sources whose table has a header. Without one,
// the result lists the missing columns.
func readFirstTable[Source any](sources []Source, readTable func(Source) (*table, error)) (Result, error) {
	var headerErrors []CellError
	for _, source := range sources {
		parsed, err := readTable(source)
		switch {
		case err != nil:
			return Result{}, err
		case parsed.header == nil:
			headerErrors = selectHeaderErrors(headerErrors, parsed.headerErrors)
		case len(parsed.result.Buildings)+len(parsed.result.Errors) == 0:
			return Result{}, ErrNoRows
		case parsed.dataRowCount > MaxRowCount:
			return Result{}, ErrTooManyRows
		default:
			return parsed.result, nil
		}
	}
	if len(headerErrors) == 0 {
		return Result{}, ErrNoRows
	}
	return Result{Errors: headerErrors}, nil
}

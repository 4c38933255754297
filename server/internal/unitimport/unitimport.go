// Package unitimport reads buildings and units from a CSV or xlsx file.
package unitimport

import (
	"errors"
	"fmt"
	"strings"

	"github.com/gabriel-vasile/mimetype"
)

// The limits of one file.
const (
	MaxFileBytes = 5 << 20
	MaxRowCount  = 20_000
)

// The errors that refuse a file as a whole.
var (
	ErrUnreadable  = errors.New("the file is neither CSV nor a readable xlsx workbook")
	ErrCodePage    = errors.New("the file is in neither a Unicode encoding nor Windows-1252")
	ErrNoRows      = errors.New("the file has no data row")
	ErrTooManyRows = fmt.Errorf("the file has more than %d data rows", MaxRowCount)
)

// Result is the content of a file. Buildings omits the rows that have Errors.
type Result struct {
	Buildings []Building
	Errors    []CellError
}

// Building is a name and a street with the distinct unit labels of their rows, in file order.
type Building struct {
	Name, Street string
	UnitLabels   []string
	// Position is the first cell that contains Name.
	Position Position
}

// Position identifies a cell. Row counts from 1, as a spreadsheet does.
type Position struct {
	Row int
	// Column is the header as the file spells it, or the field name when the column is missing.
	Column string
}

// CellError is a refused cell. Reason is a stable identifier that the app translates.
type CellError struct {
	Position
	Reason string
	// Limit is the exceeded length, or 0.
	Limit int
}

// BuildingKey is equal for all spellings of a building that differ only in letter case.
type BuildingKey struct{ name, street string }

// NewBuildingKey returns the key of the building with name and street.
func NewBuildingKey(name, street string) BuildingKey {
	return BuildingKey{strings.ToLower(name), strings.ToLower(street)}
}

// Read parses content. Its error wraps ErrUnreadable, ErrCodePage, ErrNoRows or ErrTooManyRows.
func Read(content []byte) (Result, error) {
	if len(content) == 0 {
		return Result{}, ErrNoRows
	}
	for fileType := mimetype.Detect(content); fileType != nil; fileType = fileType.Parent() {
		switch {
		case fileType.Is("application/zip"):
			return readWorkbook(content)
		case fileType.Is("text/plain"):
			return readCSV(content)
		}
	}
	return Result{}, ErrUnreadable
}

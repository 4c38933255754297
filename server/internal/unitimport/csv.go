package unitimport

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"github.com/xuri/excelize/v2"
)

var (
	delimiters = []rune{';', '\t', ',', '|'}
	// encoding/csv accepts neither a byte order mark nor the lone CR of older Excel for Mac.
	csvNormalizer = strings.NewReplacer("\uFEFF", "", "\r\n", "\n", "\r", "\n")
)

func readCSV(content []byte) (Result, error) {
	text, encodingName, err := decodeText(content)
	if err != nil {
		return Result{}, errors.Join(ErrUnreadable, err)
	}
	text = csvNormalizer.Replace(text)
	result, err := readFirstTable(delimiters, func(delimiter rune) (*table, error) { return readRecords(text, delimiter) })
	if err == nil && encodingName == "windows-1252" && hasGarbledText(result, text) {
		return Result{}, ErrCodePage
	}
	return result, err
}

func readRecords(text string, delimiter rune) (*table, error) {
	// encoding/csv allocates about 40 bytes for each cell of a line, even an empty one.
	for line := range strings.Lines(text) {
		if strings.Count(line, string(delimiter)) >= excelize.MaxColumns {
			return nil, ErrUnreadable
		}
	}
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.ReuseRecord = delimiter, -1, true, true
	// Trimming would also consume the tab after an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'

	parsed := newTable()
	// A line break inside a quoted cell starts a line of the file, but no row of the spreadsheet.
	quotedLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return parsed, nil
		}
		if err != nil {
			return nil, errors.Join(ErrUnreadable, err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - quotedLineBreakCount
		parsed.rejectExcessCells(rowNumber, cells)
		if !parsed.addRow(rowNumber, cells) {
			return parsed, nil
		}
		for _, cell := range cells {
			quotedLineBreakCount += strings.Count(cell, "\n")
		}
	}
}

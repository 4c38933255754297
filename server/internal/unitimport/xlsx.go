package unitimport

import (
	"bytes"
	"errors"

	"github.com/xuri/excelize/v2"
)

const (
	// MaxRowCount rows of 30 columns take about 25 MB of XML.
	maxUncompressedBytes = 50 << 20
	// excelize pads a row up to its last value, so a few bytes of XML can stand for 16,384 cells.
	maxCellCount = 10_000_000
)

// readWorkbook reads cells as Excel displays them, so the number 1 in the format "00" is "01".
func readWorkbook(content []byte) (Result, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		// Equal limits keep excelize from writing temporary files, which it leaves behind on an error.
		UnzipSizeLimit: maxUncompressedBytes, UnzipXMLSizeLimit: maxUncompressedBytes,
	})
	if err != nil {
		return Result{}, errors.Join(ErrUnreadable, err)
	}
	defer workbook.Close()
	sheetNames := workbook.GetSheetList()
	if len(sheetNames) == 0 {
		return Result{}, ErrUnreadable
	}

	cellCount := 0
	return readFirstTable(sheetNames, func(sheetName string) (*table, error) {
		rows, err := workbook.Rows(sheetName)
		if err != nil {
			return nil, errors.Join(ErrUnreadable, err)
		}
		defer rows.Close()
		parsed := newTable()
		for rowNumber := 1; rows.Next(); rowNumber++ {
			cells, err := rows.Columns()
			if cellCount += max(len(cells), 1); err != nil || cellCount > maxCellCount {
				return nil, errors.Join(ErrUnreadable, err)
			}
			if !parsed.addRow(rowNumber, cells) {
				break
			}
		}
		return parsed, nil
	})
}

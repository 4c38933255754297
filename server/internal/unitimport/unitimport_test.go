package unitimport_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"foyer/dev/fixture"
	"foyer/internal/unitimport"
)

const (
	headerLine = "Building,Street,Unit\n"
	cleanFile  = headerLine + "Grüner Hof,Schloßweg 3,01\nGrüner Hof,Schloßweg 3,\"2.10, Süd\"\nOak House,Oak Lane 8,Attic\n"
)

var expectedUnits = []string{"Grüner Hof|Schloßweg 3|01", "Grüner Hof|Schloßweg 3|2.10, Süd", "Oak House|Oak Lane 8|Attic"}

// readUnits returns "name|street|label" for each unit of a file without errors.
func readUnits(t *testing.T, content []byte) []string {
	result, err := unitimport.Read(content)
	require.NoError(t, err)
	require.Empty(t, result.Errors)
	return lo.FlatMap(result.Buildings, func(building unitimport.Building, _ int) []string {
		return lo.Map(building.UnitLabels, func(label string, _ int) string { return building.Name + "|" + building.Street + "|" + label })
	})
}

// readErrors returns "row|column|reason|limit" for each error of a file.
func readErrors(t *testing.T, content []byte) []string {
	result, err := unitimport.Read(content)
	require.NoError(t, err)
	return lo.Map(result.Errors, func(cell unitimport.CellError, _ int) string {
		return fmt.Sprintf("%d|%s|%s|%d", cell.Row, cell.Column, cell.Reason, cell.Limit)
	})
}

func createRows(rowCount int) string {
	return strings.Join(lo.Times(rowCount, func(index int) string { return fmt.Sprintf("Elm House,Elm Road 2,Flat %d\n", index) }), "")
}

// createWorkbook returns a workbook with a cover sheet and the sheet "Units", which contains rows.
func createWorkbook(rows ...[]any) *excelize.File {
	workbook := excelize.NewFile()
	lo.Must0(workbook.SetCellValue("Sheet1", "A1", "Notes"))
	lo.Must(workbook.NewSheet("Units"))
	for index, row := range rows {
		lo.Must0(workbook.SetSheetRow("Units", fmt.Sprintf("A%d", index+1), &row))
	}
	return workbook
}

func encodeWorkbook(workbook *excelize.File) []byte { return lo.Must(workbook.WriteToBuffer()).Bytes() }

func TestReadAcceptsOfficeLayouts(t *testing.T) {
	for name, content := range map[string]string{
		"clean":              cleanFile,
		"CRLF":               strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(cleanFile, "\n", "\r"),
		"title":              "sep=,\nUnits; January\n,,\n" + cleanFile,
		"empty rows":         strings.ReplaceAll(cleanFile, "\n", "\n\n , ,\n"),
		"repeated table":     cleanFile + cleanFile,
		"other letter case":  cleanFile + "OAK HOUSE,oak lane 8,ATTIC\n",
		"white space":        strings.ReplaceAll(cleanFile, "Oak House", " Oak\u00a0 House\u200b "),
		"decomposed accents": strings.ReplaceAll(cleanFile, "ü", "u\u0308"),
		"German semicolons":  "EINHEIT;Miete; straße ;Gebäude\n01;1,5;Schloßweg 3;Grüner Hof\n2.10, Süd;;Schloßweg 3;Grüner Hof\nAttic;;Oak Lane 8;Oak House\n;Summe 1,5;;",
		"tabs":               "\tObjekt\tAdresse\tWhg.-Nr.\n\tGrüner Hof\tSchloßweg 3\t01\n\tGrüner Hof\tSchloßweg 3\t2.10, Süd\nx\tOak House\tOak Lane 8\tAttic\n",
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, expectedUnits, readUnits(t, []byte(content))) })
	}
}

func TestReadDecodesUmlautsAfterFirstKilobytes(t *testing.T) {
	text := headerLine + createRows(1000) + strings.TrimPrefix(cleanFile, headerLine)
	for name, fileEncoding := range map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"Windows-1252":   charmap.Windows1252,
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedUnits, readUnits(t, lo.Must(fileEncoding.NewEncoder().Bytes([]byte(text))))[1000:])
		})
	}
}

func TestReadSeparatesEqualNamesOnDifferentStreets(t *testing.T) {
	result, err := unitimport.Read([]byte(headerLine + "Block A,Oak Lane 8,1\nBlock A,Elm Road 2,1\n"))

	require.NoError(t, err)
	assert.Len(t, result.Buildings, 2)
}

func TestReadNamesRowAndColumnOfEachError(t *testing.T) {
	content := "Title\n\nHaus;Straße;Einheit\n\"Oak\nHouse\";;1\nOak House;Oak Lane 8;" + strings.Repeat("ü", 61) + "\nOak House;Oak Lane 8;2;left\nOak House;Oak Lane 8"

	expected := []string{"4|Straße|required|0", "5|Einheit|too_long|60", "6|D|column_unexpected|0", "7|Einheit|required|0"}
	assert.Equal(t, expected, readErrors(t, []byte(content)))
}

func TestReadNamesMissingColumn(t *testing.T) {
	assert.Equal(t, []string{"2|street|column_missing|0"}, readErrors(t, []byte("Title\nBuilding,Unit\nOak House,1\n")))
}

func TestReadReturnsAtMost100Errors(t *testing.T) {
	assert.Len(t, readErrors(t, []byte(headerLine+strings.Repeat("Oak House,,\n", 500))), 100)
}

func TestReadEnforcesRowLimit(t *testing.T) {
	assert.Len(t, readUnits(t, []byte(headerLine+createRows(unitimport.MaxRowCount))), unitimport.MaxRowCount)

	_, err := unitimport.Read([]byte(headerLine + createRows(unitimport.MaxRowCount+1)))
	assert.ErrorIs(t, err, unitimport.ErrTooManyRows)
}

func TestReadRefusesFileWithoutDataRows(t *testing.T) {
	for _, content := range []string{"", headerLine} {
		_, err := unitimport.Read([]byte(content))
		assert.ErrorIs(t, err, unitimport.ErrNoRows)
	}
}

func TestReadRefusesUnreadableFiles(t *testing.T) {
	for name, content := range map[string][]byte{
		"photo":              fixture.CreateJPEG(8, 8),
		"truncated workbook": encodeWorkbook(createWorkbook())[:500],
		"excessive columns":  []byte(cleanFile + strings.Repeat(",", 20_000)),
	} {
		_, err := unitimport.Read(content)
		assert.ErrorIs(t, err, unitimport.ErrUnreadable, name)
	}
}

func TestReadUsesDisplayedValuesOfWorkbook(t *testing.T) {
	workbook := createWorkbook([]any{"Title"}, nil, []any{"Gebäude", "Straße", "Einheit"}, []any{"Hof", "Weg 3", 1}, []any{"Hof", "Weg 3", 1.1})
	for cell, format := range map[string]string{"C4": "00", "C5": "0.00"} {
		require.NoError(t, workbook.SetCellStyle("Units", cell, cell, lo.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: &format}))))
	}

	assert.Equal(t, []string{"Hof|Weg 3|01", "Hof|Weg 3|1.10"}, readUnits(t, encodeWorkbook(workbook)))
}

func TestReadCountsEmptyRowsOfWorkbook(t *testing.T) {
	workbook := createWorkbook([]any{"Building", "Street", "Unit"}, nil, nil, []any{"Oak House", "Oak Lane 8"})

	assert.Equal(t, []string{"4|Unit|required|0"}, readErrors(t, encodeWorkbook(workbook)))
}

func TestReadLimitsDecompression(t *testing.T) {
	content := encodeWorkbook(createWorkbook([]any{"Building", "Street", "Unit"}, []any{"Hof", "Weg 3", "1"}))
	var inflated bytes.Buffer
	archive := zip.NewWriter(&inflated)
	require.NoError(t, archive.AddFS(lo.Must(zip.NewReader(bytes.NewReader(content), int64(len(content))))))
	lo.Must(lo.Must(archive.Create("xl/padding.xml")).Write(make([]byte, 51<<20)))
	require.NoError(t, archive.Close())

	_, err := unitimport.Read(inflated.Bytes())

	require.ErrorIs(t, err, unitimport.ErrUnreadable)
	assert.ErrorContains(t, err, "unzip size")
}

func FuzzRead(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte("Title;;\r\nGeb\xe4ude;Stra\xdfe;Einheit\r\n\"A\";B;\r\n"))
	f.Add(encodeWorkbook(createWorkbook([]any{"Building", "Street", "Unit"}, []any{"Hof", "Weg 3", 1})))
	f.Fuzz(func(t *testing.T, content []byte) {
		result, err := unitimport.Read(content)
		if err != nil {
			isDocumented := errors.Is(err, unitimport.ErrUnreadable) || errors.Is(err, unitimport.ErrNoRows) || errors.Is(err, unitimport.ErrTooManyRows)
			require.True(t, isDocumented, err)
		}
		for _, building := range result.Buildings {
			require.NotEmpty(t, building.UnitLabels)
			require.Empty(t, lo.FindDuplicatesBy(building.UnitLabels, strings.ToLower))
			for _, value := range append(building.UnitLabels, building.Name, building.Street) {
				require.True(t, value != "" && utf8.ValidString(value) && !strings.ContainsRune(value, 0), "value %q is not storable", value)
			}
		}
	})
}

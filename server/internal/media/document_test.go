package media_test

import (
	"archive/zip"
	"bytes"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"foyer/dev/fixture"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

const docxType = "application/vnd.openxmlformats-officedocument.wordprocessingml.document"

type zipEntry struct{ name, content string }

func createZIP(entries ...zipEntry) []byte {
	var encoded bytes.Buffer
	archive := zip.NewWriter(&encoded)
	for _, entry := range entries {
		writer := lo.Must(archive.CreateHeader(&zip.FileHeader{Name: entry.name, Method: zip.Store}))
		lo.Must(writer.Write([]byte(entry.content)))
	}
	lo.Must0(archive.Close())
	return encoded.Bytes()
}

// createOLEFile returns a compound file whose directory is not in the first bytes, as Word saves it.
func createOLEFile() []byte {
	return slices.Concat([]byte{0xD0, 0xCF, 0x11, 0xE0, 0xA1, 0xB1, 0x1A, 0xE1}, make([]byte, 8192))
}

func TestUploadDetectsOfficeAndTextFiles(t *testing.T) {
	_, member := createUploader(t)
	contentTypes, wordPart := zipEntry{"[Content_Types].xml", "<Types/>"}, zipEntry{"word/document.xml", "<document/>"}
	thumbnail := zipEntry{"docProps/thumbnail.jpeg", strings.Repeat("x", 8192)}
	for _, testCase := range []struct {
		fileName     string
		content      []byte
		expectedType string
	}{
		{"letter.docx", createZIP(contentTypes, wordPart), docxType},
		{"with thumbnail.docx", createZIP(contentTypes, thumbnail, wordPart), docxType},
		{"with password.docx", createOLEFile(), docxType},
		{"costs.xlsx", lo.Must(excelize.NewFile().WriteToBuffer()).Bytes(), "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"},
		{"LETTER.DOC", createOLEFile(), "application/msword"},
		{"costs.xls", createOLEFile(), "application/vnd.ms-excel"},
		{"letter.odt", createZIP(zipEntry{"mimetype", "application/vnd.oasis.opendocument.text"}), "application/vnd.oasis.opendocument.text"},
		{"utf-8.txt", []byte("\uFEFFGrüße"), "text/plain; charset=utf-8"},
		{"utf-16.txt", []byte("\xFF\xFEH\x00i\x00"), "text/plain; charset=utf-16le"},
		{"latin-1.txt", []byte("Gr\xFC\xDFe\r\n"), "text/plain; charset=iso-8859-1"},
		{"markup.txt", []byte("<b>Important</b> notes"), "text/plain"},
		{"misnamed.doc", fixture.CreatePDF("Title", ""), "application/pdf"},
	} {
		actual := servertest.Decode[api.MediaFile](member.PostFile("/media", testCase.fileName, testCase.content))

		assert.Equal(t, testCase.expectedType, actual.MimeType, testCase.fileName)
	}
}

func TestUploadRejectsUnsupportedContentWhateverItsName(t *testing.T) {
	server, member := createUploader(t)
	executable := slices.Concat([]byte("MZ"), make([]byte, 64))
	for fileName, content := range map[string][]byte{
		"page.pdf":      []byte("<html><body>Text</body></html>"),
		"drawing.svg":   []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"program.doc":   executable,
		"program.txt":   executable,
		"installer.msi": createOLEFile(),
		"archive.docx":  createZIP(zipEntry{"notes.txt", "Text"}),
	} {
		assert.Equal(t, "file_type_unsupported", member.PostFile("/media", fileName, content).GetProblem().Reason, fileName)
	}
	assert.Zero(t, server.CountStoredFiles())
}

func TestUploadRejectsEmptyDocument(t *testing.T) {
	_, member := createUploader(t)

	assert.Equal(t, "file_empty", member.PostFile("/media?kind=document", "empty.pdf", nil).GetProblem().Reason)
}

func TestUploadRejectsDocumentOneByteOverTheLimit(t *testing.T) {
	server, member := createUploader(t)
	const limitBytes = 50 << 20

	problem := member.PostFile("/media", "large.txt", bytes.Repeat([]byte("a"), limitBytes+1)).GetProblem()

	assert.Equal(t, http.StatusRequestEntityTooLarge, problem.Status)
	assert.Equal(t, new(int64(limitBytes)), problem.Limit)
	assert.Zero(t, server.CountStoredFiles())
}

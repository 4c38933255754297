package media

import (
	"bytes"
	"path"
	"strings"

	"github.com/gabriel-vasile/mimetype"
)

const plainTextType = "text/plain"

// Office writes the part that identifies these formats anywhere in the file, often past the
// header that a streamed upload can inspect.
var officeTypesByExtension = map[string]string{
	".doc":  "application/msword",
	".xls":  "application/vnd.ms-excel",
	".ppt":  "application/vnd.ms-powerpoint",
	".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
}

// detectFileType identifies a file by the first bytes of its content. The extension of fileName only
// chooses among the types that header allows.
func detectFileType(header []byte, fileName string) *mimetype.MIME {
	detectedType, extension := mimetype.Detect(header), strings.ToLower(path.Ext(fileName))
	// A text that resembles a mail, JSON or markup is still text, and is served as such.
	if extension == ".txt" && isText(detectedType) && !detectedType.Is(plainTextType) {
		return mimetype.Lookup(plainTextType)
	}
	if officeType, ok := officeTypesByExtension[extension]; ok && isOfficeContainer(detectedType, header) {
		return mimetype.Lookup(officeType)
	}
	return detectedType
}

func isText(fileType *mimetype.MIME) bool {
	return fileType != nil && (fileType.Is(plainTextType) || isText(fileType.Parent()))
}

// isOfficeContainer accepts an OLE file, which holds the legacy formats and the password-protected
// current ones, and a ZIP file that starts with the parts of an Office Open XML package.
func isOfficeContainer(fileType *mimetype.MIME, header []byte) bool {
	hasPackagePart := bytes.Contains(header, []byte("[Content_Types].xml")) || bytes.Contains(header, []byte("_rels/"))
	return fileType.Is("application/x-ole-storage") || (fileType.Is("application/zip") && hasPackagePart)
}

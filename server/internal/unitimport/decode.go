package unitimport

import (
	"bytes"
	"slices"
	"unicode"

	"golang.org/x/net/html/charset"
)

// decodeText converts content to UTF-8. The library reads only 1,024 bytes and ignores the last
// character, so it receives the content from the first non-ASCII byte on, and a line break.
func decodeText(content []byte) (text, encodingName string, err error) {
	sample := bytes.TrimLeftFunc(content, func(character rune) bool { return character <= unicode.MaxASCII })
	encoding, encodingName, _ := charset.DetermineEncoding(slices.Concat(sample, []byte("\n")), "text/csv")
	text, err = encoding.NewDecoder().String(string(content))
	return text, encodingName, err
}

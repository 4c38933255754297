package unitimport

import (
	"fmt"

	"github.com/gogs/chardet"
	"golang.org/x/text/encoding/htmlindex"
)

// decodeText converts content to UTF-8. The detector reads all of content for UTF-8 sequences,
// whereas x/net/html/charset reads 1,024 bytes and so misses an umlaut in a later row.
func decodeText(content []byte) (string, error) {
	detected, err := chardet.NewTextDetector().DetectBest(content)
	if err != nil {
		return "", err
	}
	encoding, err := htmlindex.Get(detected.Charset)
	if err != nil {
		return "", fmt.Errorf("look up charset %q: %w", detected.Charset, err)
	}
	return encoding.NewDecoder().String(string(content))
}

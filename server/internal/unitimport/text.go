// Package unitimport reads buildings and units from a CSV or xlsx file.
package unitimport

import (
	"strings"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText trims text, collapses its white space and composes its accents. Typed names pass
// through it too, so that a later import recognizes them.
func NormalizeText(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

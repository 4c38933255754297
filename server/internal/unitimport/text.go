package unitimport

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText trims text, collapses its white space and composes its accents. Typed names pass
// through it too, so that a later import recognizes them.
func NormalizeText(text string) string {
	return norm.NFC.String(strings.Join(strings.Fields(text), " "))
}

// normalizeCell is NormalizeText without the invisible characters that copied cells contain.
func normalizeCell(cell string) string {
	return NormalizeText(strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Cf) && !unicode.In(character, unicode.White_Space, unicode.Join_Control) {
			return -1
		}
		return character
	}, cell))
}

package notifications

import "strings"

const maxExcerptLength = 140

// CreateExcerpt shortens a member's text to one line for the Params of an Event.
func CreateExcerpt(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) > maxExcerptLength {
		return string(characters[:maxExcerptLength-1]) + "…"
	}
	return string(characters)
}

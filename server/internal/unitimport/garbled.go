package unitimport

import (
	"regexp"
	"slices"
)

// garbledTextPattern matches the German and French letters of the MS-DOS and Macintosh code pages
// as Windows-1252 displays them, such as "M\uFFFDhle", "Geb„ude", "Kšln", "Straáe" and "Stra§e".
var garbledTextPattern = regexp.MustCompile(`[\x{80}-\x{9F}\x{FFFD}ŠšŽŸ]|\pL[„‚§]|[”™€…†]\pL|(?i:[aou]|ei|ie)á`)

// hasGarbledText checks the imported values of result. Without any, it checks the whole text,
// because a garbled header is not recognized.
func hasGarbledText(result Result, text string) bool {
	if len(result.Buildings) == 0 {
		return garbledTextPattern.MatchString(text)
	}
	return slices.ContainsFunc(result.Buildings, func(building Building) bool {
		values := append([]string{building.Name, building.Street}, building.UnitLabels...)
		return slices.ContainsFunc(values, garbledTextPattern.MatchString)
	})
}

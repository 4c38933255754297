package notifications

import (
	"encoding/json"

	"github.com/samber/lo"

	"foyer/internal/i18n"
)

// renderText translates a stored notification. actorName is nil when the actor's account is gone.
func renderText(locale, kind string, encodedParams []byte, actorName *string) (title, body string) {
	params := i18n.Params{}
	// Notify always stores a JSON object.
	lo.Must0(json.Unmarshal(encodedParams, &params))
	if actorName == nil {
		actorName = new(i18n.Translate(locale, "member.former", nil))
	}
	params["actorName"] = *actorName
	return i18n.Translate(locale, kind+".title", params), i18n.Translate(locale, kind+".body", params)
}

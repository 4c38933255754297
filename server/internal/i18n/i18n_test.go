package i18n

import (
	"encoding/json"
	"io/fs"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func readKeys(t *testing.T, path string) []string {
	content, err := catalogueFiles.ReadFile(path)
	require.NoError(t, err)
	var messages map[string]any
	require.NoError(t, json.Unmarshal(content, &messages))
	return lo.Keys(messages)
}

func TestCataloguesHaveEqualKeys(t *testing.T) {
	for _, englishPath := range lo.Must(fs.Glob(catalogueFiles, "locales/*.en.json")) {
		germanPath := strings.Replace(englishPath, ".en.", ".de.", 1)

		assert.ElementsMatch(t, readKeys(t, englishPath), readKeys(t, germanPath), englishPath)
	}
}

func TestFormatDateTimeUsesLocaleAndTimeZone(t *testing.T) {
	instant := time.Date(2027, 1, 11, 23, 30, 0, 0, time.UTC)

	assert.Equal(t, "Di., 12.01.2027, 00:30", FormatDateTime("de", instant, "Europe/Berlin"))
}

func TestIsTimeZoneRejectsHostZone(t *testing.T) {
	assert.False(t, IsTimeZone("Local"))
}

package unitimport

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
)

var accentedStreets = []string{
	"Gärtnerweg", "Kölner Ring", "Südring", "Äckerweg", "Ölberg", "Überseeallee", "Hauptstraße", "Dachgeschoß",
	"Weißdornweg", "Gießen", "Fußweg", "GÄRTNERWEG", "KÖLN", "SÜD", "STRAßE", "Rue du Marché", "Genève",
}

func readEncoded(fileEncoding encoding.Encoding, text string) (Result, error) {
	return Read(lo.Must(fileEncoding.NewEncoder().Bytes([]byte(text))))
}

func TestReadRefusesGarbledValue(t *testing.T) {
	for _, codePage := range []*charmap.Charmap{charmap.CodePage850, charmap.CodePage437, charmap.Macintosh} {
		for _, street := range accentedStreets {
			_, err := readEncoded(codePage, "Building;Street;Unit\nHaus 1;"+street+";1\n")

			assert.ErrorIs(t, err, ErrCodePage, "%s in %s", street, codePage)
		}
	}
}

func TestReadRefusesGarbledHeader(t *testing.T) {
	for _, codePage := range []*charmap.Charmap{charmap.CodePage850, charmap.Macintosh} {
		_, err := readEncoded(codePage, "Gebäude;Straße;Einheit\nHaus 1;Ring 1;1\n")

		assert.ErrorIs(t, err, ErrCodePage, codePage)
	}
}

func TestReadAcceptsWindows1252LettersAndPunctuation(t *testing.T) {
	for _, expected := range append([]string{"Haus „Linde“", "King’s Road 1–3", "“The Mews”", "San Sebastián", "Alcalá", "Hof, 45 m²"}, accentedStreets...) {
		result, err := readEncoded(charmap.Windows1252, "Building;Street;Unit\nHaus 1;"+expected+";1\n")

		require.NoError(t, err, expected)
		assert.Equal(t, expected, result.Buildings[0].Street)
	}
}

func TestReadIgnoresAmbiguousLetterInUnusedColumn(t *testing.T) {
	_, err := readEncoded(charmap.Windows1252, "Building;Street;Unit;Tenant\nHaus 1;Ring 1;1;Dušan\n")

	assert.NoError(t, err)
}

func TestReadAcceptsAmbiguousLetterInUnicode(t *testing.T) {
	result, err := readEncoded(unicode.UTF8, "Building;Street;Unit\nHaus 1;Dušanova;1\n")

	require.NoError(t, err)
	assert.Equal(t, "Dušanova", result.Buildings[0].Street)
}

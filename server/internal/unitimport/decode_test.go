package unitimport

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
)

func TestDecodeTextReadsSingleUmlautAtAnyPosition(t *testing.T) {
	for _, fileEncoding := range []encoding.Encoding{unicode.UTF8, charmap.Windows1252} {
		for _, expected := range []string{"Über,1", "Haus,Dachgeschoß", strings.Repeat("Haus,1\n", 500) + "Süd,1\n"} {
			content := lo.Must(fileEncoding.NewEncoder().Bytes([]byte(expected)))

			actual, _ := lo.Must2(decodeText(content))

			assert.Equal(t, expected, actual)
		}
	}
}

// Package pdf lays out A4 documents in Foyer's style. Lengths are in millimetres.
package pdf

import (
	"bytes"
	"fmt"
	"image/color"
	"strings"
	"unicode"

	"codeberg.org/go-fonts/liberation/liberationsansbold"
	"codeberg.org/go-fonts/liberation/liberationsansregular"
	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/text/unicode/norm"
)

// The page geometry.
const (
	PageWidth    = 210.0
	Margin       = 20.0
	ContentWidth = PageWidth - 2*Margin
)

// Liberation Sans covers the Latin, Greek and Cyrillic scripts.
const fontFamily = "LiberationSans"

// The colours of the app's light theme.
var (
	ColorPrimary   = color.RGBA{R: 0x00, G: 0x65, B: 0xF4}
	ColorTint      = color.RGBA{R: 0xED, G: 0xF8, B: 0xFF}
	ColorText      = color.RGBA{R: 0x25, G: 0x25, B: 0x25}
	ColorSecondary = color.RGBA{R: 0x5D, G: 0x5D, B: 0x5D}
	colorDoor      = color.RGBA{R: 0xFA, G: 0xCC, B: 0x15}
)

// TextStyle describes a block of text. Size is in points; Align is "L" (the default), "C" or "R".
type TextStyle struct {
	Size  float64
	Bold  bool
	Color color.RGBA
	Align string
}

// The shared text styles.
var (
	StyleTitle   = TextStyle{Size: 24, Bold: true, Color: ColorText}
	StyleHeading = TextStyle{Size: 13, Bold: true, Color: ColorPrimary}
	StyleBody    = TextStyle{Size: 11, Color: ColorText}
	StyleCaption = TextStyle{Size: 9, Color: ColorSecondary}
)

// Document is a PDF with the logo on each page. Write members' text through WriteText only.
type Document struct {
	*fpdf.Fpdf
}

// NewDocument returns a document without pages.
func NewDocument(title string) *Document {
	document := &Document{fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")}
	document.SetTitle(sanitizeText(title), true)
	// fpdf modifies the font data when it embeds a subset, so each document needs its own copy.
	document.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(liberationsansregular.TTF))
	document.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(liberationsansbold.TTF))
	document.SetMargins(Margin, Margin+14, Margin)
	document.SetAutoPageBreak(true, Margin)
	document.SetCellMargin(0)
	document.SetHeaderFuncMode(document.drawLogo, true)
	return document
}

// AddPageNumbers prints label and the page number at the bottom of each page. Call it before the
// first AddPage.
func (d *Document) AddPageNumbers(label string) {
	d.SetFooterFunc(func() {
		d.SetY(-Margin + 6)
		d.WriteText(StyleCaption, ContentWidth, fmt.Sprintf("%s · %d", label, d.PageNo()))
	})
}

// WriteText wraps text at width, from the current position, and moves to the left margin below it.
func (d *Document) WriteText(style TextStyle, width float64, text string) {
	const lineHeightPerPoint = 0.49
	fontStyle, align := "", "L"
	if style.Bold {
		fontStyle = "B"
	}
	if style.Align != "" {
		align = style.Align
	}
	d.SetFont(fontFamily, fontStyle, style.Size)
	d.SetTextColor(int(style.Color.R), int(style.Color.G), int(style.Color.B))
	d.MultiCell(width, style.Size*lineHeightPerPoint, sanitizeText(text), "", align, false)
}

// SetFill sets the colour of filled shapes.
func (d *Document) SetFill(fill color.RGBA) {
	d.SetFillColor(int(fill.R), int(fill.G), int(fill.B))
}

// Render closes the document and returns its bytes.
func (d *Document) Render() (*bytes.Buffer, error) {
	var content bytes.Buffer
	err := d.Output(&content)
	return &content, err
}

func (d *Document) drawLogo() {
	d.SetFill(ColorPrimary)
	d.RoundedRect(Margin, Margin-4, 8, 10, 4, "12", "F")
	d.SetFill(colorDoor)
	d.RoundedRect(Margin+2.2, Margin-1, 3.6, 7, 1.8, "12", "F")
	d.SetXY(Margin+11, Margin-2.6)
	d.WriteText(TextStyle{Size: 17, Bold: true, Color: ColorPrimary}, 40, "Foyer")
}

// sanitizeText drops what fpdf cannot encode or draw: code points outside the Basic Multilingual
// Plane, such as emoji, and invisible formatting characters.
func sanitizeText(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character == '\n':
			return character
		case character == '\t':
			return ' '
		case character >= 0xFFFF, unicode.In(character, unicode.Cc, unicode.Cf, unicode.Variation_Selector):
			return -1
		default:
			return character
		}
	}, norm.NFC.String(text))
}

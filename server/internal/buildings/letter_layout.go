package buildings

import (
	"fmt"
	"image/color"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/boombuler/barcode/qr"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/pdf"
	"foyer/internal/unitimport"
)

// The top edges of a letter's blocks, in millimetres. The address lies in the window of a DL
// envelope (DIN 5008, form B).
const (
	addressTop   = 57.0
	headingTop   = 98.0
	codePanelTop = 145.0
	stepsTop     = 207.0
	closingTop   = 248.0
	footerTop    = 270.0
)

var colorWhite = color.RGBA{R: 0xFF, G: 0xFF, B: 0xFF}

// letterDocument is a PDF of one building's invitation letters in one language.
type letterDocument struct {
	*pdf.Document
	locale   string
	building api.Building
	date     time.Time
}

func newLetterDocument(locale string, building api.Building, date time.Time) *letterDocument {
	document := pdf.NewDocument(i18n.Translate(locale, "invitation.letter.document_title", i18n.Params{"building": building.Name}))
	// A letter is exactly one page, whatever the length of its texts.
	document.SetAutoPageBreak(false, 0)
	return &letterDocument{Document: document, locale: locale, building: building, date: date}
}

func (d *letterDocument) translate(key string, params i18n.Params) string {
	return i18n.Translate(d.locale, "invitation.letter."+key, params)
}

// addLetter appends a page. Render returns any error.
func (d *letterDocument) addLetter(invitation db.ListInvitationLettersRow, joinURL string) {
	d.AddPage()
	d.writeAddress(invitation)

	d.SetY(headingTop)
	d.WriteText(pdf.StyleTitle, pdf.ContentWidth, d.translate("heading", nil))
	d.Ln(3)
	d.WriteText(pdf.StyleBody, pdf.ContentWidth, d.translate(lo.Ternary(invitation.UnitLabel == nil, "staff_introduction", "introduction"), nil))

	d.drawCodePanel(invitation, joinURL)
	d.writeSteps()

	d.SetY(closingTop)
	d.WriteText(pdf.StyleBody, pdf.ContentWidth, d.translate("closing", nil))
	d.writeFooter()
}

func (d *letterDocument) writeAddress(invitation db.ListInvitationLettersRow) {
	const windowWidth, maxBodySizeLength = 85.0, 130
	d.SetY(addressTop)
	d.WriteText(pdf.TextStyle{Size: 11, Color: pdf.ColorSecondary, Align: "R"}, pdf.ContentWidth, i18n.FormatDate(d.locale, d.date, d.building.TimeZone))

	street, city, _ := strings.Cut(d.building.Street, ", ")
	address := strings.Join(lo.Compact([]string{d.building.Name, street, city}), "\n")
	recipient := describeRecipient(d.locale, invitation.Role, invitation.UnitLabel)
	style := pdf.StyleBody
	if utf8.RuneCountInString(recipient+address) > maxBodySizeLength {
		style.Size = 8
	}
	d.SetY(addressTop)
	d.WriteText(pdf.TextStyle{Size: style.Size, Bold: true, Color: style.Color}, windowWidth, recipient)
	d.WriteText(style, windowWidth, address)
}

func (d *letterDocument) drawCodePanel(invitation db.ListInvitationLettersRow, joinURL string) {
	const panelHeight, padding, quietZone = 54.0, 5.0, 4.5
	const tileSize = panelHeight - 2*padding
	d.SetFill(pdf.ColorTint)
	d.RoundedRect(pdf.Margin, codePanelTop, pdf.ContentWidth, panelHeight, 5, "1234", "F")
	d.SetFill(colorWhite)
	d.RoundedRect(pdf.Margin+padding, codePanelTop+padding, tileSize, tileSize, 3, "1234", "F")
	d.drawQRCode(joinURL, pdf.Margin+padding+quietZone, codePanelTop+padding+quietZone, tileSize-2*quietZone)

	writeLine := func(style pdf.TextStyle, text string) {
		d.SetX(pdf.Margin + panelHeight + padding)
		d.WriteText(style, pdf.ContentWidth-panelHeight-2*padding, text)
	}
	expiryDate := i18n.FormatDate(d.locale, invitation.ExpiresAt, d.building.TimeZone)
	d.SetY(codePanelTop + 9)
	writeLine(pdf.StyleHeading, d.translate("code_heading", nil))
	writeLine(pdf.TextStyle{Size: 36, Bold: true, Color: pdf.ColorText}, formatCode(invitation.Code))
	writeLine(pdf.StyleBody, d.translate("validity", i18n.Params{"expiryDate": expiryDate}))
	d.Ln(1.5)
	writeLine(pdf.StyleCaption, joinURL)
}

// drawQRCode draws the dark modules as one vector path, which prints sharply and without seams.
func (d *letterDocument) drawQRCode(content string, left, top, size float64) {
	symbol, err := qr.Encode(content, qr.M, qr.Auto)
	if err != nil {
		d.SetError(err)
		return
	}
	moduleCount := symbol.Bounds().Dx()
	_, pageHeight := d.GetPageSize()
	moduleSize := d.UnitToPointConvert(size) / float64(moduleCount)

	// The matrix makes one module one unit, with the origin at the symbol's top left corner.
	path := fmt.Appendf(nil, "q 0 g %.4f 0 0 %.4f %.2f %.2f cm\n", moduleSize, -moduleSize, d.UnitToPointConvert(left), d.UnitToPointConvert(pageHeight-top))
	for y := range moduleCount {
		for x := range moduleCount {
			if symbol.At(x, y) == color.Black {
				path = fmt.Appendf(path, "%d %d 1 1 re\n", x, y)
			}
		}
	}
	d.RawWriteStr(string(path) + "f Q")
}

func (d *letterDocument) writeSteps() {
	const radius, stepHeight, textIndent = 3.5, 12.5, 11.0
	for index, step := range []string{"install", "scan", "register"} {
		top := stepsTop + float64(index)*stepHeight
		d.SetFill(pdf.ColorPrimary)
		d.Circle(pdf.Margin+radius, top+radius+1.2, radius, "F")
		d.SetY(top + 2.1)
		d.WriteText(pdf.TextStyle{Size: 11, Bold: true, Color: colorWhite, Align: "C"}, 2*radius, strconv.Itoa(index+1))

		d.SetXY(pdf.Margin+textIndent, top)
		d.WriteText(pdf.TextStyle{Size: 11, Bold: true, Color: pdf.ColorText}, pdf.ContentWidth-textIndent, d.translate(step, nil))
		d.SetX(pdf.Margin + textIndent)
		d.WriteText(pdf.TextStyle{Size: 10, Color: pdf.ColorSecondary}, pdf.ContentWidth-textIndent, d.translate(step+"_hint", nil))
	}
}

func (d *letterDocument) writeFooter() {
	d.SetFill(pdf.ColorPrimary)
	d.Rect(pdf.Margin, footerTop-3, pdf.ContentWidth, 0.2, "F")
	d.SetY(footerTop)
	d.WriteText(pdf.StyleCaption, pdf.ContentWidth, d.translate("confidentiality", nil))

	office, hasOffice := lo.Find(d.building.Contacts, func(contact api.Contact) bool { return contact.Kind == api.ContactKindOffice })
	if hasOffice {
		contact := unitimport.NormalizeText(joinDetails(office.Name, office.Phone, office.Email))
		d.WriteText(pdf.StyleCaption, pdf.ContentWidth, d.translate("questions", i18n.Params{"contact": contact}))
	}
}

package notices

import (
	"bytes"
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/pdf"
)

// The candidate font sizes of the body in points, largest first.
var bodyFontSizes = []float64{20, 17, 14, 12, 11}

// noticeLayout draws one notice in one language.
type noticeLayout struct {
	notice   api.Notice
	building db.GetBuildingAddressRow
	locale   string
}

// GetNoticePdf renders a notice for the stairwell, in the actor's language.
func (h *Handler) GetNoticePdf(ctx context.Context, request api.GetNoticePdfRequestObject) (api.GetNoticePdfResponseObject, error) {
	notice, err := h.getManagedNotice(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	building, err := h.Store.GetBuildingAddress(ctx, notice.BuildingID)
	if err != nil {
		return nil, err
	}
	content, err := noticeLayout{notice: notice, building: building, locale: authz.GetActor(ctx).Locale}.renderPDF()
	return api.GetNoticePdf200ApplicationPdfResponse{Body: content, ContentLength: int64(content.Len())}, err
}

// renderPDF uses the largest font size that fits one page, or else the smallest on several pages.
func (l noticeLayout) renderPDF() (*bytes.Buffer, error) {
	var document *pdf.Document
	for _, fontSize := range bodyFontSizes {
		if document = l.drawDocument(fontSize); document.PageCount() == 1 {
			break
		}
	}
	return document.Render()
}

func (l noticeLayout) drawDocument(fontSize float64) *pdf.Document {
	const addressWidth = 120.0
	gap := fontSize * 0.45
	secondaryStyle := pdf.TextStyle{Size: max(fontSize*0.65, 10), Color: pdf.ColorSecondary}
	document := pdf.NewDocument(l.notice.Title)
	document.AddPage()

	document.SetXY(pdf.PageWidth-pdf.Margin-addressWidth, pdf.Margin-4)
	document.WriteText(pdf.TextStyle{Size: 11, Color: pdf.ColorSecondary, Align: "R"}, addressWidth, l.building.Name+"\n"+l.building.Street)
	document.Ln(2.5 * gap)

	typeLabel := strings.ToUpper(i18n.Translate(l.locale, "notice.type."+string(l.notice.Type), nil))
	document.WriteText(pdf.TextStyle{Size: fontSize * 0.8, Bold: true, Color: pdf.ColorPrimary}, pdf.ContentWidth, typeLabel)
	document.WriteText(pdf.TextStyle{Size: fontSize * 1.8, Bold: true, Color: pdf.ColorText}, pdf.ContentWidth, l.notice.Title)
	document.Ln(gap)
	if l.notice.StartsAt != nil {
		l.drawAppointment(document, fontSize)
		document.Ln(gap)
	}
	document.WriteText(pdf.TextStyle{Size: fontSize, Color: pdf.ColorText}, pdf.ContentWidth, l.notice.Body)
	document.Ln(1.5 * gap)
	document.WriteText(secondaryStyle, pdf.ContentWidth, l.formatClosingLines())
	return document
}

func (l noticeLayout) drawAppointment(document *pdf.Document, fontSize float64) {
	const padding, cornerRadius = 7.0, 4.0
	startsAt, endsAt, timeZone := *l.notice.StartsAt, *l.notice.EndsAt, l.building.TimeZone
	start := i18n.FormatDateTime(l.locale, startsAt, timeZone)
	lines := []string{start + "–" + i18n.FormatTime(endsAt, timeZone)}
	if i18n.FormatDate(l.locale, startsAt, timeZone) != i18n.FormatDate(l.locale, endsAt, timeZone) {
		end := i18n.Params{"time": i18n.FormatDateTime(l.locale, endsAt, timeZone)}
		lines = []string{start, i18n.Translate(l.locale, "notice.pdf.until", end)}
	}

	style := pdf.TextStyle{Size: fontSize * 1.25, Bold: true, Color: pdf.ColorPrimary}
	top, height := document.GetY(), float64(len(lines))*style.Size/2+2*padding
	document.SetFill(pdf.ColorTint)
	document.RoundedRect(pdf.Margin, top, pdf.ContentWidth, height, cornerRadius, "1234", "F")
	document.SetXY(pdf.Margin+padding, top+padding)
	document.WriteText(style, pdf.ContentWidth-2*padding, strings.Join(lines, "\n"))
	document.SetY(top + height)
}

func (l noticeLayout) formatClosingLines() string {
	var lines []string
	if author := l.notice.Author; author != nil && author.Role != nil {
		lines = append(lines, author.DisplayName+", "+i18n.Translate(l.locale, "role."+string(*author.Role), nil))
	}
	date := i18n.FormatDate(l.locale, lo.FromPtrOr(l.notice.EditedAt, l.notice.PublishedAt), l.building.TimeZone)
	dateKey := lo.Ternary(l.notice.EditedAt == nil, "notice.pdf.published", "notice.pdf.edited")
	lines = append(lines, i18n.Translate(l.locale, dateKey, i18n.Params{"date": date}))
	if l.notice.Audience == api.NoticeAudienceOwners {
		lines = append(lines, i18n.Translate(l.locale, "notice.pdf.ownersOnly", nil))
	}
	if len(l.notice.Attachments) > 0 {
		fileNames := lo.Map(l.notice.Attachments, func(file api.MediaFile, _ int) string { return file.FileName })
		lines = append(lines, i18n.Translate(l.locale, "notice.pdf.attachments", i18n.Params{"fileNames": strings.Join(fileNames, ", ")}))
	}
	return strings.Join(lines, "\n")
}

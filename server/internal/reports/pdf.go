package reports

import (
	"context"
	"math"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/pdf"
)

// maxPDFPhotoCount bounds the memory of one export, since a report can have any number of comments.
const maxPDFPhotoCount = 30

// Lengths in millimetres.
const (
	labelWidth     = 46.0
	photoGap       = 4.0
	photosPerRow   = 3
	photoWidth     = (pdf.ContentWidth - (photosPerRow-1)*photoGap) / photosPerRow
	maxPhotoHeight = 72.0
	rowHeight      = 12.0
)

type reportDocument struct {
	*pdf.Document
	locale   string
	building db.GetBuildingAddressRow
}

// GetReportPdf renders a report in the actor's language. Internal comments are left out for staff
// too, because the file is made to be passed on.
func (h *Handler) GetReportPdf(ctx context.Context, request api.GetReportPdfRequestObject) (api.GetReportPdfResponseObject, error) {
	actor := authz.GetActor(ctx)
	report, err := loadReport(ctx, h.Store.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	building, err := h.Store.GetBuildingAddress(ctx, report.BuildingID)
	if err != nil {
		return nil, err
	}
	comments, err := h.loadComments(ctx, db.ListReportCommentsParams{ReportID: report.ID, UserID: actor.UserID, RowLimit: math.MaxInt32})
	if err != nil {
		return nil, err
	}

	title := i18n.Translate(actor.Locale, "report.pdf.title", i18n.Params{"number": report.Number})
	document := reportDocument{Document: pdf.NewDocument(title), locale: actor.Locale, building: building}
	commentPhotoKeys := lo.FlatMap(comments, func(comment api.ReportComment, _ int) []uuid.UUID { return comment.PhotoKeys })
	for _, key := range lo.Slice(append(report.PhotoKeys, commentPhotoKeys...), 0, maxPDFPhotoCount) {
		if err := h.registerPhoto(ctx, document, key); err != nil {
			return nil, err
		}
	}

	document.writeTitle(title, h.Now())
	document.writeFacts(report)
	document.writeDescription(report)
	document.writeHistory(report.History)
	document.writeComments(comments)
	content, err := document.Render()
	return api.GetReportPdf200ApplicationPdfResponse{Body: content, ContentLength: int64(content.Len())}, err
}

func (h *Handler) registerPhoto(ctx context.Context, document reportDocument, key uuid.UUID) error {
	photo, err := h.Media.OpenFile(ctx, key)
	if err != nil {
		return err
	}
	defer photo.Close()
	document.RegisterImageOptionsReader(key.String(), fpdf.ImageOptions{ImageType: "JPG"}, photo)
	return document.Error()
}

func (d reportDocument) writeTitle(title string, exportedAt time.Time) {
	d.AddPageNumbers(title + " · " + d.translateLabel("exported", i18n.Params{"time": d.formatDateTime(exportedAt), "timeZone": d.building.TimeZone}))
	d.AddPage()
	d.WriteText(pdf.StyleTitle, pdf.ContentWidth, title)
	d.WriteText(pdf.TextStyle{Size: 12, Color: pdf.ColorSecondary}, pdf.ContentWidth, d.building.Name+" · "+d.building.Street)
	d.Ln(3)
	d.SetFill(pdf.ColorPrimary)
	d.Rect(pdf.Margin, d.GetY(), pdf.ContentWidth, 0.6, "F")
	d.Ln(6)
}

func (d reportDocument) writeFacts(report api.Report) {
	writeFact := func(labelKey, value string) { d.writeRow(d.translateLabel(labelKey, nil), "", value) }
	writeFact("status", d.translateStatus(report.Status))
	writeFact("urgency", d.translateLabel(lo.Ternary(report.Urgent, "urgent", "not_urgent"), nil))
	writeFact("category", i18n.Translate(d.locale, "report.category."+string(report.Category), nil))
	writeFact(lo.Ternary(report.UnitID == nil, "common_area", "unit"), report.Location)
	writeFact("reporter", d.formatName(report.Reporter))
	writeFact("reported", d.formatDateTime(report.CreatedAt))
	if report.Assignee != nil {
		writeFact("assignee", report.Assignee.DisplayName)
	}
	if report.VisitStartsAt != nil {
		writeFact("visit", d.formatDateTime(*report.VisitStartsAt)+"–"+i18n.FormatTime(*report.VisitEndsAt, d.building.TimeZone))
	}
	if report.ExpectedRepairDate != nil {
		writeFact("expected_repair", i18n.FormatDate(d.locale, report.ExpectedRepairDate.Time, "UTC"))
	}
	if report.FollowUpOf != nil {
		writeFact("follow_up_of", d.translateLabel("title", i18n.Params{"number": report.FollowUpOf.Number}))
	}
	if report.FollowUp != nil {
		writeFact("feedback", d.translateLabel("not_fixed", i18n.Params{"number": report.FollowUp.Number}))
	} else if lo.FromPtr(report.Fixed) {
		writeFact("feedback", d.translateLabel("fixed", nil))
	}
}

func (d reportDocument) writeDescription(report api.Report) {
	d.writeHeading("description")
	d.WriteText(pdf.StyleBody, pdf.ContentWidth, report.Description)
	d.Ln(2)
	d.writePhotos(report.PhotoKeys)
}

func (d reportDocument) writeHistory(history []api.ReportHistoryEntry) {
	d.writeHeading("history")
	for _, entry := range history {
		d.writeRow(d.formatDateTime(entry.At), d.translateStatus(entry.Status)+" · "+d.formatName(entry.By), entry.Note)
	}
}

func (d reportDocument) writeComments(comments []api.ReportComment) {
	if len(comments) > 0 {
		d.writeHeading("comments")
	}
	for _, comment := range comments {
		d.writeRow(d.formatDateTime(comment.CreatedAt), d.formatName(comment.Author), comment.Text)
		d.writePhotos(comment.PhotoKeys)
	}
}

func (d reportDocument) writeHeading(labelKey string) {
	d.Ln(4)
	d.reserveHeight(2 * rowHeight)
	d.WriteText(pdf.StyleHeading, pdf.ContentWidth, d.translateLabel(labelKey, nil))
	d.Ln(2)
}

// writeRow prints label in the left column, and the non-empty ones of heading and text in the right.
func (d reportDocument) writeRow(label, heading, text string) {
	d.reserveHeight(rowHeight)
	top := d.GetY()
	// Aligns the baselines of the two font sizes.
	d.SetY(top + 0.6)
	d.WriteText(pdf.StyleCaption, labelWidth, label)
	d.SetY(top)
	writeValue := func(value string, isBold bool) {
		if value != "" {
			style := pdf.StyleBody
			style.Bold = isBold
			d.SetX(pdf.Margin + labelWidth)
			d.WriteText(style, pdf.ContentWidth-labelWidth, value)
		}
	}
	writeValue(heading, true)
	writeValue(text, false)
	d.Ln(1.6)
}

func (d reportDocument) writePhotos(keys []uuid.UUID) {
	names := lo.FilterMap(keys, func(key uuid.UUID, _ int) (string, bool) { return key.String(), d.GetImageInfo(key.String()) != nil })
	for _, rowNames := range lo.Chunk(names, photosPerRow) {
		heights := lo.Map(rowNames, func(name string, _ int) float64 {
			photo := d.GetImageInfo(name)
			return min(maxPhotoHeight, photoWidth*photo.Height()/photo.Width())
		})
		d.reserveHeight(lo.Max(heights))
		for index, name := range rowNames {
			left := pdf.Margin + float64(index)*(photoWidth+photoGap)
			d.ImageOptions(name, left, d.GetY(), 0, heights[index], false, fpdf.ImageOptions{}, 0, "")
		}
		d.Ln(lo.Max(heights) + photoGap)
	}
	if len(names) < len(keys) {
		d.writeRow("", "", d.translateLabel("photos_omitted", nil))
	}
}

// reserveHeight starts a new page unless height fits on the current one.
func (d reportDocument) reserveHeight(height float64) {
	if _, pageHeight := d.GetPageSize(); d.GetY()+height > pageHeight-pdf.Margin {
		d.AddPage()
	}
}

func (d reportDocument) translateLabel(key string, params i18n.Params) string {
	return i18n.Translate(d.locale, "report.pdf."+key, params)
}

func (d reportDocument) translateStatus(status api.ReportStatus) string {
	return i18n.Translate(d.locale, "report.status."+string(status), nil)
}

func (d reportDocument) formatDateTime(instant time.Time) string {
	return i18n.FormatDateTime(d.locale, instant, d.building.TimeZone)
}

func (d reportDocument) formatName(person *api.Person) string {
	if person == nil {
		return i18n.Translate(d.locale, "member.former", nil)
	}
	return person.DisplayName
}

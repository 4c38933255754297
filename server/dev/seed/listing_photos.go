package seed

import (
	"image"
	"image/color"
	"math"

	"golang.org/x/image/vector"

	"foyer/dev/fixture"
)

// The parts of a scene that a listing photo shows.
var (
	fullFrame      = image.Rect(0, 0, 800, 600)
	handlebarFrame = image.Rect(330, 110, 770, 440)
)

// roundLine is a line with round ends. With equal ends it is a circle.
type roundLine struct {
	x1, y1, x2, y2, width float64
	rgb                   uint32
}

func drawBicyclePhoto(frame image.Rectangle) []byte {
	const wall, paint, rubber, steel = 0xdcebe6, 0xe2483d, 0x2f3640, 0xa9b4bd
	lines := []roundLine{{0, 300, 800, 300, 900, wall}, {0, 600, 800, 600, 216, 0xc9c2b4}, {150, 496, 660, 496, 14, 0xb1aa9b}}
	for _, x := range []float64{225, 585} {
		lines = append(lines, roundLine{x, 375, x, 375, 240, rubber}, roundLine{x, 375, x, 375, 204, steel}, roundLine{x, 375, x, 375, 190, wall})
		for spokeIndex := range 6 {
			sine, cosine := math.Sincos(float64(spokeIndex) * math.Pi / 6)
			lines = append(lines, roundLine{x - 96*cosine, 375 - 96*sine, x + 96*cosine, 375 + 96*sine, 3, steel})
		}
	}
	return renderRoundLines(frame, append(lines, []roundLine{
		{335, 255, 320, 200, 12, steel}, {535, 225, 520, 160, 12, steel},
		{225, 375, 375, 385, 14, paint}, {225, 375, 340, 270, 14, paint}, {375, 385, 335, 255, 20, paint},
		{340, 275, 537, 232, 20, paint}, {375, 385, 543, 255, 22, paint}, {533, 218, 585, 375, 18, paint},
		{285, 193, 360, 197, 26, rubber}, {525, 158, 465, 148, 18, rubber}, {515, 138, 515, 138, 24, 0xf6c445},
		{375, 385, 375, 385, 56, rubber}, {375, 385, 402, 432, 9, steel}, {385, 434, 422, 434, 12, rubber},
		{225, 375, 225, 375, 24, rubber}, {585, 375, 585, 375, 24, rubber},
	}...))
}

func drawArmchairPhoto() []byte {
	const fabric, shade, cushion, wood = 0xdca12c, 0xc4881b, 0xebb647, 0x6b4429
	return renderRoundLines(fullFrame, []roundLine{
		{0, 300, 800, 300, 900, 0xdfe6ee}, {0, 600, 800, 600, 310, 0xf8f8f6}, {0, 600, 800, 600, 280, 0xcfae88},
		{210, 525, 590, 525, 60, 0xefe7da},
		{290, 430, 272, 520, 18, wood}, {510, 430, 528, 520, 18, wood},
		{335, 175, 465, 175, 140, fabric}, {335, 175, 335, 340, 140, fabric}, {465, 175, 465, 340, 140, fabric},
		{355, 195, 355, 195, 14, shade}, {445, 195, 445, 195, 14, shade}, {400, 255, 400, 255, 14, shade},
		{270, 415, 530, 415, 66, shade}, {310, 365, 490, 365, 72, cushion},
		{250, 305, 256, 412, 72, shade}, {550, 305, 544, 412, 72, shade},
	})
}

// renderRoundLines returns a JPEG file that shows frame, scaled to the size of fullFrame.
func renderRoundLines(frame image.Rectangle, lines []roundLine) []byte {
	const segmentsPerEnd = 32
	photo := image.NewRGBA(fullFrame)
	scale := float64(fullFrame.Dx()) / float64(frame.Dx())
	var rasterizer vector.Rasterizer
	for _, line := range lines {
		rasterizer.Reset(fullFrame.Dx(), fullFrame.Dy())
		addVertex := rasterizer.MoveTo
		startAngle := math.Atan2(line.y2-line.y1, line.x2-line.x1) + math.Pi/2
		for endIndex, end := range [][2]float64{{line.x1, line.y1}, {line.x2, line.y2}} {
			for segmentIndex := range segmentsPerEnd + 1 {
				sine, cosine := math.Sincos(startAngle + math.Pi*(float64(endIndex)+float64(segmentIndex)/segmentsPerEnd))
				x, y := end[0]+cosine*line.width/2-float64(frame.Min.X), end[1]+sine*line.width/2-float64(frame.Min.Y)
				addVertex(float32(x*scale), float32(y*scale))
				addVertex = rasterizer.LineTo
			}
		}
		rasterizer.ClosePath()
		fill := color.RGBA{R: uint8(line.rgb >> 16), G: uint8(line.rgb >> 8), B: uint8(line.rgb), A: 255}
		rasterizer.Draw(photo, fullFrame, image.NewUniform(fill), image.Point{})
	}
	return fixture.EncodeJPEG(photo)
}

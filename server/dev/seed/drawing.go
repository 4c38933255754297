package seed

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"

	"foyer/dev/fixture"
)

// fullFrame is the whole of a scene of round lines.
var fullFrame = image.Rect(0, 0, 800, 600)

// roundLine is a line with round ends. With equal ends it is a circle.
type roundLine struct {
	x1, y1, x2, y2, width float64
	rgb                   uint32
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

type rectangleCanvas struct{ *image.RGBA }

func (c rectangleCanvas) fillRectangle(x, y, width, height int, fill color.Color) {
	draw.Draw(c.RGBA, image.Rect(x, y, x+width, y+height), image.NewUniform(fill), image.Point{}, draw.Over)
}

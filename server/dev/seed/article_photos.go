package seed

import (
	"image"
	"image/color"

	"golang.org/x/image/colornames"

	"foyer/dev/fixture"
)

// createArticleCanvas returns a wall above a floor that begins at y = 440.
func createArticleCanvas(wall, floor color.Color) rectangleCanvas {
	canvas := rectangleCanvas{image.NewRGBA(image.Rect(0, 0, 900, 560))}
	canvas.fillRectangle(0, 0, 900, 440, wall)
	canvas.fillRectangle(0, 440, 900, 120, floor)
	return canvas
}

// drawArticleCover returns a JPEG of stacked moving boxes.
func drawArticleCover() []byte {
	canvas := createArticleCanvas(colornames.Lightblue, colornames.Linen)
	for _, corner := range []image.Point{{X: 225, Y: 300}, {X: 455, Y: 300}, {X: 330, Y: 126}} {
		canvas.fillRectangle(corner.X, corner.Y, 220, 170, colornames.Burlywood)
		canvas.fillRectangle(corner.X, corner.Y, 220, 18, colornames.Tan)
		canvas.fillRectangle(corner.X+92, corner.Y, 36, 64, colornames.Peru)
		canvas.fillRectangle(corner.X+22, corner.Y+106, 72, 42, colornames.White)
		canvas.fillRectangle(corner.X+32, corner.Y+123, 52, 8, colornames.Slategray)
	}
	return fixture.EncodeJPEG(canvas.RGBA)
}

// drawArticleImage returns a JPEG of four waste bins.
func drawArticleImage() []byte {
	canvas := createArticleCanvas(colornames.Honeydew, colornames.Gainsboro)
	shade := color.RGBA{A: 50}
	for index, fill := range []color.Color{colornames.Royalblue, colornames.Gold, colornames.Sienna, colornames.Dimgray} {
		x := 90 + index*190
		canvas.fillRectangle(x, 190, 150, 270, fill)
		canvas.fillRectangle(x-10, 160, 170, 30, fill)
		canvas.fillRectangle(x+50, 146, 50, 14, fill)
		canvas.fillRectangle(x, 190, 150, 12, shade)
		canvas.fillRectangle(x+40, 250, 70, 70, colornames.White)
		canvas.fillRectangle(x-6, 424, 22, 56, colornames.Darkslategray)
		canvas.fillRectangle(x+134, 424, 22, 56, colornames.Darkslategray)
	}
	return fixture.EncodeJPEG(canvas.RGBA)
}

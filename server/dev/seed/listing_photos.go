package seed

import (
	"image"
	"math"
)

// handlebarFrame is a close-up of the bicycle scene.
var handlebarFrame = image.Rect(330, 110, 770, 440)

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

package seed

const photoWaterColor = 0x4aa8f0

func drawPipePhoto() []byte {
	const cabinet, pipe, shine, nut = 0xe9e2d6, 0xb4bec7, 0xdfe5ea, 0x7f8b96
	return renderRoundLines(fullFrame, []roundLine{
		{0, 300, 800, 300, 900, cabinet}, {150, -20, 550, -20, 230, 0xfafbfc},
		{300, 95, 300, 290, 62, pipe}, {300, 290, 335, 335, 62, pipe}, {335, 335, 405, 335, 62, pipe}, {405, 335, 440, 290, 62, pipe},
		{440, 290, 440, 235, 62, pipe}, {440, 235, 480, 195, 62, pipe}, {480, 195, 840, 195, 62, pipe},
		{286, 130, 286, 225, 10, shine}, {500, 181, 640, 181, 10, shine},
		{266, 100, 334, 100, 34, nut}, {268, 258, 332, 258, 28, nut}, {408, 262, 472, 262, 28, nut}, {680, 163, 680, 227, 28, nut},
		{370, 368, 370, 382, 14, photoWaterColor}, {370, 418, 370, 426, 22, photoWaterColor}, {370, 470, 370, 480, 26, photoWaterColor},
		{0, 660, 800, 660, 240, 0xcdb998}, {270, 560, 500, 560, 30, 0x9fd0f5},
	})
}

func drawBucketPhoto() []byte {
	const bucket, rim = 0xe2483d, 0xb8342b
	return renderRoundLines(fullFrame, []roundLine{
		{0, 300, 800, 300, 900, 0xdde7ee}, {0, 640, 800, 640, 460, 0xcdb998},
		{210, 490, 620, 490, 56, 0x9fd0f5}, {520, 530, 690, 530, 34, 0x9fd0f5},
		{300, 260, 332, 455, 60, bucket}, {500, 260, 468, 455, 60, bucket}, {332, 455, 468, 455, 60, bucket},
		{370, 300, 370, 400, 140, bucket}, {430, 300, 430, 400, 140, bucket},
		{285, 240, 515, 240, 56, rim}, {295, 238, 505, 238, 26, photoWaterColor}, {322, 305, 340, 420, 12, 0xf08078},
		{400, 110, 400, 116, 18, photoWaterColor}, {400, 166, 400, 176, 24, photoWaterColor},
	})
}

func drawDoorLockPhoto() []byte {
	const door, gap, steel, brass = 0x5f7f8c, 0x22313a, 0xd5dbe0, 0xd9a93a
	return renderRoundLines(fullFrame, []roundLine{
		{0, 300, 800, 300, 900, door}, {760, -100, 760, 700, 260, 0xd8d2c6}, {620, -50, 620, 650, 70, 0x47626d}, {580, -50, 580, 650, 26, gap},
		{470, 170, 470, 430, 104, 0xaab4bc}, {470, 215, 470, 215, 66, 0x8793a0}, {470, 215, 240, 250, 42, steel},
		{470, 360, 470, 360, 48, brass}, {470, 360, 470, 405, 26, brass}, {470, 350, 470, 372, 7, gap},
		{470, 142, 470, 142, 12, gap}, {470, 458, 470, 458, 12, gap},
	})
}

package media

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"io"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"github.com/kovidgoyal/imaging"

	"foyer/internal/apperr"
)

const (
	photoMimeType      = "image/jpeg"
	maxPhotoBytes      = 5 << 20
	maxPhotoPixels     = 2048
	maxThumbnailPixels = 512
	jpegQuality        = 82
)

func (s *Service) storePhoto(ctx context.Context, key uuid.UUID, content io.Reader, detectedType *mimetype.MIME) (storedContent, error) {
	if !detectedType.Is(photoMimeType) {
		return storedContent{}, apperr.NewInvalidField("file", "photo_not_jpeg")
	}
	uploaded, err := io.ReadAll(LimitUpload(content, maxPhotoBytes))
	if err != nil {
		return storedContent{}, err
	}
	dimensions, err := jpeg.DecodeConfig(bytes.NewReader(uploaded))
	if err != nil {
		return storedContent{}, apperr.NewInvalidField("file", "photo_corrupt")
	}
	if max(dimensions.Width, dimensions.Height) > maxPhotoPixels {
		return storedContent{}, apperr.NewInvalidField("file", "photo_dimensions").WithLimit(maxPhotoPixels)
	}

	original, thumbnail, err := s.reencodePhoto(ctx, uploaded)
	if err != nil {
		return storedContent{}, err
	}
	if _, err := s.writeObject(ctx, getThumbnailPath(key), photoMimeType, bytes.NewReader(thumbnail)); err != nil {
		return storedContent{}, err
	}
	sizeBytes, err := s.writeObject(ctx, getOriginalPath(key), photoMimeType, bytes.NewReader(original))
	return storedContent{mimeType: photoMimeType, sizeBytes: sizeBytes}, err
}

// reencodePhoto applies the EXIF orientation and encodes the pixels alone, which drops all
// metadata, the location included.
func (s *Service) reencodePhoto(ctx context.Context, uploaded []byte) (original, thumbnail []byte, err error) {
	if err := s.decodeSemaphore.Acquire(ctx, 1); err != nil {
		return nil, nil, err
	}
	defer s.decodeSemaphore.Release(1)

	photo, err := imaging.Decode(bytes.NewReader(uploaded), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, nil, apperr.NewInvalidField("file", "photo_corrupt")
	}
	if original, err = encodeJPEG(photo); err != nil {
		return nil, nil, err
	}
	thumbnail, err = encodeJPEG(imaging.Fit(photo, maxThumbnailPixels, maxThumbnailPixels, imaging.Box))
	return original, thumbnail, err
}

func encodeJPEG(photo image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, photo, &jpeg.Options{Quality: jpegQuality})
	return encoded.Bytes(), err
}

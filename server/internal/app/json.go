package app

import (
	"io"

	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// responseCodec replaces encoding/json's encoder, the largest cost in the profile of a list request.
type responseCodec struct{ runtime.StdJSONCodec }

// MarshalWrite encodes into a pooled buffer.
func (responseCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

// UnmarshalRead completes runtime.StreamingJSONCodec, and decodes with encoding/json.
func (c responseCodec) UnmarshalRead(reader io.Reader, target any) error {
	content, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	return c.Unmarshal(content, target)
}

// The codec is global. Setting it here gives every entry point and every test the same one.
func init() { runtime.SetJSONCodec(responseCodec{}) }

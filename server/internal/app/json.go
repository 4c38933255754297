package app

import (
	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
)

// responseCodec replaces encoding/json's Marshal, the largest cost in the profile of a list request.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) Marshal(value any) ([]byte, error) { return json.Marshal(value) }

// The codec is global. Setting it here gives every entry point and every test the same one.
func init() { runtime.SetJSONCodec(responseCodec{}) }

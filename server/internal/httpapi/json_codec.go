package httpapi

import (
	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

func init() {
	// The setting is process-wide. Here it applies alike to nightpin, dev and the tests.
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec encodes responses with go-json, which writes the same bytes as encoding/json in a third
// of the time. encoding/json still decodes the requests, as it does for validateRequest.
type jsonCodec struct{ runtime.StdJSONCodec }

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return gojson.Marshal(value)
}

package importer

import (
	"bytes"
	"errors"
	"fmt"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// readRecords returns the records of a JSON, CSV or TSV file.
func readRecords(content []byte) ([]record, error) {
	text, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	if err != nil {
		return nil, fmt.Errorf("line %d is not valid UTF-8; save the file with the UTF-8 encoding", countLines(text))
	}
	switch trimmed := bytes.TrimSpace(text); {
	case len(trimmed) == 0:
		return nil, errors.New("the file is empty")
	case trimmed[0] == '{':
		return readJSON(text)
	default:
		return readTable(string(text))
	}
}

// countLines returns the number of the line on which text ends.
func countLines(text []byte) int {
	return bytes.Count(text, []byte("\n")) + 1
}

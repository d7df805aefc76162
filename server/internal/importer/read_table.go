package importer

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/samber/lo"

	"nightpin.app/server/internal/searchtext"
	"nightpin.app/server/internal/usertext"
)

// maxTitleRowCount bounds the search for the header, which runs once for each delimiter.
const maxTitleRowCount = 100

var (
	delimiters        = []rune{',', ';', '\t'}
	keysByCompactName = lo.KeyBy(allKeys, compactName)

	errNoHeader = errors.New(
		"found no header row with the columns name, lat and lng (or lon), separated by commas, semicolons or tabs; " +
			"expected CSV, TSV, GeoJSON or Overpass JSON")
)

// tableReader numbers rows as a spreadsheet does, where a cell with line breaks is in one row.
type tableReader struct {
	reader              *csv.Reader
	rowNumber           int
	innerLineBreakCount int
}

func readTable(text string) ([]record, error) {
	text = usertext.NormalizeLineBreaks(text)
	for _, delimiter := range delimiters {
		table := newTableReader(text, delimiter)
		if keys := table.findHeader(); keys != nil {
			return table.readRecords(keys)
		}
	}
	return nil, errNoHeader
}

func newTableReader(text string, delimiter rune) *tableReader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// A tab is white space, so trimming would drop the empty cells of a TSV file.
	reader.TrimLeadingSpace = delimiter != '\t'
	return &tableReader{reader: reader}
}

func (t *tableReader) readRow() ([]string, error) {
	cells, err := t.reader.Read()
	if err != nil {
		return nil, err
	}
	line, _ := t.reader.FieldPos(0)
	t.rowNumber = line - t.innerLineBreakCount
	t.innerLineBreakCount += lo.SumBy(cells, func(cell string) int { return strings.Count(cell, "\n") })
	return cells, nil
}

// findHeader returns the key of each column, "" for an unknown one, or nil if there is no header.
func (t *tableReader) findHeader() []string {
	for range maxTitleRowCount + 1 {
		cells, _ := t.readRow() // A title does not have to be valid CSV.
		keys := lo.Map(cells, func(cell string, _ int) string { return keysByCompactName[compactName(cell)] })
		if lo.Some(keys, nameField) && lo.Some(keys, latField) && lo.Some(keys, lngField) {
			return keys
		}
	}
	return nil
}

func (t *tableReader) readRecords(keys []string) ([]record, error) {
	if repeatedKeys := lo.FindDuplicates(lo.Compact(keys)); len(repeatedKeys) > 0 {
		return nil, fmt.Errorf("the header in row %d has the column %s more than once", t.rowNumber, repeatedKeys[0])
	}
	var records []record
	for {
		cells, err := t.readRow()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			return nil, fmt.Errorf(`%w; enclose the value in quotes and double those inside it, as in "The ""Loft"""`, err)
		}
		if hasText(lo.Drop(cells, len(keys))) {
			return nil, fmt.Errorf("row %d has %d cells but the header has %d; enclose values that contain %q in quotes",
				t.rowNumber, len(cells), len(keys), t.reader.Comma)
		}
		if hasText(cells) {
			records = append(records, newRowRecord(t.rowNumber, keys, cells))
		}
	}
}

func newRowRecord(rowNumber int, keys, cells []string) record {
	row := record{label: fmt.Sprintf("row %d", rowNumber), values: map[string]string{}}
	for index := range min(len(keys), len(cells)) {
		row.values[keys[index]] = cells[index]
	}
	row.isNightclub = !lo.Some(keys, amenityField) || row.hasNightclubAmenity()
	return row
}

func hasText(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cleanText(cell) != "" })
}

// compactName makes "Dress Code", "dress_code" and "dressCode" equal.
func compactName(name string) string {
	return strings.ReplaceAll(searchtext.Normalize(name), " ", "")
}

package geocoder

import (
	"iter"
	"slices"
	"strconv"
	"strings"
)

// nameKind is "p" for a primary name, or one of the constants.
type nameKind string

const (
	// nameSuffix is the primary name from a later word on, such as "vegas".
	nameSuffix    nameKind = "s"
	alternateName nameKind = "a"
)

type nameEntry struct {
	name      string
	kind      nameKind
	cityIndex int
}

// nameIndex searches the sorted lines of names.tsv. It parses only the lines that match, because
// half a million parsed entries would triple its memory.
type nameIndex struct {
	text        string
	lineOffsets []int32
}

func newNameIndex(text string) nameIndex {
	lineOffsets := make([]int32, 0, strings.Count(text, "\n"))
	var offset int32
	for line := range strings.Lines(text) {
		lineOffsets = append(lineOffsets, offset)
		offset += int32(len(line))
	}
	return nameIndex{text: text, lineOffsets: lineOffsets}
}

// omitAlternateNames returns an index of the other entries, on the same text.
func (n nameIndex) omitAlternateNames() nameIndex {
	var lineOffsets []int32
	for _, offset := range n.lineOffsets {
		if n.parseEntry(offset).kind != alternateName {
			lineOffsets = append(lineOffsets, offset)
		}
	}
	return nameIndex{text: n.text, lineOffsets: lineOffsets}
}

// findByPrefix yields the entries whose name starts with the normalized prefix, equal names first.
func (n nameIndex) findByPrefix(prefix string) iter.Seq[nameEntry] {
	first, _ := slices.BinarySearchFunc(n.lineOffsets, prefix, func(offset int32, prefix string) int {
		return strings.Compare(n.text[offset:], prefix)
	})
	return func(yield func(nameEntry) bool) {
		for _, offset := range n.lineOffsets[first:] {
			if !strings.HasPrefix(n.text[offset:], prefix) || !yield(n.parseEntry(offset)) {
				return
			}
		}
	}
}

// findByName yields the entries with exactly the normalized name.
func (n nameIndex) findByName(name string) iter.Seq[nameEntry] {
	return n.findByPrefix(name + "\t")
}

func (n nameIndex) parseEntry(offset int32) nameEntry {
	line, _, _ := strings.Cut(n.text[offset:], "\n")
	name, rest, _ := strings.Cut(line, "\t")
	kind, indexText, _ := strings.Cut(rest, "\t")
	cityIndex, _ := strconv.Atoi(indexText) // The file is generated and embedded.
	return nameEntry{name: name, kind: nameKind(kind), cityIndex: cityIndex}
}

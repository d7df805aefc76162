package importer

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/samber/lo"
)

// SkipReason says why a record was not imported.
type SkipReason string

// The reasons to skip a record.
const (
	SkipOtherAmenity       SkipReason = "amenity is not nightclub"
	SkipNoName             SkipReason = "no name"
	SkipLongName           SkipReason = "name too long"
	SkipNoCoordinates      SkipReason = "no coordinates"
	SkipInvalidCoordinates SkipReason = "invalid coordinates"
	SkipDuplicate          SkipReason = "duplicate in the file"
	SkipEdited             SkipReason = "a person has edited the club"
	SkipNotApproved        SkipReason = "the club is not approved"
)

// Report is the outcome of an import.
type Report struct {
	CreatedCount, UpdatedCount, UnchangedCount int
	// Skipped describes each skipped record, such as `row 12 "Tresor"`.
	Skipped map[SkipReason][]string
	// IgnoredValues describes each invalid optional value, whose club was imported without it.
	IgnoredValues []string
	// HoursNotes describes each opening_hours value that gave no hours, and was kept as a note.
	HoursNotes []string
}

// CountSkipped returns the number of skipped records.
func (r Report) CountSkipped() int {
	return len(lo.Flatten(lo.Values(r.Skipped)))
}

// String returns the report for the operator. The totals are last, where a terminal shows them.
func (r Report) String() string {
	var text strings.Builder
	writeSection(&text, "Opening hours kept as a note", r.HoursNotes)
	writeSection(&text, "Values ignored", r.IgnoredValues)
	for _, reason := range slices.Sorted(maps.Keys(r.Skipped)) {
		if reason == SkipOtherAmenity {
			// There is nothing to correct, and a mixed export has thousands.
			fmt.Fprintf(&text, "Skipped, %s: %d\n", reason, len(r.Skipped[reason]))
		} else {
			writeSection(&text, "Skipped, "+string(reason), r.Skipped[reason])
		}
	}
	fmt.Fprintf(&text, "%d created, %d updated, %d unchanged, %d skipped\n",
		r.CreatedCount, r.UpdatedCount, r.UnchangedCount, r.CountSkipped())
	return text.String()
}

func writeSection(text *strings.Builder, title string, lines []string) {
	if len(lines) > 0 {
		fmt.Fprintf(text, "%s: %d\n  %s\n", title, len(lines), strings.Join(lines, "\n  "))
	}
}

func (r *Report) addSkipped(club *entry, reason SkipReason, cause string) {
	r.Skipped[reason] = append(r.Skipped[reason], describeEntry(club, cause))
}

func (r *Report) addValueWarnings(club *entry) {
	for _, err := range club.ignoredValues {
		r.IgnoredValues = append(r.IgnoredValues, describeEntry(club, err.Error()))
	}
	if club.hoursNote != "" && len(club.hours) == 0 {
		r.HoursNotes = append(r.HoursNotes, describeEntry(club, club.hoursNote))
	}
}

func describeEntry(club *entry, detail string) string {
	description := club.label
	if club.name != "" {
		description += fmt.Sprintf(" %.*q", maxNameLength, club.name)
	}
	if detail != "" {
		description += ": " + detail
	}
	return description
}

package importer

import (
	"cmp"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geocoder"
	"nightpin.app/server/internal/openinghours"
	"nightpin.app/server/internal/usertext"
)

// entry is what a file states about one club. A zero value means that it states nothing.
type entry struct {
	label, osmID, name string
	position           api.Coordinates
	// location comes from the city table, and not from the file.
	location geocoder.Location

	address, city, country, website string
	genres                          []api.Genre
	dressCode                       *api.DressCode
	priceLevel                      *int
	hours                           []api.OpeningHours
	hoursNote                       string

	// ignoredValues describes the optional values that were invalid.
	ignoredValues []error
}

// convertRecords returns the entries of the importable records, and adds the others to report.
func convertRecords(records []record, cities *geocoder.Table, report *Report) []*entry {
	var entries []*entry
	for _, source := range records {
		club := &entry{label: source.label, name: source.getText(nameField)}
		if reason, cause := club.readRequiredValues(source); reason != "" {
			report.addSkipped(club, reason, cause)
			continue
		}
		club.location = cities.Locate(club.position)
		club.readOptionalValues(source)
		club.city = resolveCity(club.city, club.position, cities)
		entries = append(entries, club)
	}
	return entries
}

// readRequiredValues returns the reason to skip source, if any, and its cause where that says more.
func (e *entry) readRequiredValues(source record) (reason SkipReason, cause string) {
	latText, lngText := source.getOptionalText(latField), source.getOptionalText(lngField)
	position, positionErr := parsePosition(latText, lngText)
	nameErr := checkLength("name", e.name, maxNameLength)
	switch {
	case !source.isNightclub:
		return SkipOtherAmenity, ""
	case usertext.CheckNotBlank("name", e.name) != nil:
		return SkipNoName, ""
	case nameErr != nil:
		return SkipLongName, nameErr.Error()
	case latText == "" || lngText == "":
		return SkipNoCoordinates, ""
	case positionErr != nil:
		return SkipInvalidCoordinates, positionErr.Error()
	case position == api.Coordinates{}:
		return SkipNoCoordinates, ""
	}
	e.position = position
	return "", ""
}

func (e *entry) readOptionalValues(source record) {
	var err error
	if e.osmID, err = source.parseOSMID(); err != nil {
		e.ignoredValues = append(e.ignoredValues, err)
	}
	e.country = parseOptional(e, source.getOptionalText(countryField), func(text string) (string, error) {
		return parseCountry(text, e.location.Country)
	})
	country := cmp.Or(e.country, e.location.Country)
	streetAddress := formatAddress(source.getOptionalText(streetField), source.getOptionalText(houseNumberField), country)
	e.address = e.limitLength("address", cmp.Or(streetAddress, source.getOptionalText(addressField)), maxAddressLength)
	e.city = e.limitLength("city", source.getOptionalText(cityField), maxTagLength)
	e.website = parseOptional(e, source.getOptionalText(websiteField), parseWebsite)
	e.genres = parseOptional(e, source.getOptionalText(genresField), parseGenres)
	e.dressCode = parseOptional(e, source.getOptionalText(dressCodeField), parseDressCode)
	e.priceLevel = parseOptional(e, source.getOptionalText(priceLevelField), parsePriceLevel)

	hoursText := e.limitLength("opening_hours", source.getOptionalText(hoursField), maxTagLength)
	if schedule, err := openinghours.Parse(hoursText, country); err == nil {
		e.hours, e.hoursNote = schedule.Hours, schedule.HolidayNote
	} else {
		e.hoursNote = hoursText
	}
}

func (e *entry) limitLength(name, text string, maxLength int) string {
	if err := checkLength(name, text, maxLength); err != nil {
		e.ignoredValues = append(e.ignoredValues, err)
		return ""
	}
	return text
}

// parseOptional parses text unless it is empty, and adds an error to the ignored values of club.
func parseOptional[Value any](club *entry, text string, parse func(string) (Value, error)) (value Value) {
	if text == "" {
		return value
	}
	value, err := parse(text)
	if err != nil {
		club.ignoredValues = append(club.ignoredValues, err)
	}
	return value
}

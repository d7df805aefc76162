package main

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"nightpin.app/server/api"
)

const minPopulation = 2000

// The columns of a GeoNames dump.
const (
	idColumn             = 0
	nameColumn           = 1
	alternateNamesColumn = 3
	latColumn            = 4
	lngColumn            = 5
	featureCodeColumn    = 7
	countryColumn        = 8
	admin1Column         = 10
	admin4Column         = 13
	populationColumn     = 14
	timeZoneColumn       = 17
	columnCount          = 19
)

// districtFeatureCodes mark a section of a city, and former cities, most of which became one.
var districtFeatureCodes = []string{"PPLX", "PPLA5", "PPLH", "PPLQ"}

// commonNames replaces GeoNames' name where visitors use another.
var commonNames = map[string]string{"New York City": "New York"}

var (
	airportCodePattern = regexp.MustCompile(`^[A-Z]{3}$`)
	capitalPattern     = regexp.MustCompile(`[A-Z]`)
)

type city struct {
	id, population                int
	name, parentName              string
	alternateNames                []string
	position                      api.Coordinates
	country, regionCode, timeZone string
	// divisionPath lists the administrative divisions from the country down, such as "GB.ENG.GLA.".
	divisionPath string
	isDistrict   bool
}

func (c city) getRegionKey() string {
	return c.country + "." + c.regionCode
}

// readCities returns the cities of at least minPopulation, largest first.
func readCities(path string) ([]city, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var cities []city
	for index, line := range slices.Collect(strings.Lines(string(content))) {
		city, err := parseCity(strings.Split(line, "\t"))
		if err != nil {
			return nil, fmt.Errorf("parse %s line %d: %w", path, index+1, err)
		}
		if city.population >= minPopulation {
			cities = append(cities, city)
		}
	}
	slices.SortFunc(cities, func(a, b city) int { return cmp.Or(b.population-a.population, a.id-b.id) })
	return cities, nil
}

func parseCity(fields []string) (city, error) {
	if len(fields) != columnCount {
		return city{}, fmt.Errorf("expected %d columns, found %d", columnCount, len(fields))
	}
	id, idErr := strconv.Atoi(fields[idColumn])
	population, populationErr := strconv.Atoi(fields[populationColumn])
	lat, latErr := strconv.ParseFloat(fields[latColumn], 64)
	lng, lngErr := strconv.ParseFloat(fields[lngColumn], 64)
	name, country := fields[nameColumn], fields[countryColumn]
	divisions := strings.Join(fields[admin1Column:admin4Column+1], ".")

	return city{
		id:             id,
		population:     population,
		name:           cmp.Or(commonNames[name], name),
		alternateNames: listAlternateNames(name, fields[alternateNamesColumn]),
		position:       api.Coordinates{Lat: lat, Lng: lng},
		country:        country,
		regionCode:     fields[admin1Column],
		timeZone:       fields[timeZoneColumn],
		divisionPath:   strings.TrimRight(country+"."+divisions, ".") + ".",
		isDistrict:     slices.Contains(districtFeatureCodes, fields[featureCodeColumn]),
	}, errors.Join(idErr, populationErr, latErr, lngErr)
}

// listAlternateNames leaves out airport codes, which would make "Str" a name of Stuttgart, and
// keeps initials such as NYC.
func listAlternateNames(name, column string) []string {
	initials := strings.Join(capitalPattern.FindAllString(name, -1), "")
	return slices.DeleteFunc(append(strings.Split(column, ","), name), func(alternateName string) bool {
		return airportCodePattern.MatchString(alternateName) && alternateName != initials
	})
}

// readRegionNames returns the names by keys such as "DE.16".
func readRegionNames(path string) (map[string]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var regions []struct{ Code, Name string }
	if err := json.Unmarshal(content, &regions); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	namesByKey := make(map[string]string, len(regions))
	for _, region := range regions {
		namesByKey[region.Code] = region.Name
	}
	return namesByKey, nil
}

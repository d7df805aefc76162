// Package geocoder looks cities up in the bundled GeoNames table. data/README.md has its credit and
// format.
package geocoder

import (
	_ "embed" // for the go:embed directives
	"errors"
	"fmt"
	"strconv"
	"strings"
	"sync"

	"github.com/klauspost/compress/zstd"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/quadtree"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geo"
)

// CityRadiusKm is the distance from a city's centre up to which an address can name that city.
const CityRadiusKm = 30

var (
	//go:embed data/cities.tsv.zst
	compressedCities []byte
	//go:embed data/names.tsv.zst
	compressedNames []byte

	loadOnce = sync.OnceValues(newTable)
)

// Table is the in-memory index of cities. It is safe for concurrent use.
type Table struct {
	// cities is sorted largest first.
	cities []City
	names  nameIndex
	// primaryNames is names without the alternate ones.
	primaryNames nameIndex
	positions    *quadtree.Quadtree
	// countriesByName maps normalized names to ISO 3166 codes.
	countriesByName map[string]string
}

// City is an entry of the table. Callers must not modify it.
type City struct {
	*Area
	GeoNamesID int
	Name       string
	Position   api.Coordinates
	Population int
	// ParentName is the name of the larger city that this one is part of, if any.
	ParentName string
}

// Point implements orb.Pointer.
func (c *City) Point() orb.Point {
	return orb.Point{c.Position.Lng, c.Position.Lat}
}

// IsNear reports whether position is within CityRadiusKm of the city.
func (c *City) IsNear(position api.Coordinates) bool {
	return geo.ComputeDistanceKm(c.Position, position) <= CityRadiusKm
}

// Load returns the table, which is built on the first call.
func Load() (*Table, error) {
	return loadOnce()
}

func newTable() (*Table, error) {
	cityLines, citiesErr := decompressText(compressedCities)
	nameLines, namesErr := decompressText(compressedNames)
	if err := errors.Join(citiesErr, namesErr); err != nil {
		return nil, fmt.Errorf("decompress city table: %w", err)
	}
	cities, err := parseCities(cityLines)
	if err != nil {
		return nil, err
	}
	positions := quadtree.New(orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}})
	for index := range cities {
		if err := positions.Add(&cities[index]); err != nil {
			return nil, fmt.Errorf("index city %d: %w", cities[index].GeoNamesID, err)
		}
	}
	names := newNameIndex(nameLines)
	return &Table{
		cities: cities, names: names, primaryNames: names.omitAlternateNames(), positions: positions,
		countriesByName: indexCountries(cities),
	}, nil
}

func decompressText(compressed []byte) (string, error) {
	content, err := zstd.DecodeTo(nil, compressed)
	return string(content), err
}

// parseCities copies each string that it keeps, so that text can be freed.
func parseCities(text string) ([]City, error) {
	cities := make([]City, 0, strings.Count(text, "\n"))
	areasByColumns := map[string]*Area{}
	for line := range strings.Lines(text) {
		fields := strings.SplitN(strings.TrimSuffix(line, "\n"), "\t", 7)
		id, idErr := strconv.Atoi(fields[0])
		lat, latErr := strconv.ParseFloat(fields[3], 64)
		lng, lngErr := strconv.ParseFloat(fields[4], 64)
		population, populationErr := strconv.Atoi(fields[5])
		if err := errors.Join(idErr, latErr, lngErr, populationErr); err != nil {
			return nil, fmt.Errorf("parse city %q: %w", line, err)
		}
		areaColumns := fields[6]
		if areasByColumns[areaColumns] == nil {
			areasByColumns[areaColumns] = parseArea(strings.Clone(areaColumns))
		}
		cities = append(cities, City{
			Area:       areasByColumns[areaColumns],
			GeoNamesID: id,
			Name:       strings.Clone(fields[1]),
			Position:   api.Coordinates{Lat: lat, Lng: lng},
			Population: population,
			ParentName: strings.Clone(fields[2]),
		})
	}
	return cities, nil
}

package geocoder

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/searchtext"
)

const (
	neighbourCount = 16
	// Beyond this longitude, east or west, the nearest city can lie across the antimeridian.
	antimeridianMarginLng = 160
)

// Location is what the table knows about a position.
type Location struct {
	City, Country, TimeZone string
}

type neighbour struct {
	*City
	distanceKm float64
}

// Locate returns the country and time zone of the nearest city, and the city of that country that
// a visitor would name: Berlin and not Kreuzberg, Paris and not the suburb whose centre is closer.
func (t *Table) Locate(position api.Coordinates) Location {
	neighbours := t.listNeighbours(position)
	nearest := slices.MinFunc(neighbours, func(a, b neighbour) int { return cmp.Compare(a.distanceKm, b.distanceKm) })

	domestic := slices.DeleteFunc(neighbours, func(other neighbour) bool { return other.Country != nearest.Country })
	named := slices.MinFunc(domestic, func(a, b neighbour) int {
		return cmp.Compare(a.computeWeightedDistance(), b.computeWeightedDistance())
	})
	return Location{City: named.getDisplayName(), Country: nearest.Country, TimeZone: nearest.TimeZone}
}

// ResolveCityName returns the name that Locate uses for the city or district near position that has
// name in any language: The Hague for 's-Gravenhage, Berlin for Kreuzberg. It is "" if there is none.
func (t *Table) ResolveCityName(name string, position api.Coordinates) string {
	if city, ok := lo.Find(t.FindCities(name, nil), func(city Match) bool { return city.IsNear(position) }); ok {
		return city.getDisplayName()
	}
	// The name index has no districts.
	text := searchtext.Normalize(name)
	for _, district := range t.listNeighbours(position) {
		if district.IsNear(position) && searchtext.Normalize(district.Name) == text {
			return district.getDisplayName()
		}
	}
	return ""
}

func (c *City) getDisplayName() string {
	return cmp.Or(c.ParentName, c.Name)
}

// computeWeightedDistance accounts for a larger city extending further from its centre.
func (n neighbour) computeWeightedDistance() float64 {
	return n.distanceKm / math.Cbrt(float64(n.Population))
}

// listNeighbours returns the cities that are nearest in degrees, with their great-circle distances.
func (t *Table) listNeighbours(position api.Coordinates) []neighbour {
	pointers := t.positions.KNearest(nil, orb.Point{position.Lng, position.Lat}, neighbourCount)
	if math.Abs(position.Lng) > antimeridianMarginLng {
		wrapped := orb.Point{position.Lng - math.Copysign(360, position.Lng), position.Lat}
		pointers = append(pointers, t.positions.KNearest(nil, wrapped, neighbourCount)...)
	}
	neighbours := make([]neighbour, len(pointers))
	for index, pointer := range pointers {
		city := pointer.(*City)
		neighbours[index] = neighbour{City: city, distanceKm: geo.ComputeDistanceKm(position, city.Position)}
	}
	return neighbours
}

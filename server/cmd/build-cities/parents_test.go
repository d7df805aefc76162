package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
)

var london = city{name: "London", population: 9_000_000, divisionPath: "GB.ENG.GLA.", position: api.Coordinates{Lat: 51.51, Lng: -0.13}}

func TestBoroughIsPartOfItsCity(t *testing.T) {
	t.Parallel()
	borough := city{population: 300_000, divisionPath: "GB.ENG.GLA.G3.", position: api.Coordinates{Lat: 51.54, Lng: -0.1}}

	assert.Equal(t, "London", assignParents([]city{london, borough})[1].parentName)
}

func TestNeighbourInAnotherDivisionStaysACity(t *testing.T) {
	t.Parallel()
	neighbour := city{population: 30_000, divisionPath: "GB.ENG.E4.", position: api.Coordinates{Lat: 51.62, Lng: 0.03}}

	assert.Empty(t, assignParents([]city{london, neighbour})[1].parentName)
}

func TestDistrictWithoutACityIsDropped(t *testing.T) {
	t.Parallel()
	district := city{isDistrict: true, divisionPath: "GB.ENG.I2.", position: api.Coordinates{Lat: 53.48, Lng: -2.24}}

	assert.Equal(t, []city{london}, assignParents([]city{london, district}))
}

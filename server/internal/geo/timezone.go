package geo

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // lets the binary run on a host without a time zone database
)

// locationsByName caches time.LoadLocation, which parses a file on each call.
var locationsByName sync.Map

// LoadTimeZone returns the location with the IANA name timeZone.
func LoadTimeZone(timeZone string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(timeZone); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	locationsByName.Store(timeZone, location)
	return location, nil
}

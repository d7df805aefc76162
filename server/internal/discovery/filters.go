package discovery

import (
	"encoding/json"
	"fmt"

	"nightpin.app/server/api"
)

// Filters narrow a search. The SQL function filter_clubs applies each key that their JSON has, so
// the zero value passes every club.
type Filters struct {
	Genres         []api.Genre     `json:"genres,omitempty"`
	DressCodes     []api.DressCode `json:"dressCodes,omitempty"`
	MinRating      float64         `json:"minRating,omitempty"`
	OpenTonight    bool            `json:"openTonight,omitempty"`
	OpenNow        bool            `json:"openNow,omitempty"`
	HasPromotion   bool            `json:"hasPromotion,omitempty"`
	FavouritesOnly bool            `json:"favouritesOnly,omitempty"`
}

func encodeFilters(filters Filters) ([]byte, error) {
	encoded, err := json.Marshal(filters)
	if err != nil {
		return nil, fmt.Errorf("encode filters: %w", err)
	}
	return encoded, nil
}

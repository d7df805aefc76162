package importer

import (
	"cmp"
	"math"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/searchtext"
)

const (
	matchRadiusKm = 0.1
	// A latitude band is 111 m wide, so a match lies in the same band or in an adjacent one.
	bandsPerDegree = 1000
)

// match pairs an entry with the club that it describes.
type match struct {
	*entry
	clubID uuid.UUID
	isNew  bool
}

// clubIndex finds a club by OpenStreetMap id, or else by name within matchRadiusKm.
type clubIndex struct {
	idsByOSMID map[string]uuid.UUID
	// The band keeps a lookup quick however many clubs share a name.
	clubsByNameAndBand map[nameAndBand][]indexedClub
}

type nameAndBand struct {
	name string
	band int
}

type indexedClub struct {
	id       uuid.UUID
	position api.Coordinates
}

// matchEntries pairs each entry with a known club or a new id, and skips a club's later entries.
func matchEntries(entries []*entry, knownClubs []db.ListClubImportKeysRow, report *Report) []match {
	index := clubIndex{idsByOSMID: map[string]uuid.UUID{}, clubsByNameAndBand: map[nameAndBand][]indexedClub{}}
	for _, club := range knownClubs {
		index.addClub(club.ID, lo.FromPtr(club.OSMID), club.Name, api.Coordinates{Lat: club.Lat, Lng: club.Lng})
	}

	var matches []match
	labelsByClubID := map[uuid.UUID]string{}
	for _, club := range entries {
		clubID, isKnown := index.findClub(club)
		if firstLabel, isDuplicate := labelsByClubID[clubID]; isDuplicate {
			report.addSkipped(club, SkipDuplicate, "the same club as "+firstLabel)
			continue
		}
		if !isKnown {
			// Version 7 ids of one import share their first digits, so a list of them compresses better.
			clubID = uuid.Must(uuid.NewV7())
		}
		index.addClub(clubID, club.osmID, club.name, club.position)
		labelsByClubID[clubID] = club.label
		matches = append(matches, match{entry: club, clubID: clubID, isNew: !isKnown})
	}
	return matches
}

func (c clubIndex) addClub(clubID uuid.UUID, osmID, name string, position api.Coordinates) {
	if osmID != "" {
		c.idsByOSMID[osmID] = clubID
	}
	key := newNameAndBand(name, position)
	c.clubsByNameAndBand[key] = append(c.clubsByNameAndBand[key], indexedClub{id: clubID, position: position})
}

func (c clubIndex) findClub(club *entry) (clubID uuid.UUID, isFound bool) {
	if clubID, isFound = c.idsByOSMID[club.osmID]; isFound {
		return clubID, true
	}
	key, nearestKm := newNameAndBand(club.name, club.position), matchRadiusKm
	for band := key.band - 1; band <= key.band+1; band++ {
		for _, candidate := range c.clubsByNameAndBand[nameAndBand{name: key.name, band: band}] {
			if distanceKm := geo.ComputeDistanceKm(club.position, candidate.position); distanceKm <= nearestKm {
				clubID, isFound, nearestKm = candidate.id, true, distanceKm
			}
		}
	}
	return clubID, isFound
}

func newNameAndBand(name string, position api.Coordinates) nameAndBand {
	// A name of only symbols normalizes to "".
	return nameAndBand{name: cmp.Or(searchtext.Normalize(name), name), band: int(math.Floor(position.Lat * bandsPerDegree))}
}

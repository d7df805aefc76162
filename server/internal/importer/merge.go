package importer

import (
	"cmp"

	"github.com/samber/lo"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/geo"
	"nightpin.app/server/internal/searchtext"
)

// A club that moves further than this no longer keeps a city and country that the file lacks.
const relocationKm = 1

// storedClub holds the columns of a club that an import reads.
type storedClub = db.LockClubsForImportRow

// mergeEntry returns club with the values that source states. It erases none.
func mergeEntry(club storedClub, source *entry) storedClub {
	movedKm := geo.ComputeDistanceKm(api.Coordinates{Lat: club.Lat, Lng: club.Lng}, source.position)
	if club.City == "" || movedKm > relocationKm {
		club.City, club.Country, club.TimeZone = source.location.City, source.location.Country, source.location.TimeZone
	}
	club.OSMID = cmp.Or(club.OSMID, lo.EmptyableToPtr(source.osmID))
	club.Name, club.Lat, club.Lng = source.name, source.position.Lat, source.position.Lng
	club.Address = cmp.Or(source.address, club.Address)
	club.City = cmp.Or(source.city, club.City)
	club.Country = cmp.Or(source.country, club.Country)
	club.Website = cmp.Or(source.website, club.Website)
	club.StatedGenres = lo.CoalesceSliceOrEmpty(source.genres, club.StatedGenres)
	club.StatedDressCode = cmp.Or(source.dressCode, club.StatedDressCode)
	club.PriceLevel = cmp.Or(source.priceLevel, club.PriceLevel)
	if len(source.hours) > 0 || source.hoursNote != "" {
		club.Hours, club.HoursNote = source.hours, source.hoursNote
	}
	club.Hours = lo.CoalesceSliceOrEmpty(club.Hours)
	return club
}

// buildRow adds the derived columns to club.
func buildRow(club storedClub) db.InsertImportedClubsParams {
	return db.InsertImportedClubsParams{
		ID:              club.ID,
		OSMID:           club.OSMID,
		Name:            club.Name,
		SearchName:      searchtext.Normalize(club.Name),
		Address:         club.Address,
		SearchAddress:   searchtext.Normalize(club.Address),
		Lat:             club.Lat,
		Lng:             club.Lng,
		Geohash:         geo.EncodeGeohash(api.Coordinates{Lat: club.Lat, Lng: club.Lng}),
		City:            club.City,
		Country:         club.Country,
		TimeZone:        club.TimeZone,
		Website:         club.Website,
		StatedGenres:    club.StatedGenres,
		StatedDressCode: club.StatedDressCode,
		PriceLevel:      club.PriceLevel,
		Hours:           club.Hours,
		HoursNote:       club.HoursNote,
		OpenMinutes:     db.NewOpenMinutes(club.Hours),
		Status:          club.Status,
		CreatedAt:       club.CreatedAt,
	}
}

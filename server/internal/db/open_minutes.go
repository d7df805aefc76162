package db

import (
	"github.com/jackc/pgx/v5/pgtype"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/openinghours"
)

// NewOpenMinutes returns the value of clubs.open_minutes for hours.
func NewOpenMinutes(hours []api.OpeningHours) pgtype.Multirange[pgtype.Range[pgtype.Int4]] {
	openMinutes := pgtype.Multirange[pgtype.Range[pgtype.Int4]]{}
	for _, minuteRange := range openinghours.ListMinuteRanges(hours) {
		openMinutes = append(openMinutes, pgtype.Range[pgtype.Int4]{
			Lower:     pgtype.Int4{Int32: int32(minuteRange.Start), Valid: true},
			Upper:     pgtype.Int4{Int32: int32(minuteRange.End), Valid: true},
			LowerType: pgtype.Inclusive,
			UpperType: pgtype.Exclusive,
			Valid:     true,
		})
	}
	return openMinutes
}

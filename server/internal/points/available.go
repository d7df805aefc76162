package points

import "nightpin.app/server/api"

// ClubHistory is what a user has contributed to one club, as far as it limits their points there.
type ClubHistory struct {
	HasRating bool
	// IsRatingRemoved stays true after the user deletes the rating that a moderator removed.
	IsRatingRemoved bool
	// DailyPhotoAwardCount counts the photo entries of the club's current date.
	DailyPhotoAwardCount int
}

// ComputeAvailablePoints returns what the next rating and the next photo earn after history.
func ComputeAvailablePoints(history ClubHistory) api.AvailablePoints {
	var available api.AvailablePoints
	if !history.HasRating && !history.IsRatingRemoved {
		available.Rate = RateRule.Points
	}
	if history.DailyPhotoAwardCount < *PhotoRule.DailyLimit {
		available.Photo = PhotoRule.Points
	}
	return available
}

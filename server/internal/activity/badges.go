package activity

import (
	"nightpin.app/server/api"
	"nightpin.app/server/internal/db"
)

// longRatingLength is the number of characters from which a rating counts for the storyteller badge.
const longRatingLength = 100

// listBadges returns every badge, earned or not. Hidden and removed content counts for none.
func listBadges(counts db.GetActivityCountsRow) []api.Badge {
	return []api.Badge{
		newBadge(api.BadgeIDFirstVerdict, counts.VisibleRatingCount, 1),
		newBadge(api.BadgeIDCritic, counts.VisibleRatingCount, 10),
		newBadge(api.BadgeIDAuthority, counts.VisibleRatingCount, 50),
		newBadge(api.BadgeIDStoryteller, counts.LongRatingCount, 5),
		newBadge(api.BadgeIDSnapshot, counts.VisiblePhotoCount, 1),
		newBadge(api.BadgeIDPaparazzo, counts.VisiblePhotoCount, 15),
		newBadge(api.BadgeIDCityHopper, counts.RatedCityCount, 3),
		newBadge(api.BadgeIDGlobetrotter, counts.RatedCountryCount, 5),
		newBadge(api.BadgeIDOpenEars, counts.RatedGenreCount, 8),
		newBadge(api.BadgeIDCollector, counts.FavouriteCount, 10),
		newBadge(api.BadgeIDPromoter, counts.RecommendationCount, 5),
		newBadge(api.BadgeIDScout, counts.ApprovedClubCount, 1),
	}
}

func newBadge(id api.BadgeID, progress, target int) api.Badge {
	return api.Badge{ID: id, Progress: min(progress, target), Target: target, IsEarned: progress >= target}
}

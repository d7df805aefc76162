package seed

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
)

const (
	// workerCount clubs are filled at a time. Converting their photos takes most of a first load.
	workerCount = 4
	// The ratings of each club are spread over ratingPeriodDays.
	ratingPeriodDays  = 150
	photoIntervalDays = 4
	maxGenresHeard    = 3
)

// textFile is texts.yaml.
type textFile struct {
	RatingsByStars      map[int][]string  `yaml:"ratings"`
	CaptionsByPhotoName map[string]string `yaml:"captions"`
}

// addCommunityContent has the regulars rate, follow, favourite and photograph the clubs.
func (l *loader) addCommunityContent(ctx context.Context) error {
	queue := lo.SliceToChannel(len(l.data.clubs), l.data.clubs)
	group, ctx := errgroup.WithContext(ctx)
	for range workerCount {
		group.Go(func() error {
			worker := newLoader(l.dependencies, l.data, l.actorsByName)
			for club := range queue {
				if err := worker.fillClub(ctx, l.clubIDsByName[club.Name], club); err != nil {
					return fmt.Errorf("add content to club %q: %w", club.Name, err)
				}
			}
			return nil
		})
	}
	return group.Wait()
}

func (l *loader) fillClub(ctx context.Context, clubID uuid.UUID, club club) error {
	// Seeding by name gives a club the same content on every machine.
	random := rand.New(rand.NewChaCha8(sha256.Sum256([]byte(club.Name))))
	authors, ratings := l.shuffleRegulars(random), l.buildRatings(random, club)
	if authorCount := max(len(ratings), len(club.Photos)); authorCount > len(authors) {
		return fmt.Errorf("%d regulars are needed, and users.yaml has %d", authorCount, len(authors))
	}
	for index, rating := range ratings {
		l.setClock((float64(index) + random.Float64()) / float64(len(ratings)) * ratingPeriodDays)
		if err := l.rateClub(ctx, authors[index], clubID, rating); err != nil {
			return err
		}
	}
	for index, photoName := range club.Photos {
		l.setClock((float64(index) + random.Float64()) * photoIntervalDays)
		if _, err := l.uploadPhoto(ctx, authors[index], clubID, photoName, l.data.texts.CaptionsByPhotoName[photoName]); err != nil {
			return err
		}
	}
	return nil
}

// rateClub also follows a club that got 4 stars or more, and favourites one that got 5.
func (l *loader) rateClub(ctx context.Context, author access.Actor, clubID uuid.UUID, rating api.RatingInput) error {
	if _, err := l.services.Ratings.SaveRating(ctx, author, clubID, rating); err != nil {
		return err
	}
	if rating.Stars >= 4 {
		if _, err := l.services.ClubLists.AddFollow(ctx, author, clubID); err != nil {
			return err
		}
	}
	if rating.Stars == 5 {
		return l.services.ClubLists.AddFavourite(ctx, author, clubID)
	}
	return nil
}

// shuffleRegulars favours those who are listed first, so that the members reach different levels.
func (l *loader) shuffleRegulars(random *rand.Rand) []access.Actor {
	ranksByActor := map[access.Actor]float64{}
	for index, name := range l.data.users.Regulars {
		ranksByActor[l.actorsByName[name]] = random.Float64() * float64(index+5)
	}
	actors := lo.Keys(ranksByActor)
	slices.SortFunc(actors, func(a, b access.Actor) int { return cmp.Compare(ranksByActor[a], ranksByActor[b]) })
	return actors
}

// buildRatings returns the club's ratings in random order.
func (l *loader) buildRatings(random *rand.Rand, club club) []api.RatingInput {
	var ratings []api.RatingInput
	for stars := 1; stars <= 5; stars++ {
		texts := shuffleCopy(random, l.data.texts.RatingsByStars[stars])
		for index := range club.RatingCountByStars[stars] {
			rating := api.RatingInput{Stars: stars, Text: lo.NthOrEmpty(texts, index)}
			// Every other author answers the optional questions.
			if index%2 == 0 {
				rating.DressCodeSeen, rating.GenresHeard = club.DressCode, lo.Slice(club.Genres, 0, maxGenresHeard)
			}
			ratings = append(ratings, rating)
		}
	}
	return shuffleCopy(random, ratings)
}

func shuffleCopy[Item any](random *rand.Rand, items []Item) []Item {
	return lo.Map(random.Perm(len(items)), func(itemIndex, _ int) Item { return items[itemIndex] })
}

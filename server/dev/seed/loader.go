package seed

import (
	"context"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/access"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/httpapi"
	"nightpin.app/server/internal/live"
	"nightpin.app/server/internal/photos"
)

// historyDayCount is the age of the demo users and clubs. All other content is younger.
const historyDayCount = 300

// loader writes through the server's own services, on a clock that it sets back to date each write.
// Because of that clock, one loader serves one goroutine.
type loader struct {
	dependencies app.Dependencies
	services     httpapi.Services
	clockTime    time.Time

	data          dataset
	actorsByName  map[string]access.Actor
	moderator     access.Actor
	clubIDsByName map[string]uuid.UUID
}

func newLoader(dependencies app.Dependencies, data dataset, actorsByName map[string]access.Actor) *loader {
	loader := &loader{
		dependencies:  dependencies,
		clockTime:     dependencies.Now(),
		data:          data,
		actorsByName:  actorsByName,
		moderator:     actorsByName[data.users.Moderator],
		clubIDsByName: map[string]uuid.UUID{},
	}
	dependencies.Now = func() time.Time { return loader.clockTime }
	loader.services = app.NewServices(dependencies, live.Discard)
	return loader
}

// setClock dates the following writes daysAgo days before the real time.
func (l *loader) setClock(daysAgo float64) {
	l.clockTime = l.dependencies.Now().Add(-time.Duration(daysAgo * float64(24*time.Hour)))
}

// uploadPhoto uploads photos/<photoName>.jpg.
func (l *loader) uploadPhoto(ctx context.Context, author access.Actor, clubID uuid.UUID, photoName, caption string) (api.SavedPhoto, error) {
	content, err := os.ReadFile(filepath.Join(l.data.directory, "photos", photoName+".jpg"))
	if err != nil {
		return api.SavedPhoto{}, err
	}
	return l.services.Photos.UploadPhoto(ctx, author, photos.Upload{ClubID: clubID, Caption: caption, Content: content})
}

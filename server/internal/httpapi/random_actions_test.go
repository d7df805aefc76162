package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// randomSession sends a seeded sequence of requests as one member after another.
type randomSession struct {
	t                 *testing.T
	server            *apitest.Server
	random            *rand.Rand
	member, moderator *apitest.Client
}

func startRandomSessions(t *testing.T, server *apitest.Server, seed uint64) []*randomSession {
	for _, timeZone := range []string{"Europe/Berlin", "Asia/Tokyo"} {
		server.CreateClub(dbtest.Club{TimeZone: timeZone})
	}
	return lo.Map(signInAsMembers(server, 6), func(member *apitest.Client, index int) *randomSession {
		random := rand.New(rand.NewPCG(seed, uint64(index)))
		return &randomSession{t: t, server: server, random: random, member: member, moderator: server.SignInAsModerator()}
	})
}

// pickID returns one of the ids that query selects, or uuid.Nil if there is none.
func (s *randomSession) pickID(query string) uuid.UUID {
	return lo.SampleBy(dbtest.QueryValue[[]uuid.UUID](s.t, s.server.Store, `SELECT ARRAY(`+query+`)`), s.random.IntN)
}

// sendRequest accepts a refusal, because the request may no longer apply, but no server error.
func (s *randomSession) sendRequest() {
	s.server.Clock.Advance(10 * time.Minute)
	var response *apitest.Response
	switch percentile := s.random.IntN(100); {
	case percentile < 55:
		response = s.sendClubRequest()
	case percentile < 60:
		response = deletePhoto(s.member, s.pickID(`SELECT id FROM photos ORDER BY created_at`))
	case percentile < 80:
		response = createReport(s.member, api.ReportTargetTypeRating, s.pickID(`SELECT id FROM ratings WHERE NOT is_removed ORDER BY created_at LIMIT 2`))
	case percentile < 92:
		response = createReport(s.member, api.ReportTargetTypePhoto, s.pickID(`SELECT id FROM photos WHERE NOT hidden ORDER BY created_at LIMIT 2`))
	case percentile < 98:
		decide := lo.Ternary(percentile%2 == 0, upholdReport, dismissReport)
		response = decide(s.moderator, s.pickID(`SELECT id FROM reports WHERE status = 'open' ORDER BY created_at`))
	default:
		response = s.member.Delete("/me")
		s.member = s.server.SignInAsMember()
	}
	assert.Less(s.t, response.Status, http.StatusInternalServerError)
}

func (s *randomSession) sendClubRequest() *apitest.Response {
	requests := []clubRequest{
		s.saveRandomRating, s.saveRandomRating, deleteRating, uploadPhoto,
		addFavourite, removeFavourite, addFollow, removeFollow, recommendClub,
	}
	return lo.SampleBy(requests, s.random.IntN)(s.member, s.pickID(`SELECT id FROM clubs ORDER BY time_zone`))
}

func (s *randomSession) saveRandomRating(client *apitest.Client, clubID uuid.UUID) *apitest.Response {
	genres := []api.Genre{api.GenreTechno, api.GenreHouse, api.GenreDisco, api.GenreLatin}
	return saveRating(client, clubID, api.RatingInput{
		Stars:         1 + s.random.IntN(5),
		GenresHeard:   lo.SamplesBy(genres, s.random.IntN(4), s.random.IntN),
		DressCodeSeen: lo.SampleBy([]*api.DressCode{nil, new(api.DressCodeCasual), new(api.DressCodeElegant)}, s.random.IntN),
	})
}

func TestRandomActionSequenceKeepsCountersEqualToRows(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			sessions := startRandomSessions(t, server, seed)

			// Checked after each round, because a later rating would refresh the member values.
			for range 40 {
				for _, session := range sessions {
					session.sendRequest()
				}
				assertCountersEqualRows(t, server)
			}
		})
	}
}

func TestConcurrentRandomActionsKeepCountersEqualToRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sessions := startRandomSessions(t, server, 7)

	apitest.RunConcurrently(len(sessions), func(index int) {
		for range 80 {
			sessions[index].sendRequest()
		}
	})

	assertCountersEqualRows(t, server)
}

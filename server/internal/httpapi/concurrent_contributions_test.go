package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

const concurrentRequestCount = 50

func signInAsMembers(server *apitest.Server, memberCount int) []*apitest.Client {
	return lo.Times(memberCount, func(int) *apitest.Client { return server.SignInAsMember() })
}

func TestConcurrentContributionsOfOneUserKeepTheLimits(t *testing.T) {
	t.Parallel()
	for name, contribution := range contributions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

			responses := parallel.Times(concurrentRequestCount, func(int) *apitest.Response { return contribution.send(member, clubID) })

			assert.Equal(t, contribution.maxDailyPoints, lo.SumBy(responses, decodePointsAwarded))
			assert.Equal(t, contribution.maxDailyPoints, getPointTotal(member))
			assertCountersEqualRows(t, server)
		})
	}
}

func TestConcurrentContributionsOfManyUsersKeepCountersEqualToRows(t *testing.T) {
	t.Parallel()
	for name, contribution := range contributions {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			members, clubID := signInAsMembers(server, concurrentRequestCount), server.CreateClub(dbtest.Club{})

			parallel.ForEach(members, func(member *apitest.Client, _ int) { contribution.send(member, clubID).RequireSuccess() })

			assertCountersEqualRows(t, server)
		})
	}
}

func TestConcurrentRetriesOfOneDraftCreateOnePhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	photoIDs := parallel.Times(concurrentRequestCount, func(int) uuid.UUID {
		return apitest.Decode[api.SavedPhoto](uploadDraft(member, clubID)).ID
	})

	assert.Len(t, lo.Uniq(photoIDs), 1)
	assertCountersEqualRows(t, server)
}

func TestOnlyOneOfConcurrentReportDecisionsApplies(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reportID := addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)

	statuses := parallel.Times(10, func(int) int { return upholdReport(server.SignInAsModerator(), reportID).Status })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 9}, lo.CountValues(statuses))
	assertCountersEqualRows(t, server)
}

func TestUsersWhoReportedAndBlockedEachOtherCanDeleteTheirAccountsAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	members := signInAsMembers(server, 8)
	for _, member := range members {
		for _, other := range lo.Without(members, member) {
			addBlock(member, other.UserID).RequireSuccess()
			createReport(other, api.ReportTargetTypeUser, member.UserID).RequireSuccess()
		}
	}

	statuses := parallel.Map(members, func(member *apitest.Client, _ int) int { return member.Delete("/me").Status })

	assert.Equal(t, []int{http.StatusNoContent}, lo.Uniq(statuses))
}

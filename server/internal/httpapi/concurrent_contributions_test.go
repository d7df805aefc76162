package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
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
			responses := make([]*apitest.Response, concurrentRequestCount)

			apitest.RunConcurrently(len(responses), func(index int) { responses[index] = contribution.send(member, clubID) })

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

			apitest.RunConcurrently(len(members), func(index int) { contribution.send(members[index], clubID).RequireSuccess() })

			assertCountersEqualRows(t, server)
		})
	}
}

func TestConcurrentRetriesOfOneDraftCreateOnePhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	apitest.RunConcurrently(concurrentRequestCount, func(int) { uploadDraft(member, clubID).RequireSuccess() })

	assert.Len(t, listClubPhotos(member, clubID), 1)
	assertCountersEqualRows(t, server)
}

func TestOnlyOneOfConcurrentReportDecisionsApplies(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	reportID := addReports(server, api.ReportTargetTypeRating, rateClub(author, clubID, 1).ID, 3)

	actual := apitest.CountStatuses(10, func(int) *apitest.Response { return upholdReport(server.SignInAsModerator(), reportID) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 9}, actual)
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

	apitest.RunConcurrently(len(members), func(index int) { members[index].Delete("/me").RequireSuccess() })

	assert.Zero(t, dbtest.QueryValue[int](t, server.Store, `SELECT count(*) FROM users`))
}

package httpapi_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/paging"
)

// listIDsOfAllPages follows nextCursor from path to the end of the list.
func listIDsOfAllPages(client *apitest.Client, path string) []uuid.UUID {
	type idPage struct {
		Items      []struct{ ID uuid.UUID }
		NextCursor string
	}
	separator := lo.Ternary(strings.Contains(path, "?"), "&", "?")
	var ids []uuid.UUID
	for pagePath := path; ; {
		page := apitest.Decode[idPage](client.Get(pagePath))
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextCursor == "" {
			return ids
		}
		pagePath = path + separator + "cursor=" + page.NextCursor
	}
}

func TestRowsWithOneTimestampAreEachOnOnePage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.SignInAsModerator()
	const rowCount = paging.PageSize + 1
	for range rowCount {
		clubID, userID := server.CreateClub(dbtest.Club{CreatedBy: moderator.UserID}), server.SignInAsMember().UserID
		rateClub(moderator, clubID, 4)
		postDecision(moderator, "claims", createClaim(moderator, clubID), "reject").RequireSuccess()
		addBlock(moderator, userID).RequireSuccess()
		postDecision(moderator, "users", userID, "suspend").RequireSuccess()
	}

	for _, path := range []string{"/me/clubs", "/me/ratings", "/me/points", "/me/claims", "/blocks", "/moderation/users"} {
		ids := listIDsOfAllPages(moderator, path)

		assert.Len(t, ids, rowCount, path)
		assert.Empty(t, lo.FindDuplicates(ids), path)
	}
}

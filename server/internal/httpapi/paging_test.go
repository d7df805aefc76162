package httpapi_test

import (
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"nightpin.app/server/internal/apitest"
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

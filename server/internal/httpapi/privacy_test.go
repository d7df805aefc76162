package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// listRevealingOperations calls every GET operation, and returns those whose response holds a secret.
func listRevealingOperations(t *testing.T, server *apitest.Server, client *apitest.Client, clubID uuid.UUID, secrets ...string) []string {
	t.Helper()
	return lo.FilterMap(listContractOperations(), func(operation contractOperation, _ int) (string, bool) {
		if operation.method != http.MethodGet {
			return "", false
		}
		body := string(operation.sendRequest(client, buildValidValues(t, server, operation, clubID)).Body)
		return operation.id, slices.ContainsFunc(secrets, func(secret string) bool { return strings.Contains(body, secret) })
	})
}

// signInWithClubInLists returns a caller whose feed and lists, unless they are a guest, show the club.
func signInWithClubInLists(t *testing.T, server *apitest.Server, role callerRole, clubID uuid.UUID) *apitest.Client {
	t.Helper()
	client := role.signIn(server, clubID)
	if client.Token != "" {
		dbtest.CreateEvent(t, server.Store, clubID, dbtest.Event{})
		addFollow(client, clubID).RequireSuccess()
		addFavourite(client, clubID).RequireSuccess()
		rateClub(client, clubID, 4)
	}
	return client
}

func assertSameResponse(t *testing.T, expected, actual *apitest.Response, description string) {
	t.Helper()
	assert.Equal(t, fmt.Sprint(expected.Status, string(expected.Body)), fmt.Sprint(actual.Status, string(actual.Body)), description)
}

// addHiddenContent returns a member's rating and photo, both hidden by reports.
func addHiddenContent(server *apitest.Server, author *apitest.Client, clubID uuid.UUID) (ratingID, photoID uuid.UUID) {
	ratingID, photoID = rateClub(author, clubID, 1).ID, addPhoto(author, clubID).ID
	addReports(server, api.ReportTargetTypeRating, ratingID, 3)
	addReports(server, api.ReportTargetTypePhoto, photoID, 3)
	return ratingID, photoID
}

func TestUnapprovedClubIsInNoOtherUsersResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creator, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	// The name and the address both match the example search text.
	const address = exampleClubName + " Passage 77"
	pendingID := server.CreateClub(dbtest.Club{Name: exampleClubName, Address: address, Status: api.ClubStatusPending, CreatedBy: creator.UserID})
	rejectedID := server.CreateClub(dbtest.Club{Name: exampleClubName, Address: address, Status: api.ClubStatusRejected, CreatedBy: creator.UserID})
	secrets := []string{pendingID.String(), rejectedID.String(), address}
	require.Subset(t, listRevealingOperations(t, server, creator, clubID, secrets...), []string{"searchClubs", "listDuplicateClubs"})

	for _, role := range nonModeratorRoles {
		assert.Empty(t, listRevealingOperations(t, server, role.signIn(server, clubID), clubID, secrets...), role.name)
	}
}

func TestUnapprovedClubIsAnsweredLikeAMissingOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t).StartWorkers()
	clubID := server.CreateClub(dbtest.Club{})
	pendingID := server.CreateClub(dbtest.Club{Status: api.ClubStatusPending, CreatedBy: server.SignInAsMember().UserID})
	rejectedID := server.CreateClub(dbtest.Club{Status: api.ClubStatusRejected, CreatedBy: server.SignInAsMember().UserID})

	var checkedOperationIDs []string
	for _, operation := range listContractOperations() {
		values := buildValidValues(t, server, operation, clubID)
		clubFieldName, refersToClub := lo.FindKey(values, any(clubID))
		if !refersToClub {
			continue
		}
		checkedOperationIDs = append(checkedOperationIDs, operation.id)
		for _, role := range nonModeratorRoles {
			client := role.signIn(server, clubID)
			expected := operation.sendRequest(client, lo.Assign(values, fieldValues{clubFieldName: uuid.New()}))
			for _, unapprovedID := range []uuid.UUID{pendingID, rejectedID} {
				actual := operation.sendRequest(client, lo.Assign(values, fieldValues{clubFieldName: unapprovedID}))
				assertSameResponse(t, expected, actual, operation.id+" as "+role.name)
			}
		}
	}
	assert.Subset(t, checkedOperationIDs, []string{"getClub", "uploadPhoto", "createReport"})
}

func TestHiddenContentIsInNoOtherUsersResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	author, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{Name: exampleClubName})
	// Dated later than every other photo, the hidden one would be the club's cover.
	server.Clock.Advance(time.Hour)
	ratingID, photoID := addHiddenContent(server, author, clubID)
	server.Clock.Set(dbtest.StartTime)
	secrets := []string{ratingID.String(), photoID.String()}
	require.Subset(t, listRevealingOperations(t, server, author, clubID, secrets...), []string{"listClubRatings", "listClubPhotos"})

	for _, role := range nonModeratorRoles {
		assert.Empty(t, listRevealingOperations(t, server, signInWithClubInLists(t, server, role, clubID), clubID, secrets...), role.name)
	}
}

func TestHiddenPhotoIsAnsweredLikeAMissingOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{})
	_, photoID := addHiddenContent(server, server.SignInAsMember(), clubID)
	methodsByPath := map[string]string{"/photos/%s/full": http.MethodGet, "/photos/%s/thumbnail": http.MethodGet, "/photos/%s": http.MethodDelete}

	for _, role := range nonModeratorRoles {
		client := role.signIn(server, clubID)
		for path, method := range methodsByPath {
			expected := client.SendJSON(method, fmt.Sprintf(path, uuid.New()), nil)
			actual := client.SendJSON(method, fmt.Sprintf(path, photoID), nil)
			assertSameResponse(t, expected, actual, path+" as "+role.name)
		}
	}
}

func TestEmailAndLocationAreInNoOtherUsersResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	clubID := server.CreateClub(dbtest.Club{Name: exampleClubName})
	// Between them, these two users appear on every list that shows a user.
	manager, suspendedMember := server.SignInAsManager(clubID), server.SignInAsMember()
	addReports(server, api.ReportTargetTypeRating, rateClub(manager, clubID, 5).ID, 1)
	addReports(server, api.ReportTargetTypePhoto, addPhoto(manager, clubID).ID, 1)
	createReport(manager, api.ReportTargetTypeUser, suspendedMember.UserID).RequireSuccess()
	createClaim(manager, server.CreateClub(dbtest.Club{}))
	submitClub(manager, newClubInput("Prisma"))
	postDecision(server.SignInAsModerator(), "users", suspendedMember.UserID, "suspend").RequireSuccess()
	dbtest.Execute(t, server.Store, `
		UPDATE users SET email = id || '@private.example', bg_location = true, last_lat = -33.87, last_lng = 151.21
		WHERE id IN ($1, $2)`, manager.UserID, suspendedMember.UserID)
	secrets := []string{"@private.example", "-33.87", "151.21"}
	require.Equal(t, []string{"exportUserData", "getUser"}, listRevealingOperations(t, server, manager, clubID, secrets...))

	for _, role := range callerRoles {
		assert.Empty(t, listRevealingOperations(t, server, signInWithClubInLists(t, server, role, clubID), clubID, secrets...), role.name)
	}
	blocker := server.SignInAsMember()
	addBlock(blocker, manager.UserID).RequireSuccess()
	assert.Empty(t, listRevealingOperations(t, server, blocker, clubID, secrets...), "blocker")
}

package httpapi_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/db/dbtest"
)

// callerRole signs a caller in, in relation to the club that a request is about.
type callerRole struct {
	name   string
	signIn func(server *apitest.Server, clubID uuid.UUID) *apitest.Client
}

var (
	nonModeratorRoles = []callerRole{
		{"guest", func(server *apitest.Server, _ uuid.UUID) *apitest.Client { return server.NewGuest() }},
		{"member", func(server *apitest.Server, _ uuid.UUID) *apitest.Client { return server.SignInAsMember() }},
		{"manager of another club", func(server *apitest.Server, _ uuid.UUID) *apitest.Client {
			return server.SignInAsManager(server.CreateClub(dbtest.Club{}))
		}},
		{"manager of this club", (*apitest.Server).SignInAsManager},
	}
	callerRoles = slices.Concat(nonModeratorRoles, []callerRole{
		{"moderator", func(server *apitest.Server, _ uuid.UUID) *apitest.Client { return server.SignInAsModerator() }},
	})
)

// expectedStatusesByOperation has a column for each of callerRoles: guest, member, manager of another
// club, manager of this club, moderator.
var expectedStatusesByOperation = map[string][5]int{
	// Everyone.
	"getHealth":            {204, 204, 204, 204, 204},
	"getReadiness":         {204, 204, 204, 204, 204},
	"requestSignInMail":    {202, 202, 202, 202, 202},
	"verifySignIn":         {200, 200, 200, 200, 200},
	"signInWithPassword":   {200, 200, 200, 200, 200},
	"listHotspots":         {200, 200, 200, 200, 200},
	"searchCities":         {200, 200, 200, 200, 200},
	"searchAddresses":      {200, 200, 200, 200, 200},
	"listNearbyClubs":      {200, 200, 200, 200, 200},
	"listClubPins":         {200, 200, 200, 200, 200},
	"searchClubs":          {200, 200, 200, 200, 200},
	"listRecommendedClubs": {200, 200, 200, 200, 200},
	"getClub":              {200, 200, 200, 200, 200},
	"listClubRatings":      {200, 200, 200, 200, 200},
	"listClubPhotos":       {200, 200, 200, 200, 200},
	"listClubEvents":       {200, 200, 200, 200, 200},
	"getPhotoFile":         {200, 200, 200, 200, 200},
	"getPictureFile":       {200, 200, 200, 200, 200},
	"getPointRules":        {200, 200, 200, 200, 200},

	// Anyone who is signed in.
	"getUser":            {401, 200, 200, 200, 200},
	"updateUser":         {401, 200, 200, 200, 200},
	"savePicture":        {401, 200, 200, 200, 200},
	"deletePicture":      {401, 200, 200, 200, 200},
	"exportUserData":     {401, 200, 200, 200, 200},
	"getActivity":        {401, 200, 200, 200, 200},
	"listPointEntries":   {401, 200, 200, 200, 200},
	"listOwnRatings":     {401, 200, 200, 200, 200},
	"listOwnPhotos":      {401, 200, 200, 200, 200},
	"listOwnClaims":      {401, 200, 200, 200, 200},
	"listSubmittedClubs": {401, 200, 200, 200, 200},
	"listManagedClubs":   {401, 200, 200, 200, 200},
	"listDuplicateClubs": {401, 200, 200, 200, 200},
	"listFavourites":     {401, 200, 200, 200, 200},
	"listFollows":        {401, 200, 200, 200, 200},
	"listFeed":           {401, 200, 200, 200, 200},
	"listBlocks":         {401, 200, 200, 200, 200},
	"saveRating":         {401, 200, 200, 200, 200},
	"recommendClub":      {401, 200, 200, 200, 200},
	"addFavourite":       {401, 200, 200, 200, 200},
	"addFollow":          {401, 200, 200, 200, 200},
	"createClub":         {401, 201, 201, 201, 201},
	"uploadPhoto":        {401, 201, 201, 201, 201},
	"createReport":       {401, 201, 201, 201, 201},
	"deleteRating":       {401, 204, 204, 204, 204},
	"removeFavourite":    {401, 204, 204, 204, 204},
	"removeFollow":       {401, 204, 204, 204, 204},
	"addBlock":           {401, 204, 204, 204, 204},
	"removeBlock":        {401, 204, 204, 204, 204},
	"signOut":            {401, 204, 204, 204, 204},
	"deleteUser":         {401, 204, 204, 204, 204},

	// Anyone who does not manage the club yet.
	"createClaim": {401, 201, 201, 409, 201},

	// Only the author, who is none of the callers.
	"deletePhoto": {401, 403, 403, 403, 403},

	// The club's managers. A moderator may edit the club, but not its events.
	"updateClub":   {401, 403, 403, 200, 200},
	"createEvents": {401, 403, 403, 201, 403},
	"updateEvent":  {401, 403, 403, 200, 403},
	"deleteEvent":  {401, 403, 403, 204, 403},

	// Moderators.
	"getModerationCounts": {401, 403, 403, 403, 200},
	"listPendingClubs":    {401, 403, 403, 403, 200},
	"listClubManagers":    {401, 403, 403, 403, 200},
	"listOpenClaims":      {401, 403, 403, 403, 200},
	"listReportedItems":   {401, 403, 403, 403, 200},
	"listSuspendedUsers":  {401, 403, 403, 403, 200},
	"approveClub":         {401, 403, 403, 403, 204},
	"rejectClub":          {401, 403, 403, 403, 204},
	"closeClub":           {401, 403, 403, 403, 204},
	"reopenClub":          {401, 403, 403, 403, 204},
	"removeClubManager":   {401, 403, 403, 403, 204},
	"approveClaim":        {401, 403, 403, 403, 204},
	"rejectClaim":         {401, 403, 403, 403, 204},
	"upholdReport":        {401, 403, 403, 403, 204},
	"dismissReport":       {401, 403, 403, 403, 204},
	"suspendUser":         {401, 403, 403, 403, 204},
	"reinstateUser":       {401, 403, 403, 403, 204},
}

func TestPermissionTableListsEveryOperation(t *testing.T) {
	t.Parallel()
	expected := lo.Map(listContractOperations(), func(operation contractOperation, _ int) string { return operation.id })

	assert.ElementsMatch(t, expected, lo.Keys(expectedStatusesByOperation))
}

func TestEachRoleGetsItsStatusFromEveryOperation(t *testing.T) {
	t.Parallel()
	for column, role := range callerRoles {
		t.Run(role.name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t).StartWorkers()
			for _, operation := range listContractOperations() {
				clubID := server.CreateClub(dbtest.Club{})

				response := operation.sendRequest(role.signIn(server, clubID), buildValidValues(t, server, operation, clubID))

				assert.Equal(t, expectedStatusesByOperation[operation.id][column], response.Status, "%s: %.200s", operation.id, response.Body)
			}
		})
	}
}

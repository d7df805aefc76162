openapi: 3.0.3
info:
  title: Nightpin API
  version: 1.1.0
  description: |
    Lists are `{items, nextCursor?}`. Errors are `{code, message, fields?}`, where `message` is
    written for the user. Times of a club are RFC 3339 with that club's offset. Lengths count
    Unicode code points. Countries are ISO 3166 alpha-2 codes.
security:
  - bearer: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operation]
      summary: Reports that the process serves requests. Also answers HEAD.
      security: []
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operation]
      summary: Reports whether PostgreSQL answers.
      security: []
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }

  /hotspots:
    get:
      operationId: listHotspots
      tags: [geo]
      security: []
      responses:
        '200':
          description: Every hotspot, by sortOrder.
          content: { application/json: { schema: { $ref: '#/components/schemas/HotspotList' } } }
        default: { $ref: '#/components/responses/Error' }
  /geo/cities:
    get:
      operationId: searchCities
      tags: [geo]
      security: []
      parameters:
        - $ref: '#/components/parameters/Query'
      responses:
        '200':
          description: Up to 8 cities; hotspots and larger populations first.
          content: { application/json: { schema: { $ref: '#/components/schemas/CityList' } } }
        default: { $ref: '#/components/responses/Error' }
  /geo/address:
    get:
      operationId: searchAddresses
      tags: [geo]
      summary: Suggests addresses of approved clubs, and the typed street in a matching city.
      description: When `q` names no city, the city at `lat` and `lng` is used.
      security: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
        - $ref: '#/components/parameters/OptionalLat'
        - $ref: '#/components/parameters/OptionalLng'
      responses:
        '200':
          description: Up to 8 suggestions.
          content: { application/json: { schema: { $ref: '#/components/schemas/AddressList' } } }
        default: { $ref: '#/components/responses/Error' }

  /clubs:
    get:
      operationId: listNearbyClubs
      tags: [clubs]
      security: &optionalSession [{}, { bearer: [] }]
      parameters: &areaParameters
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/Genres'
        - $ref: '#/components/parameters/DressCodes'
        - $ref: '#/components/parameters/MinRating'
        - $ref: '#/components/parameters/OpenTonight'
        - $ref: '#/components/parameters/OpenNow'
        - $ref: '#/components/parameters/HasPromotion'
        - $ref: '#/components/parameters/FavouritesOnly'
      responses:
        '200':
          description: The nearest 20 approved clubs, by ascending distanceKm.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createClub
      tags: [clubs]
      summary: Submits a club, which is pending until a moderator decides.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClubInput' } } }
      responses:
        '201':
          description: The pending club.
          content: { application/json: { schema: { $ref: '#/components/schemas/Club' } } }
        default: { $ref: '#/components/responses/Error' }
  /clubs/pins:
    get:
      operationId: listClubPins
      tags: [clubs]
      security: *optionalSession
      parameters: *areaParameters
      responses:
        '200':
          description: The nearest 2,000 approved clubs, nearest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubPinList' } } }
        default: { $ref: '#/components/responses/Error' }
  /clubs/search:
    get:
      operationId: searchClubs
      tags: [clubs]
      summary: Finds approved clubs, and the caller's pending ones, by name.
      description: Without `radius` the search covers the world.
      security: *optionalSession
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/OptionalLat'
        - $ref: '#/components/parameters/OptionalLng'
        - $ref: '#/components/parameters/Radius'
        - $ref: '#/components/parameters/Genres'
        - $ref: '#/components/parameters/DressCodes'
        - $ref: '#/components/parameters/MinRating'
        - $ref: '#/components/parameters/OpenTonight'
        - $ref: '#/components/parameters/OpenNow'
        - $ref: '#/components/parameters/HasPromotion'
        - $ref: '#/components/parameters/FavouritesOnly'
      responses:
        '200':
          description: Up to 20 clubs, by match quality, then distance.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubList' } } }
        default: { $ref: '#/components/responses/Error' }
  /clubs/duplicates:
    get:
      operationId: listDuplicateClubs
      tags: [clubs]
      summary: Lists nearby clubs with a similar name, among those that the caller can see.
      parameters:
        - {
            name: name,
            in: query,
            required: true,
            schema: { type: string, minLength: 1, maxLength: 80 },
          }
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
      responses:
        '200':
          description: Up to 3 clubs, nearest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubList' } } }
        default: { $ref: '#/components/responses/Error' }
  /clubs/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getClub
      tags: [clubs]
      summary: A pending or rejected club is a 404, except for its creator and moderators.
      security: *optionalSession
      responses:
        '200':
          description: The club.
          content: { application/json: { schema: { $ref: '#/components/schemas/Club' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateClub
      tags: [clubs]
      summary: Replaces the club's details. For its managers and moderators.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClubInput' } } }
      responses:
        '200':
          description: The updated club.
          content: { application/json: { schema: { $ref: '#/components/schemas/Club' } } }
        default: { $ref: '#/components/responses/Error' }
  /recommended:
    get:
      operationId: listRecommendedClubs
      tags: [clubs]
      security: *optionalSession
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/OpenTonight'
        - name: newToMe
          in: query
          description: Leaves out the clubs that the caller rated, follows or favourited.
          schema: { type: boolean }
      responses:
        '200':
          description: Up to 20 approved clubs within 25 km, by descending score.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/RecommendedClubList' } } }
        default: { $ref: '#/components/responses/Error' }

  /clubs/{id}/ratings:
    get:
      operationId: listClubRatings
      tags: [ratings]
      security: *optionalSession
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The ratings that the caller can see, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/RatingList' } } }
        default: { $ref: '#/components/responses/Error' }
  /clubs/{id}/rating:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveRating
      tags: [ratings]
      summary: Creates or replaces the caller's rating of the club.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RatingInput' } } }
      responses:
        '200':
          description: The rating.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedRating' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRating
      tags: [ratings]
      summary: Deletes the caller's rating and its points. Idempotent.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }

  /clubs/{id}/photos:
    get:
      operationId: listClubPhotos
      tags: [photos]
      security: *optionalSession
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The photos that the caller can see, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoList' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos:
    post:
      operationId: uploadPhoto
      tags: [photos]
      parameters:
        - name: Idempotency-Key
          in: header
          description: A repeated key returns the photo that the first request created.
          schema: { type: string, maxLength: 100, pattern: '^[!-~]+$' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, clubId]
              properties:
                file: { $ref: '#/components/schemas/JpegFile' }
                clubId: { type: string, format: uuid }
                caption: { type: string, maxLength: 200 }
      responses:
        '201':
          description: The photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/SavedPhoto' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    delete:
      operationId: deletePhoto
      tags: [photos]
      summary: Deletes the caller's photo, its files and its points.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}/{size}:
    get:
      operationId: getPhotoFile
      tags: [photos]
      summary: A hidden photo is a 404, except for its author and moderators.
      security: *optionalSession
      parameters:
        - $ref: '#/components/parameters/Id'
        - {
            name: size,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/PhotoSize' },
          }
      responses:
        '200': { $ref: '#/components/responses/Jpeg' }
        default: { $ref: '#/components/responses/Error' }

  /clubs/{id}/recommendations:
    post:
      operationId: recommendClub
      tags: [community]
      summary: Records a completed share. Earns points once per club and day.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/PointsAwarded' }
        default: { $ref: '#/components/responses/Error' }
  /favourites:
    get:
      operationId: listFavourites
      tags: [community]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's favourite clubs, closed ones included, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addFavourite
      tags: [community]
      summary: Idempotent.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClubIdInput' } } }
      responses:
        '200': { $ref: '#/components/responses/PointsAwarded' }
        default: { $ref: '#/components/responses/Error' }
  /favourites/{clubId}:
    delete:
      operationId: removeFavourite
      tags: [community]
      summary: Idempotent.
      parameters:
        - $ref: '#/components/parameters/ClubId'
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }
  /follows:
    get:
      operationId: listFollows
      tags: [community]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The clubs that the caller follows, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addFollow
      tags: [community]
      summary: Idempotent. The first follow of a club earns points.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClubIdInput' } } }
      responses:
        '200': { $ref: '#/components/responses/PointsAwarded' }
        default: { $ref: '#/components/responses/Error' }
  /follows/{clubId}:
    delete:
      operationId: removeFollow
      tags: [community]
      summary: Idempotent.
      parameters:
        - $ref: '#/components/parameters/ClubId'
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }

  /feed:
    get:
      operationId: listFeed
      tags: [events]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/EventKind' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The events of followed clubs that have not ended, by start time.
          content: { application/json: { schema: { $ref: '#/components/schemas/FeedEventList' } } }
        default: { $ref: '#/components/responses/Error' }
  /clubs/{id}/events:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listClubEvents
      tags: [events]
      security: *optionalSession
      parameters:
        - { name: period, in: query, schema: { $ref: '#/components/schemas/EventPeriod' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Upcoming events (the default) by start time, or past ones, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubEventList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvents
      tags: [events]
      summary: Creates one event, or one for each of `weekCount` weeks. For the club's managers.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewEventsInput' } } }
      responses:
        '201':
          description: The created events.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubEventList' } } }
        default: { $ref: '#/components/responses/Error' }
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: updateEvent
      tags: [events]
      summary: For the club's managers.
      description: A later week gets only the values that changed, with times moved by whole weeks.
      parameters:
        - $ref: '#/components/parameters/IncludeLaterWeeks'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventInput' } } }
      responses:
        '200':
          description: The updated event.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubEvent' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEvent
      tags: [events]
      summary: For the club's managers.
      parameters:
        - $ref: '#/components/parameters/IncludeLaterWeeks'
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }

  /auth/magic:
    post:
      operationId: requestSignInMail
      tags: [auth]
      summary: Mails a link and a 6-digit code. The response is the same for every address.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInMailInput' } } }
      responses:
        '202': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignIn
      tags: [auth]
      summary: Consumes a code or link, and creates the account on first use.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/VerifyInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password:
    post:
      operationId: signInWithPassword
      tags: [auth]
      summary: A wrong address or password is a 401 with the code `wrong_credentials`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordInput' } } }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [auth]
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getUser
      tags: [users]
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [users]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserInput' } } }
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      tags: [users]
      summary: Deletes the account with its rows and files, and corrects every counter.
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }
  /me/picture:
    put:
      operationId: savePicture
      tags: [users]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { $ref: '#/components/schemas/JpegFile' }
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePicture
      tags: [users]
      responses:
        '200': { $ref: '#/components/responses/CurrentUser' }
        default: { $ref: '#/components/responses/Error' }
  /pictures/{id}:
    get:
      operationId: getPictureFile
      tags: [users]
      summary: Serves a current profile picture. Each upload gets a new id.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Jpeg' }
        default: { $ref: '#/components/responses/Error' }
  /me/export:
    get:
      operationId: exportUserData
      tags: [users]
      responses:
        '200':
          description: Everything that is stored about the caller, with one key for each kind.
          content: { application/json: { schema: { type: object, additionalProperties: true } } }
        default: { $ref: '#/components/responses/Error' }
  /me/activity:
    get:
      operationId: getActivity
      tags: [users]
      responses:
        '200':
          description: Counts, badges, night map and genre mix.
          content: { application/json: { schema: { $ref: '#/components/schemas/Activity' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/points:
    get:
      operationId: listPointEntries
      tags: [points]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's ledger, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PointEntryList' } } }
        default: { $ref: '#/components/responses/Error' }
  /points/rules:
    get:
      operationId: getPointRules
      tags: [points]
      security: []
      responses:
        '200':
          description: What each action earns and where each level starts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PointRules' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/ratings:
    get:
      operationId: listOwnRatings
      tags: [ratings]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's ratings, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnRatingList' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/photos:
    get:
      operationId: listOwnPhotos
      tags: [photos]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's photos, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/OwnPhotoList' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/clubs:
    get:
      operationId: listSubmittedClubs
      tags: [clubs]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The clubs that the caller added, newest first.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/SubmittedClubList' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/claims:
    get:
      operationId: listOwnClaims
      tags: [claims]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The caller's claims, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimList' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/managed-clubs:
    get:
      operationId: listManagedClubs
      tags: [claims]
      responses:
        '200':
          description: The clubs that the caller manages, by name.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClubList' } } }
        default: { $ref: '#/components/responses/Error' }

  /claims:
    post:
      operationId: createClaim
      tags: [claims]
      summary: A second open claim, or a claim of a managed club, is a 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClaimInput' } } }
      responses:
        '201':
          description: The open claim.
          content: { application/json: { schema: { $ref: '#/components/schemas/Claim' } } }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      tags: [reports]
      summary: One report per user and item. Three open reports hide a rating or photo.
      description: A user can be reported again once the caller's earlier report of them is decided.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '201':
          description: The open report.
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [blocks]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The users that the caller blocked, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicUserList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addBlock
      tags: [blocks]
      summary: Hides the user's ratings and photos from the caller. Idempotent.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserIdInput' } } }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{userId}:
    delete:
      operationId: removeBlock
      tags: [blocks]
      summary: Idempotent.
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }

  # Every /moderation route is for moderators. A second decision on one item is a 409.
  /moderation/counts:
    get:
      operationId: getModerationCounts
      tags: [moderation]
      responses:
        '200':
          description: The length of each queue.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ModerationCounts' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/clubs:
    get:
      operationId: listPendingClubs
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Pending clubs, oldest first.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PendingClubList' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/clubs/{id}/approve:
    post:
      operationId: approveClub
      tags: [moderation]
      parameters: &idParameter
        - $ref: '#/components/parameters/Id'
      responses: &decisionResponses
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/clubs/{id}/reject:
    post:
      operationId: rejectClub
      tags: [moderation]
      parameters: *idParameter
      requestBody: &reasonBody
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonInput' } } }
      responses: *decisionResponses
  /moderation/clubs/{id}/close:
    post:
      operationId: closeClub
      tags: [moderation]
      summary: Marks an approved club as permanently closed.
      parameters: *idParameter
      responses: *decisionResponses
  /moderation/clubs/{id}/reopen:
    post:
      operationId: reopenClub
      tags: [moderation]
      parameters: *idParameter
      responses: *decisionResponses
  /moderation/clubs/{id}/managers:
    get:
      operationId: listClubManagers
      tags: [moderation]
      parameters: *idParameter
      responses:
        '200':
          description: The club's managers.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicUserList' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/clubs/{id}/managers/{userId}:
    delete:
      operationId: removeClubManager
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/UserId'
      responses: *decisionResponses
  /moderation/claims:
    get:
      operationId: listOpenClaims
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Open claims, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClaimList' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/claims/{id}/approve:
    post:
      operationId: approveClaim
      tags: [moderation]
      parameters: *idParameter
      responses: *decisionResponses
  /moderation/claims/{id}/reject:
    post:
      operationId: rejectClaim
      tags: [moderation]
      parameters: *idParameter
      requestBody: *reasonBody
      responses: *decisionResponses
  /moderation/reports:
    get:
      operationId: listReportedItems
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Open reports grouped by item; hidden items first, then the oldest.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ReportedItemList' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports/{id}/approve:
    post:
      operationId: upholdReport
      tags: [moderation]
      summary: Upholds every open report of the item.
      description: A rating or photo stays hidden and loses its points. A user loses their display name and picture.
      parameters: *idParameter
      responses: *decisionResponses
  /moderation/reports/{id}/reject:
    post:
      operationId: dismissReport
      tags: [moderation]
      summary: Dismisses every open report of the item, and restores it.
      parameters: *idParameter
      responses: *decisionResponses
  /moderation/users:
    get:
      operationId: listSuspendedUsers
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Suspended users, latest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PublicUserList' } } }
        default: { $ref: '#/components/responses/Error' }
  /moderation/users/{id}/suspend:
    post:
      operationId: suspendUser
      tags: [moderation]
      summary: Ends the user's sessions and refuses new ones. A moderator cannot be suspended.
      parameters: *idParameter
      requestBody: *reasonBody
      responses: *decisionResponses
  /moderation/users/{id}/reinstate:
    post:
      operationId: reinstateUser
      tags: [moderation]
      parameters: *idParameter
      responses: *decisionResponses

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    ClubId: { name: clubId, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    IncludeLaterWeeks:
      name: includeLaterWeeks
      in: query
      description: Also applies to the later events of the event's series.
      schema: { type: boolean }
    Query:
      { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 100 } }
    Lat: { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Lng:
      { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
    OptionalLat: { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
    OptionalLng: { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
    Radius:
      name: radius
      in: query
      description: Kilometres around `lat` and `lng`. The list and the pins default to 50.
      schema: { type: number, format: double, minimum: 1, maximum: 50 }
    Genres:
      name: genres
      in: query
      description: Matches a club that has any of them.
      schema: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/Genre' } }
    DressCodes:
      name: dressCodes
      in: query
      schema: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/DressCode' } }
    MinRating:
      name: minRating
      in: query
      description: Compared with the rounded average.
      schema: { type: number, format: double, minimum: 1, maximum: 5 }
    OpenTonight:
      name: openTonight
      in: query
      description: Open at any time from 22:00 to 04:00 in the club's time zone.
      schema: { type: boolean }
    OpenNow: { name: openNow, in: query, schema: { type: boolean } }
    HasPromotion: { name: hasPromotion, in: query, schema: { type: boolean } }
    FavouritesOnly:
      name: favouritesOnly
      in: query
      description: Matches only the caller's favourites, so nothing for a guest.
      schema: { type: boolean }

  responses:
    NoContent: { description: Done. }
    Error:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
    PointsAwarded:
      description: Done.
      content: { application/json: { schema: { $ref: '#/components/schemas/PointsResult' } } }
    SignedIn:
      description: A new session.
      content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    CurrentUser:
      description: The caller.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    Jpeg:
      description: The image.
      headers:
        Cache-Control: { required: true, schema: { type: string } }
      content: { image/jpeg: { schema: { type: string, format: binary } } }

  schemas:
    ErrorCode:
      type: string
      enum:
        - unauthenticated
        - wrong_credentials
        - forbidden
        - not_found
        - method_not_allowed
        - conflict
        - too_large
        - invalid
        - rate_limited
        - internal
        - unavailable
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          description: A message for each invalid field or parameter.
          type: object
          additionalProperties: { type: string }
          x-go-type-skip-optional-pointer: true

    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Coordinates:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    JpegFile:
      description: A JPEG of at most 1,500,000 bytes and 1,600 px on the long edge.
      type: string
      format: binary

    Hotspot:
      type: object
      required: [id, city, country, countryName, lat, lng, sortOrder, clubCount]
      properties:
        id: { type: string, format: uuid }
        city: { type: string }
        country: { type: string }
        countryName: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        sortOrder: { type: integer }
        clubCount: { type: integer, description: Approved clubs within 50 km. }
    HotspotList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Hotspot' } }
    City:
      type: object
      required: [name, region, country, countryName, lat, lng, isHotspot]
      properties:
        name: { type: string }
        region: { type: string }
        country: { type: string }
        countryName: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isHotspot: { type: boolean }
        clubCount: { type: integer, description: Present for a hotspot. }
    CityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/City' } }
    Address:
      type: object
      required: [address, city, country, countryName, lat, lng, isApproximate]
      properties:
        address:
          { type: string, description: The street and number. Empty when `q` is only a city. }
        city: { type: string }
        country: { type: string }
        countryName: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isApproximate: { type: boolean, description: The coordinates are not those of the street. }
    AddressList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }

    Genre:
      type: string
      enum:
        - techno
        - house
        - hip_hop
        - disco
        - latin
        - drum_and_bass
        - trance
        - electro
        - edm
        - rnb
        - pop
        - afrobeats
        - reggae
        - industrial
        - rock
        - funk_and_soul
    DressCode:
      type: string
      enum: [casual, smart_casual, elegant, themed, none]
    ClubStatus:
      type: string
      enum: [pending, approved, rejected, closed]
    OpeningHours:
      type: object
      required: [weekday, open, close]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        open: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
        close:
          description: At or before `open` is on the next day. Null is an open end, counted until 06:00.
          type: string
          nullable: true
          pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    OpeningInterval:
      type: object
      required: [opensAt, closesAt]
      properties:
        opensAt: { type: string, format: date-time }
        closesAt: { type: string, format: date-time }
        isOpenEnded: { type: boolean, x-go-type-skip-optional-pointer: true }
    ImageUrls:
      type: object
      required: [url, thumbnailUrl]
      properties:
        url: { type: string }
        thumbnailUrl: { type: string }
    ClubSummary:
      type: object
      required:
        - id
        - name
        - address
        - city
        - country
        - lat
        - lng
        - status
        - genres
        - dressCode
        - priceLevel
        - averageRating
        - ratingCount
        - favCount
        - followerCount
        - hasPromotion
        - openingIntervals
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string, description: The street and number. Empty when unknown. }
        city: { type: string }
        country: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        status: { $ref: '#/components/schemas/ClubStatus' }
        genres: { type: array, items: { $ref: '#/components/schemas/Genre' } }
        dressCode: &nullableDressCode
          nullable: true
          anyOf: [{ $ref: '#/components/schemas/DressCode' }]
          x-go-type: DressCode
        priceLevel: { type: integer, nullable: true, minimum: 1, maximum: 4 }
        averageRating: { type: number, format: double, nullable: true }
        ratingCount: { type: integer }
        favCount: { type: integer }
        followerCount: { type: integer }
        hasPromotion: { type: boolean }
        openingIntervals:
          description: The current opening and those of the next 7 days. Empty when the hours are unknown.
          type: array
          items: { $ref: '#/components/schemas/OpeningInterval' }
        cover: { $ref: '#/components/schemas/ImageUrls' }
        distanceKm:
          description: From the request's `lat` and `lng`, when it has them.
          type: number
          format: double
    ClubList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClubSummary' } }
        nextCursor: &nextCursor { type: string, x-go-type-skip-optional-pointer: true }
    Club:
      allOf:
        - $ref: '#/components/schemas/ClubSummary'
        - type: object
          required:
            - geohash
            - timeZone
            - currencySymbol
            - website
            - hours
            - hoursNote
            - areGenresFromMembers
            - isDressCodeFromMembers
            - ratingHistogram
            - photoCount
            - photos
            - events
            - hasManager
          properties:
            geohash: { type: string }
            timeZone: { type: string, description: An IANA name. }
            currencySymbol:
              { type: string, description: "Of the club's country, for the price level." }
            website: { type: string }
            hours: { type: array, items: { $ref: '#/components/schemas/OpeningHours' } }
            hoursNote: { type: string, description: Imported hours that are not weekly. }
            areGenresFromMembers: { type: boolean }
            isDressCodeFromMembers: { type: boolean }
            ratingHistogram:
              description: The number of ratings with 1 to 5 stars.
              type: array
              minItems: 5
              maxItems: 5
              items: { type: integer }
            photoCount: { type: integer }
            photos:
              description: The newest 10.
              type: array
              items: { $ref: '#/components/schemas/Photo' }
            events:
              description: The active promotions and the next 5 parties, by start time.
              type: array
              items: { $ref: '#/components/schemas/ClubEvent' }
            hasManager: { type: boolean }
            ownRating: { $ref: '#/components/schemas/Rating' }
            isOwnRatingRemoved:
              description: A moderator removed the caller's rating. It stays true after they delete it.
              type: boolean
              x-go-type-skip-optional-pointer: true
            availablePoints: { $ref: '#/components/schemas/AvailablePoints' }
            rejectionReason: { type: string }
    ClubInput:
      type: object
      required: [name, address, lat, lng]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        address: { type: string, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        genres:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/Genre' }
          x-go-type-skip-optional-pointer: true
        dressCode: *nullableDressCode
        priceLevel: { type: integer, nullable: true, minimum: 1, maximum: 4 }
        website: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        hours:
          type: array
          maxItems: 28
          items: { $ref: '#/components/schemas/OpeningHours' }
          x-go-type-skip-optional-pointer: true
        removeHoursNote:
          description: Clears the club's `hoursNote`. So does giving `hours` to a club that had none.
          type: boolean
          x-go-type-skip-optional-pointer: true
    ClubIdInput:
      type: object
      required: [clubId]
      properties:
        clubId: { type: string, format: uuid }
    ClubPin:
      type: object
      required: [id, name, lat, lng, averageRating]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        averageRating: { type: number, format: double, nullable: true }
        hasPromotion: { type: boolean, x-go-type-skip-optional-pointer: true }
    ClubPinList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClubPin' } }
    RecommendedClub:
      allOf:
        - $ref: '#/components/schemas/ClubSummary'
        - type: object
          required: [score, matchingGenres]
          properties:
            score: { type: number, format: double }
            matchingGenres:
              description: The club's genres that the caller's followed or favourite clubs have.
              type: array
              items: { $ref: '#/components/schemas/Genre' }
    RecommendedClubList:
      type: object
      required: [items, isPersonalised]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecommendedClub' } }
        isPersonalised:
          description: False until the caller follows, favourites or rates a club.
          type: boolean
    SubmittedClub:
      allOf:
        - $ref: '#/components/schemas/ClubSummary'
        - type: object
          required: [createdAt]
          properties:
            createdAt: { type: string, format: date-time }
            rejectionReason: { type: string }
    SubmittedClubList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SubmittedClub' } }
        nextCursor: *nextCursor

    Rating:
      type: object
      required:
        [id, clubId, author, stars, dressCodeSeen, genresHeard, text, hidden, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/PublicUser' }
        stars: { type: integer }
        dressCodeSeen: *nullableDressCode
        genresHeard: { type: array, items: { $ref: '#/components/schemas/Genre' } }
        text: { type: string }
        hidden: { type: boolean }
        isRemoved:
          description: A moderator upheld a report, so the rating stays hidden and does not count.
          type: boolean
          x-go-type-skip-optional-pointer: true
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    RatingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Rating' } }
        nextCursor: *nextCursor
    RatingInput:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        dressCodeSeen: *nullableDressCode
        genresHeard:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/Genre' }
          x-go-type-skip-optional-pointer: true
        text: { type: string, maxLength: 1000, x-go-type-skip-optional-pointer: true }
    SavedRating:
      allOf:
        - $ref: '#/components/schemas/Rating'
        - $ref: '#/components/schemas/PointsResult'
    OwnRating:
      allOf:
        - $ref: '#/components/schemas/Rating'
        - &clubProperty
          type: object
          required: [club]
          properties:
            club: { $ref: '#/components/schemas/ClubSummary' }
    OwnRatingList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnRating' } }
        nextCursor: *nextCursor

    PhotoSize:
      type: string
      enum: [full, thumbnail]
    Photo:
      allOf:
        - $ref: '#/components/schemas/ImageUrls'
        - type: object
          required: [id, clubId, author, caption, width, height, hidden, createdAt]
          properties:
            id: { type: string, format: uuid }
            clubId: { type: string, format: uuid }
            author: { $ref: '#/components/schemas/PublicUser' }
            caption: { type: string }
            width: { type: integer }
            height: { type: integer }
            hidden: { type: boolean }
            createdAt: { type: string, format: date-time }
    PhotoList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        nextCursor: *nextCursor
    SavedPhoto:
      allOf:
        - $ref: '#/components/schemas/Photo'
        - $ref: '#/components/schemas/PointsResult'
    OwnPhoto:
      allOf:
        - $ref: '#/components/schemas/Photo'
        - *clubProperty
    OwnPhotoList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnPhoto' } }
        nextCursor: *nextCursor

    EventKind:
      type: string
      enum: [party, promotion]
    EventPeriod:
      type: string
      enum: [upcoming, past]
    ClubEvent:
      type: object
      required: [id, clubId, kind, title, description, startsAt, endsAt]
      properties:
        id: { type: string, format: uuid }
        clubId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/EventKind' }
        title: { type: string }
        description: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        seriesId:
          description: Shared by the weekly events that one request created.
          type: string
          format: uuid
    ClubEventList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClubEvent' } }
        nextCursor: *nextCursor
    FeedEvent:
      allOf:
        - $ref: '#/components/schemas/ClubEvent'
        - *clubProperty
    FeedEventList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedEvent' } }
        nextCursor: *nextCursor
    EventTime:
      description: The club's wall-clock time (`2027-03-27T23:00`), or an RFC 3339 instant.
      type: string
      maxLength: 40
    EventInput:
      type: object
      required: [kind, title, startsAt, endsAt]
      properties:
        kind: { $ref: '#/components/schemas/EventKind' }
        title: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
        startsAt: { $ref: '#/components/schemas/EventTime' }
        endsAt: { $ref: '#/components/schemas/EventTime' }
    NewEventsInput:
      allOf:
        - $ref: '#/components/schemas/EventInput'
        - type: object
          properties:
            weekCount:
              description: Repeats the event weekly at the same wall-clock time. Defaults to 1.
              type: integer
              minimum: 1
              maximum: 26

    SignInMailInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    VerifyInput:
      description: Either `token`, from the link, or `email` and `code`.
      type: object
      properties:
        token: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        email: { type: string, maxLength: 254, x-go-type-skip-optional-pointer: true }
        code: { type: string, maxLength: 20, x-go-type-skip-optional-pointer: true }
        newPassword:
          description: Sets the password (at most 72 bytes) and ends the account's other sessions.
          type: string
          minLength: 8
          maxLength: 72
    PasswordInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 72 }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    Role:
      type: string
      enum: [member, manager, moderator]
    Level:
      type: string
      enum: [newcomer, clubber, club_expert]
    LevelRule:
      type: object
      required: [level, minPoints]
      properties:
        level: { $ref: '#/components/schemas/Level' }
        minPoints: { type: integer }
    PublicUser:
      description: What other users can see of a user.
      type: object
      required: [id, displayName, level]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        photoUrl: { type: string }
        level: { $ref: '#/components/schemas/Level' }
    PublicUserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicUser' } }
        nextCursor: *nextCursor
    User:
      allOf:
        - $ref: '#/components/schemas/PublicUser'
        - type: object
          required:
            - email
            - role
            - points
            - levelProgress
            - needsDisplayName
            - hasPassword
            - bgLocation
            - managedClubIds
            - favouriteClubIds
            - followedClubIds
            - createdAt
          properties:
            email: { type: string }
            role: { $ref: '#/components/schemas/Role' }
            points: { type: integer }
            levelProgress:
              description: From 0 at the start of the level to 1 at the next. 1 on the top level.
              type: number
              format: double
            nextLevel: { $ref: '#/components/schemas/LevelRule' }
            needsDisplayName:
              description: True until the user has chosen a name, and again after a moderator has cleared it.
              type: boolean
            hasPassword: { type: boolean }
            bgLocation: { type: boolean }
            lastLocation: { $ref: '#/components/schemas/Coordinates' }
            managedClubIds: { type: array, items: { type: string, format: uuid } }
            favouriteClubIds: { type: array, items: { type: string, format: uuid } }
            followedClubIds: { type: array, items: { type: string, format: uuid } }
            openClaimClubIds:
              description: The clubs whose claim by this user awaits review.
              type: array
              items: { type: string, format: uuid }
              x-go-type-skip-optional-pointer: true
            pendingClubCount:
              description: The number of clubs that the user added and that await review.
              type: integer
              x-go-type-skip-optional-pointer: true
            createdAt: { type: string, format: date-time }
    UserInput:
      description: '`lastLocation` is stored only while `bgLocation` is on, rounded to two decimals.'
      type: object
      properties:
        displayName: { type: string, minLength: 2, maxLength: 30 }
        bgLocation: { type: boolean }
        lastLocation: { $ref: '#/components/schemas/Coordinates' }
    UserIdInput:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }

    PointAction:
      type: string
      enum: [rate, photo, follow, recommend]
    PointsResult:
      type: object
      required: [pointsAwarded]
      properties:
        pointsAwarded: { type: integer }
    AvailablePoints:
      description: What the caller would earn now by rating a club, and by adding a photo to it.
      type: object
      required: [rate, photo]
      properties:
        rate: { type: integer }
        photo: { type: integer }
    PointEntry:
      type: object
      required: [id, action, clubId, clubName, points, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/PointAction' }
        clubId: { type: string, format: uuid }
        clubName: { type: string }
        points: { type: integer }
        createdAt: { type: string, format: date-time }
    PointEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PointEntry' } }
        nextCursor: *nextCursor
    ActionRule:
      type: object
      required: [action, points]
      properties:
        action: { $ref: '#/components/schemas/PointAction' }
        points: { type: integer }
        dailyLimit:
          { type: integer, description: Awards per club and day. Absent means once per club. }
    PointRules:
      type: object
      required: [actions, levels]
      properties:
        actions: { type: array, items: { $ref: '#/components/schemas/ActionRule' } }
        levels: { type: array, items: { $ref: '#/components/schemas/LevelRule' } }

    BadgeId:
      description: |
        What each badge counts. first_verdict, critic and authority: ratings. storyteller: ratings
        of at least 100 characters. snapshot and paparazzo: photos. city_hopper, globetrotter and
        open_ears: the cities, countries and genres of rated clubs. collector: favourites.
        promoter: recommendations that earned points. scout: added clubs that were approved.
      type: string
      enum:
        - first_verdict
        - critic
        - authority
        - storyteller
        - snapshot
        - paparazzo
        - city_hopper
        - globetrotter
        - open_ears
        - collector
        - promoter
        - scout
    Badge:
      type: object
      required: [id, progress, target, isEarned]
      properties:
        id: { $ref: '#/components/schemas/BadgeId' }
        progress: { type: integer, description: At most `target`. }
        target: { type: integer }
        isEarned: { type: boolean }
    GenreCount:
      type: object
      required: [genre, clubCount]
      properties:
        genre: { $ref: '#/components/schemas/Genre' }
        clubCount: { type: integer }
    NightMapClub:
      allOf:
        - $ref: '#/components/schemas/ClubPin'
        - type: object
          required: [city]
          properties:
            city: { type: string }
            ownStars: { type: integer }
    Activity:
      type: object
      required: [ratingCount, photoCount, cityCount, badges, genreMix, clubs]
      properties:
        ratingCount: { type: integer }
        photoCount: { type: integer }
        cityCount: { type: integer, description: The cities of `clubs`. }
        badges: { type: array, items: { $ref: '#/components/schemas/Badge' } }
        genreMix:
          description: The genres of `clubs`, most frequent first.
          type: array
          items: { $ref: '#/components/schemas/GenreCount' }
        clubs:
          description: The clubs that the caller rated or favourited, at most 2,000.
          type: array
          items: { $ref: '#/components/schemas/NightMapClub' }

    ClaimStatus:
      type: string
      enum: [open, approved, rejected]
    Claim:
      type: object
      required: [id, club, claimant, note, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        club: { $ref: '#/components/schemas/ClubSummary' }
        claimant: { $ref: '#/components/schemas/PublicUser' }
        managers:
          description: Who manages the club already. Only in the moderators' queue.
          type: array
          items: { $ref: '#/components/schemas/PublicUser' }
          x-go-type-skip-optional-pointer: true
        note: { type: string }
        status: { $ref: '#/components/schemas/ClaimStatus' }
        rejectionReason: { type: string }
        createdAt: { type: string, format: date-time }
    ClaimList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Claim' } }
        nextCursor: *nextCursor
    ClaimInput:
      type: object
      required: [clubId, note]
      properties:
        clubId: { type: string, format: uuid }
        note: { type: string, minLength: 1, maxLength: 500 }

    ReportTargetType:
      type: string
      enum: [rating, photo, club, user]
    ReportStatus:
      type: string
      enum: [open, upheld, dismissed]
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 500 }
    Report:
      allOf:
        - $ref: '#/components/schemas/ReportInput'
        - type: object
          required: [id, status, createdAt]
          properties:
            id: { type: string, format: uuid }
            status: { $ref: '#/components/schemas/ReportStatus' }
            createdAt: { type: string, format: date-time }
    ReasonCount:
      type: object
      required: [reason, reportCount]
      properties:
        reason: { type: string }
        reportCount: { type: integer }
    ReportedItem:
      description: A rating or photo comes with its `club`, and its author as `user`.
      type: object
      required: [id, targetType, targetId, hidden, reportCount, reasons, firstReportedAt]
      properties:
        id: { type: string, format: uuid, description: The item's oldest open report. }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        hidden: { type: boolean }
        reportCount: { type: integer }
        reasons:
          description: The 10 most frequent.
          type: array
          items: { $ref: '#/components/schemas/ReasonCount' }
        firstReportedAt: { type: string, format: date-time }
        rating: { $ref: '#/components/schemas/Rating' }
        photo: { $ref: '#/components/schemas/Photo' }
        club: { $ref: '#/components/schemas/ClubSummary' }
        user: { $ref: '#/components/schemas/PublicUser' }
        isUserSuspended: { type: boolean, x-go-type-skip-optional-pointer: true }
    ReportedItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportedItem' } }
        nextCursor: *nextCursor
    PendingClub:
      allOf:
        - $ref: '#/components/schemas/ClubSummary'
        - type: object
          required: [createdAt, hours, website, duplicates]
          properties:
            createdAt: { type: string, format: date-time }
            creator: { $ref: '#/components/schemas/PublicUser' }
            hours: { type: array, items: { $ref: '#/components/schemas/OpeningHours' } }
            website: { type: string }
            duplicates:
              description: Likely duplicates, with their distanceKm from this club.
              type: array
              items: { $ref: '#/components/schemas/ClubSummary' }
    PendingClubList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PendingClub' } }
        nextCursor: *nextCursor
    ReasonInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500 }
    ModerationCounts:
      type: object
      required: [clubs, claims, reports]
      properties:
        clubs: { type: integer }
        claims: { type: integer }
        reports: { type: integer, description: Items with an open report. }

    # The messages of the WebSocket at /live, which needs no session.
    LiveSubscription:
      description: Sent by the client. Replaces the set of clubs whose updates it receives.
      type: object
      required: [clubIds]
      properties:
        clubIds: { type: array, maxItems: 500, items: { type: string, format: uuid } }
    LiveTopic:
      description: '`club` is the details and the favourite and follower counts.'
      type: string
      enum: [club, ratings, photos, events]
    LiveUpdate:
      description: Sent by the server after a change has been committed.
      type: object
      required: [topic, clubId]
      properties:
        topic: { $ref: '#/components/schemas/LiveTopic' }
        clubId: { type: string, format: uuid }

package main

import (
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/counters"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/media/mediatest"
)

const (
	writerCount          = 8
	writeCountBeforeKill = 80
	// With four writes for each club, no writer can finish before the kill.
	clubCount = 25
)

// write is a request that creates the row of userID and clubID in table.
type write struct {
	table          string
	userID, clubID uuid.UUID
	request        *http.Request
}

func buildWrites(t *testing.T, server serverProcess, member *apitest.Client, clubID uuid.UUID) []write {
	t.Helper()
	buildWrite := func(table, method, path, contentType, body string) write {
		request, err := http.NewRequestWithContext(t.Context(), method, server.URL+path, strings.NewReader(body))
		require.NoError(t, err)
		request.Header = http.Header{"Authorization": {"Bearer " + member.Token}, "Content-Type": {contentType}}
		return write{table: table, userID: member.UserID, clubID: clubID, request: request}
	}
	var photoBody strings.Builder
	form := multipart.NewWriter(&photoBody)
	require.NoError(t, errors.Join(
		form.WriteField("clubId", clubID.String()),
		form.WriteField("file", string(mediatest.NewJPEG(64, 48))),
		form.Close(),
	))
	clubBody := fmt.Sprintf(`{"clubId": %q}`, clubID)
	return []write{
		buildWrite("ratings", http.MethodPut, "/clubs/"+clubID.String()+"/rating", "application/json", `{"stars": 4}`),
		buildWrite("favourites", http.MethodPost, "/favourites", "application/json", clubBody),
		buildWrite("follows", http.MethodPost, "/follows", "application/json", clubBody),
		buildWrite("photos", http.MethodPost, "/photos", form.FormDataContentType(), photoBody.String()),
	}
}

// sendWrites passes each acknowledged write on, until a connection fails. apitest.Client would fail
// the test at that point.
func sendWrites(t *testing.T, writes []write, acknowledgements chan<- write) {
	t.Helper()
	for _, write := range writes {
		response, err := http.DefaultClient.Do(write.request)
		if err != nil {
			return
		}
		_ = response.Body.Close()
		assert.Less(t, response.StatusCode, http.StatusMultipleChoices, write.table)
		acknowledgements <- write
	}
}

// killServerDuringWrites returns a new server on the killed one's data, and the acknowledged writes.
func killServerDuringWrites(t *testing.T) (*apitest.Server, []write) {
	t.Helper()
	server := startServerProcess(t)
	clubIDs := lo.Times(clubCount, func(int) uuid.UUID { return server.CreateClub(dbtest.Club{}) })
	writesByWriter := lo.Times(writerCount, func(int) []write {
		member := server.SignInAsMember()
		return lo.FlatMap(clubIDs, func(clubID uuid.UUID, _ int) []write { return buildWrites(t, server, member, clubID) })
	})

	acknowledgements := make(chan write)
	var writers sync.WaitGroup
	for _, writes := range writesByWriter {
		writers.Go(func() { sendWrites(t, writes, acknowledgements) })
	}
	go func() {
		writers.Wait()
		close(acknowledgements)
	}()
	acknowledgedWrites := lo.Times(writeCountBeforeKill, func(int) write { return apitest.ReceiveValue(t, acknowledgements) })
	require.NoError(t, server.process.Process.Kill())
	return server.StartPeer(), append(acknowledgedWrites, lo.ChannelToSlice(acknowledgements)...)
}

func TestKilledServerLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	server, acknowledgedWrites := killServerDuringWrites(t)

	for _, write := range acknowledgedWrites {
		query := "SELECT count(*) FROM " + write.table + " WHERE user_id = $1 AND club_id = $2"
		assert.Equal(t, 1, dbtest.QueryValue[int](t, server.Store, query, write.userID, write.clubID), write.table)
	}
}

func TestKilledServerLeavesNoCounterOrLedgerToRepair(t *testing.T) {
	t.Parallel()
	server, _ := killServerDuringWrites(t)

	repairedCount, err := counters.Repair(t.Context(), server.Store)

	require.NoError(t, err)
	assert.Zero(t, repairedCount)
}

func TestKilledServerLeavesNoPhotoWithoutItsFiles(t *testing.T) {
	t.Parallel()
	server, _ := killServerDuringWrites(t)

	photoIDs := dbtest.QueryValue[[]string](t, server.Store, `SELECT array_agg(id::text) FROM photos`)

	require.NotEmpty(t, photoIDs)
	for _, photoID := range photoIDs {
		server.NewGuest().Get("/photos/" + photoID + "/full").RequireStatus(http.StatusOK)
		server.NewGuest().Get("/photos/" + photoID + "/thumbnail").RequireStatus(http.StatusOK)
	}
}

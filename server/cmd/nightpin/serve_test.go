package main

import (
	"encoding/json"
	"io"
	"net"
	"net/http"
	"os/exec"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"nightpin.app/server/api"
	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apitest/smtptest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
)

// serverProcess is a running `nightpin serve`. The embedded test server shares its database and
// secret: it creates the users and clubs, and its clients call the process.
type serverProcess struct {
	*apitest.Server
	process *exec.Cmd
}

func buildServeEnvironment(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	return []string{
		"DATABASE_URL=" + server.Store.Pool.Config().ConnString(),
		"REDIS_URL=" + server.Config.RedisURL,
		"REDIS_NAMESPACE=" + server.Config.RedisNamespace,
		"MEDIA_BUCKET_URL=" + server.Config.MediaBucketURL,
		"JWT_SECRET=" + server.Config.JWTSecret,
		"HTTP_ADDRESS=127.0.0.1:0",
		"PUBLIC_URL=https://nightpin.example",
		"SMTP_URL=" + smtptest.BuildURL(smtptest.NewServer(t).Address),
		"MAIL_FROM=hello@nightpin.example",
		"SUPPORT_EMAIL=" + apitest.SupportEmail,
	}
}

func startServerProcess(t *testing.T, overrides ...string) serverProcess {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Now = time.Now })
	process := newProcess(t, append(buildServeEnvironment(t, server), overrides...), "serve")
	process.Stderr = t.Output()
	log, err := process.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, process.Start())
	t.Cleanup(func() { _ = process.Wait() })

	var firstRecord struct{ Address string }
	require.NoError(t, json.NewDecoder(log).Decode(&firstRecord))
	go func() { _, _ = io.Copy(io.Discard, log) }()
	server.URL = "http://" + firstRecord.Address
	return serverProcess{Server: server, process: process}
}

func runServeUntilItFails(t *testing.T, environment []string) string {
	t.Helper()
	output, err := newProcess(t, environment, "serve").CombinedOutput()
	require.Error(t, err)
	return string(output)
}

func TestServeNamesTheMissingVariables(t *testing.T) {
	t.Parallel()
	assert.Regexp(t, `missing environment variables: DATABASE_URL, .*JWT_SECRET`, runServeUntilItFails(t, nil))
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	t.Parallel()
	environment := append(buildServeEnvironment(t, apitest.NewServer(t)), "DATABASE_URL="+dbtest.CreateEmptyDatabase(t))

	assert.Contains(t, runServeUntilItFails(t, environment), "run `nightpin migrate`")
}

func TestServeDeliversSignInMailOverSMTP(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.NewServer(t)
	server := startServerProcess(t, "SMTP_URL="+smtptest.BuildURL(smtpServer.Address))

	server.RequestSignInMail("mia@example.com").RequireSuccess()

	assert.Equal(t, []string{"<mia@example.com>"}, smtpServer.WaitForMessage().GetToString())
}

func TestServeHashesPasswordsAtTheDefaultCost(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.NewServer(t)
	server := startServerProcess(t, "SMTP_URL="+smtptest.BuildURL(smtpServer.Address))
	server.RequestSignInMail("mia@example.com").RequireSuccess()

	server.VerifySignIn(api.VerifyInput{Email: "mia@example.com", Code: smtpServer.WaitForCode(), NewPassword: new("disco all night")}).RequireSuccess()

	actual, err := bcrypt.Cost([]byte(dbtest.QueryValue[string](t, server.Store, `SELECT password_hash FROM users`)))
	require.NoError(t, err)
	assert.Equal(t, bcrypt.DefaultCost, actual)
}

func TestSIGTERMLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	server, statuses := startServerProcess(t), make(chan int, 1)
	isRequestWaiting := func() bool {
		return dbtest.QueryValue[bool](t, server.Store,
			`SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory')`)
	}
	isListenerClosed := func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		if err == nil {
			_ = connection.Close()
		}
		return err != nil
	}

	// The lock keeps the request running until the shutdown has begun.
	require.NoError(t, server.Store.RunInTransaction(t.Context(), func(queries *db.Queries) error {
		require.NoError(t, queries.LockEmailAddress(t.Context(), "mia@example.com"))
		go func() { statuses <- server.RequestSignInMail("mia@example.com").Status }()
		require.Eventually(t, isRequestWaiting, apitest.WaitTimeout, apitest.PollInterval)
		require.NoError(t, server.process.Process.Signal(syscall.SIGTERM))
		require.Eventually(t, isListenerClosed, apitest.WaitTimeout, apitest.PollInterval)
		return nil
	}))

	assert.Equal(t, http.StatusAccepted, apitest.ReceiveValue(t, statuses))
}

func TestSIGTERMTellsSocketsThatTheServerIsGoingAway(t *testing.T) {
	t.Parallel()
	server := startServerProcess(t)
	socket := apitest.OpenSocket(t, server.URL)

	require.NoError(t, server.process.Process.Signal(syscall.SIGTERM))

	assert.Equal(t, websocket.CloseGoingAway, socket.WaitForCloseCode())
}

func TestSIGTERMWithAnOpenSocketExitsWithStatusZero(t *testing.T) {
	t.Parallel()
	server := startServerProcess(t)
	apitest.OpenSocket(t, server.URL)

	require.NoError(t, server.process.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, server.process.Wait())
}

package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightpin.app/server/internal/apitest"
	"nightpin.app/server/internal/apitest/smtptest"
	"nightpin.app/server/internal/app"
	"nightpin.app/server/internal/config"
	"nightpin.app/server/internal/db"
	"nightpin.app/server/internal/db/dbtest"
	"nightpin.app/server/internal/mail"
)

func startServerWithDatabaseProxy(t *testing.T) (*apitest.Server, *apitest.Proxy) {
	t.Helper()
	var proxy *apitest.Proxy
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) {
		database := dependencies.Store.Pool.Config().ConnConfig
		network, address := pgconn.NetworkAddress(database.Host, database.Port)
		proxy = apitest.NewProxy(t, network, address)
		proxyURL := url.URL{
			Scheme: "postgres", User: url.UserPassword(database.User, database.Password),
			Host: proxy.Address, Path: database.Database, RawQuery: dbtest.PoolOptions,
		}
		store, err := db.Open(t.Context(), proxyURL.String())
		require.NoError(t, err)
		t.Cleanup(store.Close)
		dependencies.Store = store
	})
	return server, proxy
}

func startServerWithRedisProxy(t *testing.T) (*apitest.Server, *apitest.Proxy) {
	t.Helper()
	var proxy *apitest.Proxy
	server := apitest.NewServer(t, publishToSockets, func(dependencies *app.Dependencies) {
		proxy = apitest.NewProxy(t, "tcp", dependencies.Redis.Options().Addr)
		proxyURL, err := url.Parse(dependencies.Config.RedisURL)
		require.NoError(t, err)
		proxyURL.Host = proxy.Address
		redisClient, err := app.NewRedisClient(proxyURL.String())
		require.NoError(t, err)
		t.Cleanup(func() { _ = redisClient.Close() })
		dependencies.Redis, dependencies.Config.RedisURL = redisClient, proxyURL.String()
	})
	return server.StartWorkers(), proxy
}

func TestRequestsAreUnavailableWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})

	proxy.Disconnect()

	addFavourite(member, clubID).RequireStatus(http.StatusServiceUnavailable)
	server.NewGuest().Get("/hotspots").RequireStatus(http.StatusServiceUnavailable)
	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusServiceUnavailable)
}

func TestServerIsHealthyButNotReadyWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t)

	proxy.Disconnect()

	server.NewGuest().Get("/healthz").RequireStatus(http.StatusNoContent)
	server.NewGuest().Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
}

func TestWritesResumeWhenPostgreSQLIsBack(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithDatabaseProxy(t)
	member, clubID := server.SignInAsMember(), server.CreateClub(dbtest.Club{})
	proxy.Disconnect()
	addFavourite(member, clubID).RequireStatus(http.StatusServiceUnavailable)

	proxy.Reconnect()

	addFavourite(member, clubID).RequireStatus(http.StatusOK)
}

func TestBrowsingAndRatingWorkWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	clubID := server.CreateClub(dbtest.Club{})
	proxy.Disconnect()

	rateClub(server.SignInAsMember(), clubID, 4)

	assert.Equal(t, 1, getClub(server.NewGuest(), clubID).RatingCount)
}

func TestPasswordSignInWorksWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	server.CreateUserWithPassword(signInEmail, signInPassword)

	proxy.Disconnect()

	server.SignInWithPassword(signInEmail, signInPassword).RequireStatus(http.StatusOK)
}

func TestWrongPasswordsAreLimitedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)

	proxy.Disconnect()

	assert.Equal(t, 1, tryPasswordConcurrently(server, "wrong password", 11)[http.StatusTooManyRequests])
}

func TestLocalClientsGetLiveUpdatesWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	clubID := server.CreateClub(dbtest.Club{})
	socket := apitest.OpenSocket(t, server.URL, clubID)
	proxy.Disconnect()

	addFavourite(server.SignInAsMember(), clubID).RequireSuccess()

	assert.Equal(t, clubID, socket.WaitForUpdate().ClubID)
}

func TestLiveUpdatesReachOtherServersWhenRedisIsBack(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	peer := server.StartPeer().StartWorkers()
	requireUpdateReachesPeer(t, server, peer)

	proxy.Disconnect()
	proxy.Reconnect()

	requireUpdateReachesPeer(t, server, peer)
}

func TestMailRequestIsRefusedClearlyWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	proxy.Disconnect()

	response := server.RequestSignInMail(signInEmail)

	assert.Contains(t, response.RequireStatus(http.StatusServiceUnavailable).DecodeError().Message, "can’t send e-mails")
}

func TestRefusedMailRequestsDoNotCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	server, proxy := startServerWithRedisProxy(t)
	proxy.Disconnect()
	require.Equal(t, map[int]int{http.StatusServiceUnavailable: 5}, requestMailsConcurrently(server, 5))

	proxy.Reconnect()

	assert.Equal(t, signInEmail, server.ReceiveSignInMail(signInEmail).Recipient)
}

func TestMailIsDeliveredWhenSMTPIsBack(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.NewServer(t)
	proxy := apitest.NewProxy(t, "tcp", smtpServer.Address)
	mailer, err := mail.NewSMTPMailer(config.Config{
		SMTPURL: smtptest.BuildURL(proxy.Address), MailFrom: "hello@nightpin.example", SupportEmail: apitest.SupportEmail,
	})
	require.NoError(t, err)
	server := apitest.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Mailer = mailer }).StartWorkers()
	proxy.Disconnect()
	server.RequestSignInMail(signInEmail).RequireStatus(http.StatusAccepted)
	waitForMetric(t, server, `nightpin_job_runs_total{name="send_sign_in_mail",result="failure"}`)

	proxy.Reconnect()

	verifyCode(server, smtpServer.WaitForCode()).RequireStatus(http.StatusOK)
}

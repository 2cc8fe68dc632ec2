// Package apitest runs the real HTTP API under httptest, on a temporary database and with an injected clock.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"voral/server/internal/account"
	"voral/server/internal/account/accounttest"
	"voral/server/internal/app"
	"voral/server/internal/config"
	"voral/server/internal/database/databasetest"
)

// StartTime is the time of a new Server's clock.
var StartTime = time.Date(2027, time.May, 12, 8, 0, 0, 0, time.UTC)

var environment = map[string]string{
	"DATABASE_URL":                      "unused",
	"SECRET_KEY":                        "secret-key-of-the-api-tests-0123456789",
	"SMTP_HOST":                         "unused",
	"MAIL_FROM":                         "voral@example.test",
	"WRITES_PER_USER_PER_MINUTE":        "100000",
	"CONTRIBUTIONS_PER_USER_PER_MINUTE": "100000",
}

// ParseConfig returns the default settings, with no outside service and write limits that tests do not reach.
func ParseConfig(t testing.TB) config.Config {
	t.Helper()
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	return settings
}

// Server is a running API. Its workers run; its scheduled jobs run only through RunJob.
type Server struct {
	*app.App
	URL    string
	Pool   *pgxpool.Pool
	Clock  *Clock
	Outbox *Outbox
}

// Start runs a server until the test ends. Each override edits the options before the server is assembled.
func Start(t testing.TB, overrides ...func(*app.Options)) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	server := &Server{Pool: databasetest.Open(t), Clock: &Clock{}, Outbox: &Outbox{}}
	server.Clock.Set(StartTime)
	options := app.Options{Config: ParseConfig(t), Pool: server.Pool, Now: server.Clock.Now, MailSender: server.Outbox}
	for _, override := range overrides {
		override(&options)
	}
	var err error
	server.App, err = app.New(options)
	require.NoError(t, err)

	var workers errgroup.Group
	workers.Go(func() error { return server.RunWorkers(t.Context()) })
	httpServer := httptest.NewServer(server.Handler)
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, workers.Wait())
	})
	server.URL = httpServer.URL
	return server
}

// RunJob runs the scheduled job jobName once.
func (s *Server) RunJob(t testing.TB, jobName string) error {
	t.Helper()
	index := slices.IndexFunc(s.Jobs, func(job app.Job) bool { return job.Name == jobName })
	require.NotEqual(t, -1, index, "no job is named %q", jobName)
	return s.Jobs[index].Run(t.Context())
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	return &Client{baseURL: s.URL}
}

// SignIn returns a client with a token of user.
func (s *Server) SignIn(t testing.TB, user account.User) *Client {
	t.Helper()
	session, err := s.Services.Auth.CreateSession(user)
	require.NoError(t, err)
	return &Client{baseURL: s.URL, Token: session.Token, User: user}
}

// SignInTrialUser creates a user whose trial starts now.
func (s *Server) SignInTrialUser(t testing.TB) *Client {
	t.Helper()
	return s.SignIn(t, accounttest.CreateTrialUser(t, s.Pool, s.Clock.Now()))
}

// SignInFreeUser creates a user whose trial has ended and whose quota is unused.
func (s *Server) SignInFreeUser(t testing.TB) *Client {
	t.Helper()
	return s.SignIn(t, accounttest.CreateFreeUser(t, s.Pool, s.Clock.Now()))
}

// SignInModerator creates a trial user with the moderator role.
func (s *Server) SignInModerator(t testing.TB) *Client {
	t.Helper()
	client := s.SignInTrialUser(t)
	client.User.Role = account.RoleModerator
	require.NoError(t, account.SetRole(t.Context(), s.Pool, client.User.ID, client.User.Role))
	return client
}

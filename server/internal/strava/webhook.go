package strava

import (
	"context"
	"crypto/subtle"
	"errors"
	"log/slog"
	"time"
)

// webhookTimeout is below the two seconds in which Strava expects an answer.
const webhookTimeout = 1500 * time.Millisecond

// IsVerifyToken reports whether a subscription challenge carries the configured token.
func (s *Service) IsVerifyToken(token string) bool {
	return s.IsConfigured() && subtle.ConstantTimeCompare([]byte(token), []byte(s.config.WebhookVerifyToken)) == 1
}

// HandleDeauthorization deletes an athlete's link if a refresh confirms the event, which is unsigned. An error makes
// Strava send the event again. A slow confirmation continues after the call returns.
func (s *Service) HandleDeauthorization(ctx context.Context, athleteID int64) error {
	if !s.IsConfigured() {
		return ErrNotConfigured
	}
	result := make(chan error, 1)
	go func() {
		err := s.confirmDeauthorization(context.WithoutCancel(ctx), athleteID)
		if err != nil {
			slog.Warn("confirm Strava deauthorisation", "athleteId", athleteID, "error", err)
		}
		result <- err
	}()
	select {
	case err := <-result:
		return err
	case <-time.After(webhookTimeout):
		return nil
	}
}

func (s *Service) confirmDeauthorization(ctx context.Context, athleteID int64) error {
	row, err := queryLink(ctx, s.pool, `SELECT `+linkColumns+` FROM strava_links WHERE athlete_id = $1`, athleteID)
	if err == nil {
		_, err = s.refreshLink(ctx, row)
	}
	if errors.Is(err, ErrNotLinked) || errors.Is(err, ErrAccessRevoked) {
		return nil
	}
	return err
}

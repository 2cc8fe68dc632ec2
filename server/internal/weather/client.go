package weather

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"time"

	"golang.org/x/sync/semaphore"

	"voral/server/internal/httpurl"
)

const (
	defaultPath = "/v1/forecast"
	// maxReplyBytes is about three times the size of a reply for maxSampleCount locations.
	maxReplyBytes = 8 << 20
	// maxConcurrentRequests is below the five at which Open-Meteo starts to reject a client.
	maxConcurrentRequests = 4
	maxRetryDelay         = time.Hour
	// timeoutRetryDelay keeps a source that hangs from occupying a worker for the timeout in every analysis.
	timeoutRetryDelay = 30 * time.Second
)

// client fetches forecasts from a server that speaks the Open-Meteo protocol.
type client struct {
	config       Config
	now          func() time.Time
	requestSlots *semaphore.Weighted
	// retryAt is the time before which the source is not called.
	retryAt    atomic.Pointer[time.Time]
	replyCount atomic.Int64
}

func newClient(config Config, now func() time.Time) *client {
	return &client{config: config, now: now, requestSlots: semaphore.NewWeighted(maxConcurrentRequests)}
}

// fetchForecasts requests all cells at once and omits those for which the source has no values. Either all cells or
// none must have an elevation, because the protocol cannot mix the two.
func (c *client) fetchForecasts(ctx context.Context, cells []cell) ([]*forecast, error) {
	now := c.now()
	if retryAt := c.retryAt.Load(); retryAt != nil && now.Before(*retryAt) {
		return nil, fmt.Errorf("forecast requests are suspended until %s", retryAt.Format(time.RFC3339))
	}
	requestURL, err := c.buildURL(cells, now)
	if err != nil {
		return nil, fmt.Errorf("parse FORECAST_URL: %w", httpurl.RemoveFromError(err))
	}
	previousReplyCount := c.replyCount.Load()
	body, err := c.sendRequest(ctx, requestURL)
	// A source that answered other requests in the meantime is only busy.
	if errors.Is(err, context.DeadlineExceeded) && c.replyCount.Load() == previousReplyCount {
		c.suspendRequests(timeoutRetryDelay)
	}
	if err != nil {
		return nil, fmt.Errorf("request forecast for %d cells: %w", len(cells), httpurl.RemoveFromError(err))
	}
	c.replyCount.Add(1)
	forecasts, err := parseReply(body, cells)
	if err != nil {
		return nil, err
	}
	var usable []*forecast
	for _, fetched := range forecasts {
		if fetched.hasValues() {
			fetched.FetchedAt = now
			usable = append(usable, fetched)
		}
	}
	if len(usable) == 0 {
		return nil, fmt.Errorf("forecast reply has no values for any of %d cells", len(cells))
	}
	return usable, nil
}

func (c *client) buildURL(cells []cell, now time.Time) (string, error) {
	address, err := url.Parse(c.config.URL)
	if err != nil {
		return "", err
	}
	if address.Path == "" || address.Path == "/" {
		address.Path = defaultPath
	}
	names := make([]string, len(variables))
	for index, variable := range variables {
		names[index] = variable.name
	}
	hour := now.UTC().Truncate(time.Hour)
	query := address.Query()
	query.Set("latitude", joinCoordinates(cells, cell.lat))
	query.Set("longitude", joinCoordinates(cells, cell.lon))
	if cells[0].hasElevation() {
		query.Set("elevation", joinCoordinates(cells, cell.elevationM))
	}
	query.Set("hourly", strings.Join(names, ","))
	query.Set("timezone", "GMT")
	query.Set("start_hour", hour.Add(-fetchedPast).Format(hourLayout))
	query.Set("end_hour", hour.Add(fetchedFuture).Format(hourLayout))
	if c.config.APIKey != "" {
		query.Set("apikey", c.config.APIKey)
	}
	address.RawQuery = query.Encode()
	return address.String(), nil
}

func (c *client) sendRequest(ctx context.Context, requestURL string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.getTimeout())
	defer cancel()
	if err := c.requestSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer c.requestSlots.Release(1)

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return nil, err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	c.recordRetryAfter(response)
	body, err := io.ReadAll(io.LimitReader(response.Body, maxReplyBytes+1))
	switch {
	case err != nil:
		return nil, err
	case response.StatusCode != http.StatusOK:
		return nil, fmt.Errorf("status %d with body %.200q", response.StatusCode, body)
	case len(body) > maxReplyBytes:
		return nil, fmt.Errorf("reply exceeds %d bytes", maxReplyBytes)
	}
	return body, nil
}

func (c *client) recordRetryAfter(response *http.Response) {
	if seconds, err := strconv.ParseUint(response.Header.Get("Retry-After"), 10, 32); err == nil {
		c.suspendRequests(min(time.Duration(seconds)*time.Second, maxRetryDelay))
	}
}

// suspendRequests does not shorten a suspension that is in effect.
func (c *client) suspendRequests(delay time.Duration) {
	if current, next := c.retryAt.Load(), c.now().Add(delay); current == nil || next.After(*current) {
		c.retryAt.Store(&next)
	}
}

func joinCoordinates(cells []cell, getCoordinate func(cell) float64) string {
	texts := make([]string, len(cells))
	for index, key := range cells {
		texts[index] = strconv.FormatFloat(getCoordinate(key), 'f', -1, 64)
	}
	return strings.Join(texts, ",")
}

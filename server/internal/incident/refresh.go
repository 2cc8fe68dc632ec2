package incident

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"voral/server/internal/httpurl"
)

const (
	// FetchTimeout bounds the request for a feed, including the reading of its body.
	FetchTimeout = time.Minute
	// maxFeedBytes applies after decompression. The DGT's feed measures up to 7 MB.
	maxFeedBytes = 32 << 20
)

// Refresher copies the configured feeds into the Store.
type Refresher struct {
	Store   *Store
	Locator *Locator
	// Client must have a timeout, such as FetchTimeout.
	Client *http.Client
	Feeds  []Feed
}

// RefreshFeeds reads every feed and forgets those that are no longer configured. A feed that fails keeps its stored
// incidents and does not delay the others.
func (r Refresher) RefreshFeeds(ctx context.Context) error {
	if err := r.Store.deleteOtherFeeds(ctx, r.Feeds); err != nil {
		return err
	}
	feedErrors := make([]error, len(r.Feeds))
	var group sync.WaitGroup
	for index, feed := range r.Feeds {
		group.Go(func() {
			if err := r.refreshFeed(ctx, feed); err != nil {
				feedErrors[index] = fmt.Errorf("refresh incident feed %q: %w", feed.Name, err)
			}
		})
	}
	group.Wait()
	return errors.Join(feedErrors...)
}

func (r Refresher) refreshFeed(ctx context.Context, feed Feed) error {
	publication, err := r.fetchPublication(ctx, feed)
	if err != nil {
		return err
	}
	for index, incident := range publication.Incidents {
		if publication.Incidents[index].Location, err = r.Locator.ResolveLocation(ctx, incident.Location); err != nil {
			return err
		}
	}
	if err := r.Store.replaceFeed(ctx, feed, publication); err != nil {
		return err
	}
	slog.InfoContext(ctx, "refreshed incident feed",
		"feed", feed.Name, "storedCount", len(publication.Incidents), "skipCounts", publication.SkipCounts)
	return nil
}

func (r Refresher) fetchPublication(ctx context.Context, feed Feed) (Publication, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, feed.URL, nil)
	if err != nil {
		return Publication{}, err
	}
	response, err := r.Client.Do(request)
	if err != nil {
		return Publication{}, httpurl.RemoveFromError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return Publication{}, fmt.Errorf("unexpected status=%d", response.StatusCode)
	}
	return readPublication(feed.Format, http.MaxBytesReader(nil, response.Body, maxFeedBytes), r.Store.now())
}

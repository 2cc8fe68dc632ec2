package incident

import (
	"fmt"
	"maps"
	"slices"

	"voral/server/internal/httpurl"
)

// Feed is the configuration of one source of incidents.
type Feed struct {
	// Name identifies the feed in the database, in logs and in commands.
	Name        string `env:"NAME,notEmpty"`
	Format      Format `env:"FORMAT,notEmpty"`
	URL         string `env:"URL,notEmpty"`
	Attribution string `env:"ATTRIBUTION,notEmpty"`
	// Without Coverage, the feed's incidents are reported but no ride counts as checked by it.
	Coverage Coverage `env:"COVERAGE_PATH,file"`
}

// ValidateFeeds returns the first fault in a configuration.
func ValidateFeeds(feeds []Feed) error {
	for index, feed := range feeds {
		if slices.ContainsFunc(feeds[:index], func(other Feed) bool { return other.Name == feed.Name }) {
			return fmt.Errorf("incident feed name %q is used twice", feed.Name)
		}
		if formats := slices.Sorted(maps.Keys(readerByFormat)); !slices.Contains(formats, feed.Format) {
			return fmt.Errorf("incident feed %q: format %q is not one of %v", feed.Name, feed.Format, formats)
		}
		if !httpurl.IsValid(feed.URL) {
			return fmt.Errorf("incident feed %q: URL must be an absolute http or https address", feed.Name)
		}
	}
	return nil
}

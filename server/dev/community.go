package main

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"voral/server/dev/sample"
	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/app"
	"voral/server/internal/community"
	"voral/server/internal/httpapi"
	"voral/server/internal/library"
	"voral/server/internal/locale"
)

// communitySeeder adds the samples through the community's own operations, so that they obey its rules and earn XP.
type communitySeeder struct {
	httpapi.Services
	userIDByEmail map[string]uuid.UUID
}

func seedCommunity(ctx context.Context, server *app.App) error {
	seeder := communitySeeder{Services: server.Services, userIDByEmail: map[string]uuid.UUID{}}
	if err := seeder.addRiders(ctx); err != nil {
		return err
	}
	for followeeEmail, followerEmails := range sampleFollowers {
		for _, followerEmail := range followerEmails {
			if err := seeder.Community.FollowRider(ctx, seeder.userIDByEmail[followerEmail], seeder.userIDByEmail[followeeEmail]); err != nil {
				return err
			}
		}
	}
	group, ctx := errgroup.WithContext(ctx)
	for _, publication := range samplePublications {
		group.Go(func() error {
			if err := seeder.addPublication(ctx, publication); err != nil {
				return fmt.Errorf("publish %q for %s: %w", cmp.Or(publication.fileName, publication.name), publication.authorEmail, err)
			}
			return nil
		})
	}
	return group.Wait()
}

func (s communitySeeder) addRiders(ctx context.Context) (err error) {
	for _, login := range testLogins {
		if s.userIDByEmail[login.email], err = account.FindUserID(ctx, s.Pool, login.email); err != nil {
			return err
		}
	}
	for email, displayName := range sampleRiderNames {
		user, err := account.EnsureUser(ctx, s.Pool, email, locale.English, s.Now())
		if err != nil {
			return err
		}
		if _, err := s.Accounts.UpdateSettings(ctx, user, account.SettingsUpdate{DisplayName: &displayName}); err != nil {
			return err
		}
		s.userIDByEmail[email] = user.ID
	}
	return nil
}

// addPublication skips a route that an interrupted start has already published.
func (s communitySeeder) addPublication(ctx context.Context, publication samplePublication) error {
	source, err := s.importSource(ctx, publication)
	if err != nil || source.PublicCopy != nil {
		return err
	}
	if source.Analysis == nil {
		if err := seedAnalysis(ctx, s.Services, source, s.Now(), s.Now()); err != nil {
			return err
		}
	}
	routeID, _, err := s.Community.PublishRoute(ctx,
		community.PublicationRequest{OwnerID: source.OwnerID, RouteID: source.ID, Description: &publication.description})
	if err != nil {
		return err
	}
	if _, err := s.Pool.Exec(ctx, `UPDATE routes SET created_at = $2 WHERE id = $1`, routeID, s.Now().AddDate(0, 0, -publication.ageDays)); err != nil {
		return err
	}
	for email, stars := range publication.ratings {
		if _, err := s.Community.RateRoute(ctx, s.userIDByEmail[email], routeID, stars); err != nil {
			return err
		}
	}
	for _, comment := range publication.comments {
		if err := s.addComment(ctx, routeID, comment); err != nil {
			return err
		}
	}
	return s.addReports(ctx, community.TargetRoute, routeID, publication.moderation)
}

func (s communitySeeder) importSource(ctx context.Context, publication samplePublication) (library.RouteDetail, error) {
	ownerID := s.userIDByEmail[publication.authorEmail]
	if publication.fileName != "" {
		return importSample(ctx, s.Services, ownerID, seededRoute{fileName: publication.fileName})
	}
	graph, err := loadBundledGraph()
	if err != nil {
		return library.RouteDetail{}, err
	}
	ride, err := sample.Plan{Waypoints: publication.waypoints, UsesUnpaved: publication.isGravel}.BuildTrack(graph)
	if err != nil {
		return library.RouteDetail{}, err
	}
	bikeType := analysis.BikeRoad
	if publication.isGravel {
		bikeType = analysis.BikeGravel
	}
	return s.Library.CreateRoute(ctx, library.NewRoute{
		OwnerID: ownerID, Name: publication.name, BikeType: bikeType, Source: library.SourceGPX,
		IdempotencyKey: new("seed:" + publication.name), Track: ride,
	})
}

func (s communitySeeder) addComment(ctx context.Context, routeID uuid.UUID, comment sampleComment) error {
	backdated := *s.Community
	backdated.Now = func() time.Time { return s.Now().Add(-time.Duration(comment.ageHours) * time.Hour) }
	created, _, err := backdated.CreateComment(ctx, s.userIDByEmail[comment.authorEmail], routeID, comment.text, nil)
	if err != nil {
		return err
	}
	return s.addReports(ctx, community.TargetComment, created.ID, comment.moderation)
}

func (s communitySeeder) addReports(ctx context.Context, targetType community.TargetType, targetID uuid.UUID, moderation sampleModeration) error {
	for email, reason := range moderation.reasonByReporter {
		report := community.Report{ReporterID: s.userIDByEmail[email], TargetType: targetType, TargetID: targetID, Reason: reason}
		if err := s.Community.CreateReport(ctx, report); err != nil {
			return err
		}
	}
	if moderation.decision == "" {
		return nil
	}
	moderator, err := account.GetUser(ctx, s.Pool, s.userIDByEmail[moderatorLoginEmail], s.Now())
	if err != nil {
		return err
	}
	return s.Community.DecideReports(ctx, moderator, targetID, moderation.decision)
}

package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"voral/server/dev/sample"
	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/app"
	"voral/server/internal/httpapi"
	"voral/server/internal/library"
)

const (
	clubListName   = "Sortides del club"
	passesListName = "Ports"
	gravelListName = "Gravel"
	// At plannedStartHourUTC tomorrow, the sample weather has strong wind on the passes.
	plannedStartHourUTC = 7
)

// seededRoute is a sample ride in a test login's library.
type seededRoute struct {
	fileName string
	listName string
	// analysisAgesDays holds the age of each analysis, oldest first. Without any, the route is pending.
	analysisAgesDays []int
	isPlanned        bool
}

// seededLibraries lists each login's routes from the oldest to the newest.
var seededLibraries = map[string][]seededRoute{
	trialLoginEmail: {
		{fileName: sample.Angels, analysisAgesDays: []int{0}},
		{fileName: sample.SeuUrgell, analysisAgesDays: []int{0}},
		{fileName: sample.PalTracks, analysisAgesDays: []int{0}},
		{fileName: sample.Envalira, listName: passesListName, analysisAgesDays: []int{0}},
		{fileName: sample.Arcalis, listName: passesListName, analysisAgesDays: []int{0}},
		{fileName: sample.SoldeuTracks, listName: gravelListName, analysisAgesDays: []int{0}},
		{fileName: sample.CanilloEncamp, analysisAgesDays: []int{0}},
		{fileName: sample.RabassaGallina, listName: clubListName, analysisAgesDays: []int{2}},
		{fileName: sample.OrdinoLoop, listName: clubListName, analysisAgesDays: []int{2, 0}},
		{fileName: sample.Rabassa, listName: passesListName, analysisAgesDays: []int{0}},
		{fileName: sample.OrdinoBeixalis, listName: clubListName, analysisAgesDays: []int{2, 0}, isPlanned: true},
	},
	premiumLoginEmail: {
		{fileName: sample.Envalira, listName: passesListName, analysisAgesDays: []int{2, 0}},
		{fileName: sample.Arcalis, listName: passesListName, analysisAgesDays: []int{0}},
		{fileName: sample.SoldeuTracks, listName: gravelListName, analysisAgesDays: []int{0}},
		{fileName: sample.RabassaGallina, analysisAgesDays: []int{0}},
		{fileName: sample.OrdinoLoop, analysisAgesDays: []int{2, 0}},
		{fileName: sample.OrdinoBeixalis, analysisAgesDays: []int{0}, isPlanned: true},
	},
	freeLoginEmail: {
		{fileName: sample.Rabassa, listName: passesListName, analysisAgesDays: []int{0}},
		{fileName: sample.OrdinoLoop, analysisAgesDays: []int{2, 0}},
		{fileName: sample.Arcalis, listName: passesListName},
	},
}

func seedLibraries(ctx context.Context, server *app.App) error {
	group, ctx := errgroup.WithContext(ctx)
	for email, routes := range seededLibraries {
		group.Go(func() error {
			ownerID, err := account.FindUserID(ctx, server.Services.Pool, email)
			if err != nil {
				return err
			}
			for _, seeded := range routes {
				if _, err := seedRoute(ctx, server.Services, ownerID, seeded); err != nil {
					return fmt.Errorf("add %s for %s: %w", seeded.fileName, email, err)
				}
			}
			return nil
		})
	}
	return group.Wait()
}

// seedRoute analyses without a job, because the workers have not started. A second call adds nothing.
func seedRoute(ctx context.Context, services httpapi.Services, ownerID uuid.UUID, seeded seededRoute) (routeID uuid.UUID, err error) {
	detail, err := importSample(ctx, services, ownerID, seeded)
	if err != nil || detail.Analysis != nil {
		return detail.ID, err
	}
	for _, ageDays := range seeded.analysisAgesDays {
		createdAt := services.Now().AddDate(0, 0, -ageDays)
		startAt := createdAt
		if seeded.isPlanned && ageDays == 0 {
			startAt = createdAt.Truncate(24 * time.Hour).Add((24 + plannedStartHourUTC) * time.Hour)
			if err := library.SetPlannedStart(ctx, services.Pool, detail.ID, &startAt); err != nil {
				return uuid.Nil, err
			}
		}
		if err := seedAnalysis(ctx, services, detail, createdAt, startAt); err != nil {
			return uuid.Nil, err
		}
	}
	return detail.ID, nil
}

func importSample(ctx context.Context, services httpapi.Services, ownerID uuid.UUID, seeded seededRoute) (library.RouteDetail, error) {
	rides, err := loadSamples()
	if err != nil {
		return library.RouteDetail{}, err
	}
	ride, isFound := sample.FindRoute(rides, seeded.fileName)
	if !isFound {
		return library.RouteDetail{}, fmt.Errorf("no sample has fileName=%s", seeded.fileName)
	}
	listID, err := ensureList(ctx, services.Library, ownerID, seeded.listName)
	if err != nil {
		return library.RouteDetail{}, err
	}
	return services.Library.CreateRoute(ctx, library.NewRoute{
		OwnerID: ownerID, Name: ride.Name, BikeType: ride.BikeType, Source: library.SourceGPX, ListID: listID,
		IdempotencyKey: new("seed:" + ride.FileName), Track: ride.Track,
	})
}

// ensureList returns nil for an empty name.
func ensureList(ctx context.Context, store *library.Store, ownerID uuid.UUID, name string) (*uuid.UUID, error) {
	lists, err := store.GetLists(ctx, ownerID)
	if err != nil || name == "" {
		return nil, err
	}
	for _, list := range lists {
		if list.Name == name {
			return &list.ID, nil
		}
	}
	list, err := store.CreateList(ctx, ownerID, name)
	return &list.ID, err
}

func seedAnalysis(ctx context.Context, services httpapi.Services, detail library.RouteDetail, createdAt, startAt time.Time) error {
	result, err := services.Analyser.Analyse(ctx, analysis.Request{
		Track: detail.Track, BikeType: detail.BikeType, Speeds: account.DefaultSpeeds, StartAt: startAt,
	})
	if err != nil {
		return err
	}
	// A backdated analysis cannot have used later data.
	for _, check := range result.Checks {
		if check.DataAt != nil && check.DataAt.After(createdAt) {
			*check.DataAt = createdAt.UTC()
		}
	}
	return library.RunLocked(ctx, services.Pool, detail.OwnerID, func(tx pgx.Tx) error {
		route, err := library.GetOwnRoute(ctx, tx, detail.OwnerID, detail.ID)
		if err != nil {
			return err
		}
		return library.SaveAnalysis(ctx, tx, route, library.NewAnalysis{
			TrackID: route.TrackID, Track: detail.Track, Result: result, Reason: route.GetNextReason(), CreatedAt: createdAt,
		})
	})
}

package incident

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/roadgraph"
	"voral/server/internal/roadstore"
	"voral/server/internal/track"
)

const (
	// A position is moved to a road with the incident's number within refSnapRadiusM, or else to any road within
	// matchRadiusM.
	refSnapRadiusM = 150.0
	// Each end is tried on several edges, so that both can land on one carriageway. snapCostPerM weighs the distance
	// that an end is moved against the length of the path.
	maxSnapCount = 3
	snapCostPerM = 20.0
	// otherRoadCost lets a path cross roundabouts and unnumbered streets, but keeps it off shortcuts.
	otherRoadCost = 10.0

	// A road is at most this many times longer than its published length, or than its chord, plus lengthToleranceM.
	maxPublishedLengthRatio = 1.5
	maxChordRatio           = 5.0
	lengthToleranceM        = 2000.0
	maxAreaMarginM          = 10_000.0

	locationCacheSize = 10_000
)

// Locator finds the roads that incidents affect. It is safe for concurrent use.
type Locator struct {
	roads *roadstore.Store
	// cache keeps each refresh from loading the road tiles of a whole country.
	cache *lru.Cache[locationKey, Location]
}

type locationKey struct {
	from, to       orb.Point
	roadRef        string
	isOnSideRoad   bool
	newestRegionID int64
}

// NewLocator returns a Locator with an empty cache.
func NewLocator(roads *roadstore.Store) (*Locator, error) {
	cache, err := lru.New[locationKey, Location](locationCacheSize)
	if err != nil {
		return nil, fmt.Errorf("create location cache: %w", err)
	}
	return &Locator{roads: roads, cache: cache}, nil
}

// ResolveLocation returns location with its Path and OSMWayIDs, as far as the road graph has them.
func (l *Locator) ResolveLocation(ctx context.Context, location Location) (Location, error) {
	if len(location.Points) == 0 || location.estimateLengthM() > maxLengthM {
		return location, nil
	}
	key, err := l.buildKey(ctx, location)
	if err != nil {
		return Location{}, err
	}
	resolved, isCached := l.cache.Get(key)
	if !isCached {
		marginM := min(location.estimateMaxPathLengthM()/2, maxAreaMarginM)
		graph, err := l.roads.LoadArea(ctx, geo.BoundPad(location.Points.Bound(), marginM))
		if err != nil {
			return Location{}, err
		}
		resolved = resolveOnGraph(graph, location)
		l.cache.Add(key, resolved)
	}
	location.Path, location.OSMWayIDs = resolved.Path, resolved.OSMWayIDs
	return location, nil
}

func (l *Locator) buildKey(ctx context.Context, location Location) (locationKey, error) {
	key := locationKey{
		from:         location.Points[0],
		to:           location.Points[len(location.Points)-1],
		roadRef:      location.RoadRef,
		isOnSideRoad: location.IsOnSideRoad,
	}
	regions, err := l.roads.ListRegions(ctx)
	for _, region := range regions {
		key.newestRegionID = max(key.newestRegionID, region.ID)
	}
	return key, err
}

func resolveOnGraph(graph *roadgraph.Graph, location Location) Location {
	if location.IsOnSideRoad {
		location.OSMWayIDs = listSideRoadIDs(graph, location)
	}
	var wayIDs []int64
	if len(location.Points) == 2 {
		path := findRoadPath(graph, location)
		location.Path = track.ToLineString(path.ListPoints())
		for _, span := range path {
			// A short piece of an edge at either end is the error of the published position.
			if span.LengthM() >= min(minRiddenLengthM, span.Edge.LengthM) {
				wayIDs = append(wayIDs, span.Edge.Road.WayID)
			}
		}
	}
	if snaps := listSnaps(graph, location.Points[0], location.RoadRef); len(wayIDs) == 0 && len(snaps) > 0 {
		wayIDs = []int64{snaps[0].Edge.Road.WayID}
	}
	if !location.IsOnSideRoad {
		location.OSMWayIDs = slices.Compact(wayIDs)
	}
	return location
}

// findRoadPath returns the road between the two ends of location, or nil. One-way rules are ignored, because the
// order of the ends is arbitrary when both directions are affected.
func findRoadPath(graph *roadgraph.Graph, location Location) roadgraph.Path {
	var bestPath roadgraph.Path
	bestCost, maxPathLengthM := math.Inf(1), location.estimateMaxPathLengthM()
	toSnaps := listSnaps(graph, location.Points[1], location.RoadRef)
	for _, from := range listSnaps(graph, location.Points[0], location.RoadRef) {
		search := roadgraph.NewSearch(graph, buildSameRoadCost(from.Edge.Road, location.RoadRef))
		search.Start(from.Location, track.FromOrb(location.Points[1]), refSnapRadiusM)
		for _, to := range toSnaps {
			path, isFound := search.AppendPath(nil, to.Location, maxPathLengthM*otherRoadCost)
			cost := path.LengthM() + (from.DistanceM+to.DistanceM)*snapCostPerM
			if isFound && path.LengthM() <= maxPathLengthM && cost < bestCost {
				bestPath, bestCost = path, cost
			}
		}
	}
	return bestPath
}

func buildSameRoadCost(start *roadgraph.Road, roadRef string) roadgraph.CostFunc {
	return func(arc roadgraph.Arc) float64 {
		road := arc.Edge.Road
		switch {
		case road.Ref != "" && (road.Ref == start.Ref || hasRoadRef(road.Ref, roadRef)):
			return 1
		case road.Class >= roadgraph.ClassTrack && start.Class < roadgraph.ClassTrack:
			return math.Inf(1)
		case road.WayID == start.WayID || road.Name != "" && road.Name == start.Name:
			return 1
		default:
			return otherRoadCost
		}
	}
}

// listSnaps returns the positions on the graph that point can stand for, nearest first.
func listSnaps(graph *roadgraph.Graph, point orb.Point, roadRef string) []roadgraph.Projection {
	var numbered, near []roadgraph.Projection
	for _, snap := range graph.AppendNearby(nil, track.FromOrb(point), refSnapRadiusM, nil) {
		if road := snap.Edge.Road; hasRoadRef(road.Ref, roadRef) {
			numbered = append(numbered, snap)
		} else if snap.DistanceM <= matchRadiusM && (roadRef == "" || !road.Class.IsPath()) {
			near = append(near, snap)
		}
	}
	if len(numbered) > 0 {
		near = numbered
	}
	slices.SortStableFunc(near, func(a, b roadgraph.Projection) int { return cmp.Compare(a.DistanceM, b.DistanceM) })
	return near[:min(len(near), maxSnapCount)]
}

// listSideRoadIDs returns the one-way roads and service roads beside the main road, on which feeds position them.
func listSideRoadIDs(graph *roadgraph.Graph, location Location) []int64 {
	var wayIDs []int64
	for _, point := range location.Points {
		for _, snap := range graph.AppendNearby(nil, track.FromOrb(point), matchRadiusM, nil) {
			road := snap.Edge.Road
			if (isOneWayRoad(road) && !road.Class.IsPath() || road.Class == roadgraph.ClassService) && !hasRoadRef(road.Ref, location.RoadRef) {
				wayIDs = append(wayIDs, road.WayID)
			}
		}
	}
	return wayIDs
}

func (l Location) estimateMaxPathLengthM() float64 {
	if l.LengthM > 0 {
		return l.estimateLengthM()*maxPublishedLengthRatio + lengthToleranceM
	}
	return l.estimateLengthM()*maxChordRatio + lengthToleranceM
}

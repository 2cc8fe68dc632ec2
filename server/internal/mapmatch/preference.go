package mapmatch

import "voral/server/internal/roadgraph"

// These costs say what riders tend to do. Where the track cannot tell two ways apart, they decide for the road, for the
// legal direction and for carrying on. A cost per metre must stay small, or it would outweigh the track's position.
const (
	// Riders go against a one-way street or cycleway far more often than against a carriageway or a roundabout.
	mainWrongWayCost  = 6.0
	minorWrongWayCost = 2.0

	pathChangeCost    = 1.5
	surfaceChangeCost = 2.0
	classChangeCost   = 0.7

	wrongWayCostPerM = 0.018
	pathCostPerM     = 0.001
	footwayCostPerM  = 0.012
	stepsCostPerM    = 0.04
)

func getWrongWayEntryCost(from, to roadgraph.Arc) float64 {
	switch {
	case !to.Lane().IsWrongWay || from.Lane().IsWrongWay:
		return 0
	case to.Edge.Road.Class < roadgraph.ClassLocal:
		return mainWrongWayCost
	default:
		return minorWrongWayCost
	}
}

func getRoadChangeCost(from, to *roadgraph.Road) float64 {
	switch {
	case from.Class == to.Class:
		return 0
	case (from.Class < roadgraph.ClassTrack || to.Class < roadgraph.ClassTrack) && from.Surface.IsUnpaved() != to.Surface.IsUnpaved():
		return surfaceChangeCost
	case from.Class.IsPath() != to.Class.IsPath():
		return pathChangeCost
	default:
		return classChangeCost
	}
}

func isUTurn(from, to roadgraph.Arc) bool {
	return from.Edge.ID == to.Edge.ID && from.IsReversed != to.IsReversed
}

func getRidingCostPerM(arc roadgraph.Arc) float64 {
	var costPerM float64
	switch arc.Edge.Road.Class {
	case roadgraph.ClassCycleway, roadgraph.ClassPath:
		costPerM = pathCostPerM
	case roadgraph.ClassFootway:
		costPerM = footwayCostPerM
	case roadgraph.ClassSteps:
		costPerM = stepsCostPerM
	}
	if arc.Lane().IsWrongWay {
		costPerM += wrongWayCostPerM
	}
	return costPerM
}

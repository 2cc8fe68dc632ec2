package roadgraph

import (
	"strconv"
	"strings"
)

// side names the tags of one side of a way. Traffic is taken to keep right.
type side struct {
	name        string
	shoulderKey string
	cyclewayKey string
}

var (
	rightSide = side{"right", "shoulder:right", "cycleway:right"}
	leftSide  = side{"left", "shoulder:left", "cycleway:left"}
)

func parseShoulder(tags Tags, riderSide side) Shoulder {
	switch tags.findFirst(riderSide.cyclewayKey, "cycleway:both", "cycleway") {
	case "lane", "track", "shoulder":
		return ShoulderPresent
	}
	switch tags.findFirst(riderSide.shoulderKey, "shoulder:both", "shoulder") {
	case "yes", "both", "wide", "narrow", riderSide.name:
		return ShoulderPresent
	case "no", "none", "left", "right":
		return ShoulderAbsent
	}
	switch widthM, err := strconv.ParseFloat(strings.TrimRight(tags["shoulder:width"], " m"), 64); {
	case err != nil:
		return ShoulderUnrecorded
	case widthM > 0:
		return ShoulderPresent
	default:
		return ShoulderAbsent
	}
}

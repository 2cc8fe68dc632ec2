package roadgraph

import (
	"regexp"
	"slices"
	"strings"
)

// Tags are the tags of an OSM way.
type Tags map[string]string

var relevantKeyPrefixes = []string{
	"access", "bicycle", "bridge", "construction", "cycleway", "ford", "highway", "junction", "lit", "maxspeed",
	"motorroad", "oneway", "seasonal", "shoulder", "source:maxspeed", "surface", "tracktype", "tunnel", "vehicle",
	"zone:",
}

// IsRelevantKey reports whether ParseRoad may read the tag with this key.
func IsRelevantKey(key string) bool {
	return key == "ref" || key == "name" ||
		slices.ContainsFunc(relevantKeyPrefixes, func(prefix string) bool { return strings.HasPrefix(key, prefix) })
}

var classByHighway = map[string]Class{
	"motorway": ClassMotorway, "trunk": ClassTrunk, "primary": ClassPrimary, "secondary": ClassSecondary,
	"tertiary": ClassTertiary, "unclassified": ClassLocal, "residential": ClassLocal, "living_street": ClassLocal,
	"road": ClassLocal, "construction": ClassLocal, "service": ClassService, "busway": ClassService,
	"raceway": ClassService, "track": ClassTrack, "cycleway": ClassCycleway, "path": ClassPath, "bridleway": ClassPath,
	"footway": ClassFootway, "pedestrian": ClassFootway, "steps": ClassSteps,
}

// IsRoad reports whether a way with this highway value can be travelled along, unlike a proposed or razed one.
func IsRoad(highway string) bool {
	return findClass(highway) != 0
}

// IsAffirmative reports whether a tag is present with any value but "no".
func IsAffirmative(value string) bool {
	return value != "" && value != "no"
}

// ParseRoad interprets the tags of a way for which IsRoad holds. A value that it cannot read counts as absent.
func ParseRoad(wayID int64, tags Tags) Road {
	class := parseClass(tags)
	isGallery := tags["tunnel"] == "avalanche_protector"
	isForwardWrong, isBackwardWrong := parseWrongWays(tags)
	return Road{
		WayID:       wayID,
		Ref:         tags["ref"],
		Name:        tags["name"],
		Surface:     parseSurface(tags),
		Forward:     Lane{parseMaxSpeedKmh(tags, "maxspeed:forward"), parseShoulder(tags, rightSide), isForwardWrong},
		Backward:    Lane{parseMaxSpeedKmh(tags, "maxspeed:backward"), parseShoulder(tags, leftSide), isBackwardWrong},
		Class:       class,
		Access:      parseAccess(tags, class),
		IsTunnel:    tags["tunnel"] == "yes" || isGallery,
		IsGallery:   isGallery,
		IsUnlit:     tags["lit"] == "no",
		IsBridge:    IsAffirmative(tags["bridge"]),
		IsMotorroad: tags["motorroad"] == "yes",
		IsFord:      IsAffirmative(tags["ford"]),
		IsSeasonal:  isSeasonal(tags),
	}
}

// findFirst returns the value of the first of keys that is present.
func (t Tags) findFirst(keys ...string) string {
	for _, key := range keys {
		if value := t[key]; value != "" {
			return value
		}
	}
	return ""
}

func findClass(highway string) Class {
	return classByHighway[strings.TrimSuffix(highway, "_link")]
}

func parseClass(tags Tags) Class {
	// A track along a road under construction means that the road has opened since the extract was made.
	if class := findClass(tags["construction"]); class != 0 && tags["highway"] == "construction" {
		return class
	}
	class := findClass(tags["highway"])
	if (class == ClassPath || class == ClassFootway) && (tags["bicycle"] == "designated" || tags["bicycle"] == "official") {
		return ClassCycleway
	}
	return class
}

var accessByValue = map[string]Access{
	"yes": AccessAllowed, "designated": AccessAllowed, "official": AccessAllowed, "permissive": AccessAllowed,
	"destination": AccessRestricted, "customers": AccessRestricted, "delivery": AccessRestricted,
	"agricultural": AccessRestricted, "forestry": AccessRestricted, "dismount": AccessRestricted,
	"use_sidepath": AccessRestricted, "private": AccessPrivate, "permit": AccessPrivate, "no": AccessNoVehicles,
}

func parseAccess(tags Tags, class Class) Access {
	if tags["bicycle"] == "no" {
		return AccessNoBicycles
	}
	access, isExplicit := accessByValue[tags["bicycle"]]
	if !isExplicit {
		access = accessByValue[tags.findFirst("vehicle", "access")]
	}
	highway := tags["highway"]
	needsPermission := class == ClassMotorway || class == ClassFootway || tags["motorroad"] == "yes" ||
		highway == "busway" || highway == "raceway" || highway == "bridleway"
	if highway == "construction" || class == ClassSteps || needsPermission && !isExplicit {
		return max(access, AccessRestricted)
	}
	return access
}

func parseWrongWays(tags Tags) (isForwardWrong, isBackwardWrong bool) {
	for _, key := range []string{"cycleway", "cycleway:left", "cycleway:right"} {
		if strings.HasPrefix(tags[key], "opposite") {
			return false, false
		}
	}
	switch tags.findFirst("oneway:bicycle", "oneway") {
	case "yes", "true", "1":
		return false, true
	case "-1", "reverse":
		return true, false
	case "":
		return false, tags["junction"] == "roundabout" || tags["junction"] == "circular" || tags["highway"] == "motorway"
	default:
		return false, false
	}
}

// seasonalClosurePattern matches a conditional ban that names a month or the winter: "no @ (Nov-Apr)".
var seasonalClosurePattern = regexp.MustCompile(
	`\bno\s*@[^@]*\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|[Ww]inter|snow)`)

func isSeasonal(tags Tags) bool {
	condition := tags.findFirst("bicycle:conditional", "vehicle:conditional", "access:conditional")
	return IsAffirmative(tags["seasonal"]) || seasonalClosurePattern.MatchString(condition)
}

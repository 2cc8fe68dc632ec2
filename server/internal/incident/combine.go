package incident

import (
	"cmp"
	"slices"
)

// groupSharedRecords puts the records that different feeds publish for one incident into one group.
func groupSharedRecords(records []Incident) [][]Incident {
	type groupKey struct{ sharedReference, roadKey string }
	var groups [][]Incident
	indexByKey := map[groupKey]int{}
	for _, record := range records {
		key := groupKey{record.SharedReference, normaliseRoadRef(record.RoadRef)}
		isSameFeed := func(other Incident) bool { return other.FeedName == record.FeedName }
		if index, exists := indexByKey[key]; exists && key.sharedReference != "" && !slices.ContainsFunc(groups[index], isSameFeed) {
			groups[index] = append(groups[index], record)
			continue
		}
		indexByKey[key] = len(groups)
		groups = append(groups, []Incident{record})
	}
	return groups
}

// combineRecords returns the record with the worst cause, at the most complete location. The SCT's GML feed knows
// better whether a road is closed, and its DATEX II feed how far and in which direction.
func combineRecords(records []Incident) Incident {
	combined := slices.MaxFunc(records, func(a, b Incident) int { return compareCauses(a.Cause, b.Cause) })
	var bearingDeg *float64
	for _, record := range records {
		extraPointCount := len(record.Points) - len(combined.Points)
		if extraPointCount > 0 || extraPointCount == 0 && !record.IsRounded {
			combined.Location = record.Location
		}
		bearingDeg = cmp.Or(bearingDeg, record.BearingDeg)
	}
	combined.BearingDeg = bearingDeg
	return combined
}

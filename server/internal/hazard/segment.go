package hazard

// RoadSegment is a stretch of a track on one OSM way, or an unmatched stretch. The segments of an analysis are
// ordered and cover the whole track. It is stored as JSON, so field names are a storage format.
type RoadSegment struct {
	// OSMWayID is 0 when the stretch is unmatched.
	OSMWayID int64 `json:"osmWayId,omitempty"`
	Extent
	// RoadType and Surface are values of the API's enumerations of the same names.
	RoadType  string `json:"roadType"`
	Surface   string `json:"surface"`
	IsUnpaved bool   `json:"isUnpaved,omitempty"`
	IsTunnel  bool   `json:"isTunnel,omitempty"`
	IsBridge  bool   `json:"isBridge,omitempty"`
	// MaxSpeedKmh is the recorded limit in the direction of travel, or 0.
	MaxSpeedKmh int    `json:"maxSpeedKmh,omitempty"`
	RoadRef     string `json:"roadRef,omitempty"`
	RoadName    string `json:"roadName,omitempty"`
}

// IsMatched reports whether the stretch was matched to a road, and therefore checked.
func (s RoadSegment) IsMatched() bool {
	return s.OSMWayID != 0
}

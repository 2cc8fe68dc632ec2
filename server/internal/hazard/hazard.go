// Package hazard defines hazards and notices, and the rules that merge and score them.
package hazard

import "time"

// Type is the kind of a scored hazard.
type Type string

// Hazard types.
const (
	Tunnel        Type = "tunnel"
	DangerousRoad Type = "dangerous_road"
	Roadworks     Type = "roadworks"
	Closure       Type = "closure"
	Unpaved       Type = "unpaved"
	Weather       Type = "weather"
)

// Severity ranges from SeverityLow (1) to SeverityHigh (3).
type Severity int

// Severities.
const (
	SeverityLow Severity = iota + 1
	SeverityMedium
	SeverityHigh
)

// Extent is a stretch of a track.
type Extent struct {
	// StartDistanceM and EndDistanceM are distances along the track.
	StartDistanceM float64 `json:"startDistanceM"`
	EndDistanceM   float64 `json:"endDistanceM"`
	// LengthM is measured along the road. It exceeds the difference of the distances on a sparse track and in a
	// tunnel that lies in the gap between two segments.
	LengthM float64 `json:"lengthM"`
	// Lat and Lon locate the start.
	Lat float64 `json:"lat"`
	Lon float64 `json:"lon"`
}

// Hazard is a scored stretch of a route. It is stored as JSON, so field names are a storage format.
type Hazard struct {
	Type     Type     `json:"type"`
	Severity Severity `json:"severity"`
	Extent
	Cause      Cause      `json:"cause"`
	Facts      Facts      `json:"facts"`
	ValidUntil *time.Time `json:"validUntil,omitempty"`
}

// Cause is the condition that gives a hazard its severity. It selects the hazard's detail and advice.
type Cause string

// Causes of a Tunnel. CauseBicycleBan also applies to a DangerousRoad.
const (
	CauseTunnel      Cause = "tunnel"
	CauseUnlitTunnel Cause = "unlit_tunnel"
	CauseGallery     Cause = "gallery"
	CauseBicycleBan  Cause = "bicycle_ban"
)

// Causes of a DangerousRoad.
const (
	CauseSpeedLimit Cause = "speed_limit"
	CauseNoShoulder Cause = "no_shoulder"
	CauseMotorway   Cause = "motorway"
)

// CauseSurface is the cause of every Unpaved hazard.
const CauseSurface Cause = "surface"

// Causes of Roadworks and of a Closure.
const (
	CauseWorks                Cause = "works"
	CauseLaneClosed           Cause = "lane_closed"
	CauseAlternatingTraffic   Cause = "alternating_traffic"
	CauseIntermittentClosures Cause = "intermittent_closures"
	CauseRoadClosed           Cause = "road_closed"
	CauseNearbyRoadClosed     Cause = "nearby_road_closed"
)

// Causes of a Weather hazard.
const (
	CauseWind Cause = "wind"
	CauseRain Cause = "rain"
	CauseHeat Cause = "heat"
	CauseCold Cause = "cold"
	CauseIce  Cause = "ice"
)

// Facts holds the values from which a text is rendered in the reader's language and units. Each source sets the
// fields that it knows.
type Facts struct {
	RoadRef  string `json:"roadRef,omitempty"`
	RoadName string `json:"roadName,omitempty"`
	// MaxSpeedKmh is 0 when no limit is recorded.
	MaxSpeedKmh        int  `json:"maxSpeedKmh,omitempty"`
	HasShoulder        bool `json:"hasShoulder,omitempty"`
	IsShoulderRecorded bool `json:"isShoulderRecorded,omitempty"`
	HasCyclewayBeside  bool `json:"hasCyclewayBeside,omitempty"`
	// Surface is a value of the API's Surface enumeration.
	Surface         string   `json:"surface,omitempty"`
	GradientPercent float64  `json:"gradientPercent,omitempty"`
	WindKmh         float64  `json:"windKmh,omitempty"`
	PrecipMm        float64  `json:"precipMm,omitempty"`
	TempC           *float64 `json:"tempC,omitempty"`
}

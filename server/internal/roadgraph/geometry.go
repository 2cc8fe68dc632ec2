package roadgraph

import (
	"math"

	"voral/server/internal/track"
)

const (
	unitsPerDegree = 1e7
	// metresPerUnit is the length of one unit of latitude.
	metresPerUnit = track.MetresPerDegree / unitsPerDegree
	// minLonScale keeps distances convertible to longitudes near the poles.
	minLonScale = 0.05
)

// Vertex is a position in units of 1e-7 degrees, the precision of OSM. A junction is identified by its Vertex.
type Vertex struct {
	LatE7 int32
	LonE7 int32
}

// NewVertex returns the Vertex nearest to a position in degrees.
func NewVertex(lat, lon float64) Vertex {
	return Vertex{int32(math.Round(lat * unitsPerDegree)), int32(math.Round(lon * unitsPerDegree))}
}

// ToPoint returns the position in degrees.
func (v Vertex) ToPoint() track.Point {
	return track.Point{Lat: float64(v.LatE7) / unitsPerDegree, Lon: float64(v.LonE7) / unitsPerDegree}
}

// Vector is a displacement in metres.
type Vector struct {
	EastM  float64
	NorthM float64
}

// MeasureDisplacement returns the vector between two points that lie within a few kilometres of each other.
func MeasureDisplacement(from, to track.Point) Vector {
	return newPlane(from).projectPoint(to)
}

// Add returns v + other.
func (v Vector) Add(other Vector) Vector {
	return Vector{v.EastM + other.EastM, v.NorthM + other.NorthM}
}

// Subtract returns v - other.
func (v Vector) Subtract(other Vector) Vector {
	return Vector{v.EastM - other.EastM, v.NorthM - other.NorthM}
}

// Scale returns v times factor.
func (v Vector) Scale(factor float64) Vector {
	return Vector{v.EastM * factor, v.NorthM * factor}
}

// Dot returns the dot product.
func (v Vector) Dot(other Vector) float64 {
	return v.EastM*other.EastM + v.NorthM*other.NorthM
}

// LengthM returns the Euclidean length.
func (v Vector) LengthM() float64 {
	return math.Sqrt(v.Dot(v))
}

// plane is an equirectangular projection to metres around an origin. It is accurate within a few kilometres.
type plane struct {
	originLatE7      float64
	originLonE7      float64
	metresPerLonUnit float64
}

func newPlane(origin track.Point) plane {
	lonScale := max(math.Cos(origin.Lat*math.Pi/180), minLonScale)
	return plane{origin.Lat * unitsPerDegree, origin.Lon * unitsPerDegree, metresPerUnit * lonScale}
}

func (p plane) projectVertex(vertex Vertex) Vector {
	return p.projectUnits(float64(vertex.LatE7), float64(vertex.LonE7))
}

func (p plane) projectPoint(point track.Point) Vector {
	return p.projectUnits(point.Lat*unitsPerDegree, point.Lon*unitsPerDegree)
}

func (p plane) projectUnits(latE7, lonE7 float64) Vector {
	return Vector{(lonE7 - p.originLonE7) * p.metresPerLonUnit, (latE7 - p.originLatE7) * metresPerUnit}
}

func interpolatePoint(from, to track.Point, fraction float64) track.Point {
	return track.Point{Lat: from.Lat + (to.Lat-from.Lat)*fraction, Lon: from.Lon + (to.Lon-from.Lon)*fraction}
}

package hazard

import "math"

const (
	maxPartLengthM = 10_000.0
	// A part with more than this length of SeverityHigh has SeverityHigh.
	highSeverityLengthM = 50.0
	// A severity that covers at least this length of a part prevails over lower ones.
	prevailingLengthM = 300.0
)

// Stretch is an interval of a ride under one condition. StartM and EndM lie on an axis that the caller chooses, such
// as the distance along the track or along the matched roads.
type Stretch struct {
	StartM   float64
	EndM     float64
	Severity Severity
	Cause    Cause
	Facts    Facts
}

// LengthM returns the length of the interval.
func (s Stretch) LengthM() float64 {
	return s.EndM - s.StartM
}

// Run is a non-empty, ordered sequence of stretches of one hazard type that count together.
type Run []Stretch

// MergeStretches groups ordered, disjoint stretches into runs. Stretches share a run when they adjoin or the gap
// between them is under maxGapM. The runs share memory with stretches.
func MergeStretches(stretches []Stretch, maxGapM float64) []Run {
	var runs []Run
	startIndex := 0
	for endIndex := 1; endIndex <= len(stretches); endIndex++ {
		if endIndex < len(stretches) {
			if gapM := stretches[endIndex].StartM - stretches[endIndex-1].EndM; gapM <= 0 || gapM < maxGapM {
				continue
			}
		}
		runs = append(runs, stretches[startIndex:endIndex:endIndex])
		startIndex = endIndex
	}
	return runs
}

// StartM returns the start of the first stretch.
func (r Run) StartM() float64 {
	return r[0].StartM
}

// EndM returns the end of the last stretch.
func (r Run) EndM() float64 {
	return r[len(r)-1].EndM
}

// CoveredLengthM returns the length of the stretches without the gaps between them.
func (r Run) CoveredLengthM() float64 {
	var lengthM float64
	for _, stretch := range r {
		lengthM += stretch.LengthM()
	}
	return lengthM
}

// SplitIntoParts returns one stretch per hazard: the fewest equal parts of at most 10 km. Each has its prevailing
// severity, with the cause and facts that cover most of that severity's length.
func (r Run) SplitIntoParts() []Stretch {
	lengthM := r.EndM() - r.StartM()
	partCount := max(math.Ceil(lengthM/maxPartLengthM), 1)
	var parts []Stretch
	for index := 0.0; index < partCount; index++ {
		startM := r.StartM() + lengthM*index/partCount
		endM := r.StartM() + lengthM*(index+1)/partCount
		if clipped := r.clipTo(startM, endM); len(clipped) > 0 {
			part := clipped.FindRepresentative()
			part.StartM, part.EndM = startM, endM
			parts = append(parts, part)
		}
	}
	return parts
}

// FindRepresentative returns a stretch with the run's prevailing severity, and the cause and facts that cover most of
// that severity's length.
func (r Run) FindRepresentative() Stretch {
	severity := r.selectSeverity()
	lengthByCondition := map[Stretch]float64{}
	representative, longestM := r[0], -1.0
	for _, stretch := range r {
		if stretch.Severity != severity {
			continue
		}
		condition := Stretch{Cause: stretch.Cause, Facts: stretch.Facts}
		lengthByCondition[condition] += stretch.LengthM()
		if lengthM := lengthByCondition[condition]; lengthM > longestM {
			representative, longestM = stretch, lengthM
		}
	}
	return representative
}

func (r Run) clipTo(startM, endM float64) Run {
	var clipped Run
	for _, stretch := range r {
		stretch.StartM, stretch.EndM = max(stretch.StartM, startM), min(stretch.EndM, endM)
		if stretch.StartM <= stretch.EndM {
			clipped = append(clipped, stretch)
		}
	}
	return clipped
}

func (r Run) selectSeverity() Severity {
	var lengthBySeverity [SeverityHigh + 1]float64
	for _, stretch := range r {
		lengthBySeverity[stretch.Severity] += stretch.LengthM()
	}
	if lengthBySeverity[SeverityHigh] > highSeverityLengthM {
		return SeverityHigh
	}
	longest := r[0].Severity
	for severity := SeverityHigh; severity >= SeverityLow; severity-- {
		if lengthBySeverity[severity] >= prevailingLengthM {
			return severity
		}
		if lengthBySeverity[severity] > lengthBySeverity[longest] {
			longest = severity
		}
	}
	return longest
}

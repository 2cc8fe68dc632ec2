package hazard

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
)

func newStretch(startM, endM float64, severity Severity) Stretch {
	return Stretch{StartM: startM, EndM: endM, Severity: severity}
}

func TestMergeStretchesJoinsOnlyGapsUnderMaximum(t *testing.T) {
	first, second, third := newStretch(0, 100, 1), newStretch(399, 500, 1), newStretch(800, 900, 1)

	assert.Equal(t, []Run{{first, second}, {third}}, MergeStretches([]Stretch{first, second, third}, 300))
}

func TestMergeStretchesJoinsAdjoiningStretchesWithoutMaximumGap(t *testing.T) {
	assert.Len(t, MergeStretches([]Stretch{newStretch(0, 100, 1), newStretch(100, 200, 2)}, 0), 1)
}

func TestRunOf10KmIsOnePart(t *testing.T) {
	assert.Len(t, Run{newStretch(500, 10_500, 1)}.SplitIntoParts(), 1)
}

func TestRunOf21KmIsThreeEqualParts(t *testing.T) {
	expected := []Stretch{newStretch(0, 7000, 2), newStretch(7000, 14_000, 2), newStretch(14_000, 21_000, 2)}

	assert.Equal(t, expected, Run{newStretch(0, 21_000, 2)}.SplitIntoParts())
}

func TestPartSeverity(t *testing.T) {
	for name, testCase := range map[string]struct {
		run      Run
		expected Severity
	}{
		"over 50 m of 3 prevails":          {Run{newStretch(0, 5000, 1), newStretch(5000, 5051, 3)}, 3},
		"50 m of 3 does not":               {Run{newStretch(0, 5000, 1), newStretch(5000, 5050, 3)}, 1},
		"300 m of 2 prevails":              {Run{newStretch(0, 5000, 1), newStretch(5000, 5300, 2)}, 2},
		"299 m of 2 does not":              {Run{newStretch(0, 5000, 1), newStretch(5000, 5299, 2)}, 1},
		"under 300 m, the longest decides": {Run{newStretch(0, 100, 2), newStretch(100, 250, 1)}, 1},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.run.SplitIntoParts()[0].Severity)
		})
	}
}

func TestPartTakesFactsThatCoverMostOfItsSeverity(t *testing.T) {
	run := Run{
		{StartM: 0, EndM: 3000, Severity: 1, Facts: Facts{MaxSpeedKmh: 50}},
		{StartM: 3000, EndM: 3300, Severity: 2, Facts: Facts{MaxSpeedKmh: 80}},
		{StartM: 3300, EndM: 3800, Severity: 2, Facts: Facts{MaxSpeedKmh: 90}},
		{StartM: 3800, EndM: 4100, Severity: 2, Facts: Facts{MaxSpeedKmh: 80}},
	}

	assert.Equal(t, 80, run.SplitIntoParts()[0].Facts.MaxSpeedKmh)
}

func TestCuttingStretchesChangesNoPart(t *testing.T) {
	listParts := func(stretches []Stretch) (parts []Stretch) {
		for _, run := range MergeStretches(stretches, 1000) {
			parts = append(parts, run.SplitIntoParts()...)
		}
		return parts
	}
	random := rand.New(rand.NewPCG(1, 0))
	for range 200 {
		var whole, cut []Stretch
		var endM float64
		for range 1 + random.IntN(12) {
			startM := endM + float64(random.IntN(1500))
			cutM := startM + float64(1+random.IntN(3000))
			endM = cutM + float64(1+random.IntN(3000))
			severity := Severity(1 + random.IntN(3))
			whole = append(whole, newStretch(startM, endM, severity))
			cut = append(cut, newStretch(startM, cutM, severity), newStretch(cutM, endM, severity))
		}

		assert.Equal(t, listParts(whole), listParts(cut))
	}
}

package mapmatch

// removeRetraces removes, in place, each out-and-back of at most maxRetraceM one way. Noise causes them at stops and
// at the mouths of side roads. A longer one is a real U-turn.
func removeRetraces(pieces []Piece, maxRetraceM float64) []Piece {
	kept := pieces[:0]
	for len(pieces) > 0 {
		if len(kept) > 0 && isRetrace(kept[len(kept)-1], pieces[0]) {
			kept, pieces = cancelRetrace(kept, pieces, maxRetraceM)
		}
		kept, pieces = append(kept, pieces[0]), pieces[1:]
	}
	return kept
}

func isRetrace(outward, back Piece) bool {
	return outward.IsMatched() && back.IsMatched() && outward.ToM == back.FromM && isUTurn(outward.Arc(), back.Arc())
}

// cancelRetrace trims the end of before and the start of after by the length that they share. It changes nothing when
// that length exceeds maxRetraceM or would use up either slice.
func cancelRetrace(before, after []Piece, maxRetraceM float64) (trimmedBefore, trimmedAfter []Piece) {
	outwardIndex, backIndex := len(before)-1, 0
	outward, back := before[outwardIndex], after[backIndex]
	for retracedM := 0.0; isRetrace(outward, back); {
		outwardM, backM := outward.LengthM(), back.LengthM()
		retracedM += min(outwardM, backM)
		if retracedM > maxRetraceM || outwardM <= backM && outwardIndex == 0 || backM <= outwardM && backIndex == len(after)-1 {
			return before, after
		}
		outward.ToM, back.FromM = back.ToM, outward.FromM
		if outwardM <= backM {
			outwardIndex--
			outward = before[outwardIndex]
		}
		if backM <= outwardM {
			backIndex++
			back = after[backIndex]
		}
	}
	outward.EndDistanceM = (outward.EndDistanceM + back.StartDistanceM) / 2
	back.StartDistanceM = outward.EndDistanceM
	before[outwardIndex], after[backIndex] = outward, back
	return before[:outwardIndex+1], after[backIndex:]
}

package mapmatch

// removeRetraces removes, in place, each out-and-back of at most maxRetraceM one way. Noise causes them at stops and
// at the mouths of side roads. A longer one is a real U-turn.
func removeRetraces(pieces []Piece, maxRetraceM float64) []Piece {
	kept := pieces[:0]
	for len(pieces) > 0 {
		if len(kept) > 0 && isRetrace(kept[len(kept)-1], pieces[0]) {
			kept, pieces = cancelRetrace(kept, pieces, maxRetraceM)
		}
		if len(pieces) > 0 {
			kept, pieces = append(kept, pieces[0]), pieces[1:]
		}
	}
	return kept
}

func isRetrace(outward, back Piece) bool {
	return outward.IsMatched() && back.IsMatched() && outward.ToM == back.FromM && isUTurn(outward.Arc(), back.Arc())
}

// cancelRetrace trims the end of before and the start of after by the length that they share, unless that exceeds
// maxRetraceM or would leave nothing. The remaining pieces cover the same stretch of track.
func cancelRetrace(before, after []Piece, maxRetraceM float64) (head, tail []Piece) {
	head, tail = before, after
	outward, back := head[len(head)-1], tail[0]
	for retracedM := 0.0; len(head) > 0 && len(tail) > 0 && isRetrace(outward, back); {
		outwardM, backM := outward.LengthM(), back.LengthM()
		outward.ToM, back.FromM = back.ToM, outward.FromM
		if outwardM <= backM {
			head = head[:len(head)-1]
			outward = before[max(len(head)-1, 0)]
		}
		if backM <= outwardM {
			tail = tail[1:]
			back = after[len(after)-max(len(tail), 1)]
		}
		if retracedM += min(outwardM, backM); retracedM > maxRetraceM || len(head)+len(tail) == 0 {
			return before, after
		}
	}
	switch {
	case len(head) == 0:
		back.StartDistanceM = outward.StartDistanceM
		tail[0] = back
	case len(tail) == 0:
		outward.EndDistanceM = back.EndDistanceM
		head[len(head)-1] = outward
	default:
		outward.EndDistanceM = (outward.EndDistanceM + back.StartDistanceM) / 2
		back.StartDistanceM = outward.EndDistanceM
		head[len(head)-1], tail[0] = outward, back
	}
	return head, tail
}

// Package incident reads roadworks and closures from traffic feeds, stores them and finds those on a ride.
package incident

package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"voral/server/internal/hazard"
	"voral/server/internal/incident"
	"voral/server/internal/roadstore"
)

const addIncidentArguments = "-cause CAUSE [-road REF] [-from LAT,LON [-to LAT,LON [-one-way]]] [-starts TIME] [-ends TIME]"

func runAddIncident(ctx context.Context, arguments []string, output io.Writer) error {
	added, err := parseIncident(arguments)
	if err != nil {
		return fmt.Errorf("%w: %w", errUsage, err)
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	locator, err := incident.NewLocator(roadstore.New(pool))
	if err != nil {
		return err
	}
	if added.Location, err = locator.ResolveLocation(ctx, added.Location); err != nil {
		return err
	}
	if len(added.Points) > 0 && len(added.OSMWayIDs) == 0 || len(added.Points) == 2 && len(added.Path) == 0 {
		return fmt.Errorf("no imported road runs through %s: check the order LAT,LON and the imported regions", formatPoints(added.Points))
	}
	id, err := incident.NewStore(pool, time.Now).AddIncident(ctx, added)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Added incident %d.\n", id)
	return err
}

func parseIncident(arguments []string) (incident.Incident, error) {
	var parsed incident.Incident
	var from, to orb.MultiPoint
	flags := flag.NewFlagSet("add-incident", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	cause := flags.String("cause", "", "")
	flags.StringVar(&parsed.RoadRef, "road", "", "")
	flags.BoolVar(&parsed.IsOneWay, "one-way", false, "")
	flags.Func("from", "", buildPointParser(&from))
	flags.Func("to", "", buildPointParser(&to))
	flags.Func("starts", "", buildTimeParser(&parsed.StartsAt))
	flags.Func("ends", "", buildTimeParser(&parsed.EndsAt))
	if err := flags.Parse(arguments); err != nil {
		return incident.Incident{}, err
	}
	if flags.NArg() > 0 {
		return incident.Incident{}, fmt.Errorf("unexpected argument %q", flags.Arg(0))
	}
	parsed.Cause, parsed.Points = hazard.Cause(*cause), slices.Compact(slices.Concat(from, to))
	return parsed, parsed.Validate(time.Now())
}

func buildPointParser(target *orb.MultiPoint) func(string) error {
	return func(text string) error {
		latText, lonText, _ := strings.Cut(text, ",")
		point, isValid := incident.ParsePoint(latText, lonText)
		if !isValid {
			return errors.New("expected LAT,LON in decimal degrees")
		}
		*target = orb.MultiPoint{point}
		return nil
	}
}

func buildTimeParser(target **time.Time) func(string) error {
	return func(text string) error {
		parsed, err := time.Parse(time.RFC3339, text)
		if err != nil {
			return errors.New("expected a time such as 2027-06-30T18:00:00+02:00")
		}
		*target = &parsed
		return nil
	}
}

func runListIncidents(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) > 1 {
		return errUsage
	}
	var feedName string
	if len(arguments) == 1 {
		feedName = arguments[0]
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	incidents, err := incident.NewStore(pool, time.Now).ListIncidents(ctx, feedName)
	if err != nil {
		return err
	}
	rows := []string{"ID\tCAUSE\tROAD\tPOSITION\tSTARTS\tENDS"}
	for _, listed := range incidents {
		rows = append(rows, fmt.Sprintf("%d\t%s\t%s\t%s\t%s\t%s", listed.ID, listed.Cause, cmp.Or(listed.RoadRef, "-"),
			cmp.Or(formatPoints(listed.Points), "-"), formatOptionalTime(listed.StartsAt), formatOptionalTime(listed.EndsAt)))
	}
	return writeTable(output, rows)
}

func runEndIncident(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 1 {
		return errUsage
	}
	id, err := strconv.ParseInt(arguments[0], 10, 64)
	if err != nil {
		return fmt.Errorf("%w: ID=%q must be an integer", errUsage, arguments[0])
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := incident.NewStore(pool, time.Now).EndIncident(ctx, id); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Ended incident %d.\n", id)
	return err
}

func formatPoints(points orb.MultiPoint) string {
	texts := make([]string, len(points))
	for index, point := range points {
		texts[index] = fmt.Sprintf("%.5f,%.5f", point.Lat(), point.Lon())
	}
	return strings.Join(texts, " to ")
}

func formatOptionalTime(value *time.Time) string {
	if value == nil {
		return "-"
	}
	return value.Format(time.RFC3339)
}
